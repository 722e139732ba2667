import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '@family-sos/contract';
import { startWorld } from '../support/index.js';
import { HOME, northOf } from './location-support.js';

const AWAY = northOf(HOME, 5000);
const OFFSETS = [
  ['90 s fast', 90 * SECOND],
  ['2 h fast', 2 * HOUR],
  ['10 min slow', -10 * MINUTE],
  ['5 h slow', -5 * HOUR],
  ['7 years slow', -7 * 365 * DAY],
];

async function clockFamily(watch: object | string = 'raw') {
  const world = await startWorld();
  const family = await world.family({ watch, people: ['Anna'], contacts: 0, timeZone: 'UTC' });
  const path = `watches/${family.watchId}/positions`;
  const latest = async () => (await family.anna.get(`${path}/latest`)).position;
  const minutesSince = async time => Math.round(((await world.now()) - Date.parse(time)) / MINUTE);
  world.allowTextsAndCalls();
  return {
    ...family,
    world,
    latest,
    minutesSince,
    ageInMinutes: async () => minutesSince((await latest()).recordedAt),
    /** A live position a minute after the last, from a clock that is this far ahead. */
    async report(aheadMs, fields = {}) {
      await world.skip(60);
      await family.watch.position({ at: (await world.now()) + aheadMs, ...fields });
    },
  };
}

describe('the pretend watch', () => {
  test.each(['90_s_fast', '2_h_fast', 'reset', '5_h_slow'])(
    'with the clock %s is shown where it is now, and its SOS is dated now',
    async clock => {
      const { world, watch, latest, latestAlert, ageInMinutes } = await clockFamily({});
      await world.skip(60);
      await watch.set({ clock });
      await world.skip(60);
      await watch.set(AWAY);
      await world.skip(60);
      await watch.sos();
      const alert = await latestAlert();
      expect(alert.raisedAt).toBe(alert.startedAt);
      expect(alert.position.lat).toBeCloseTo(AWAY.lat, 5);
      expect(alert.positionId).toBe((await latest()).id);
      expect(await ageInMinutes()).toBe(0);
    },
  );

  test.each(['right', '2_h_fast', '5_h_slow', 'reset'])(
    'with the clock %s gives an alarm that it held its true age',
    async clock => {
      const { world, watch, latestAlert, minutesSince } = await clockFamily({ clock });
      await world.skip({ minutes: 6 });
      await watch.walk();
      await watch.disconnect();
      await watch.sos();
      await world.skip({ minutes: 12 });
      await watch.connect();
      expect(await minutesSince((await latestAlert('sos')).raisedAt)).toBe(12);
    },
  );

  test('whose date stands still keeps the age of its fix, but its SOS is dated now', async () => {
    const { world, watch, latestAlert, ageInMinutes } = await clockFamily({ clock: 'stuck' });
    await world.skip({ minutes: 20 });
    await watch.disconnect();
    await watch.connect();
    await watch.sos();
    const alert = await latestAlert();
    expect(alert.raisedAt).toBe(alert.startedAt);
    expect(await ageInMinutes()).toBe(20);
  });

  test("raises an alarm that it held through an unpairing, with nothing of the last wearer's", async () => {
    const { world, watch, anna, watchId, imei, pairingCode } = await clockFamily({
      clock: '2_h_fast',
    });
    await world.skip({ minutes: 6 });
    await watch.set({ connection: 'disconnected', positions: 'when_asked', acks: 'ignore' });
    await watch.sos();
    await anna.delete(`watches/${watchId}`);
    await world.skip({ minutes: 10 });
    const omar = await world.signIn('Omar');
    const wearer = { wearerName: 'Samira', phoneNumber: '+447700900900', timeZone: 'UTC' };
    const { id } = await omar.post('watches', { imei, pairingCode, ...wearer });

    await watch.connect();
    const [{ id: alertId }] = await omar.get(`watches/${id}/alerts`);
    const alert = await omar.get(`alerts/${alertId}`);
    expect(alert).toMatchObject({ type: 'sos', state: 'open', position: null, positionId: null });
    expect(alert.raisedAt).toBe(alert.startedAt);

    await watch.set({ positions: 'regularly', ...AWAY });
    expect((await omar.get(`alerts/${alertId}`)).position.lat).toBeCloseTo(AWAY.lat, 5);
  });
});

