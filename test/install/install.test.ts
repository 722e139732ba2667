import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { chromium } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { ROOT, send, startServedWorld } from '../support/index.js';
import { spawnStandIn } from '../support/stand-in-process.js';
import { World } from '../support/world.js';
import { run, snapshot } from './shell.js';

const scratch = mkdtempSync(join(tmpdir(), 'family-sos-install-'));
const prebuilds = join(scratch, 'prebuilds');

/** Offers the checkout's SQLite binary as a prebuilt one, which saves minutes of compiling. */
async function offerSqliteBinary() {
  const require = createRequire(import.meta.url);
  const { version } = require('better-sqlite3/package.json');
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const archive = join(prebuilds, `better-sqlite3-v${version}-${target}.tar.gz`);
  const folder = dirname(require.resolve('better-sqlite3/package.json'));
  mkdirSync(prebuilds);
  await run(folder, 'tar', 'czf', archive, 'build/Release/better_sqlite3.node');
  process.env.npm_config_better_sqlite3_local_prebuilds = prebuilds;
}

/** Each gives what follows `npm install`. */
const SOURCES = {
  async 'npm pack'() {
    return join(scratch, await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', scratch));
  },

  'a git URL': () => snapshot(ROOT, scratch),
};

beforeAll(offerSqliteBinary);
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

describe.each(Object.entries(SOURCES))('installed from %s', (_name, source) => {
  const folder = mkdtempSync(join(scratch, 'installed-'));
  const command = [join(folder, 'node_modules/.bin/family-sos')];

  beforeAll(async () => {
    writeFileSync(join(folder, 'package.json'), '{}');
    await run(folder, 'npm', 'install', await source());
  });

  test("it brings none of the app's packages or the build tools", () => {
    const packages = readdirSync(join(folder, 'node_modules'));
    expect(packages).toContain('better-sqlite3');
    expect(packages.filter(name => /^@?(react|expo|metro|vitest|eslint)(-|$)/.test(name))).toEqual(
      [],
    );
  });

  test('demo runs the core job, in its preview too', async () => {
    const world = await World.start(() =>
      spawnStandIn([...command, 'demo'], { DATABASE_URL: '' }, folder),
    );
    onTestFinished(() => world.close());
    expect(existsSync(join(folder, 'data/stand-in.sqlite'))).toBe(true);
    expect((await send('GET', `${world.url}/stand-in/page/main.js`)).status).toBe(200);
    const { anna, ben, watch, contacts, latestAlert } = await world.family();

    const browser = await chromium.launch({
      executablePath: await run(folder, 'which', 'chromium'),
    });
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });

    await watch.sos();
    for (const phone of [anna, ben]) await phone.expectPush({ priority: 'high' });
    await world.skip(120);
    await world.expectTexts(contacts, 'Margaret');
    await (await world.expectCall(contacts[0])).pressOne();
    await page.goto(`${world.url}/?phone=ben#token=${ben.token}`);
    await page.getByRole('button', { name: "I'm on it", exact: true }).last().click();
    await expect.poll(() => latestAlert()).toMatchObject({ state: 'claimed', claimerName: 'Ben' });
  });

  test('serve starts, and takes an SOS from a watch that was registered with it', async () => {
    const world = await startServedWorld({}, { command, cwd: folder });
    expect(await world.stranger.get('health')).toEqual({ status: 'ok' });
    const { anna, watch } = await world.family({ people: ['Anna'] });
    const live = await anna.openLive();
    await watch.sos();
    await live.expectPush({ priority: 'high' });
  });
});
