import { describe, expect, onTestFinished, test } from 'vitest';
import { AddressRefused } from '@family-sos/backend';
import { startBareBackend } from '../support/bare-backend.js';
import { send } from '../support/http.js';
import { freshDatabase, onPostgres, startWorld } from '../support/index.js';
import { keptLog } from '../support/logs.js';
import { MonitoredChannels } from '../../backend/src/2-links/channels/monitored-channels.service.js';

const ALL_WORKING = { mail: 'working', sms: 'working', voice: 'working', push: 'working' };

test("the stand-in's faults show in the health route, to open apps and on members", async () => {
  const world = await startWorld();
  const { anna, watchId } = await world.family({ people: ['Anna'], numbers: 'verified' });
  const health = () => world.stranger.request('GET', 'health/channels');
  const member = async () => (await anna.get(`watches/${watchId}/members`))[0];
  expect(await health()).toMatchObject({ status: 200, body: ALL_WORKING });
  expect(await member()).toMatchObject({ reachedBy: 'call', textable: true });

  const live = await anna.openLive();
  await world.fault('voice', 'fail');
  await live.expect({ type: 'changed', watchId: null });
  await world.fault('sms', 'delay');
  expect(await health()).toMatchObject({
    status: 503,
    body: { ...ALL_WORKING, sms: 'failing', voice: 'failing', code: 'unavailable' },
  });
  expect((await world.stranger.request('GET', 'health')).status).toBe(200);
  expect(await anna.get('channels')).toMatchObject({ voice: true, failing: ['sms', 'voice'] });
  expect((await member()).textable).toBe(false);
  expect(['call', 'text']).not.toContain((await member()).reachedBy);

  await world.fault('voice', 'none');
  await world.fault('sms', 'none');
  expect((await health()).status).toBe(200);
  expect((await member()).reachedBy).toBe('call');
});

/** A server whose trunk and mail server do as `outside` says at each moment. */
async function serve(outside, databaseUrl?: string) {
  const { log, lines } = keptLog();
  const probe = async () => {
    outside.probes = (outside.probes ?? 0) + 1;
    if (outside.isDown) throw new Error('No answer');
  };
  const call = async ({ to }) => {
    if (outside.isDown || outside.refuses?.includes(to)) throw new Error(`503 for ${to}`);
    return 'no_answer';
  };
  const mail = { send: () => Promise.reject(new AddressRefused()) };
  const channels = { mail, push: null, sms: null, voice: { probe, call } };
  databaseUrl ??= await freshDatabase();
  const backend = await startBareBackend({ databaseUrl, channels, log });
  onTestFinished(() => backend.close());
  const monitored = new MonitoredChannels(channels, backend.channelHealth);
  const probeAll = () => backend.channelHealth.probeAll();
  await probeAll();
  return {
    probeAll,
    call: to => monitored.voice.call({ to }, new AbortController().signal).catch(() => {}),
    email: to => monitored.mail.send({ to }).catch(() => {}),
    health: async () => (await send('GET', `${backend.url}/api/health/channels`)).body,
    changes: () =>
      lines.filter(line => line.includes('A channel is')).map(line => JSON.parse(line)),
  };
}

describe("a channel's state", () => {
  const [ruth, david] = ['+447700900001', '+447700900002'];

  test('is not moved by one dead number, or by refused addresses', async () => {
    const server = await serve({ refuses: [ruth] });
    for (let tries = 0; tries < 5; tries++) await server.call(ruth);
    for (const to of ['a@example.com', 'b@example.com']) await server.email(to);
    await server.probeAll();
    expect(await server.health()).toEqual({ ...ALL_WORKING, sms: 'off', push: 'off' });
    expect(server.changes()).toEqual([]);
  });

  test('fails with one attempt that a probe bears out, and a probe ends that', async () => {
    const outside = { isDown: false };
    const server = await serve(outside);
    outside.isDown = true;
    await server.call(ruth);
    await expect.poll(server.health).toMatchObject({ voice: 'failing' });
    await server.probeAll();
    outside.isDown = false;
    await server.probeAll();
    expect(await server.health()).toMatchObject({ voice: 'working' });
    expect(server.changes()).toMatchObject([
      { msg: 'A channel is failing', channel: 'voice', reason: 'No answer' },
      { msg: 'A channel is no longer failing', channel: 'voice' },
    ]);
  });

  test('fails when the trunk answers probes and refuses calls, until a call gets out', async () => {
    const outside = { refuses: [ruth, david], probes: 0 };
    const server = await serve(outside);
    for (let tries = 0; tries < 50; tries++) await Promise.all([ruth, david].map(server.call));
    await expect.poll(server.health).toMatchObject({ voice: 'failing' });
    expect(outside.probes).toBeLessThan(5);
    await server.probeAll();
    expect(await server.health()).toMatchObject({ voice: 'failing' });
    expect(JSON.stringify(server.changes())).not.toContain('7700900');

    outside.refuses = [];
    await server.call(ruth);
    await expect.poll(server.health).toMatchObject({ voice: 'working' });
  });

  test.runIf(onPostgres)('is the same from each process, and a change is logged once', async () => {
    const [outside, databaseUrl] = [
      { isDown: false, refuses: [ruth, david] },
      await freshDatabase(),
    ];
    const [a, b] = [await serve(outside, databaseUrl), await serve(outside, databaseUrl)];
    await Promise.all([ruth, david].map(a.call));
    await expect.poll(b.health).toMatchObject({ voice: 'failing' });
    await b.probeAll();
    expect(await a.health()).toMatchObject({ voice: 'failing' });

    outside.isDown = true;
    await Promise.all([a.probeAll(), b.probeAll()]);
    outside.isDown = false;
    await Promise.all([a.probeAll(), b.probeAll()]);
    expect([await a.health(), await b.health()]).toMatchObject(Array(2).fill({ voice: 'working' }));
    expect([...a.changes(), ...b.changes()]).toHaveLength(2);
  });
});
