import { describe, expect, test } from 'vitest';
import { startWorld, until } from '../support/index.js';
import { breakTable } from '../support/tables.js';

const MINUTE = 60_000;
const urgent = { priority: 'high' };
const alarmLines = alert => alert.timeline.filter(line => line.kind === 'alarm');

async function rawFamily(options = {}) {
  const world = await startWorld();
  return { world, ...(await world.family({ watch: 'raw', contacts: 0, ...options })) };
}

describe('a new alarm', () => {
  test.each([
    ['sos', 'Margaret pressed SOS'],
    ['fall', 'Margaret may have fallen'],
  ])('a %s frame is pushed urgently to every device of every member', async (type, title) => {
    const { world, anna, ben, watch, latestAlert } = await rawFamily();
    const tablet = await world.signIn('Anna');
    const stranger = await world.signIn('Zed');
    await watch[type]();
    const alert = await latestAlert();
    expect(alert).toMatchObject({
      type,
      state: 'open',
      position: { lat: 51.14648, source: 'gps' },
    });
    expect(alert.positionId).toBe(alert.position.id);
    for (const phone of [anna, tablet, ben]) {
      expect(await phone.pushes(urgent)).toMatchObject([{ alertId: alert.id, title }]);
    }
    expect(await stranger.pushes()).toEqual([]);
  });

  test('the watch is not answered unless the alert, its pushes and its deadline are stored', async () => {
    const { world, anna, watch, latestAlert } = await rawFamily();
    await watch.heartbeat();
    const mend = await breakTable(world, 'pushes');
    watch.send(`AL,${await watch.body({ status: 'sos' })}`);
    await watch.heartbeat();
    await mend();
    expect(watch.heard).not.toContain('AL');
    expect(await latestAlert()).toBeUndefined();

    await watch.sos();
    expect(await anna.pushes(urgent)).toHaveLength(1);
  });

  test.each([
    ['no body', 'AL'],
    ['coordinates out of range', 'AL,060126,070000,A,951.1,N,x,E,0,0,0,7,80,84,0,0,00010000'],
    ['a broken tail', 'AL_LTE,,,V,,,,,,,,,,,,,00010000,9,\0,zz,,,'],
  ])('an alarm with %s still alerts, and shows no position', async (_, content) => {
    const { watch, latestAlert } = await rawFamily();
    watch.send(content);
    await watch.expect('AL');
    const alert = await latestAlert();
    expect(alert).toMatchObject({ type: 'sos', position: null });
    expect(alert.raisedAt).toBe(alert.startedAt);
  });

  test.each([
    ['00000000', 'sos'],
    ['00000008', 'sos'],
    ['00010001', 'sos'],
    ['00110000', 'sos'],
    ['00210000', 'sos'],
    ['00400000', 'fall'],
    ['00000010', 'sos'],
    ['00000003', 'sos'],
    ['00000001', undefined],
    ['00000009', undefined],
    ['00000011', undefined],
    ['00000019', undefined],
    ['00020001', undefined],
    ['00004000', undefined],
    ['00040000', undefined],
    ['00080000', undefined],
    ['00100000', undefined],
  ])('an alarm frame with the status %s is the emergency %s', async (status, type) => {
    const { watch, latestAlert } = await rawFamily();
    await watch.alarm({ status });
    expect((await latestAlert())?.type).toBe(type);
  });

  test('a flag in a position frame is an alarm when newly set, not while it sticks', async () => {
    const { watch, latestAlert } = await rawFamily();
    await watch.position({ status: 'sos' });
    await watch.position({ status: 'sos' });
    expect(alarmLines(await latestAlert())).toHaveLength(1);
    await watch.position({ status: 'none' });
    await watch.position({ status: 'sos' });
    expect(alarmLines(await latestAlert())).toHaveLength(2);
  });

  test('a flag long after the last alarm is a new alarm, with no clear frame between', async () => {
    const { world, anna, watch, watchId, latestAlert } = await rawFamily();
    await watch.sos();
    await anna.post(`alerts/${(await latestAlert()).id}/resolve`);
    for (let beat = 0; beat < 6; beat++) {
      await world.skip({ minutes: 8 });
      await watch.heartbeat();
    }
    await watch.position({ word: 'UD2', status: 'sos' });
    expect(await anna.get(`watches/${watchId}/alerts`)).toMatchObject([{ state: 'open' }, {}]);
  });

  test('a buffered alarm shows its age', async () => {
    const { world, ben, watch, latestAlert } = await rawFamily();
    await watch.position({ word: 'UD2', status: 'fall', at: (await world.now()) - 12 * MINUTE });
    const alert = await latestAlert();
    expect(Math.round((Date.parse(alert.startedAt) - Date.parse(alert.raisedAt)) / MINUTE)).toBe(
      12,
    );
    expect(alarmLines(alert)[0].detail).toContain('12 min');
    expect((await ben.expectPush(urgent)).body).toContain('12 min');
  });

  test("an alarm frame that the watch held gives its age, as the watch's word only", async () => {
    const { world, ben, watch, latestAlert } = await rawFamily();
    await watch.sos({ at: (await world.now()) - 12 * MINUTE });
    const alert = await latestAlert();
    expect(Date.parse(alert.startedAt) - Date.parse(alert.raisedAt)).toBeGreaterThan(11 * MINUTE);
    expect(alarmLines(alert)[0].detail).toBe(
      "raised 12 min before it reached us, by the watch's clock",
    );
    expect((await ben.expectPush(urgent)).body).toContain(
      "by the watch's clock, 12 min before it reached us",
    );
  });

  test.each([0, 30])('a late alarm that joins %i s on is pushed with its age', async seconds => {
    const { world, ben, watch } = await rawFamily();
    await watch.sos();
    await watch.position({ status: 'none' });
    await world.skip(seconds);
    await watch.position({ word: 'UD2', status: 'sos', at: (await world.now()) - 12 * MINUTE });
    await world.skip(30);
    expect((await ben.expectPush({ body: /Another alarm/ })).body).toContain('12 min before');
  });

  test('a fall alerts even when the stored sensitivity is off', async () => {
    const { anna, watch, watchId } = await rawFamily();
    await anna.put(`watches/${watchId}/fall-sensitivity`, { level: 'off' });
    await watch.fall();
    expect(await anna.pushes(urgent)).toMatchObject([{ alertType: 'fall' }]);
  });

  test('the watch is asked for live positions for 30 minutes after its last alarm', async () => {
    const { world, watch } = await rawFamily();
    const requests = () => watch.heard.filter(frame => frame === 'CR').length;
    await watch.sos();
    await watch.expect('CR');
    for (let step = 0; step < 5; step++) {
      await world.skip({ minutes: 8 });
      await watch.heartbeat();
    }
    expect(requests()).toBe(10);
  });

  test('the watch is not asked for positions after a resolve', async () => {
    const { world, anna, watch, latestAlert } = await rawFamily();
    await watch.sos();
    await watch.expect('CR');
    await anna.post(`alerts/${(await latestAlert()).id}/resolve`);
    await world.skip({ minutes: 7 });
    await watch.heartbeat();
    expect(watch.heard.filter(frame => frame === 'CR')).toHaveLength(1);
  });
});

