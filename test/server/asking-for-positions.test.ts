import { expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function quietFamily(settings = {}) {
  const world = await startWorld();
  const watch = { positions: 'when_asked', ...settings };
  const family = await world.family({ watch, contacts: 0 });
  const path = `watches/${family.watchId}`;
  world.allowTextsAndCalls();
  return {
    ...family,
    world,
    locate: phone => phone.post(`${path}/locate`),
    latest: async () => (await family.anna.get(`${path}/positions/latest`)).position,
    async requestsAfter(span) {
      await world.skip(span);
      return (await family.watch.commands()).filter(text => text === 'CR').length;
    },
  };
}

test('a watch that sends only heartbeats is asked once in 5 minutes for the whole family', async () => {
  const { anna, ben, locate, latest, requestsAfter } = await quietFamily();
  expect(await latest()).toBeNull();
  const [first, second] = await Promise.all([locate(anna), locate(ben)]);
  expect(first).toEqual({ askedAt: expect.any(String) });
  expect(second).toEqual(first);
  await expect.poll(latest).toMatchObject({ source: 'gps' });

  expect(await requestsAfter(280)).toBe(1);
  expect(await locate(ben)).toEqual(first);
  expect(await requestsAfter(20)).toBe(1);
  expect(await locate(ben)).not.toEqual(first);
  await expect.poll(() => requestsAfter(0)).toBe(2);
});

test('a watch that is away or on a lapsed plan is not asked, then or later, and that is no error', async () => {
  const { world, anna, watch, imei, locate, requestsAfter } = await quietFamily();
  await watch.disconnect();
  expect(await locate(anna)).toEqual({ askedAt: null });
  await watch.connect();
  await world.setPlan(imei, 'lapsed');
  expect(await locate(anna)).toEqual({ askedAt: null });
  expect(await requestsAfter({ minutes: 70 })).toBe(0);
});

test('an hour without a position asks for one, unless the battery is low', async () => {
  const { watch, latest, requestsAfter } = await quietFamily();
  expect(await requestsAfter({ minutes: 58 })).toBe(0);
  expect(await requestsAfter({ minutes: 8 })).toBe(1);
  expect(await latest()).not.toBeNull();
  expect(await requestsAfter({ minutes: 50 })).toBe(1);
  await watch.set({ batteryPct: 20 });
  expect(await requestsAfter({ minutes: 30 })).toBe(1);
  await watch.set({ batteryPct: 60 });
  expect(await requestsAfter(0)).toBe(2);
});

test.each([
  ['has positions is never asked', {}, 0],
  ['reports but cannot be placed is asked once an hour', { fix: false, hears: 'nothing' }, 2],
])('a watch that %s', async (_, settings, requests) => {
  const { requestsAfter } = await quietFamily({ positions: 'regularly', ...settings });
  expect(await requestsAfter({ minutes: 140 })).toBe(requests);
});

test('a watch that hangs up after an SOS with no fix is asked as soon as it returns', async () => {
  const settings = { hangsUpAfterAlarm: true, fix: false, hears: 'nothing' };
  const { watch, latestAlert, requestsAfter } = await quietFamily(settings);
  expect((await watch.sos()).socketOpen).toBe(false);
  expect(await requestsAfter(10)).toBe(0);
  expect(await requestsAfter(15)).toBe(1);
  await watch.set({ fix: true });
  expect((await latestAlert()).position).toMatchObject({ source: 'gps' });

  // Half an hour after the alarm, its battery matters more.
  const requests = await requestsAfter({ minutes: 31 });
  await watch.disconnect();
  await watch.connect();
  expect(await requestsAfter(5)).toBe(requests);
});
