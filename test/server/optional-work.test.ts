import { describe, expect, onTestFinished, test } from 'vitest';
import { startWorld, until } from '../support/index.js';
import { keptLog } from '../support/logs.js';
import { breakTable } from '../support/tables.js';

const urgent = { priority: 'high' };

async function rawFamily(options = {}) {
  const { log, lines } = keptLog();
  const world = await startWorld({ log });
  const family = await world.family({ watch: 'raw', contacts: 0, ...options });
  await family.watch.heartbeat();
  const logged = words => until(() => lines.some(line => line.includes(words)), words);
  return { world, logged, ...family };
}

describe('a fault in an optional feature', () => {
  test.each([
    ['positions', {}],
    ['addresses', {}],
    ['routers', { fix: false }],
  ])('in the %s table does not cost the alarm, and is logged', async (table, fields) => {
    const { world, ben, watch, logged } = await rawFamily();
    await breakTable(world, table);
    const body = await watch.body({ status: 'sos', ...fields });
    watch.send(`AL_LTE,${body.replace(/0$/, '1,Home,02:00:00:00:00:01,-50')}`);
    await watch.heartbeat();

    expect(watch.heard).toContain('AL');
    expect(await ben.pushes(urgent)).toHaveLength(1);
    expect((await world.stranger.request('GET', 'health')).status).toBe(200);
    await logged('An optional part');
  });

  test('in the fall setting costs neither the alarm of a returning watch nor its position', async () => {
    const { world, watch, latestAlert } = await rawFamily();
    await world.skip({ minutes: 20 });
    await breakTable(world, 'fallSettings');
    await watch.sos();
    expect(await latestAlert('sos')).toMatchObject({ state: 'open', position: { source: 'gps' } });
  });

  test('does not keep an old flag standing, which would hide the next alarm', async () => {
    const { world, watch, latestAlert } = await rawFamily();
    await watch.position({ status: 'sos' });
    const mend = await breakTable(world, 'positions');
    await watch.position({ status: 'none' });
    await mend();
    await watch.position({ status: 'sos' });
    const { timeline } = await latestAlert();
    expect(timeline.filter(line => line.kind === 'alarm')).toHaveLength(2);
  });

  test('leaves the watch online, and pushes nothing of a battery alert that was undone', async () => {
    const { world, anna, watch, watchId } = await rawFamily();
    const live = await anna.openLive();
    const mend = await breakTable(world, 'jobs');
    await watch.heartbeat(15);
    await mend();
    expect(await anna.get(`watches/${watchId}`)).toMatchObject({ batteryPct: 15, openAlerts: [] });

    await watch.heartbeat(14);
    await live.expectPush({ body: /14%/ });
    expect(live.pushes.filter(push => push.alertType === 'low_battery')).toHaveLength(1);
  });

  test('as the watch returns does not keep its next silence from being noticed', async () => {
    const { world, anna, watch, watchId } = await rawFamily();
    await world.skip({ minutes: 20 });
    const mend = await breakTable(world, 'timelineLines');
    await watch.heartbeat();
    await mend();
    await watch.heartbeat();
    await world.skip({ minutes: 16 });
    const alerts = await anna.get(`watches/${watchId}/alerts`);
    expect(alerts).toMatchObject([{ type: 'offline', state: 'open' }, { state: 'resolved' }]);
  });

  test('in the positions stops neither the texts and calls nor the claim', async () => {
    const { world, ben, watch, contacts } = await rawFamily({ contacts: 1 });
    await watch.sos();
    const { alertId } = await ben.expectPush(urgent);
    await breakTable(world, 'positions');
    await world.skip(120);

    await world.expectTexts(contacts, 'No position is known.');
    await world.expectCall(contacts[0]);
    const claimed = await ben.post(`alerts/${alertId}/claim`);
    expect(claimed).toMatchObject({ claimerName: 'Ben', position: null });
  });

  test('that stops the deletion of old positions is logged', async () => {
    // The stack names the work, below a number of database frames that varies.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 100;
    onTestFinished(() => {
      Error.stackTraceLimit = stackTraceLimit;
    });
    const { log, lines } = keptLog();
    await breakTable(await startWorld({ log }), 'watches');
    await expect.poll(() => lines.join()).toContain('deleteOldPositions');
    expect(lines.join()).toContain('Work in the background failed');
  });
});