describe('on the wire', () => {
  test.each([
    ['a future date', '010199,120000'],
    ['a date in 2020', '010120,000312'],
    ['an impossible date', '999999,999999'],
  ])("a watch's very first frame, an SOS with %s, has its position", async (_, date) => {
    const { watch, latestAlert, ageInMinutes } = await clockFamily();
    watch.send(`AL,${date},A,51.1,N,0.8,E,0,0,0,7,80,84,0,0,00010000,0,0`);
    await watch.expect('AL');
    const alert = await latestAlert();
    expect(alert).toMatchObject({ type: 'sos', position: { lat: 51.1 } });
    expect([alert.raisedAt, await ageInMinutes()]).toEqual([alert.startedAt, 0]);
  });

  test.each(OFFSETS)('buffered reports of a clock %s are corrected', async (_, aheadMs) => {
    const { world, anna, watch, watchId, report, latest, latestAlert, minutesSince } =
      await clockFamily();
    await report(aheadMs);
    await report(aheadMs);
    const madeAt = (await world.now()) - 40 * MINUTE;
    const buffered = { word: 'UD2', ...AWAY, at: madeAt + aheadMs, status: 'fall' };
    await watch.position(buffered);
    await report(aheadMs + 2 * SECOND);
    await watch.position({ ...buffered, status: 'none' });

    expect((await latest()).lat).toBe(HOME.lat);
    expect(await minutesSince((await latestAlert()).raisedAt)).toBe(41);
    const day = new Date(madeAt).toISOString().slice(0, 10);
    const positions = await anna.get(`watches/${watchId}/positions?day=${day}`);
    const away = positions.filter(({ lat }) => lat === AWAY.lat);
    expect(away).toHaveLength(1);
    expect(await minutesSince(away[0].recordedAt)).toBe(41);
  });

  test.each(OFFSETS)('a clock %s that is put right is believed at once', async (_, aheadMs) => {
    const { world, watch, report, latestAlert, ageInMinutes, minutesSince } = await clockFamily();
    await report(aheadMs);
    await report(aheadMs);
    await report(0);
    expect(await ageInMinutes()).toBe(0);
    await watch.sos({ at: (await world.now()) - 12 * MINUTE });
    expect(await minutesSince((await latestAlert()).raisedAt)).toBe(12);
  });

  test.each([
    ['an hour ago', -HOUR, 63],
    ['the future', 2 * HOUR, 2],
  ])('a fix that is stuck at %s grows old', async (_, aheadMs, minutes) => {
    const { world, report, ageInMinutes } = await clockFamily();
    const at = (await world.now()) + aheadMs;
    for (let count = 0; count < 3; count++) await report(0, { at });
    expect(await ageInMinutes()).toBe(minutes);
  });

  test('old positions that come in a rush, though not marked as buffered, keep their age', async () => {
    const { world, watch, ageInMinutes } = await clockFamily();
    const start = (await world.now()) - 32 * MINUTE;
    for (let step = 0; step <= 12; step++) await watch.position({ at: start + step * 10 * SECOND });
    expect(await ageInMinutes()).toBe(30);
  });
});

test.each([
  ['live', 0, /^Margaret pressed SOS at \d\d:\d\d \(/],
  ['held', 40, /^Margaret pressed SOS .*, (39|40) min before it reached us/],
])("a %s SOS that is a slow clock's first report is put right later", async (_, held, words) => {
  const world = await startWorld();
  const { watch, contacts, latestAlert } = await world.family({ watch: 'raw', contacts: 1 });
  const slowNow = async () => (await world.now()) - 5 * HOUR;
  await watch.sos({ at: (await slowNow()) - held * MINUTE });
  for (let count = 0; count < 3; count++) {
    await world.skip(20);
    await watch.position({ at: await slowNow() });
  }
  const { raisedAt, startedAt, timeline } = await latestAlert();
  expect(Math.round((Date.parse(startedAt) - Date.parse(raisedAt)) / MINUTE)).toBe(held);
  expect(timeline.filter(({ text }) => text === "The watch's clock is 5 h slow")).toHaveLength(1);
  await world.skip(60);
  await world.expectText(contacts[0], words);
  await world.expectCall(contacts[0]);
});
