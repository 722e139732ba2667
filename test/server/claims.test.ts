import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function emergency(options = {}) {
  const world = await startWorld();
  const family = await world.family({ people: ['Anna', 'Ben', 'Cara'], ...options });
  await family.watch.sos();
  const alert = await family.latestAlert();
  return { world, ...family, alert, path: `alerts/${alert.id}` };
}

describe('claiming', () => {
  test('50 simultaneous claims give one claimer, and 50 answers that name that person', async () => {
    const names = Array.from({ length: 50 }, (_, index) => `Relative${index}`);
    const { people, path, latestAlert } = await emergency({ people: names });
    const answers = await Promise.all(people.map(phone => phone.request('POST', `${path}/claim`)));
    const { claimedBy, timeline } = await latestAlert();
    const winner = people.find(phone => phone.id === claimedBy);
    for (const answer of answers) {
      expect(answer).toMatchObject({
        status: 200,
        body: { state: 'claimed', claimedBy, claimerName: winner.name },
      });
    }
    expect(timeline.filter(line => line.kind === 'claim')).toHaveLength(1);
  });

  test('the others are told who claimed and who resolved', async () => {
    const { anna, ben, cara, path } = await emergency();
    await ben.post(`${path}/claim`);
    for (const other of [anna, cara])
      await other.expectPush({ title: 'Ben is on it', priority: 'normal' });
    await ben.post(`${path}/resolve`);
    for (const other of [anna, cara]) await other.expectPush({ title: 'Resolved by Ben' });
    expect(await ben.pushes({ title: /Ben/ })).toEqual([]);
  });

  test('a claimed alert never escalates', async () => {
    const { world, ben, path, latestAlert } = await emergency();
    await ben.post(`${path}/claim`);
    await world.skip({ minutes: 10 });
    expect(await latestAlert()).toMatchObject({ state: 'claimed', steps: [] });
  });

  test('a claim after the resolve changes nothing', async () => {
    const { anna, ben, path } = await emergency();
    await anna.post(`${path}/resolve`);
    expect(await ben.post(`${path}/claim`)).toMatchObject({ state: 'resolved', claimedBy: null });
  });

  test('handing back opens it again with a fresh 120 s, and pushes everyone', async () => {
    const { world, anna, ben, people, contacts, path } = await emergency();
    await world.skip(90);
    await ben.post(`${path}/claim`);
    expect((await anna.request('POST', `${path}/release`)).status).toBe(403);
    expect(await ben.post(`${path}/release`)).toMatchObject({ state: 'open', claimedBy: null });
    for (const phone of people)
      await phone.expectPush({ priority: 'high', body: /Ben handed it back/ });
    await world.skip(100);
    await world.expectQuiet();
    await world.skip(20);
    await world.expectTexts(contacts);
    await world.expectCall(contacts[0]);
  });

  test('the claimer is reminded every 15 minutes, and the whole family the first time', async () => {
    const { world, anna, ben, path } = await emergency();
    const reminders = async phone => (await phone.pushes({ body: /not resolved yet/ })).length;
    await ben.post(`${path}/claim`);
    await world.skip({ minutes: 14 });
    expect(await reminders(ben)).toBe(0);
    await world.skip({ minutes: 32 });
    expect([await reminders(ben), await reminders(anna)]).toEqual([3, 1]);
    await ben.post(`${path}/resolve`);
    await world.skip({ minutes: 30 });
    expect(await reminders(ben)).toBe(3);
  });
});

describe('resolving', () => {
  test('is for the claimer or an owner', async () => {
    const { anna, ben, cara, path } = await emergency();
    await ben.post(`${path}/claim`);
    const allowed = await Promise.all([anna, ben, cara].map(phone => phone.get(path)));
    expect(allowed.map(alert => alert.canResolve)).toEqual([true, true, false]);
    expect((await cara.request('POST', `${path}/resolve`)).body.code).toBe('not_allowed');
    expect(await anna.post(`${path}/resolve`)).toMatchObject({
      state: 'resolved',
      resolvedBy: anna.id,
      claimerName: 'Ben',
    });
  });

  test('is refused when an alarm is newer than the one on screen', async () => {
    const { anna, watch, alert, path } = await emergency();
    await watch.sos();
    const refused = await anna.request('POST', `${path}/resolve`, {
      lastAlarmAt: alert.lastAlarmAt,
    });
    expect(refused).toMatchObject({ status: 409, body: { code: 'newer_alarm' } });
    const { lastAlarmAt } = await anna.get(path);
    expect((await anna.post(`${path}/resolve`, { lastAlarmAt })).state).toBe('resolved');
  });
});

describe('a claim that races', () => {
  async function expectNoMoreCalls(world, latestAlert) {
    await world.settle();
    const { calls, texts } = await world.outbox();
    expect(calls.filter(call => call.state === 'ringing')).toEqual([]);
    await world.skip({ minutes: 10 });
    expect(await world.outbox()).toMatchObject({ calls, texts });
    const alert = await latestAlert();
    expect(alert.state).toBe('claimed');
    expect(alert.steps.filter(step => step.status === 'pending')).toEqual([]);
  }

  const after = (ms, act) => (ms < 0 ? act() : pause(ms).then(act));
  const LAGS_MS = [-4, 0, 1, 2, 4, 8, 16, 32];

  /**
   * Runs the race with the claim each lag behind its rival, and then with wider lags until each has
   * come first. `prepare` returns the `rival`, and `rivalWon`, which reads the order from the outcome.
   */
  async function expectNoCallInEitherOrder(options, prepare) {
    const winners = new Set();
    async function race(lagMs) {
      const scene = await emergency(options);
      const { world, ben, path, latestAlert } = scene;
      world.allowTextsAndCalls();
      const { rival, rivalWon } = await prepare(scene);
      await Promise.all([after(-lagMs - 1, rival), after(lagMs, () => ben.post(`${path}/claim`))]);
      await expectNoMoreCalls(world, latestAlert);
      winners.add((await rivalWon()) ? 'rival' : 'claim');
      await world.close();
    }
    for (const lagMs of LAGS_MS) await race(lagMs);
    for (let ms = 64; winners.size < 2 && ms <= 4096; ms *= 4) {
      await race(winners.has('claim') ? ms : -ms);
    }
    expect(winners).toEqual(new Set(['claim', 'rival']));
  }

  test('the deadline leaves no call, whichever comes first', () =>
    expectNoCallInEitherOrder({}, async ({ world, latestAlert }) => {
      // A long skip takes so long to reach the deadline that the claim would always win.
      await world.skip(110);
      return {
        rival: () => world.skip(10),
        rivalWon: async () => (await latestAlert()).steps.length > 0,
      };
    }));

  test('the start of a call leaves no call, whichever comes first', () =>
    expectNoCallInEitherOrder({ contacts: 3 }, async ({ world, contacts }) => {
      await world.skip(120);
      const first = await world.expectCall(contacts[0]);
      return {
        // The claim may hang this call up before it can be marked busy.
        rival: () => first.busy().catch(() => {}),
        rivalWon: async () =>
          (await world.outbox()).calls.some(({ to }) => to === contacts[1].phone),
      };
    }));
});
