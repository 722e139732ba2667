import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, metresBetween, SECOND } from '@family-sos/contract';
import { Retention } from '../../backend/src/4-features/positions/retention.service.js';
import { freshDatabase, startWorld, until } from '../support/index.js';
import { house, located, lookUpServer, never, NOT_FOUND } from '../support/look-up-servers.js';
import { HOME, locatedFamily, northOf } from './location-support.js';

const AT_HOME = located(HOME.lat, HOME.lng, 40);
const ADDRESS = '12 Mill Lane, Ashford';
const MAST = [410, 1];
const LOCATION_TABLES = ['positions', 'routers', 'addresses', 'locatorAnswers'];

async function withServers(locatorAnswer = AT_HOME, geocoderAnswer = house, options = {}) {
  const locator = await lookUpServer(locatorAnswer);
  const geocoder = await lookUpServer(geocoderAnswer);
  const family = await locatedFamily({ locator, geocoder, ...options });
  const done = () => until(async () => (await family.lookUpJobs()).length === 0);
  /** Reports, and waits for the look-ups that follow. */
  const look = fields => family.report(fields).then(done);
  return { ...family, locator, geocoder, done, look };
}

describe('an SOS that carries only routers', () => {
  test('gets its position and address on the alert, in the texts and in the call', async () => {
    const { world, sos, done, latestAlert, contacts } = await withServers();
    await sos({ routers: [1, 2] });
    await done();

    const { position, positionId } = await latestAlert();
    expect(position).toMatchObject({ id: positionId, source: 'wifi', address: ADDRESS });
    await world.skip(120);
    await world.expectTexts(contacts, `Position: near ${ADDRESS}, 51.14648, 0.87376 (within 40 m)`);
    await world.expectCall(contacts[0]);
    expect((await world.outbox()).calls[0].speech).toContain(`near ${ADDRESS}`);
  });

  test('is answered, pushed and escalated while both servers hang', async () => {
    const { world, sos, anna, locator, contacts } = await withServers(never, never);
    await sos({ routers: [1, 2] });
    await anna.expectPush({ priority: 'high' });
    await until(() => locator.requests.length);
    await world.skip(120);
    await world.expectTexts(contacts, 'No position is known');
    expect(await world.expectCall(contacts[0])).toBeDefined();
  });

  test('is located when the server comes back', async () => {
    const { world, sos, locator, lookUpJobs, done, latestAlert } = await withServers([503, '']);
    await sos({ routers: [1, 2] });
    await until(async () => (await lookUpJobs()).some(job => job.tries > 0 && !job.lease));
    locator.answer = AT_HOME;
    await world.skip(1);
    await done();
    expect((await latestAlert()).position).toMatchObject({ source: 'wifi', address: ADDRESS });
  });

  test('is looked up before the routine reports that wait', async () => {
    const held = [];
    const slow = () => new Promise(resolve => held.push(() => resolve(NOT_FOUND)));
    const { world, watch, locator } = await withServers(slow);
    const now = await world.now();
    const scan = n => `A,3c:00:00:00:${n}:01,-60,B,3c:00:00:00:${n}:02,-60`;
    for (let n = 10; n < 20; n++) {
      watch.send(`UD2,${await watch.body({ fix: false, at: now - n * SECOND })},${scan(n)}`);
    }
    watch.send(`AL_LTE,${await watch.body({ fix: false, status: 'sos' })},${scan(99)}`);
    await watch.expect('AL');
    await until(() => held.length === 4);
    held[0]();
    await until(() => held.length >= 5);

    const asked = locator.requests.slice(0, 5).map(({ body }) => body.wifiAccessPoints[0]);
    expect(asked).toContainEqual({ macAddress: '3c:00:00:00:99:01', signalStrength: -60 });
    locator.answer = NOT_FOUND;
    held.forEach(release => release());
  });
});

describe('a watch that stays in one place', () => {
  test('outdoors costs one address', async () => {
    const { look, geocoder, rows } = await withServers();
    for (const metres of [0, 8, -12, 15, 3]) await look(northOf(HOME, metres));
    expect(geocoder.requests).toHaveLength(1);
    expect((await rows('positions')).map(row => row.address)).toEqual(Array(5).fill(ADDRESS));
  });

  test('indoors costs one position, though weak routers come and go', async () => {
    const { look, locator, geocoder, rows } = await withServers();
    await look({ routers: [1, 2, 3, 4, 5], mast: MAST });
    await look({ routers: [2, 1, 3, 6], mast: [410, 2] });
    await look({ routers: [1, 2, 4, 5, 7], mast: MAST });
    expect([locator.requests.length, geocoder.requests.length]).toEqual([1, 1]);
    expect((await rows('positions')).map(row => row.source)).toEqual(['wifi', 'wifi', 'wifi']);
  });

  test('is not asked about again when the servers do not know the place', async () => {
    const unknown = { error: 'Unable to geocode' };
    const { look, locator, geocoder, latest } = await withServers(NOT_FOUND, unknown);
    for (let n = 0; n < 3; n++) await look({ routers: [1, 2] }).then(() => look(HOME));
    expect([locator.requests.length, geocoder.requests.length]).toEqual([1, 1]);
    expect(await latest()).toMatchObject({ ...HOME, address: null });
  });
});

