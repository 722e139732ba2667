import { Validator } from '@cfworker/json-schema';
import { send } from './http.js';

/** What a running server says about its own API. */
export class ApiDescription {
  static async read(url) {
    const { body } = await send('GET', `${url}/api-docs-json`);
    return Object.assign(new ApiDescription(), { document: body });
  }

  /** For a route such as `GET watches/:watchId`. */
  operation(route) {
    const [method, path] = route.split(' ');
    return this.document.paths[`/api/${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
  }

  /** The ways in which an answer differs from what is described. */
  faultsOfAnswer(route, { status, headers, body }) {
    const response = this.operation(route).responses[status];
    if (!response) return [`Status ${status} is not described: ${JSON.stringify(body)}`];
    if (!response.content) return body === '' ? [] : ['No body is described'];
    const type = headers['content-type']?.split(';')[0];
    if (!response.content[type]) return [`${type} is not described`];
    return this.faultsOf(body, response.content[type].schema);
  }

  /** The same for a request, given as `[method, path, body]`. */
  faultsOfRequest(route, [, path, body]) {
    const { parameters, requestBody } = this.operation(route);
    const inQuery = parameters.filter(parameter => parameter.in === 'query');
    const faults = this.faultsOf(Object.fromEntries(new URLSearchParams(path.split('?')[1])), {
      properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
      required: inQuery.filter(({ required }) => required).map(({ name }) => name),
      additionalProperties: false,
    });
    if (body === undefined) return requestBody?.required ? ['The body is missing'] : faults;
    const isBytes = Buffer.isBuffer(body);
    const content = requestBody?.content[isBytes ? 'image/*' : 'application/json'];
    if (!content) return ['No such body is described'];
    return isBytes ? faults : [...faults, ...this.faultsOf(body, content.schema)];
  }

  faultsOf(value, schema) {
    const validator = new Validator({ ...schema, components: this.document.components });
    const { errors } = validator.validate(value);
    return errors.map(({ instanceLocation, error }) => `${instanceLocation}: ${error}`);
  }
}
