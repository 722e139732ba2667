import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { startSkipping } from '../peers/support/worlds.js';
import { startWorld, until } from '../support/index.js';

const deliveries = alert =>
  Object.fromEntries(
    alert.timeline.filter(line => line.kind === 'push').map(line => [line.text, line.detail]),
  );

async function family(options) {
  const world = await startWorld();
  return { world, ...(await world.family({ contacts: 0, ...options })) };
}

describe('the local gateway', () => {
  test('reaches an open app, with a hint to read the watch again', async () => {
    const { world, ben, watch, watchId } = await family();
    const live = await ben.openLive();
    const outsider = await (await world.signIn('Zed')).openLive();
    await watch.sos();
    expect(await live.expectPush({ priority: 'high' })).toMatchObject({ watchId, opens: 'alert' });
    await live.expect({ type: 'changed', watchId });
    expect(outsider.messages).toEqual([{ type: 'ready' }]);
  });

  test('keeps a push for a closed app until that app confirms it', async () => {
    const { ben, watch, latestAlert } = await family();
    await watch.sos();
    await (await ben.openLive()).expectPush({ priority: 'high' });
    const again = await ben.openLive();
    again.send({ type: 'received', pushId: (await again.expectPush({ priority: 'high' })).id });
    await until(async () => deliveries(await latestAlert())['Alert to Ben'].includes('delivered'));
    const third = await ben.openLive();
    await watch.walk();
    await third.expect({ type: 'changed' });
    expect(third.pushes).toEqual([]);
  });

  test('does not ring for an alert that was resolved while the app was closed', async () => {
    const { anna, ben, watch, latestAlert } = await family();
    await watch.sos();
    await anna.post(`alerts/${(await latestAlert()).id}/resolve`);
    const live = await ben.openLive();
    await live.expectPush({ title: 'Resolved by Anna' });
    expect(live.pushes).toHaveLength(1);
  });

  test('gives a closed app only the newest of many reminders', async () => {
    const { world, ben, watch } = await family();
    await watch.sos();
    await world.skip({ minutes: 18 });
    const live = await ben.openLive();
    await live.expectPush({ body: /after 17 min/ });
    expect(live.pushes).toHaveLength(2);
  });

  test.each([
    ['a wrong token', JSON.stringify({ type: 'hello', token: 'wrong' }), 4401],
    ['no hello', JSON.stringify({ type: 'received', pushId: crypto.randomUUID() }), 1008],
    ['junk', 'null', 1008],
    ['an oversized message', 'x'.repeat(5000), 1009],
  ])('hangs up on %s', async (_, message, code) => {
    const world = await startWorld();
    const socket = new WebSocket(`${world.url.replace('http', 'ws')}/api/live`);
    socket.on('open', () => socket.send(message));
    expect(await new Promise(resolve => socket.on('close', resolve))).toBe(code);
  });
});

test('the timeline says for each member whether a phone confirmed', async () => {
  const { anna, cara, watch, latestAlert } = await family({ people: ['Anna', 'Ben', 'Cara'] });
  await cara.delete('devices/current');
  await watch.sos();
  await anna.post(`alerts/${(await latestAlert()).id}/receipt`);
  expect(deliveries(await latestAlert())).toEqual({
    'Alert to Anna': 'delivered to the phone',
    'Alert to Ben': 'sent, not confirmed',
    'Alert to Cara': 'no phone set up for alerts',
  });
});

