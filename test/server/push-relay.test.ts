import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, MINUTE } from '@family-sos/contract';
import { pushRelay } from '@family-sos/backend';
import { startSkipping } from '../peers/support/worlds.js';
import { until } from '../support/index.js';

const SECRET = 'a-secret-that-only-these-tests-know';

/**
 * A stub of an operator's relay, with a clock of its own. `answers` holds a status, or 'hang', for
 * each device token.
 */
async function startRelay() {
  const relay = { requests: [], answers: {} };
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const message = JSON.parse(body);
    const now = performance.timeOrigin + performance.now();
    const isStale = Math.abs(request.headers['x-relay-timestamp'] * 1000 - now) > 5 * MINUTE;
    const answer = isStale ? 401 : (relay.answers[message.deviceToken] ?? 204);
    relay.requests.push({ path: request.url, headers: request.headers, body, message, answer });
    if (answer !== 'hang')
      response
        .writeHead(answer, { location: '/elsewhere', date: new Date(now).toUTCString() })
        .end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}/push` });
}

async function family(options) {
  const relay = await startRelay();
  const world = await startSkipping(() => ({
    push: pushRelay({ url: relay.url, secret: SECRET }),
  }));
  const made = await world.family({ contacts: 0, watch: 'raw', ...options });
  const sentTo = ({ pushToken }, priority = 'high') =>
    relay.requests.filter(
      ({ message }) => message.deviceToken === pushToken && message.priority === priority,
    );
  const showsForBen = wanted =>
    until(async () => {
      const { timeline } = await made.latestAlert();
      return timeline.find(({ text }) => text === 'Alert to Ben').detail === wanted;
    }, wanted);
  return { world, relay, ...made, sentTo, showsForBen };
}

test('each push is POSTed for each phone, signed, with the data that the app needs', async () => {
  const { anna, ben, watch, watchId, sentTo, latestAlert } = await family({ wearerName: 'Bà Hoa' });
  const live = await ben.openLive();
  await watch.sos();
  const { headers, body, message } = await until(() => sentTo(ben)[0]);

  const push = await live.expectPush({ priority: 'high' });
  expect(push).toMatchObject({ watchId, alertId: (await latestAlert()).id });
  expect(message).toEqual({
    id: headers['idempotency-key'],
    deviceToken: ben.pushToken,
    tokenKind: 'system',
    platform: 'android',
    priority: 'high',
    sound: 'alarm.wav',
    title: 'Bà Hoa pressed SOS',
    body: push.body,
    data: push,
  });
  const timestamp = headers['x-relay-timestamp'];
  const signature = createHmac('sha256', SECRET).update(`${timestamp}.${body}`).digest('hex');
  expect(headers['x-relay-signature']).toBe(`sha256=${signature}`);
  expect(Math.abs(timestamp - Date.now() / 1000)).toBeLessThan(300);

  expect((await until(() => sentTo(anna)[0])).message.id).not.toBe(message.id);
  const joined = await until(() => sentTo(anna, 'normal')[0]);
  expect(joined.message).toMatchObject({ platform: 'ios', sound: 'default' });
});

test.each([500, 401, 307, 'hang'])(
  'a relay that answers %s for one phone holds up no other, shows in the timeline, and is tried again',
  async answer => {
    const { world, relay, anna, ben, watch, sentTo, showsForBen } = await family();
    relay.answers[ben.pushToken] = answer;
    await watch.sos();
    await until(() => sentTo(anna)[0] && sentTo(ben)[0]);
    if (answer === 'hang') await world.skip(10);
    await showsForBen('not confirmed: the push relay failed');

    delete relay.answers[ben.pushToken];
    await until(async () => {
      await world.skip(1);
      return sentTo(ben).at(-1).answer === 204;
    });
    await showsForBen('sent, not confirmed');
    expect(new Set(sentTo(ben).map(({ message }) => message.id)).size).toBe(1);
    expect(relay.requests.filter(({ path }) => path !== '/push')).toEqual([]);
    expect(world.logged.join()).not.toMatch(new RegExp(`${ben.pushToken}|${SECRET}`));
  },
);

test('a relay that comes back is given only the newest push on each subject', async () => {
  const { world, relay, ben, watch, sentTo } = await family();
  relay.answers[ben.pushToken] = 503;
  for (let presses = 0; presses < 4; presses++) {
    await watch.sos();
    // The relay comes back well before the next round of escalation, at 17 minutes.
    await world.skip(220);
  }
  const taken = () => sentTo(ben).filter(({ answer }) => answer === 204);

  delete relay.answers[ben.pushToken];
  await until(async () => {
    await world.skip(1);
    return taken().length >= 2;
  });
  await world.skip(31);

  const ages = taken().map(({ message }) => Date.parse(message.data.createdAt));
  expect(ages).toHaveLength(2);
  expect(Math.min(...ages)).toBeGreaterThan((await world.now()) - 6 * 60_000);
});

test('news of an emergency passes routine pushes that the relay is slow to take', async () => {
  const { world, relay, anna, ben, watch, watchId, sentTo, latestAlert } = await family();
  await watch.sos();
  const phones = [];
  for (const name of ['Cleo', 'Dev', 'Eli', 'Fay', 'Gus', 'Hal']) {
    const phone = await world.signIn(name);
    relay.answers[phone.pushToken] = 'hang';
    phones.push(phone);
  }
  relay.answers[anna.pushToken] = relay.answers[ben.pushToken] = 'hang';
  for (const phone of phones) await world.join(watchId, anna, phone);
  await until(() => relay.requests.filter(({ answer }) => answer === 'hang').length >= 20);

  await anna.post(`alerts/${(await latestAlert()).id}/claim`);
  await world.settle();

  const news = await until(() => sentTo(ben, 'normal').find(({ message }) => message.data.alertId));
  expect(news.message.title).toBe('Anna is on it');
  // None of the routine ones has timed out, to make room.
  expect(world.logged.join()).not.toContain('No answer in time');
});

test('a token that the relay calls dead no longer counts as waking the phone, until a push gets through', async () => {
  const { world, relay, anna, ben, watch, watchId, sentTo, showsForBen } = await family();
  const isWakeable = async () => (await ben.get('devices/current')).wakeable;
  expect(await isWakeable()).toBe(true);
  relay.answers[ben.pushToken] = 410;
  await watch.sos();
  await until(async () => !(await isWakeable()));
  await showsForBen('not confirmed: the push relay failed');
  await world.skip(40);
  expect(sentTo(ben)).toHaveLength(1);

  await ben.put('devices/current', { pushToken: ben.pushToken, platform: 'android' });
  const [, member] = await anna.get(`watches/${watchId}/members`);
  expect(member).toMatchObject({ deviceCount: 1, wakeable: false });
  await (await ben.openLive()).expectPush({ priority: 'high' });

  delete relay.answers[ben.pushToken];
  await watch.sos();
  await until(isWakeable);
});

test('a new token after a dead one wakes the phone, and a local token never does', async () => {
  const { relay, ben, watch } = await family();
  relay.answers[ben.pushToken] = 410;
  await watch.sos();
  await until(async () => !(await ben.get('devices/current')).wakeable);
  await ben.put('devices/current', { pushToken: 'fresh', platform: 'android' });
  expect(await ben.get('devices/current')).toEqual({ registered: true, wakeable: true });

  const local = { pushToken: 'local-1', platform: 'android' };
  await ben.put('devices/current', local);
  expect(await ben.get('devices/current')).toEqual({ registered: true, wakeable: false });
});

test.each([
  ['ftp://127.0.0.1/push', 'must look like https://'],
  ['http://user:word@127.0.0.1/push', 'no user or password'],
])('the address %s is refused at once', (url, reason) => {
  expect(() => pushRelay({ url, secret: SECRET })).toThrow(reason);
});

test.each([-HOUR, HOUR])('an alarm passes the relay after a clock step of %i ms', async step => {
  const { world, ben, watch, sentTo } = await family();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + step, shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());

  await watch.sos();
  await until(() => sentTo(ben)[0]);

  await expect.poll(() => sentTo(ben).at(-1).answer, { timeout: 5000 }).toBe(204);
  await world.settle();
});