describe('the fall level of an alert', () => {
  test('is recorded for a fall that joins an SOS', async () => {
    const world = await startWorld();
    const { watch, latestAlert } = await world.family();
    await watch.sos();
    await watch.fall('hard');
    expect(await latestAlert()).toMatchObject({ type: 'sos', fallLevel: 'medium' });
  });

  test('is not known for a fall from a watch that had confirmed off', async () => {
    const world = await startWorld();
    const { anna, watch, watchId, imei, latestAlert } = await world.family();
    const path = `watches/${watchId}/fall-sensitivity`;
    await anna.put(path, { level: 'off' });
    await until(async () => (await anna.get(path)).confirmed === 'off');
    await watch.disconnect();
    await (await world.rawWatch(imei)).fall();
    expect(await latestAlert()).toMatchObject({ type: 'fall', fallLevel: null });
  });
});

describe('on a lapsed plan', () => {
  test('the family is told, and an alarm is answered and listed but opens no alert', async () => {
    const { world, ben, watch, watchId, imei, latestAlert } = await rawFamily();
    await world.setPlan(imei, 'lapsed');
    await ben.expectPush({ title: /plan has lapsed/ });
    await watch.sos();
    expect(await latestAlert()).toBeUndefined();
    expect(await ben.get(`watches/${watchId}/events`)).toMatchObject([{ kind: 'missed_alarm' }]);
    await world.setPlan(imei, 'active');
    await ben.expectPush({ title: /plan is active/ });
    expect(await ben.get(`watches/${watchId}/positions/latest`)).toEqual({ position: null });
  });

  test('a running alert finishes with its positions', async () => {
    const { world, watch, imei, latestAlert } = await rawFamily();
    await watch.sos();
    await world.setPlan(imei, 'lapsed');
    await watch.position({ lat: 52 });
    expect((await latestAlert()).position.lat).toBe(52);
  });
});

