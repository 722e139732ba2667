import { describe, expect, test } from 'vitest';
import { acknowledgeFallCommands, startFleet } from '../support/fleet/index.js';
import { Caller } from '../support/http.js';
import { freshDatabase, onPostgres, until } from '../support/index.js';

/** The phones use `a`, and the watch uses `b`. Both start at once on an empty database. */
async function twoServers(options = {}) {
  const databaseUrl = await freshDatabase();
  const fleet = await startFleet([databaseUrl, databaseUrl], options);
  const [a, b] = fleet.servers;
  return { fleet, a, b };
}

const on = (server, phone = { headers: {} }) =>
  new Caller(() => `${server.url}/api`, phone.headers);

describe.runIf(onPostgres)('two processes on PostgreSQL', () => {
  test('alerts, live updates, fall sensitivity and Find my watch cross between them', async () => {
    const { fleet, a, b } = await twoServers();
    expect([await a.health(), await b.health()]).toEqual([200, 200]);
    const { watch, watchId, anna, ben } = await fleet.family();
    const live = await ben.openLive();

    await watch.heartbeat(57);
    await live.expect({ type: 'changed', watchId });
    expect(await ben.get(`watches/${watchId}`)).toMatchObject({ online: true, batteryPct: 57 });

    acknowledgeFallCommands(watch);
    const fall = `watches/${watchId}/fall-sensitivity`;
    await expect.poll(() => ben.get(fall)).toMatchObject({ status: 'confirmed' });
    await anna.put(fall, { level: 'high' });
    await expect.poll(() => ben.get(fall)).toMatchObject({ confirmed: 'high' });

    await anna.post(`watches/${watchId}/find`);
    await watch.expect('FIND');
    const again = await on(b, ben).request('POST', `watches/${watchId}/find`);
    expect(again.body.code).toBe('cooldown');

    await watch.sos();
    const { alertId } = await live.expectPush({ priority: 'high' });
    for (const phone of [anna, ben]) await phone.expectPush({ priority: 'high', alertId });
    const claims = [on(a, anna), on(b, ben)].map(phone => phone.post(`alerts/${alertId}/claim`));
    const [first, second] = await Promise.all(claims);
    expect([anna.id, ben.id]).toContain(first.claimedBy);
    expect(second.claimedBy).toBe(first.claimedBy);
  });

  test('a rate limit counts the tries made on both', async () => {
    const { fleet } = await twoServers();
    const tries = Array.from({ length: 16 }, (_, index) =>
      on(fleet.servers[index % 2]).request('POST', 'sign-in/codes', { email: 'anna@example.com' }),
    );
    const refused = (await Promise.all(tries)).filter(({ status }) => status === 429);
    // Ten for the address, and one more that this network may ask for.
    expect([refused.length, fleet.outsiders.seen.emails.length]).toEqual([5, 11]);
  });

  test('a claim on one hangs up the call that the other is making', async () => {
    const { fleet } = await twoServers({ speed: 60 });
    const { watch, anna, contacts, latestAlert } = await fleet.family();
    await watch.sos();
    const call = await fleet.expectCall(contacts[0]);
    const other = fleet.servers.find(server => server.name !== call.serverName);
    await on(other, anna).post(`alerts/${(await latestAlert('sos')).id}/claim`);
    expect(await call.ended()).toBe('cancelled');
  });

  test.each(['kill', 'freeze'])('one takes over within 15 s of a %s of the other', async fault => {
    const { fleet, a, b } = await twoServers();
    const { watch } = await fleet.family();
    const { outsiders } = fleet;
    outsiders.holdsPushes = true;
    await watch.sos();
    const { id, pushToken, serverName } = await until(() => outsiders.heldPushes[0]);
    const [victim, survivor] = serverName === a.name ? [a, b] : [b, a];
    await victim[fault]();
    outsiders.holdsPushes = false;

    await expect
      .poll(() => outsiders.seen.pushes, { timeout: 15_000 })
      .toContainEqual(expect.objectContaining({ id, pushToken, serverName: survivor.name }));
  });
});
