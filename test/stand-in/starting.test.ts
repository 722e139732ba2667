import { mkdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { isInstalled, isPreviewCurrent } from '../../scripts/setup.js';
import { ROOT, scratchFolder, send, startWorld } from '../support/index.js';
import { programIn, spawnStandIn } from '../support/stand-in-process.js';

function write(root, path, content = '') {
  mkdirSync(dirname(join(root, path)), { recursive: true });
  writeFileSync(join(root, path), typeof content === 'string' ? content : JSON.stringify(content));
}

describe('starting', () => {
  test('says which port is taken, and what to do', async () => {
    const world = await startWorld();
    const main = [...programIn(ROOT), 'demo', '--no-preview'];
    const taken = { PORT: new URL(world.url).port, WATCH_PORT: String(world.watchPort) };
    for (const [name, port] of Object.entries(taken)) {
      await expect(spawnStandIn(main, { DATABASE_URL: ':memory:', [name]: port })).rejects.toThrow(
        `Port ${port} is in use. Choose other ports`,
      );
    }
  });

  test('serves the preview at the root, and the page there when it has none', async () => {
    const previewDir = await scratchFolder();
    write(previewDir, 'index.html', 'the app');
    const [full, bare] = [await startWorld({ previewDir }), await startWorld()];
    expect((await send('GET', `${full.url}/?phone=anna`)).body).toBe('the app');
    expect((await send('GET', `${bare.url}/`)).headers.location).toBe('/stand-in');
    expect((await send('GET', `${bare.url}/stand-in`)).body).toContain('Set up the sample family');
  });

  test('installs only when a required package is missing or at another version', async () => {
    const root = await scratchFolder();
    const required = { 'node_modules/a': { version: '1.0.0' } };
    const forAnotherSystem = { 'node_modules/b': { version: '1.0.0', optional: true } };
    write(root, 'package-lock.json', { packages: { '': {}, ...required, ...forAnotherSystem } });
    const withInstalled = packages => {
      write(root, 'node_modules/.package-lock.json', { packages });
      return isInstalled(root);
    };
    expect(isInstalled(root)).toBe(false);
    expect(withInstalled({})).toBe(false);
    expect(withInstalled({ 'node_modules/a': { version: '0.9.0' } })).toBe(false);
    expect(withInstalled(required)).toBe(true);
  });

  test('exports the preview again only when a source has changed or gone', async () => {
    const root = await scratchFolder();
    const sources = ['app/src/a.ts', 'contract/src/b.ts', 'package-lock.json'];
    const dated = (path, seconds) => utimesSync(join(root, path), seconds, seconds);
    for (const path of [...sources, 'app/test/c.ts']) write(root, path);
    for (const path of [...sources, 'app/src', 'contract/src']) dated(path, 1000);
    expect(isPreviewCurrent(root)).toBe(false);

    write(root, 'app/dist/index.html');
    dated('app/dist/index.html', 2000);
    for (const path of sources) {
      expect(isPreviewCurrent(root)).toBe(true);
      dated(path, 3000);
      expect(isPreviewCurrent(root)).toBe(false);
      dated(path, 1000);
    }
    rmSync(join(root, 'app/src/a.ts'));
    expect(isPreviewCurrent(root)).toBe(false);
  });
});
