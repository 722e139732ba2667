import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function batteryFamily() {
  const world = await startWorld();
  const family = await world.family({ watch: 'raw' });
  const path = `watches/${family.watchId}`;
  return {
    ...family,
    world,
    setThreshold: lowBatteryPct => family.anna.patch(path, { lowBatteryPct }),
    /** The state of each low-battery alert, oldest first. */
    async states() {
      await world.settle();
      const alerts = await family.anna.get(`${path}/alerts`);
      return alerts
        .filter(({ type }) => type === 'low_battery')
        .map(({ state }) => state)
        .reverse();
    },
  };
}

describe('a low battery', () => {
  test('alerts every member once, at the threshold, at normal priority, and never escalates', async () => {
    const { world, people, watch, states, latestAlert } = await batteryFamily();
    await watch.heartbeat(21);
    expect(await states()).toEqual([]);

    for (const reading of [20, 15, 14]) await watch.heartbeat(reading);
    await world.skip({ minutes: 9 });
    expect(await states()).toEqual(['open']);
    const alert = await latestAlert();
    expect(alert).toMatchObject({ escalatesAt: null, steps: [] });
    for (const person of people) {
      expect(await person.pushes({ alertId: alert.id })).toMatchObject([
        {
          priority: 'normal',
          title: "Margaret's watch battery is low",
          body: 'The battery is down to 20%. The watch needs charging.',
        },
      ]);
    }
  });

  test('clears itself and arms again 10 points above the threshold, and no sooner', async () => {
    const { watch, states, latestAlert } = await batteryFamily();
    for (const reading of [15, 29, 15]) await watch.heartbeat(reading);
    expect(await states()).toEqual(['open']);

    await watch.heartbeat(30);
    const cleared = await latestAlert();
    expect(cleared).toMatchObject({ state: 'resolved', resolvedBy: null });
    expect(cleared.timeline.map(({ text }) => text)).toContain('The battery has charged to 30%');
    await watch.heartbeat(20);
    expect(await states()).toEqual(['resolved', 'open']);
  });

  test('resolved by hand stays quiet for the rest of that discharge', async () => {
    const { anna, watch, states, latestAlert } = await batteryFamily();
    await watch.heartbeat(15);
    await anna.post(`alerts/${(await latestAlert()).id}/resolve`);
    for (const reading of [14, 25, 3]) await watch.heartbeat(reading);
    expect(await states()).toEqual(['resolved']);

    for (const reading of [100, 19]) await watch.heartbeat(reading);
    expect(await states()).toEqual(['resolved', 'open']);
  });

  test('can be claimed and handed back without an urgent push, a reminder or a call', async () => {
    const { world, anna, ben, watch, latestAlert } = await batteryFamily();
    await watch.heartbeat(15);
    const { id: alertId } = await latestAlert();
    await ben.post(`alerts/${alertId}/claim`);
    await world.skip({ minutes: 20 });
    await ben.post(`alerts/${alertId}/release`);
    await world.skip({ minutes: 20 });

    const priorities = (await anna.pushes({ alertId })).map(({ priority }) => priority);
    expect(priorities).toEqual(['normal', 'normal', 'normal']);
    expect((await anna.get(`alerts/${alertId}`)).state).toBe('open');
  });

  test('follows a changed threshold at once', async () => {
    const { watch, states, setThreshold } = await batteryFamily();
    await watch.heartbeat(25);
    await setThreshold(30);
    expect(await states()).toEqual(['open']);
    await setThreshold(25);
    expect(await states()).toEqual(['open']);

    await setThreshold(20);
    expect(await states()).toEqual(['resolved']);
    await watch.heartbeat(20);
    expect(await states()).toEqual(['resolved', 'open']);
  });

  test('is neither raised nor cleared by a buffered reading', async () => {
    const { world, watch, states } = await batteryFamily();
    async function buffered(batteryPct) {
      watch.send(`UD2,${await watch.body({ batteryPct, at: (await world.now()) - 3_600_000 })}`);
      watch.send('LK');
      await watch.expect('LK');
    }
    await watch.heartbeat(80);
    await buffered(5);
    expect(await states()).toEqual([]);
    await watch.heartbeat(15);
    await buffered(90);
    expect(await states()).toEqual(['open']);
  });

  test.each(['00020000', '00000001', '00000009', '00000011'])(
    "in the watch's own alarm %s goes by the family's threshold, and is no emergency",
    async status => {
      const { anna, watch, watchId } = await batteryFamily();
      await watch.alarm({ status, batteryPct: 25 });
      expect(await anna.get(`watches/${watchId}/alerts`)).toEqual([]);
      await watch.alarm({ status, batteryPct: 15 });
      expect(await anna.get(`watches/${watchId}/alerts`)).toMatchObject([{ type: 'low_battery' }]);
    },
  );

  test('that comes with an SOS raises both, the emergency first', async () => {
    const { world, anna, watch, watchId } = await batteryFamily();
    await watch.sos({ batteryPct: 9 });
    await world.settle();
    const { openAlerts } = await anna.get(`watches/${watchId}`);
    expect(openAlerts.map(({ type }) => type)).toEqual(['sos', 'low_battery']);
  });

  test('is raised at pairing for a watch that is already low', async () => {
    const world = await startWorld();
    const anna = await world.signIn('Anna');
    const label = await world.registerWatch();
    await (await world.rawWatch(label.imei)).heartbeat(12);
    const wearer = { wearerName: 'Margaret', phoneNumber: '+447700900100', timeZone: 'UTC' };
    const { openAlerts } = await anna.post('watches', { ...label, ...wearer });
    expect(openAlerts).toMatchObject([{ type: 'low_battery' }]);
  });
});

describe('on a lapsed plan', () => {
  test('a low battery raises nothing until the plan is back', async () => {
    const { world, imei, watch, states } = await batteryFamily();
    await world.setPlan(imei, 'lapsed');
    await watch.heartbeat(15);
    expect(await states()).toEqual([]);
    await world.setPlan(imei, 'active');
    expect(await states()).toEqual(['open']);
  });

  test('a running alert still clears, and is armed for when the plan is back', async () => {
    const { world, imei, watch, states } = await batteryFamily();
    await watch.heartbeat(15);
    await world.setPlan(imei, 'lapsed');
    await watch.heartbeat(90);
    await world.setPlan(imei, 'active');
    expect(await states()).toEqual(['resolved']);
    await watch.heartbeat(15);
    expect(await states()).toEqual(['resolved', 'open']);
  });

  test('an old low reading raises nothing when the plan, and then the watch, come back', async () => {
    const { world, imei, watch, states } = await batteryFamily();
    await world.setPlan(imei, 'lapsed');
    await watch.heartbeat(15);
    await world.skip({ hours: 8 });
    await world.setPlan(imei, 'active');
    watch.send('CONFIG,TY:G75');
    await watch.heartbeat(100);
    expect(await states()).toEqual([]);
  });
});
