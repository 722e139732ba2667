// Turns the types in the table of routes into the JSON schemas that /api-docs shows.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  createFormatter,
  createParser,
  createProgram,
  DEFAULT_CONFIG,
  ObjectType,
  SchemaGenerator,
  StringType,
  ts,
} from 'ts-json-schema-generator';
import { ROOT } from './setup.js';

const OUTPUT = join(ROOT, 'backend/src/6-top/api-docs/route-schemas.json');

const CONFIG = {
  ...DEFAULT_CONFIG,
  path: join(ROOT, 'contract/src/routes.ts'),
  topRef: false,
  skipTypeCheck: true,
};

/** Reads `route<Shapes>(…)` as `Shapes`. */
const routeCalls = parser => ({
  supportsNode: node => ts.isCallExpression(node) && node.expression.getText() === 'route',
  createType: ({ typeArguments: [shapes] = [] }, context) =>
    shapes ? parser.createType(shapes, context) : new ObjectType('no-shapes', [], [], false),
});

const bytes = {
  supportsNode: node => ts.isTypeReferenceNode(node) && node.typeName.escapedText === 'Uint8Array',
  createType: () => new StringType(),
};

/** The query, body and answer of each route, and the named schemas that they refer to. */
export function deriveRouteSchemas() {
  const program = createProgram(CONFIG);
  const parser = createParser(program, CONFIG, chain =>
    chain.addNodeParser(routeCalls(chain)).addNodeParser(bytes),
  );
  const generator = new SchemaGenerator(program, parser, createFormatter(CONFIG), CONFIG);
  const { properties, definitions } = generator.createSchema('Routes');
  const errors = generator.createSchema('ErrorBody');
  const ErrorBody = { ...errors, $schema: undefined, definitions: undefined };
  const routes = Object.fromEntries(
    Object.entries(properties).map(([name, shapes]) => [name, shapes.properties ?? {}]),
  );
  const json = JSON.stringify({
    routes,
    schemas: { ...definitions, ...errors.definitions, ErrorBody },
  });
  return JSON.parse(json.replaceAll('#/definitions/', '#/components/schemas/'));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  writeFileSync(OUTPUT, `${JSON.stringify(deriveRouteSchemas(), null, 2)}\n`);
}
