import {
  ERROR_STATUS,
  fillPath,
  ROUTES,
  SERVER_TIME_HEADER,
  splitRoute,
  type Access,
  type ErrorCode,
  type RouteFacts,
  type RouteName,
} from '@family-sos/contract';
import { DocumentBuilder, type OpenAPIObject } from '@nestjs/swagger';
import derived from './route-schemas.json' with { type: 'json' };

/** The parts of a JSON schema that are read here. */
interface Schema {
  $ref?: string;
  description?: string;
  contentMediaType?: string;
  properties?: Record<string, Schema>;
  required?: string[];
}

type Shapes = Partial<Record<'query' | 'body' | 'answer' | 'refusal', Schema>>;

// `npm run route-schemas` writes the file from the contract's types, and a test fails if it is stale.
const { routes, schemas } = derived as {
  routes: Record<string, Shapes>;
  schemas: Record<string, Schema>;
};

const SCHEMAS_PATH = '#/components/schemas/';
const ERROR_BODY: Schema = { $ref: `${SCHEMAS_PATH}ErrorBody` };

const INTRODUCTION =
  'Sign in with `POST /api/sign-in/codes` and `POST /api/sign-in/sessions`, and send the token as ' +
  'a bearer token. Fields of a request that are not listed here are ignored. Every answer has the ' +
  `server's time in its \`${SERVER_TIME_HEADER}\` header.`;

const ACCESS: Record<Access, { who: string; refusals: ErrorCode[] }> = {
  public: { who: 'Needs no token.', refusals: [] },
  'signed-in': { who: 'For someone who is signed in.', refusals: ['signed_out'] },
  member: { who: "For a member of the watch's family.", refusals: ['signed_out', 'not_a_member'] },
  owner: {
    who: 'For an owner of the watch.',
    refusals: ['signed_out', 'not_a_member', 'not_allowed'],
  },
};

const resolve = (schema: Schema): Schema =>
  (schema.$ref && schemas[schema.$ref.replace(SCHEMAS_PATH, '')]) || schema;

const contentOf = (schema: Schema) => ({
  [resolve(schema).contentMediaType ?? 'application/json']: { schema },
});

function describeParameters(path: string, query: Schema = {}) {
  const { properties = {}, required = [] } = resolve(query);
  const ids = path.split('/').filter(part => part.startsWith(':'));
  return [
    ...ids.map(id => ({
      name: id.slice(1),
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(properties).map(([name, { description, ...schema }]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      description,
      schema,
    })),
  ];
}

function describeBody(body: Schema) {
  const { required, contentMediaType } = resolve(body);
  return { required: Boolean(required ?? contentMediaType), content: contentOf(body) };
}

/** One response for each status, which lists the codes that the route can give with it. */
function describeRefusals({ access, refusals = [] }: RouteFacts, { query, body, refusal }: Shapes) {
  const possible = new Set<ErrorCode>([...ACCESS[access].refusals, ...refusals, 'server_error']);
  if (query || body) possible.add('invalid_input');
  if (body) possible.add('too_large');
  return Object.fromEntries(
    [...possible].map(code => {
      const status = ERROR_STATUS[code];
      const codes = [...possible].filter(other => ERROR_STATUS[other] === status);
      const shape = resolve((refusals.includes(code) && refusal) || ERROR_BODY);
      const schema = { ...shape, properties: { ...shape.properties, code: { enum: codes } } };
      return [
        status,
        { description: codes.join(', '), content: { 'application/json': { schema } } },
      ];
    }),
  );
}

/** The heading that a route is listed under, such as "contacts" for `watches/:watchId/contacts`. */
function headingOf(path: string): string {
  return path.replace('watches/:watchId/', '').replace(/\/.*/, '');
}

function describeOperation(name: RouteName, path: string) {
  const facts = ROUTES[name];
  const shapes = routes[name] ?? {};
  const { query, body, answer } = shapes;
  return {
    summary: facts.summary,
    description: ACCESS[facts.access].who,
    tags: [headingOf(path)],
    security: facts.access === 'public' ? [] : [{ bearer: [] }],
    parameters: describeParameters(path, query),
    requestBody: body && describeBody(body),
    responses: {
      [facts.status]: { description: 'Success', content: answer && contentOf(answer) },
      ...describeRefusals(facts, shapes),
    },
  };
}

/** The OpenAPI description of the contract's table of routes. */
export function describeApi(): OpenAPIObject {
  const paths: OpenAPIObject['paths'] = {};
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const { method, path } = splitRoute(name);
    const address = `/api/${fillPath(path, id => `{${id}}`)}`;
    paths[address] = { ...paths[address], [method.toLowerCase()]: describeOperation(name, path) };
  }
  const outline = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Family SOS API')
    .setDescription(INTRODUCTION)
    .addSecurity('bearer', { type: 'http', scheme: 'bearer' })
    .build();
  return { ...outline, paths, components: { ...outline.components, schemas } };
}
