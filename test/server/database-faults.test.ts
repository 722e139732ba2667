import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SILENCE_MS } from '../../backend/src/1-base/database/postgres-limits.js';
import { acknowledgeFallCommands, openLine, startFleet } from '../support/fleet/index.js';
import { freshDatabase, onPostgres, until } from '../support/index.js';
import { runSql } from '../support/postgres-cluster.js';
import { RawWatch } from '../support/watches.js';

/** A family whose phones use the first server, which reaches PostgreSQL by a breakable line. */
async function familyOnLine({ withSecondServer = false } = {}) {
  const databaseUrl = await freshDatabase();
  const line = await openLine(databaseUrl);
  const fleet = await startFleet(withSecondServer ? [line.url, databaseUrl] : [line.url]);
  const family = await fleet.family();
  const live = await family.ben.openLive();
  await family.watch.heartbeat();
  return { ...family, fleet, line, live, server: fleet.servers[0] };
}

const healthOf = server => expect.poll(() => server.health(), { timeout: 40_000, interval: 200 });

describe.runIf(onPostgres)('faults between a server and PostgreSQL', () => {
  test.each(['listener', 'all'])(
    'a push committed while %s was cut reaches the open app afterwards',
    async which => {
      const { line, watch, live, server, watchId } = await familyOnLine({ withSecondServer: true });
      line.cut(which);
      await watch.sos();
      await healthOf(server).toBe(which === 'all' ? 503 : 200);
      expect(live.pushes.filter(push => push.priority === 'high')).toEqual([]);

      line.mend();
      await live.expectPush({ priority: 'high' });
      live.messages.length = 0;
      await watch.heartbeat(50);
      await live.expect({ type: 'changed', watchId });
      await healthOf(server).toBe(200);
    },
  );

  test('a fall setting chosen unheard reaches the watch, though catching up fails at first', async () => {
    const databaseUrl = await freshDatabase();
    const line = await openLine(databaseUrl);
    const fleet = await startFleet([databaseUrl, line.url]);
    const { watch, watchId, anna } = await fleet.family();
    const fall = `watches/${watchId}/fall-sensitivity`;
    acknowledgeFallCommands(watch);
    await watch.heartbeat();
    await expect.poll(() => anna.get(fall)).toMatchObject({ status: 'confirmed' });
    line.cut('listener');
    await anna.put(fall, { level: 'high' });

    const failed = line.failStatement('"fallStatus" = ');
    line.mend();
    await failed;
    await expect.poll(() => anna.get(fall)).toMatchObject({ confirmed: 'high' });
  });

  test('a commit whose reply is lost still reaches the open app', async () => {
    const { line, anna, watch, live } = await familyOnLine();
    await watch.sos();
    const { alertId } = await live.expectPush({ priority: 'high' });
    const lost = line.loseCommitReply('claimedBy');
    expect((await anna.request('POST', `alerts/${alertId}/claim`)).status).toBe(500);
    await lost;
    await live.expectPush({ title: 'Anna is on it' });
  });

  test('while it is down an alarm is not answered, and the repeat alerts', async () => {
    const { line, watch, live, server, anna } = await familyOnLine();
    line.cut('all');
    watch.send(`AL_LTE,${await watch.body({ status: 'sos' })}`);
    await until(() => server.log().includes('left unanswered'));
    expect(await server.health()).toBe(503);

    line.mend();
    await watch.heartbeat();
    expect(watch.heard).not.toContain('AL');
    await watch.sos();
    await live.expectPush({ priority: 'high' });
    await anna.expectPush({ priority: 'high' });
    await healthOf(server).toBe(200);
  });

  test('a flag in a position alerts, though the watch came and went while it was down', async () => {
    const { fleet, line, imei, live, server } = await familyOnLine();
    line.cut('all');
    const visit = await fleet.rawWatch(imei);
    visit.send(`UD_LTE,${await visit.body({ status: 'fall' })}`);
    await until(() => server.log().includes('left unanswered'));
    await visit.close();

    line.mend();
    expect(await live.expectPush({ priority: 'high' })).toMatchObject({ alertType: 'fall' });
  });

  test('when it hangs, health still answers and the watch is heard again', async () => {
    const { line, watch, live, server } = await familyOnLine();
    line.hang();
    watch.send(`AL_LTE,${await watch.body({ status: 'sos' })}`);
    expect(await server.health()).toBe(503);

    line.mend();
    const repeat = `AL_LTE,${await watch.body({ status: 'sos' })}`;
    const repeating = setInterval(() => watch.send(repeat), 2000);
    onTestFinished(() => clearInterval(repeating));
    await expect.poll(() => watch.heard, { timeout: 40_000 }).toContain('AL');
    await live.expectPush({ priority: 'high' });
    await healthOf(server).toBe(200);
  });

  test("a process that freezes holding a watch's lock does not keep its alarm out", async () => {
    const { line, imei, server, watch, anna } = await familyOnLine({ withSecondServer: true });
    const held = line.holdCommit('lastSeenAt');
    const stale = new RawWatch(server, imei);
    onTestFinished(() => stale.close());
    stale.send('LK,1200,0,84');
    await held;
    server.freeze();

    await watch.sos();
    expect(await anna.expectPush({ priority: 'high' })).toMatchObject({ serverName: 'B' });
  });

  test('health fails while only alarms cannot be written', async () => {
    const { line, watch, live, server } = await familyOnLine();
    await runSql(line.url, 'alter table alerts add constraint no_room check (false)');
    watch.send(`AL_LTE,${await watch.body({ status: 'sos' })}`);
    await watch.heartbeat();
    expect(watch.heard).not.toContain('AL');
    expect(await server.health()).toBe(503);

    await runSql(line.url, 'alter table alerts drop constraint no_room');
    await live.expectPush({ priority: 'high' });
    await healthOf(server).toBe(200);
  });

  test("a start waits out another process's long migration", async () => {
    const databaseUrl = await freshDatabase();
    const migrating = new pg.Client(databaseUrl);
    await migrating.connect();
    // The number is Kysely's.
    await migrating.query('select pg_advisory_lock(3853314791062309107)');
    const starting = startFleet([databaseUrl]);
    const waiting = `select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`;
    await until(async () => (await runSql(databaseUrl, waiting)).length > 0);
    await sleep(SILENCE_MS + 1000);
    await migrating.end();
    expect(await (await starting).servers[0].health()).toBe(200);
  });
});
