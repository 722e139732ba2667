import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { readLabel } from '@family-sos/contract';
import { freshDatabase, scratchFolder, startServedWorld, startWorld } from '../support/index.js';
import { Program } from '../support/program.js';
import { IMEI } from './support.js';

const WEARER = { wearerName: 'Margaret', phoneNumber: '+447700900100', timeZone: 'Europe/London' };

function scan(path: string) {
  const { data, width, height } = PNG.sync.read(readFileSync(path));
  return readLabel(jsQR(new Uint8ClampedArray(data), width, height).data);
}

async function startOperating() {
  const cwd = await scratchFolder();
  const world = await startServedWorld({}, { cwd });
  return { cwd, world, watch: (...args: string[]) => world.program.run('watch', ...args) };
}

const failure = (words: string) => ({ code: 1, stderr: expect.stringContaining(words) });

test('a registered watch connects, and pairs by a label that only its owner can read', async () => {
  const { cwd, world, watch } = await startOperating();
  const { code, stdout } = await watch('register', '99', '001234', '500001', '9');
  expect(code).toBe(0);
  const file = join(cwd, `watch-${IMEI}.png`);
  const label = scan(file);
  expect(label.imei).toBe(IMEI);
  expect(stdout).toContain(`Pairing code  ${label.pairingCode}\n`);
  expect(statSync(file).mode & 0o077).toBe(0);

  await (await world.rawWatch(IMEI)).heartbeat();
  expect((await watch('list')).stdout).toMatch(/active +no +\d{4}-/);
  const anna = await world.signIn('Anna');
  expect(await anna.post('watches', { ...label, ...WEARER })).toMatchObject({ imei: IMEI });
  expect((await watch('list')).stdout).toMatch(/active +yes +\d{4}-/);
  expect(await watch('remove', IMEI)).toMatchObject(failure('That watch is paired'));
});

test('a lost label is replaced, and its code stops working', async () => {
  const { cwd, world, watch } = await startOperating();
  await watch('register', IMEI, '--label', 'old.png');
  expect(await watch('register', IMEI)).toMatchObject(failure('watch relabel'));
  expect((await watch('relabel', IMEI, '--label', 'new.png')).code).toBe(0);
  expect(await watch('relabel', IMEI, '--label', 'new.png')).toMatchObject(failure('exists'));

  const anna = await world.signIn('Anna');
  const pair = (file: string) =>
    anna.request('POST', 'watches', { ...scan(join(cwd, file)), ...WEARER });
  expect((await pair('old.png')).body.code).toBe('wrong_code');
  expect((await pair('new.png')).status).toBe(201);
});

test('a command that fails leaves neither a watch nor a label behind', async () => {
  const { cwd, watch } = await startOperating();
  expect(await watch('register', IMEI, '--label', 'no/such/folder.png')).toMatchObject({
    ...failure('Nothing was changed'),
    stdout: '',
  });
  expect(await watch('relabel', IMEI)).toMatchObject(failure('No watch with that IMEI'));
  expect(await watch('register', '12345')).toMatchObject({ ...failure('15 digits'), code: 2 });
  expect((await watch('list')).stdout).toBe('No watch is registered.\n');
  expect(readdirSync(cwd)).toEqual([]);
});

test('a mistyped IMEI can be removed, to make room for the right one', async () => {
  const { watch } = await startOperating();
  const mistyped = `${IMEI.slice(0, -1)}0`;
  await watch('register', mistyped);
  expect(await watch('register', IMEI)).toMatchObject(failure('the same digits 5 to 14'));
  expect((await watch('remove', mistyped)).code).toBe(0);
  expect((await watch('register', IMEI)).code).toBe(0);
});

test("a running server's phones learn of a change of plan", async () => {
  const { world, watch } = await startOperating();
  const { anna, imei, watchId } = await world.family({ people: ['Anna'] });
  const live = await anna.openLive();
  for (const [planStatus, typed, title] of [
    ['lapsed', [imei, 'lapsed'], /has lapsed/],
    ['active', [...imei.match(/.{5}/g), 'Active'], /is active again/],
  ] as const) {
    expect((await watch('plan', ...typed)).code).toBe(0);
    await live.expectPush({ title });
    expect(await anna.get(`watches/${watchId}`)).toMatchObject({ planStatus });
  }
  expect(await watch('plan', IMEI, 'lapsed')).toMatchObject(failure('No watch with that IMEI'));
});

test('no command creates a database, or writes to one that is not a real server’s', async () => {
  const cwd = await scratchFolder();
  const register = (DATABASE_URL: string) =>
    new Program({ DATABASE_URL }, { cwd }).run('watch', 'register', IMEI);
  writeFileSync(join(cwd, 'empty.sqlite'), '');
  const [unused, demo] = [
    await freshDatabase({ durable: true }),
    await freshDatabase({ durable: true }),
  ];
  await startWorld({ databaseUrl: demo });

  // The second try on the unused one shows that the first made nothing of it.
  for (const url of ['mistyped/sos.sqlite', 'empty.sqlite', unused, unused]) {
    expect(await register(url)).toMatchObject(failure('Check DATABASE_URL'));
  }
  expect(await register(demo)).toMatchObject(failure('This is a demo database'));
  expect(readdirSync(cwd)).toEqual(['empty.sqlite']);
  expect(statSync(join(cwd, 'empty.sqlite')).size).toBe(0);
});
