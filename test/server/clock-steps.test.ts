import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR } from '@family-sos/contract';
import { freshDatabase, startWorld } from '../support/index.js';

function stepSystemClock(ms) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
}

const STEPS = [[-HOUR], [HOUR], [HOUR, -HOUR], [-50 * 365 * 24 * HOUR]];

test.for(STEPS)('an open alert escalates in time after steps of %s ms', async steps => {
  const world = await startWorld();
  const { watch, contacts, latestAlert } = await world.family({ watch: 'raw' });
  await watch.sos();
  await world.skip(60);

  for (const ms of steps) {
    stepSystemClock(ms);
    await world.settle();
  }
  await world.skip(65);

  await world.expectTexts(contacts, 'SOS');
  world.allowTextsAndCalls();
  expect(await latestAlert('sos')).toMatchObject({ state: 'escalating' });
  expect(await world.stranger.get('health')).toEqual({ status: 'ok' });
});

test('after a step back, a new SOS opens a claimed alert again and is pushed', async () => {
  const world = await startWorld();
  const { anna, ben, watch, latestAlert } = await world.family({ watch: 'raw' });
  await watch.sos();
  await anna.post(`alerts/${(await latestAlert()).id}/claim`);
  await world.skip(90);
  const urgent = async () =>
    (await world.outbox()).pushes.filter(
      ({ pushToken, priority }) => pushToken === ben.pushToken && priority === 'high',
    );
  const before = await urgent();

  stepSystemClock(-HOUR);
  await watch.sos();
  await world.settle();

  expect(await latestAlert()).toMatchObject({ state: 'open' });
  expect(await urgent()).toHaveLength(before.length + 1);
});

test('a clock that was set back while the server was down delays no deadline', async () => {
  const databaseUrl = await freshDatabase({ durable: true });
  const first = await startWorld({ databaseUrl });
  const { watch, contacts } = await first.family({ watch: 'raw' });
  await watch.sos();
  await first.close();

  stepSystemClock(-HOUR);
  const second = await startWorld({ databaseUrl });
  await second.skip(125);

  expect(await second.expectTexts(contacts, 'SOS')).toHaveLength(2);
  await second.expectCall(contacts[0]);
});
