import { request } from 'node:http';

/**
 * Returns `{status, headers, body, receivedAt}`, whatever the status. A string or a buffer is sent as
 * it is. It uses node:http because fetch cannot set Host, and the app's test presets replace it.
 */
export async function send(method, url, { body, headers, signal } = {}) {
  const raw = typeof body === 'string' || Buffer.isBuffer(body);
  const payload = raw ? body : (JSON.stringify(body) ?? '');
  const allHeaders = {
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(payload),
    ...headers,
  };
  const response = await new Promise((resolve, reject) => {
    request(url, { method, headers: allHeaders, signal, agent: false }, resolve)
      .on('error', reject)
      .end(payload);
  });
  const chunks = await response.toArray();
  const receivedAt = performance.now();
  const content = Buffer.concat(chunks).toString();
  const isJson = content && response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? JSON.parse(content) : content,
    receivedAt,
  };
}

/** Calls the routes under one address. `get`, `post` and the rest return the body of a success. */
export class Caller {
  /** `base` is a function, since a restarted server has a new port. */
  constructor(base, headers = {}) {
    this.base = base;
    this.headers = headers;
  }

  /** Returns `{status, headers, body}`, for a request that may be refused. */
  request(method, path, body, headers) {
    return send(method, `${this.base()}/${path}`, {
      body,
      headers: { ...this.headers, ...headers },
    });
  }

  async succeed(method, path, body) {
    const answer = await this.request(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
  }

  get(path) {
    return this.succeed('GET', path);
  }

  post(path, body) {
    return this.succeed('POST', path, body);
  }

  put(path, body) {
    return this.succeed('PUT', path, body);
  }

  patch(path, body) {
    return this.succeed('PATCH', path, body);
  }

  delete(path, body) {
    return this.succeed('DELETE', path, body);
  }
}