describe('a further alarm', () => {
  test('joins the alert, and its push is held until 30 s after the last', async () => {
    const { world, anna, ben, watch, watchId, latestAlert } = await rawFamily();
    await watch.sos();
    const first = await latestAlert();
    await watch.sos();
    await watch.sos();
    expect(await anna.get(`watches/${watchId}/alerts`)).toHaveLength(1);
    const joined = await latestAlert();
    expect(alarmLines(joined)).toHaveLength(3);
    expect(joined.escalatesAt).toBe(first.escalatesAt);
    expect(await ben.pushes(urgent)).toHaveLength(1);
    await world.skip(30);
    expect(await ben.pushes(urgent)).toHaveLength(2);
  });

  test('a held push is not dropped by a claim', async () => {
    const { world, anna, ben, watch, latestAlert } = await rawFamily();
    await watch.sos();
    await watch.sos();
    await anna.post(`alerts/${(await latestAlert()).id}/claim`);
    await world.skip(30);
    expect(await ben.pushes(urgent)).toHaveLength(2);
  });

  test('the database refuses a second unresolved emergency', async () => {
    const { world, watch } = await rawFamily();
    await watch.sos();
    const { sql } = world.backend.database;
    const row = await sql.selectFrom('alerts').selectAll().executeTakeFirst();
    const twin = sql.insertInto('alerts').values({ ...row, id: 'twin', type: 'fall' });
    await expect(twin.execute()).rejects.toThrow(/unique/i);
  });

  test('an SOS makes a fall an SOS and pushes at once, and a fall leaves an SOS an SOS', async () => {
    const { ben, watch, latestAlert } = await rawFamily();
    await watch.fall();
    await watch.sos();
    expect(await ben.pushes(urgent)).toMatchObject([{ alertType: 'fall' }, { alertType: 'sos' }]);
    await watch.fall();
    expect((await latestAlert()).type).toBe('sos');
  });

  test('runs the texts and calls again, 5 minutes after the calls ended', async () => {
    const { world, watch, contacts } = await rawFamily({ contacts: 1 });
    await watch.sos();
    await world.skip(120);
    await world.expectTexts(contacts);
    await (await world.expectCall(contacts[0])).busy();
    await world.skip(60);
    await watch.sos();
    await world.skip(220);
    await world.expectQuiet();
    await world.skip(20);
    await world.expectTexts(contacts);
    expect(await world.expectCall(contacts[0])).toBeTruthy();
  });

  test.each([
    ['the same alarm within a minute of the claim leaves it claimed', 'sos', 40, 'claimed'],
    ['the same alarm later opens it again', 'sos', 61, 'open'],
    ['another kind of alarm opens it again at once', 'fall', 0, 'open'],
  ])('%s', async (_, type, seconds, state) => {
    const { world, ben, watch, latestAlert } = await rawFamily();
    await watch.sos();
    await ben.post(`alerts/${(await latestAlert()).id}/claim`);
    await world.skip(seconds);
    await watch[type]();
    const alert = await latestAlert();
    expect(alert.state).toBe(state);
    expect(alert.timeline.map(line => line.text)).toContain('Ben is on it');
    expect(await ben.pushes(urgent)).toHaveLength(2);
    await world.skip(100);
    expect((await latestAlert()).state).toBe(state);
    await world.skip(20);
    expect((await latestAlert()).state).toBe(state === 'open' ? 'escalating' : 'claimed');
  });

  test('after a resolve it opens a new alert', async () => {
    const { anna, watch, latestAlert } = await rawFamily();
    await watch.sos();
    const first = await latestAlert();
    await anna.post(`alerts/${first.id}/resolve`);
    await watch.sos();
    await until(async () => (await latestAlert()).id !== first.id);
    expect(await anna.pushes(urgent)).toHaveLength(2);
  });
});

test('alerts are listed newest first, a page at a time', async () => {
  const { anna, watch, watchId, latestAlert } = await rawFamily();
  const ids = [];
  for (let count = 0; count < 33; count++) {
    await watch.sos();
    ids.unshift((await anna.post(`alerts/${(await latestAlert()).id}/resolve`)).id);
  }
  const first = await anna.get(`watches/${watchId}/alerts`);
  const second = await anna.get(`watches/${watchId}/alerts?before=${first.at(-1).id}`);
  expect([...first, ...second].map(alert => alert.id)).toEqual(ids);
  expect(second).toHaveLength(3);
});
