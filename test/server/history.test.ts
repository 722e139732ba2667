import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '@family-sos/contract';
import { up as addLocationTables } from '../../backend/src/1-base/database/migrations/0003-location.js';
import { History } from '../../backend/src/4-features/positions/history.service.js';
import { fullDayBefore, storeWalk } from '../support/history.js';
import { onPostgres, startWorld, until } from '../support/index.js';
import { house, lookUpServer } from '../support/look-up-servers.js';
import { HOME, locatedFamily, northOf } from './location-support.js';

async function withHistory(options) {
  const family = await locatedFamily({ timeZone: 'UTC', ...options });
  const path = `watches/${family.watchId}/positions`;
  const read = (day, more = '') => family.anna.get(`${path}?day=${day}${more}`);
  return { ...family, path, read };
}

const dayOf = time => new Date(time).toISOString().slice(0, 10);
const timesOf = positions => positions.map(({ recordedAt }) => Date.parse(recordedAt));

test("a day runs from midnight to midnight in the wearer's time zone, oldest first", async () => {
  const timeZone = 'Asia/Kathmandu';
  const { world, watchId, report, read } = await withHistory({ timeZone });
  const midnight = DateTime.fromMillis((await world.now()) - 2 * DAY, { zone: timeZone }).startOf(
    'day',
  );
  const start = midnight.toMillis();
  for (const offset of [DAY - SECOND, -SECOND, DAY, 0]) {
    await report({ ...HOME, at: start + offset, word: 'UD2' });
  }

  const positions = await read(midnight.toISODate());
  expect(timesOf(positions)).toEqual([start, start + DAY - SECOND]);
  expect(positions[0]).toEqual({
    ...{ id: expect.any(String), watchId, ...HOME, accuracyM: 30, source: 'gps', address: null },
    recordedAt: new Date(start).toISOString(),
  });
});

test.each([
  ['Europe/London', '2126-03-31', 23],
  ['Europe/London', '2126-10-27', 25],
  // Its clocks change at midnight.
  ['America/Havana', '2126-03-10', 23],
  ['America/Havana', '2126-11-03', 25],
])('in %s, %s has %i hours, and none is lost or shown twice', async (timeZone, day, hours) => {
  const { world, watchId } = await withHistory({ timeZone });
  const noon = Date.parse(day) + 12 * HOUR;
  const times = Array.from({ length: 120 }, (_, hour) => noon + (hour - 60) * HOUR);
  await storeWalk(world, watchId, times);
  const history = new History(world.backend.database, { now: () => noon + 3 * DAY });

  const days = [];
  for (const ago of [1, 0, -1]) {
    days.push(await history.ofDay(watchId, dayOf(noon - ago * DAY)));
  }
  expect(days.map(({ length }) => length)).toEqual([24, hours, 24]);
  expect(new Set(timesOf(days.flat())).size).toBe(48 + hours);
});

test.each([2000, 8640])('a day of %i comes whole, and nothing of another watch', async count => {
  const { world, watchId, read } = await withHistory();
  const other = await world.family({ people: ['Cy'], watch: 'none' });
  const { day, times } = fullDayBefore(await world.now());
  times.splice(count);
  await storeWalk(world, watchId, times);
  await storeWalk(world, other.watchId, [times[0] + 1]);
  expect(timesOf(await read(day))).toEqual(times);
});

test('a day that is empty, expired or yet to come is an empty list', async () => {
  const { world, watchId, read } = await withHistory();
  const now = await world.now();
  await storeWalk(world, watchId, [now - 7 * DAY - SECOND, now - 9 * DAY]);
  const days = [-9, -7, -1, 2].map(ahead => dayOf(now + ahead * DAY - SECOND));
  for (const day of [...days, '0000-01-01', '9999-12-31']) expect(await read(day)).toEqual([]);
});

test('a day or an instant that cannot be read is refused, with the reason', async () => {
  const { anna, path } = await withHistory();
  const days = [
    '',
    'today',
    '2027-02-30',
    '2027-1-5',
    '2027-W01',
    '2027-01-05T10:00',
    '05/01/2027',
  ];
  for (const query of ['', ...days.map(day => `day=${day}`)]) {
    expect(await anna.request('GET', `${path}?${query}`)).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', field: 'day', message: expect.stringContaining('YYYY-MM-DD') },
    });
  }
  for (const query of ['day=2027-01-05&day=2027-01-06', 'day=2027-01-05&changedSince=soon']) {
    expect((await anna.request('GET', `${path}?${query}`)).status).toBe(400);
  }
});

test('the changes since a moment include late positions and late addresses', async () => {
  const geocoder = await lookUpServer([503, '']);
  const { world, report, read, lookUpJobs } = await withHistory({ geocoder });
  const { day, times } = fullDayBefore(await world.now());
  const file = async (place, at) => {
    await report({ ...place, at, word: 'UD2' });
    await until(async () => (await lookUpJobs()).length === 0);
  };
  await file(HOME, times[5]);
  await file(northOf(HOME, 900), times[9]);
  await world.skip(60);
  const since = `&changedSince=${new Date(await world.now()).toISOString()}`;
  expect(await read(day, since)).toEqual([]);

  geocoder.answer = house;
  await file(HOME, times[1]);
  expect(timesOf(await read(day, since))).toEqual([times[1], times[5]]);
});

test('history is refused on a lapsed plan and to a stranger', async () => {
  const { world, anna, imei, path } = await withHistory();
  const today = `${path}?day=${dayOf(await world.now())}`;
  const stranger = await world.signIn('Mallory');
  expect((await stranger.request('GET', today)).body.code).toBe('not_a_member');
  await world.setPlan(imei, 'lapsed');
  expect(await anna.request('GET', today)).toMatchObject({
    status: 403,
    body: { code: 'plan_lapsed' },
  });
});

test('positions that were stored before the location tables came are still there', async () => {
  const world = await startWorld();
  const { anna, watchId } = await world.family({ timeZone: 'UTC', watch: 'none' });
  const { sql } = world.backend.database;
  const { day, times } = fullDayBefore(await world.now());
  const read = () => anna.get(`watches/${watchId}/positions?day=${day}`);
  await storeWalk(world, watchId, times.slice(0, 3));
  const before = await read();

  for (const table of ['routers', 'addresses', 'locatorAnswers']) {
    await sql.schema.dropTable(table).execute();
  }
  await sql.schema.alterTable('positions').dropColumn('changedAt').execute();
  if (onPostgres) {
    await sql.schema
      .alterTable('positions')
      .addForeignKeyConstraint('positions_watchId_fkey', ['watchId'], 'watches', ['id'])
      .execute();
  }
  await addLocationTables(sql);
  expect(before).toHaveLength(3);
  expect(await read()).toEqual(before);
});
