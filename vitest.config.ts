import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig, type TestUserConfig } from 'vitest/config';

const alias = ['contract', 'backend', 'stand-in'].map(name => ({
  find: new RegExp(`^@family-sos/${name}$`),
  replacement: fileURLToPath(new URL(`${name}/src/index.ts`, import.meta.url)),
}));

/** These use no database, or always SQLite, so a run on PostgreSQL would only repeat them. */
const NEVER_ON_POSTGRES = [
  'backend/test/**',
  'test/program/test-messages.test.ts',
  'test/server/api-docs.test.ts',
  'test/server/full-storage.test.ts',
  'test/server/look-up-adapters.test.ts',
  'test/stand-in/node-versions.test.ts',
  'test/stand-in/unanswered-alarm.test.ts',
];

const project = (name: string, folders: string[], timeout: number, own: TestUserConfig = {}) => ({
  resolve: { alias },
  test: {
    name,
    include: folders.map(folder => `${folder}/**/*.test.ts`),
    testTimeout: timeout,
    hookTimeout: timeout,
    expect: { requireAssertions: true, poll: { timeout: 15_000, interval: 20 } },
    ...own,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('server', ['backend/test', 'test/server', 'test/stand-in', 'test/program'], 60_000, {
        // A worker loads the server once for all its files, so a test must undo what it fakes.
        isolate: false,
        exclude: [...defaultExclude, ...(process.env.TEST_DATABASE_URL ? NEVER_ON_POSTGRES : [])],
      }),
      project('peers', ['test/peers'], 300_000),
      project('install', ['test/install'], 1_200_000),
      project('browser', ['test/browser'], 180_000, { fileParallelism: false }),
    ],
  },
});