describe('a watch that moves', () => {
  test('does not carry its address along, however slowly it goes', async () => {
    const { look, geocoder } = await withServers();
    for (let metres = 0; metres <= 90; metres += 10) await look(northOf(HOME, metres));
    expect(geocoder.requests).toHaveLength(4);
  });

  test('is asked about again under a new mast or among mostly new routers', async () => {
    const { look, locator } = await withServers(located(51.15, 0.88, 1500));
    await look({ mast: MAST });
    await look({ mast: [410, 2] });
    await look({ mast: MAST });
    expect(locator.requests).toHaveLength(2);
    locator.answer = AT_HOME;
    await look({ mast: MAST, routers: [1, 2, 3, 4] });
    await look({ mast: MAST, routers: [1, 2, 8, 9] });
    expect(locator.requests).toHaveLength(4);
  });

  test('keeps the routers that travel with it out of the question', async () => {
    const { look, locator } = await withServers();
    await look({ ...HOME, routers: [9] });
    await look({ ...northOf(HOME, 900), routers: [9] });
    await look({ routers: [9, 1, 2] });
    const asked = locator.requests[0].body.wifiAccessPoints.map(router => router.macAddress);
    expect(asked).toEqual(['3c:00:00:00:00:01', '3c:00:00:00:00:02']);
  });
});

describe("a mast's position", () => {
  test('does not replace an exact one from just before that lies in its circle', async () => {
    const { world, look, latest } = await withServers(located(51.15, 0.88, 2000));
    await look(HOME);
    await look({ mast: MAST });
    expect(await latest()).toMatchObject({ source: 'gps', address: ADDRESS });

    await world.skip({ minutes: 5 });
    await look({ mast: MAST });
    expect(await latest()).toMatchObject({ source: 'cell', accuracyM: 2000, address: 'Ashford' });
  });

  test('replaces one that lies outside its circle', async () => {
    const { look, latest } = await withServers(located(51.25, 0.88, 2000));
    await look(HOME);
    await look({ mast: MAST });
    expect((await latest()).source).toBe('cell');
  });
});

test('a hanging server gets four questions, and leaves no work behind', async () => {
  const { world, watch, geocoder, lookUpJobs, done, look, rows } = await withServers(
    AT_HOME,
    never,
  );
  const now = await world.now();
  for (let n = 100; n > 0; n--) {
    const fields = { ...northOf(HOME, 40 * n), at: now - 10 * n * SECOND };
    watch.send(`UD2,${await watch.body(fields)}`);
  }
  await watch.heartbeat();
  expect((await lookUpJobs()).length).toBeLessThanOrEqual(31);
  await world.skip(10);
  await done();
  expect(await rows('positions')).toHaveLength(100);
  expect(geocoder.requests).toHaveLength(4);

  geocoder.answer = house;
  await world.skip(30);
  await look(northOf(HOME, 40));
  expect((await rows('positions')).filter(row => row.address === ADDRESS)).toHaveLength(2);
});

test('in an emergency, a slow answer is kept though a newer report has come', async () => {
  const held = [];
  const slow = asked => new Promise(resolve => held.push(() => resolve(house(asked))));
  const { world, watch, sos, rows } = await withServers(AT_HOME, slow);
  await sos({});
  await world.skip(10);
  const now = await world.now();
  await watch.position({ ...HOME, at: now - SECOND });
  await until(() => held.length === 1);
  await watch.position({ ...northOf(HOME, 100), at: now });
  await until(() => held.length === 2);
  // Longer than two checks for jobs that were cancelled unheard.
  await pause(600);
  held.forEach(release => release());
  await expect
    .poll(async () => (await rows('positions')).map(row => row.address))
    .toEqual([ADDRESS, ADDRESS]);
});

