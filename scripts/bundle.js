// Joins the compiled backend and its libraries into a few files, which load three times as fast.
import { existsSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'rolldown';
import { ROOT } from './setup.js';

const compiled = path => join(ROOT, 'backend/dist', path);

/** These find files of their own beside their code, or are Nest's for features that are not used. */
const LEFT_OUT = [
  /^(better-sqlite3|sharp|pg|pino|swagger-ui-dist|@family-sos\/contract)($|\/)/,
  /^(@nestjs\/(microservices|websockets)|@fastify|class-transformer\/storage)($|\/)/,
];

const changedAt = path => (existsSync(path) ? statSync(path).mtimeMs : 0);
const inputs = ['backend/tsconfig.tsbuildinfo', 'package-lock.json', 'scripts/bundle.js'];

if (inputs.some(path => changedAt(join(ROOT, path)) >= changedAt(compiled('bundle/index.js')))) {
  rmSync(compiled('bundle'), { recursive: true, force: true });
  await build({
    input: {
      index: compiled('index.js'),
      operator: compiled('6-top/operator/index.js'),
      'sip-tls-tunnel-main': compiled('2-links/channels/sip-tls-tunnel-main.js'),
    },
    platform: 'node',
    external: LEFT_OUT,
    output: { dir: compiled('bundle'), keepNames: true, comments: { jsdoc: false } },
  });
}
