import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { up as addWatchHealth } from '../../backend/src/1-base/database/migrations/0004-watch-health.js';
import {
  freshDatabase,
  onPostgres,
  ROOT,
  startKillableWorld,
  startWorld,
  until,
} from '../support/index.js';
import { keptLog } from '../support/logs.js';
import { spawnWorld } from '../support/stand-in-process.js';
import { breakTable } from '../support/tables.js';

/** A family whose bare watch has just been heard. */
async function heardFamily(world) {
  const family = await world.family({ watch: 'raw' });
  await family.watch.heartbeat();
  return withStates(world, family);
}

function withStates(world, family) {
  /** The state of each offline alert, oldest first, after this many more minutes. */
  async function statesAfter(minutes) {
    await world.skip({ minutes });
    const alerts = await family.anna.get(`watches/${family.watchId}/alerts`);
    return alerts
      .filter(({ type }) => type === 'offline')
      .map(({ state }) => state)
      .reverse();
  }
  return { ...family, statesAfter };
}

async function restartGently(world) {
  await world.server.stop();
  world.server = null;
  await world.restart();
}

describe('a silent watch', () => {
  test('is probed at 10 minutes and alerts every member at 15, once, at normal priority', async () => {
    const world = await startWorld();
    const { anna, people, watch, watchId, statesAfter, latestAlert } = await heardFamily(world);
    await world.skip({ minutes: 9 });
    expect(watch.heard).not.toContain('VERNO');
    await world.skip({ minutes: 1, seconds: 5 });
    await watch.expect('VERNO');
    expect(await statesAfter(4.4)).toEqual([]);

    expect(await statesAfter(0.6)).toEqual(['open']);
    expect((await anna.get(`watches/${watchId}`)).online).toBe(false);
    expect(await statesAfter(8 * 24 * 60)).toEqual(['open']);
    const alert = await latestAlert();
    expect(alert).toMatchObject({ escalatesAt: null, steps: [] });
    for (const person of people) {
      expect(await person.pushes({ alertId: alert.id })).toMatchObject([
        {
          priority: 'normal',
          title: "Margaret's watch is offline",
          body: expect.stringContaining('silent for 15 min'),
        },
      ]);
    }
  });

  test('that answers the probe raises nothing, and its next silence is counted afresh', async () => {
    const world = await startWorld();
    const { watch, statesAfter } = await heardFamily(world);
    await world.skip({ minutes: 10, seconds: 5 });
    await watch.expect('VERNO');
    watch.send('VERNO,G75_1.0');
    await watch.heartbeat();
    expect(await statesAfter(14.5)).toEqual([]);
    expect(await statesAfter(0.5)).toEqual(['open']);
  });

  test('is cleared when it reconnects, the family is told, and a new silence alerts again', async () => {
    const world = await startWorld();
    const { ben, imei, watch, statesAfter, latestAlert } = await heardFamily(world);
    await watch.close();
    expect(await statesAfter(60)).toEqual(['open']);

    await (await world.rawWatch(imei)).heartbeat();
    expect(await latestAlert()).toMatchObject({ state: 'resolved', resolvedBy: null });
    await ben.expectPush({ title: "Margaret's watch is online", priority: 'normal' });
    expect(await statesAfter(15)).toEqual(['resolved', 'open']);
  });

  test('that returns with an SOS raises it, is cleared, and is still watched', async () => {
    const world = await startWorld();
    const { anna, watch, statesAfter, latestAlert } = await heardFamily(world);
    await world.skip({ minutes: 20 });
    await watch.sos();
    const sos = await latestAlert();
    expect(sos.type).toBe('sos');
    await anna.post(`alerts/${sos.id}/resolve`);
    expect(await statesAfter(0)).toEqual(['resolved']);
    expect(await statesAfter(15)).toEqual(['resolved', 'open']);
  });

  test('resolved by hand raises no second alert in the same silence', async () => {
    const world = await startWorld();
    const { anna, imei, statesAfter, latestAlert } = await heardFamily(world);
    await world.skip({ minutes: 15 });
    await anna.post(`alerts/${(await latestAlert()).id}/resolve`);
    for (const plan of ['lapsed', 'active']) await world.setPlan(imei, plan);
    expect(await statesAfter(120)).toEqual(['resolved']);
  });

  test('that never connects alerts 15 minutes after pairing', async () => {
    const world = await startWorld();
    await world.skip({ hours: 1 });
    const { anna, statesAfter } = withStates(world, await world.family({ watch: 'none' }));
    expect(await statesAfter(14.5)).toEqual([]);
    expect(await statesAfter(0.5)).toEqual(['open']);
    await anna.expectPush({ alertType: 'offline', body: /has not connected since it was paired/ });
  });

  test('has its own 15 minutes, whatever other watches do', async () => {
    const world = await startWorld();
    const first = await heardFamily(world);
    await world.skip({ minutes: 3 });
    const second = await heardFamily(world);
    const talking = withStates(world, await world.family());
    expect([await first.statesAfter(12), await second.statesAfter(0)]).toEqual([['open'], []]);
    expect([await second.statesAfter(3), await talking.statesAfter(30)]).toEqual([['open'], []]);
  });
});

test('a power-off alerts at once and only once, and switching on clears it', async () => {
  const world = await startWorld();
  const { ben, watch, statesAfter } = withStates(world, await world.family());
  await watch.powerOff();
  expect(await statesAfter(0)).toEqual(['open']);
  await ben.expectPush({ alertType: 'offline', priority: 'normal', body: /was switched off/ });
  expect(await statesAfter(60)).toEqual(['open']);
  await watch.connect();
  expect(await statesAfter(0)).toEqual(['resolved']);
});

