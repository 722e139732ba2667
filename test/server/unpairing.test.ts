import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function withWatch(watch = {}) {
  const world = await startWorld();
  const family = await world.family({ watch });
  const { imei, pairingCode } = family;
  const wearer = { wearerName: 'Joseph', phoneNumber: '+447700900777', timeZone: 'Europe/Paris' };
  const pairing = { imei, pairingCode, ...wearer };
  return { world, ...family, path: `watches/${family.watchId}`, pairing };
}

/** Every row of every table that the database has, by table. */
async function everyRow(world) {
  const { sql } = world.backend.database;
  const rows = {};
  for (const { name } of await sql.introspection.getTables()) {
    rows[name] = await sql.selectFrom(name).selectAll().execute();
  }
  return rows;
}

test("unpairing leaves none of the wearer's data in any table", async () => {
  const { world, anna, ben, watch, watchId, path, contacts, phoneNumber } = await withWatch('raw');
  world.allowTextsAndCalls();
  const create = { width: 64, height: 64, channels: 3, background: 'red' };
  const photo = await sharp({ create }).png().toBuffer();
  await anna.request('PUT', `${path}/photo`, photo, { 'content-type': 'image/png' });
  await anna.post(`${path}/phone-book`, { name: 'Doctor Shah', phone: '+447700900555' });
  await anna.post(`${path}/invites`);
  await anna.put(`${path}/fall-sensitivity`, { level: 'high' });
  await ben.patch('me', { phone: '+447700900666' });
  const body = await watch.body({ batteryPct: 12 });
  watch.send(`UD_LTE,${body.replace(/,0$/, ',2,,02:00:00:aa:bb:01,-50,,02:00:00:aa:bb:02,-60')}`);
  await watch.sos({ batteryPct: 12 });
  await world.skip(130);
  const alerts = await anna.get(`${path}/alerts`);
  await anna.post(`alerts/${alerts.find(({ type }) => type === 'sos').id}/resolve`);
  await world.settle();

  const traces = [
    ...[watchId, 'Margaret', phoneNumber, 'Europe/London', 'Doctor Shah', '+447700900555'],
    ...['51.146', 'aa:bb:01'],
    ...contacts.flatMap(({ name, phone }) => [`"${name}"`, phone]),
    ...alerts.map(({ id }) => id),
  ];
  const tablesWithTraces = rows =>
    Object.keys(rows).filter(table => traces.some(t => JSON.stringify(rows[table]).includes(t)));
  expect(tablesWithTraces(await everyRow(world))).toEqual(
    expect.arrayContaining([
      ...['alertSteps', 'alerts', 'contacts', 'fallChanges', 'invites', 'jobs'],
      ...['phoneBookEntries', 'photos', 'positions', 'pushes', 'timelineLines', 'watches'],
    ]),
  );

  await anna.delete(path);
  await world.settle();
  const { pushes, ...rest } = await everyRow(world);
  expect(tablesWithTraces(rest)).toEqual([]);
  expect(pushes).toMatchObject([{ userId: ben.id, title: "Anna unpaired Margaret's watch" }]);
  // A table added later fails here until it is erased too, or is known to hold nothing of a wearer.
  const inUse = Object.keys(rest).filter(name => rest[name].length > 0 && !/^kysely/.test(name));
  expect([
    ...['users', 'sessions', 'devices', 'rateLimits', 'notes', 'workers', 'jobs'],
    ...['watches', 'fallSettings', 'phoneBookSlots', 'channelStates'],
  ]).toEqual(expect.arrayContaining(inUse));
});

test("a long history is erased to the last position, and nobody else's", async () => {
  const { world, anna, watchId, path } = await withWatch();
  const other = await world.family({ people: ['Olga'] });
  const place = { lat: 51, lng: 1, accuracyM: 9, source: 'gps' };
  const now = await world.now();
  const history = Array.from({ length: 1000 }, (_, n) => ({
    ...{ id: `${n}`, watchId, recordedAt: now - (n + 1) * 60_000 },
    ...place,
  }));
  await world.backend.database.sql.insertInto('positions').values(history).execute();

  await anna.delete(path);

  await expect
    .poll(async () => new Set((await everyRow(world)).positions.map(row => row.watchId)))
    .toEqual(new Set([other.watchId]));
});

