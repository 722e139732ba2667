import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const alias = ['contract', 'backend', 'stand-in'].map(name => ({
  find: new RegExp(`^@family-sos/${name}$`),
  replacement: fileURLToPath(new URL(`${name}/src/index.ts`, import.meta.url)),
}));

const project = (name: string, folders: string[], timeout: number) => ({
  resolve: { alias },
  test: {
    name,
    include: folders.map(folder => `${folder}/**/*.test.ts`),
    fileParallelism: name !== 'browser',
    testTimeout: timeout,
    hookTimeout: timeout,
    expect: { requireAssertions: true, poll: { timeout: 15_000, interval: 20 } },
  },
});

export default defineConfig({
  test: {
    projects: [
      project('server', ['backend/test', 'test/server', 'test/stand-in', 'test/program'], 60_000),
      project('peers', ['test/peers'], 300_000),
      project('install', ['test/install'], 1_200_000),
      project('browser', ['test/browser'], 180_000),
    ],
  },
});