describe('on a lapsed plan', () => {
  test.each(['goSilent', 'powerOff'])('%s raises nothing until the plan is back', async loss => {
    const world = await startWorld();
    const { imei, watch, statesAfter } = withStates(world, await world.family());
    await world.setPlan(imei, 'lapsed');
    await watch[loss]();
    expect(await statesAfter(60)).toEqual([]);
    await world.setPlan(imei, 'active');
    expect(await statesAfter(0)).toEqual(['open']);
  });

  test('a silence that has ended is not raised when the plan is back, and the next one is', async () => {
    const world = await startWorld();
    const { imei, watch, statesAfter } = await heardFamily(world);
    await world.setPlan(imei, 'lapsed');
    await world.skip({ hours: 1 });
    await watch.heartbeat();
    await world.setPlan(imei, 'active');
    expect(await statesAfter(14.5)).toEqual([]);
    expect(await statesAfter(0.5)).toEqual(['open']);
  });
});

describe("after the server's own downtime", () => {
  test('a watch has 10 minutes to reconnect', async () => {
    const world = await startKillableWorld();
    const [lost, back] = [await heardFamily(world), await heardFamily(world)];
    await world.skip({ minutes: 14 });
    await world.restart();
    expect(await lost.statesAfter(9)).toEqual([]);
    await (await world.rawWatch(back.imei)).heartbeat();
    expect([await lost.statesAfter(1), await back.statesAfter(0)]).toEqual([['open'], []]);
  });

  test.each([
    { seconds: 70, states: [[], [], ['open']] },
    { seconds: 20, states: [['open'], ['open'], ['open']] },
  ])('$seconds s without the database hold the alert only if over a minute', async outage => {
    const { log, lines } = keptLog();
    const world = await startWorld({ log });
    const { statesAfter } = await heardFamily(world);
    await world.skip({ minutes: 13 });

    const mend = await breakTable(world, 'workers');
    // Downtime is measured in real time, which the stand-in's clock does not move.
    const realNow = Date.now;
    const jump = vi.spyOn(Date, 'now').mockImplementation(() => realNow() + outage.seconds * 1000);
    onTestFinished(() => jump.mockRestore());
    await until(() => lines.some(line => line.includes('The database is not answering')));
    await mend();
    await until(async () => (await world.stranger.request('GET', 'health')).status === 200);

    const seen = [await statesAfter(2), await statesAfter(7), await statesAfter(3.5)];
    expect(seen).toEqual(outage.states);
  });

  test('restarts that keep coming hold the alert back for 30 minutes and a last 10 at most', async () => {
    const databaseUrl = await freshDatabase({ durable: true });
    const world = await startWorld({ databaseUrl });
    const { statesAfter } = await heardFamily(world);
    const seen = [];
    for (let restarts = 0; restarts < 6; restarts++) {
      await restartGently(world);
      seen.push(await statesAfter(9));
    }
    expect(seen).toEqual([[], [], [], [], [], ['open']]);
  });

  test.runIf(onPostgres)('a watch whose process died has 10 minutes to reach another', async () => {
    const databaseUrl = await freshDatabase();
    const survivor = await startWorld({ databaseUrl });
    const doomed = await spawnWorld(ROOT, { databaseUrl });
    onTestFinished(() => doomed.close());
    const { imei, statesAfter } = withStates(survivor, await survivor.family({ watch: 'none' }));
    await (await doomed.rawWatch(imei)).heartbeat();
    const beats = async () => {
      const workers = survivor.backend.database.sql.selectFrom('workers').select('seenAt');
      return (await workers.execute()).map(({ seenAt }) => seenAt);
    };
    const twoBeatsOn = Date.now() + 4000;
    await until(async () => Math.min(...(await beats())) > twoBeatsOn, 'the two to meet');

    await survivor.skip({ minutes: 14 });
    await doomed.kill();
    await until(async () => (await beats()).length === 1, 'the death to be noticed');
    expect(await statesAfter(9)).toEqual([]);
    expect(await statesAfter(2)).toEqual(['open']);
  });
});

test('a watch that was paired before there were offline alerts gets them too', async () => {
  const world = await startWorld({ databaseUrl: await freshDatabase({ durable: true }) });
  const heard = await heardFamily(world);
  const unheard = withStates(world, await world.family({ watch: 'none' }));
  await heard.watch.close();
  await world.backend.database.transaction(async ({ sql }) => {
    await sql.deleteFrom('jobs').execute();
    for (const column of ['awaitedSince', 'offlineAlertedAt', 'lowBatteryAlertedAt', 'rungAt']) {
      await sql.schema.alterTable('watches').dropColumn(column).execute();
    }
    await addWatchHealth(sql);
  });
  await restartGently(world);
  expect([await heard.statesAfter(15), await unheard.statesAfter(0)]).toEqual([['open'], ['open']]);
});

test('an ordinary report of a paired watch is two statements: the lock and the update', async () => {
  const world = await startWorld();
  const { watch } = await heardFamily(world);
  await watch.heartbeat(15);
  await world.settle();
  const { database } = world.backend;
  const transact = database.transaction.bind(database);
  const transactions = [];
  vi.spyOn(database, 'transaction').mockImplementation(work => {
    const statements = [];
    transactions.push(statements);
    const counter = {
      transformQuery: ({ node }) => (statements.push(JSON.stringify(node)), node),
      transformResult: async ({ result }) => result,
    };
    return transact(tx => {
      const run = (query, values) => (
        statements.push(JSON.stringify(values)),
        tx.run(query, values)
      );
      return work({ ...tx, run, sql: tx.sql.withPlugin(counter) });
    });
  });
  await watch.heartbeat(14);
  const reports = transactions.filter(nodes => nodes.some(node => node.includes('lastSeenAt')));
  expect(reports.map(statements => statements.length)).toEqual([2]);
});