test('the family is told, loses the watch at once, and hears nothing more of it', async () => {
  const { world, anna, ben, watch, path } = await withWatch();
  const { code } = await anna.post(`${path}/invites`);
  const live = await ben.openLive();
  await anna.delete(path);

  const notice = { title: "Anna unpaired Margaret's watch", opens: 'watch-list' };
  await live.expectPush(notice);
  await live.expect({ type: 'changed', watchId: null });
  await ben.expectPush(notice);
  expect(await ben.get('watches')).toEqual([]);
  expect((await anna.request('GET', path)).body.code).toBe('not_a_member');
  expect((await ben.request('POST', 'invites/redeem', { code })).status).toBe(400);

  const told = await ben.pushes();
  await watch.sos();
  await watch.disconnect();
  await world.skip({ hours: 1 });
  expect(await ben.pushes()).toEqual(told);
});

test('only an owner unpairs, and not during an unresolved emergency', async () => {
  const { anna, ben, watch, path, latestAlert } = await withWatch();
  expect((await ben.request('DELETE', path)).body.code).toBe('not_allowed');
  await watch.sos();
  const { id } = await latestAlert();
  await ben.post(`alerts/${id}/claim`);
  expect(await anna.request('DELETE', path)).toMatchObject({
    status: 409,
    body: { code: 'emergency_unresolved' },
  });
  await ben.post(`alerts/${id}/resolve`);
  expect((await anna.request('DELETE', path)).status).toBe(204);
});

test('an SOS at the moment of unpairing is answered, and either stops it or comes after it', async () => {
  const { anna, watch, path, pairing } = await withWatch('raw');
  let current = path;
  for (let round = 0; round < 8; round++) {
    const [{ status }] = await Promise.all([anna.request('DELETE', current), watch.sos()]);
    if (status === 409) {
      const [alert] = (await anna.get(current)).openAlerts;
      await anna.post(`alerts/${alert.id}/resolve`);
    } else {
      expect(status).toBe(204);
      current = `watches/${(await anna.post('watches', pairing)).id}`;
    }
    expect((await anna.get(current)).openAlerts).toEqual([]);
  }
});

test('a watch that stays connected is paired again with its label, as new, and works', async () => {
  const { world, anna, watch, watchId, path, pairing } = await withWatch({ scale: 8 });
  await anna.patch(path, { lowBatteryPct: 30 });
  await anna.put(`${path}/fall-sensitivity`, { level: 'off' });
  await expect.poll(() => anna.get(path)).toMatchObject({ fallStatus: 'confirmed' });
  await anna.delete(path);

  const zed = await world.signIn('Zed');
  const paired = await zed.post('watches', pairing);
  expect(paired).toMatchObject({ wearerName: 'Joseph', online: true, lowBatteryPct: 20 });
  expect(paired.id).not.toBe(watchId);
  const again = `watches/${paired.id}`;
  await expect
    .poll(() => zed.get(again))
    .toMatchObject({ fallSensitivity: 'medium', fallStatus: 'confirmed', contactCount: 0 });
  expect((await watch.commands()).findLast(text => text.startsWith('LSSET'))).toMatch(/\+8$/);
  expect(await zed.get(`${again}/events`)).toEqual([]);

  await watch.sos();
  await zed.expectPush({ title: 'Joseph pressed SOS' });
  expect(await anna.pushes({ priority: 'high' })).toEqual([]);
});

test.each(['connected', 'disconnected'])(
  'the phone book of a watch that is %s is cleared as soon as it can be reached',
  async connection => {
    const { anna, watch, path } = await withWatch();
    await anna.post(`${path}/phone-book`, { name: 'Doctor Shah', phone: '+447700900555' });
    await expect
      .poll(() => anna.get(`${path}/phone-book`))
      .toMatchObject([{ syncState: 'synced' }]);
    await watch.set({ connection });
    await anna.delete(path);
    await watch.connect();
    await expect.poll(() => watch.commands()).toContainEqual(expect.stringMatching(/^DPHBX,/));
  },
);
