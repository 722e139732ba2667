import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { startServedWorld } from '../support/index.js';
import { openDatabase, startStub } from './support.js';

test('status names each watch that needs attention, and a server that is not running', async () => {
  const world = await startServedWorld({ WATCH_SOURCES: '127.0.0.1' });
  const status = () => world.program.run('status');
  const [unpaired, stranger] = [await world.registerWatch(), await world.registerWatch()];
  expect(await status()).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/Email +working\n +Texts +off\n.*No watch needs attention/s),
  });

  const heartbeatFrom = (localAddress, id) =>
    text(
      connect({ host: '127.0.0.1', port: world.watchPort, localAddress }).end(`[3G*${id}*0002*LK]`),
    ).catch(() => '');
  expect(await heartbeatFrom('127.0.0.3', stranger.imei)).toBe('');
  const flood = Array.from({ length: 300 }, (_, id) => heartbeatFrom('127.0.0.4', id));
  expect(new Set(await Promise.all(flood))).toEqual(new Set(['']));
  await (await world.rawWatch(unpaired.imei)).sos();
  const { imei, watchId } = await world.family({ people: ['Anna'], contacts: 0 });
  const sql = await openDatabase(world);
  await sql.updateTable('watches').set({ lastSeenAt: 1000 }).where('id', '=', watchId).execute();

  const { code, stdout } = await status();
  expect(code).toBe(1);
  expect(stdout).toMatch(new RegExp(`${stranger.imei} +refused at .*127.0.0.3 is not in WATCH_S`));
  expect(stdout).toContain(`${unpaired.imei}  an SOS or a fall while unpaired`);
  expect(stdout).toContain(`${imei}  offline, last heard 1970`);
  expect(stdout).toContain(`${imei}  nobody in its family could be woken`);

  await heartbeatFrom('127.0.0.1', stranger.imei);
  await world.server.stop();
  const after = await status();
  expect(after.stdout).toContain('No server is running');
  expect(after.stdout).not.toContain(stranger.imei);
});

test('status says why a channel fails, and a test that passes ends the failure', async () => {
  const kannel = await startStub(({ url, response }) => {
    const receiptUrl = new URLSearchParams(url).get('dlr-url');
    if (!receiptUrl) return response.writeHead(403).end();
    response.end('0: Accepted for delivery');
    return fetch(receiptUrl.replace('%d', '1'));
  });
  const world = await startServedWorld({
    ...{ CHANNELS_OFF: 'call', KANNEL_URL: kannel.url, RECEIPTS_URL: kannel.url },
    ...{ TEXT_FROM: 'FamilySOS', MAP_LINK: 'none' },
  });
  const health = async () => (await world.stranger.request('GET', 'health/channels')).status;
  await expect.poll(health).toBe(503);
  expect(await world.program.run('status')).toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/Texts +failing since .*wrong user or password/),
  });
  expect((await world.program.run('test', 'text', '+447700900123')).code).toBe(0);
  expect(await health()).toBe(200);
});