test('with no relay, the timeline tells sent from not sent, for every press and reminder', async () => {
  const world = await startSkipping(() => ({}));
  const { anna, ben, watch, latestAlert } = await world.family({ contacts: 0 });
  const linesOf = async text => (await latestAlert()).timeline.filter(line => text.test(line.text));
  const detailsOf = async text => (await linesOf(text)).map(line => line.detail);
  const NOT_SENT = 'not sent: the app was closed or offline';

  const annas = await anna.openLive();
  await watch.sos();
  await annas.expectPush({ priority: 'high' });
  const first = { 'Alert to Anna': 'sent, not confirmed', 'Alert to Ben': NOT_SENT };
  expect(deliveries(await latestAlert())).toEqual(first);
  await annas.close();
  const pushes = world.backend.database.sql.selectFrom('pushes').select('id');
  await until(() => pushes.where('socketSentAt', 'is not', null).executeTakeFirst());
  expect(deliveries(await latestAlert())).toEqual(first);

  await world.skip(430);
  await watch.sos();
  expect(await detailsOf(/Alert to Anna/)).toEqual([NOT_SENT, 'sent, not confirmed']);
  expect(await linesOf(/remind/i)).toMatchObject([
    { text: "Reminder to the family's apps", detail: NOT_SENT },
  ]);

  await world.skip(130);
  const openedAt = await world.now();
  await (await ben.openLive()).expectPush({ body: /Another alarm/ });
  await ben.post(`alerts/${(await latestAlert()).id}/receipt`);
  const [late] = await linesOf(/Alert to Ben/);
  expect(late.detail).toMatch(/^delivered to the phone, \d min later$/);
  expect(Date.parse(late.at)).toBeGreaterThanOrEqual(openedAt);
  expect(await linesOf(/remind/i)).toMatchObject([
    { text: 'Family reminded', detail: 'delivered to Ben, 2 min later' },
  ]);
});

describe('after a claim', () => {
  test('no push asks anyone to respond, however late it comes', async () => {
    const { world, anna, ben, watch, latestAlert } = await family();
    await watch.sos();
    await watch.sos();
    const path = `alerts/${(await latestAlert()).id}`;
    await anna.post(`${path}/claim`);
    const opened = await ben.openLive();
    expect((await opened.expectPush({ priority: 'high' })).body).toMatch(/\)\. Anna is on it\.$/);

    await world.skip(30);
    for (const phone of [anna, ben]) {
      await phone.expectPush({ priority: 'high', body: /Another alarm\. Anna is on it\.$/ });
    }

    await anna.post(`${path}/release`);
    await (await ben.openLive()).expectPush({ body: /Tap to respond\.$/ });
  });

  test("the claimer's other phone is told, as it is of her resolve", async () => {
    const { world, anna, watch, latestAlert } = await family();
    const tablet = await world.signIn('Anna');
    await watch.sos();
    const path = `alerts/${(await latestAlert()).id}`;
    await anna.post(`${path}/claim`);
    await tablet.expectPush({ title: 'Anna is on it' });
    await anna.post(`${path}/resolve`);
    await tablet.expectPush({ title: 'Resolved by Anna' });
    expect(await anna.pushes({ alertType: 'sos', priority: 'normal' })).toEqual([]);
  });
});

describe('a device', () => {
  test('goes with its session', async () => {
    const { ben, watch } = await family();
    const live = await ben.openLive();
    await ben.delete('sign-in/sessions/current');
    expect(await live.closed).toBe(4401);
    expect((await ben.request('GET', 'me')).body.code).toBe('signed_out');
    await watch.sos();
    expect(await ben.pushes({ priority: 'high' })).toEqual([]);
  });

  test('moves with the account that last registered its token', async () => {
    const { world, ben, watch } = await family();
    const next = await world.signIn('Zed', { platform: null });
    await next.put('devices/current', { pushToken: ben.pushToken, platform: 'ios' });
    await watch.sos();
    expect(await ben.pushes({ priority: 'high' })).toEqual([]);
  });

  test('is registered once, however many requests cross', async () => {
    const { anna, ben, watch, watchId } = await family();
    const device = { pushToken: ben.pushToken, platform: 'android' };
    await Promise.all(Array.from({ length: 10 }, () => ben.put('devices/current', device)));
    await watch.sos();
    expect(await ben.pushes({ priority: 'high' })).toHaveLength(1);
    expect(await anna.get(`watches/${watchId}/members`)).toMatchObject([{}, { deviceCount: 1 }]);
  });
});