test('only a believable date and place make a position, filed by its own time', async () => {
  const { world, look, latest, locator, rows } = await withServers();
  const now = await world.now();
  await look({ routers: [1, 2], at: now + HOUR, word: 'UD2' });
  await look({ ...HOME, at: now + 70 * SECOND, word: 'UD2' });
  await look({ routers: [1, 2], at: now - 8 * DAY, word: 'UD2' });
  await look({ lat: 0, lng: 0 });
  await look({ ...HOME, routers: ['Net,3c:00:00:00:00:01,-60,99999999999.0'] });
  expect([await latest(), locator.requests]).toEqual([null, []]);

  await look(northOf(HOME, 500));
  await look({ routers: [1, 2], at: now - HOUR, word: 'UD2' });
  expect((await latest()).source).toBe('gps');
  const buffered = (await rows('positions')).find(row => row.source === 'wifi');
  expect(buffered.recordedAt).toBe(now - HOUR - (now % SECOND));
});

describe('on a lapsed plan', () => {
  test('nothing is asked, learned or stored', async () => {
    const { world, imei, look, sos, locator, rows } = await withServers();
    await world.setPlan(imei, 'lapsed');
    await look({ ...HOME, routers: [1, 2] });
    await sos({ routers: [3, 4] });
    await look({ routers: [3, 4] });
    expect(locator.requests).toEqual([]);
    for (const table of LOCATION_TABLES) expect(await rows(table)).toEqual([]);
  });

  test('an answer that was on its way is dropped', async () => {
    let release;
    const slow = () => new Promise(resolve => (release = () => resolve(AT_HOME)));
    const { world, imei, report, done, rows } = await withServers(slow);
    await report({ routers: [1, 2] });
    await until(() => release !== undefined);
    await world.setPlan(imei, 'lapsed');
    release();
    await done();
    for (const table of LOCATION_TABLES) expect(await rows(table)).toEqual([]);
  });

  test('a running alert is still located', async () => {
    const { world, imei, sos, look, latestAlert } = await withServers();
    await sos({});
    await world.setPlan(imei, 'lapsed');
    await look({ routers: [1, 2] });
    expect((await latestAlert()).position).toMatchObject({ source: 'wifi', address: ADDRESS });
  });
});

describe('after 7 days', () => {
  test('no table holds a place, an address or a router', async () => {
    const { world, look, sos, done, anna, contacts, latestAlert, rows } = await withServers();
    await look({ ...HOME, routers: [1, 2] });
    await sos({ routers: [3, 4] });
    await done();
    await world.skip(120);
    await world.expectTexts(contacts, ADDRESS);
    await world.expectCall(contacts[0]);
    const { id } = await latestAlert();
    await anna.post(`alerts/${id}/resolve`);
    for (const table of LOCATION_TABLES) expect(await rows(table)).not.toEqual([]);

    await world.skip({ days: 7 });
    expect((await anna.get(`alerts/${id}`)).position).toBeNull();
    const { database } = world.backend;
    const now = await world.now();
    await new Retention(database, { now: () => now }).deleteOldPositions();
    for (const { name } of await database.sql.introspection.getTables()) {
      expect(JSON.stringify(await rows(name))).not.toMatch(/51\.146|Mill Lane|3c:00/);
    }
  });

  test('a backlog is deleted soon after a start, and newer positions stay', async () => {
    const databaseUrl = await freshDatabase({ durable: true });
    const first = await startWorld({ databaseUrl });
    const { watchId } = await first.family({ watch: 'none', people: ['Anna'] });
    const now = await first.now();
    const times = [now - 6 * DAY, ...Array.from({ length: 700 }, (_, n) => now - 7 * DAY - n)];
    const place = { watchId, ...HOME, accuracyM: 10, source: 'gps' };
    await first.backend.database.sql
      .insertInto('positions')
      .values(times.map(recordedAt => ({ id: `${recordedAt}`, recordedAt, ...place })))
      .execute();
    await first.close();

    const { sql } = (await startWorld({ databaseUrl })).backend.database;
    await expect
      .poll(() => sql.selectFrom('positions').select('recordedAt').execute())
      .toEqual([{ recordedAt: now - 6 * DAY }]);
  });
});

describe("the stand-in's town", () => {
  test.each([
    ['wifi', 'wifi', expect.stringMatching(/^\d+ .+, Sampleford$/), 50],
    ['cell', 'cell', 'Sampleford', 1600],
  ])('locates a pretend watch that is indoors and hears %s', async (hears, source, address, m) => {
    const world = await startWorld();
    const place = { lat: -33.86785, lng: -70.20732 };
    const { watch, latestAlert } = await world.family({ watch: { ...place, fix: false, hears } });
    await watch.sos();

    const { position } = await latestAlert();
    expect(position).toMatchObject({ source, address, accuracyM: m });
    expect(metresBetween(position, place)).toBeLessThan(m);
  });
});
