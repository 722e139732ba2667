import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * An HTTP server on loopback that plays a location or an address server. `answer` is, or returns,
 * a body, `[status, body, headers]`, or a promise of either. It can be changed at any time.
 */
export async function lookUpServer(answer) {
  const stub = { answer, requests: [] };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const asked = {
      url: new URL(request.url, stub.url),
      headers: request.headers,
      body: body && JSON.parse(body),
    };
    stub.requests.push(asked);
    const reply = await (typeof stub.answer === 'function' ? stub.answer(asked) : stub.answer);
    const [status, content, headers] = Array.isArray(reply) ? reply : [200, reply];
    response.writeHead(status, headers);
    response.end(typeof content === 'string' ? content : JSON.stringify(content));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  stub.url = `http://127.0.0.1:${server.address().port}`;
  return stub;
}

export const never = () => new Promise(() => undefined);

export const NOT_FOUND = [404, { error: { errors: [{ reason: 'notFound' }], code: 404 } }];

export const located = (lat, lng, accuracy) => ({ location: { lat, lng }, accuracy });

/** Nominatim's answer for a house at the place that was asked for. */
export function house({ url }) {
  return {
    lat: url.searchParams.get('lat'),
    lon: url.searchParams.get('lon'),
    display_name: '12, Mill Lane, Willesborough, Ashford, Kent, England, United Kingdom',
    address: { house_number: '12', road: 'Mill Lane', suburb: 'Willesborough', town: 'Ashford' },
  };
}
