import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { startFleet } from '../support/fleet/index.js';
import { scratchFolder } from '../support/index.js';

/** The system then refuses this process any write beyond that size of any file, its log included. */
const limitFileSize = (pid, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

async function familyWithFullStorage() {
  const fleet = await startFleet([join(await scratchFolder(), 'full.sqlite')]);
  const [server] = fleet.servers;
  const family = await fleet.family();
  const live = await family.ben.openLive();
  await family.watch.heartbeat();
  limitFileSize(server.child.pid, 0);
  return {
    ...family,
    fleet,
    server,
    live,
    makeRoom: () => limitFileSize(server.child.pid, 'unlimited'),
  };
}

describe.runIf(process.platform === 'linux')('with SQLite on full storage', () => {
  test('health fails though reads work, an alarm is not answered, and its repeat alerts', async () => {
    const { server, watch, anna, live, makeRoom, watchId } = await familyWithFullStorage();
    watch.send(`AL_LTE,${await watch.body({ status: 'sos' })}`);
    await expect.poll(() => server.health()).toBe(503);
    expect(await anna.get(`watches/${watchId}/alerts`)).toEqual([]);

    makeRoom();
    await watch.heartbeat();
    expect(watch.heard).not.toContain('AL');
    await watch.sos();
    await live.expectPush({ priority: 'high' });
    await anna.expectPush({ priority: 'high' });
    expect(await anna.get(`watches/${watchId}/alerts`)).toHaveLength(1);
    await expect.poll(() => server.health()).toBe(200);
  });

  test('health fails with no alarm waiting, and both it and the log recover', async () => {
    const { fleet, server, makeRoom } = await familyWithFullStorage();
    await expect.poll(() => server.health()).toBe(503);
    makeRoom();
    await expect.poll(() => server.health()).toBe(200);

    (await fleet.rawWatch('990000000000000')).send('LK');
    await expect.poll(() => server.log()).toContain('no watch is registered');
  });

  test('a flag in a position, which no watch repeats, alerts once there is room', async () => {
    const { server, watch, live, makeRoom } = await familyWithFullStorage();
    watch.send(`UD_LTE,${await watch.body({ status: 'sos' })}`);
    watch.socket.end();
    await watch.closed;
    await expect.poll(() => server.health()).toBe(503);

    makeRoom();
    expect(await live.expectPush({ priority: 'high' })).toMatchObject({ alertType: 'sos' });
    await expect.poll(() => server.health()).toBe(200);
  });
});
