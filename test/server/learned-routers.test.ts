import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween, pointAt } from '@family-sos/contract';
import { placeByRouters, rangeM } from '../../backend/src/4-features/positions/router-evidence.js';
import { HOME, locatedFamily, northOf } from './location-support.js';

const MAST = [410, 1];
const NEXT_MAST = [410, 2];
const FAR_MAST = [777, 9];
const SHOP = northOf(HOME, 2000);

describe('routers that were heard beside a good fix', () => {
  test('locate an SOS that carries nothing else, at once and with no server', async () => {
    const { report, sos, latestAlert } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2] });
    await report(SHOP);
    await sos({ routers: [2, 1] });

    const { position, positionId } = await latestAlert();
    expect(position).toMatchObject({ id: positionId, source: 'wifi', address: null, ...HOME });
    expect(position.accuracyM).toBe(70);
  });

  test.each([
    ['two among strangers, under the same mast', [1, 2, 7, 8, 9], MAST, 'wifi'],
    ['three, under the next mast', [1, 2, 3], NEXT_MAST, 'wifi'],
    ['two among strangers, with no mast', [1, 2, 7, 8, 9], undefined, 'gps'],
    ['two under the next mast, as on a bus', [1, 2], NEXT_MAST, 'gps'],
    ['three in another area, as on a train', [1, 2, 3], FAR_MAST, 'gps'],
    ['one, which may be a phone', [1], MAST, 'gps'],
    ['one that is listed twice', [1, 1], MAST, 'gps'],
    ['none', [7, 8], MAST, 'gps'],
  ])('hearing %s', async (_, routers, mast, source) => {
    const { report, latest } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2, 3, 3], mast: MAST });
    await report({ routers, mast });
    expect((await latest()).source).toBe(source);
  });

  test("a lonely house's one router is believed once it has stayed there for a day", async () => {
    const { world, report, latest } = await locatedFamily();
    await report({ ...HOME, routers: [1], mast: MAST });
    await world.skip({ days: 1 });
    await report({ ...HOME, routers: [1], mast: MAST });
    await report({ routers: [1], mast: MAST });
    expect(await latest()).toMatchObject({ source: 'wifi', ...HOME });
  });

  test('are not believed once they have come along on a walk, however slow', async () => {
    const { report, latest } = await locatedFamily();
    for (let metres = 0; metres <= 500; metres += 50) {
      await report({ ...northOf(HOME, metres), routers: [1, 2], mast: MAST });
    }
    await report({ routers: [1, 2], mast: MAST });
    expect((await latest()).source).toBe('gps');
  });

  test('a hotspot that was last heard elsewhere does not pull the place away', async () => {
    const { report, latest } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2], mast: MAST });
    await report({ ...SHOP, routers: [9], mast: MAST });
    await report({ routers: [9, 1, 2], mast: MAST });
    expect(await latest()).toMatchObject({ source: 'wifi', ...HOME });
  });

  test('give no place when as many say one place as another', async () => {
    const { report, latest } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2], mast: MAST });
    await report({ ...SHOP, routers: [3, 4], mast: MAST });
    await report({ routers: [1, 2, 3, 4], mast: MAST });
    expect((await latest()).source).toBe('gps');
  });

  test('that move house give no place until they have settled at the new one', async () => {
    const { world, report, latest } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2] });
    await report({ ...SHOP, routers: [1, 2] });
    await report({ routers: [1, 2] });
    expect((await latest()).source).toBe('gps');

    await world.skip({ days: 1 });
    await report({ ...SHOP, routers: [1, 2] });
    await report({ routers: [1, 2] });
    const position = await latest();
    expect(position.source).toBe('wifi');
    expect(metresBetween(position, SHOP)).toBeLessThan(1);
  });

  test('are forgotten after 7 days, whatever was heard indoors since', async () => {
    const { world, report, latest } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2] });
    await world.skip({ days: 6 });
    await report({ routers: [1, 2] });
    const last = await latest();
    await world.skip({ days: 1 });
    await report({ routers: [1, 2] });
    expect(await latest()).toEqual({ ...last, source: 'wifi' });
  });

  test('belong to one watch', async () => {
    const { world, report } = await locatedFamily();
    await report({ ...HOME, routers: [1, 2] });
    const other = await world.family({ people: ['Cy'], watch: 'raw' });
    const body = await other.watch.body({ fix: false });
    other.watch.send(`UD_LTE,${body},A,3c:00:00:00:00:01,-60,B,3c:00:00:00:00:02,-60`);
    await other.watch.heartbeat();
    const latest = await other.cy.get(`watches/${other.watchId}/positions/latest`);
    expect(latest).toEqual({ position: null });
  });
});

test('nothing is learned from a poor or buffered fix, or of routers that ask not to be', async () => {
  const { report, rows } = await locatedFamily();
  await report({ ...HOME, routers: [1, 'Net2,3c:00:00:00:00:02,-60,120.0'] });
  await report({ ...HOME, routers: [3, 4], word: 'UD2' });
  await report({
    ...HOME,
    routers: [
      5,
      'Mine_nomap,3c:00:00:00:00:06,-60',
      ',3c:00:00:00:00:07,-60',
      'Nothing,00:00:00:00:00:00,-60',
    ],
  });
  expect((await rows('routers')).map(({ mac }) => mac)).toEqual(['3c:00:00:00:00:05']);
});

test('the watch is inside the circle, wherever fixed routers were heard from', () => {
  const within = metres =>
    fc.tuple(fc.integer({ min: 0, max: 100 }), fc.integer({ min: 0, max: 359 })).map(([p, a]) => ({
      east: ((metres * p) / 101) * Math.cos(a),
      north: ((metres * p) / 101) * Math.sin(a),
    }));
  const link = fc
    .integer({ min: -100, max: -30 })
    .chain(signalDbm =>
      fc.record({ signalDbm: fc.constant(signalDbm), gap: within(rangeM(signalDbm)) }),
    );
  const routers = fc.array(fc.record({ now: link, before: link, fixError: within(30) }), {
    minLength: 2,
    maxLength: 6,
  });
  const place = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.constantFrom(-180, -0.0001, 10, 179.9999),
  });
  let located = 0;
  fc.assert(
    fc.property(place, routers, (truth, heard) => {
      const known = heard.map(({ now, before, fixError }, mac) => ({
        ...[now.gap, before.gap, fixError].reduce(pointAt, truth),
        ...{ mac, cells: '', accuracyM: 30 + rangeM(before.signalDbm) },
      }));
      const accessPoints = heard.map(({ now }, mac) => ({ mac, signalDbm: now.signalDbm }));
      const found = placeByRouters({ accessPoints, cells: [] }, known);
      if (!found) return;
      located++;
      expect(metresBetween(found, truth)).toBeLessThanOrEqual(found.accuracyM);
      expect(Math.abs(found.lng)).toBeLessThanOrEqual(180);
    }),
    { seed: 4, numRuns: 500 },
  );
  expect(located).toBeGreaterThan(400);
});
