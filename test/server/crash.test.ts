import { describe, expect, test } from 'vitest';
import { startKillableWorld } from '../support/index.js';

async function answeredSos(options = {}) {
  const world = await startKillableWorld();
  const family = await world.family({ watch: 'raw', ...options });
  await options.before?.(world);
  await family.watch.sos();
  return { world, ...family };
}

describe('SIGKILL loses nothing', () => {
  test('after the watch was answered, with no push out yet', async () => {
    const before = world => world.fault('push', 'delay', 600_000);
    const { world, anna, ben } = await answeredSos({ before });
    expect(await ben.pushes({ priority: 'high' })).toEqual([]);
    await world.restart();
    for (const phone of [anna, ben]) await phone.expectPush({ priority: 'high' });
    const live = await ben.openLive();
    expect(await live.expectPush({ priority: 'high' })).toMatchObject({ alertType: 'sos' });
  });

  test('before the 120 s are over', async () => {
    const { world, contacts, latestAlert } = await answeredSos();
    await world.skip(60);
    await world.restart();
    await world.skip(60);
    await world.expectTexts(contacts);
    await world.expectCall(contacts[0]);
    expect((await latestAlert()).state).toBe('escalating');
  });

  test('between two calls: the rest go out, and the one cut short is tried again', async () => {
    const { world, contacts, latestAlert } = await answeredSos({ contacts: 3 });
    const [ruth, david, priya] = contacts;
    await world.skip(120);
    await world.expectTexts(contacts);
    const first = await world.expectCall(ruth);
    await world.fault('voice', 'delay', 600_000);
    await first.busy();
    await world.settle();
    await world.restart();

    await (await world.expectCall(priya)).voicemail();
    expect((await latestAlert()).steps).toContainEqual(
      expect.objectContaining({ contactName: 'David', note: 'cut_short' }),
    );
    await world.skip(25);
    await (await world.expectCall(david)).pressOne();
    await world.settle();
    const calls = (await latestAlert()).steps.filter(step => step.kind === 'call');
    expect(calls.map(step => `${step.contactName} ${step.note ?? step.status}`)).toEqual([
      'Ruth no_answer',
      'David answered',
      'Priya no_answer',
    ]);
  });
});
