import { describe, expect, test } from 'vitest';
import { SkippingClock } from '../../stand-in/src/clock/skipping-clock.js';
import { startWorld, until } from '../support/index.js';

const HOUR = 3_600_000;
const idle = { settle: async () => undefined, nextDueAt: async () => null };

function newClock() {
  const errors = [];
  return { clock: new SkippingClock(error => errors.push(error)), errors };
}

describe('the skipping clock', () => {
  test('runs timers and jobs in order, each at its own time, and none that lies beyond', async () => {
    const { clock } = newClock();
    const start = clock.now();
    const ran = [];
    const note = name => ran.push([name, Math.round((clock.now() - start) / HOUR)]);
    let jobAt = start + 2 * HOUR;
    clock.after(4 * HOUR, () => note('late'));
    clock.after(9 * HOUR, () => note('beyond'));
    clock.after(HOUR, () => note('cancelled'))();
    clock.after(HOUR, async () => {
      await new Promise(setImmediate);
      note('early');
      clock.after(2 * HOUR, () => note('set on the way'));
    });

    await clock.skip(5 * HOUR, {
      nextDueAt: async () => jobAt,
      settle: async () => {
        if (jobAt === null || jobAt > clock.now()) return;
        note('job');
        jobAt = null;
      },
    });

    expect(ran).toEqual([
      ['early', 1],
      ['job', 2],
      ['set on the way', 3],
      ['late', 4],
    ]);
    expect(clock.offsetMs).toBe(5 * HOUR);
  });

  test('goes on running normally after a skip, and after a task that throws', async () => {
    const { clock, errors } = newClock();
    let ran = false;
    clock.after(1000, () => Promise.reject(new Error('broken')));
    clock.after(HOUR + 100, () => (ran = true));
    await clock.skip(HOUR, idle);
    await until(() => ran);
    expect(errors).toEqual([new Error('broken')]);
  });

  test('ends a wait when its signal aborts', async () => {
    const { clock } = newClock();
    const stop = new AbortController();
    const waiting = clock.wait(HOUR, stop.signal);
    stop.abort(new Error('hung up'));
    await expect(waiting).rejects.toThrow('hung up');
    await expect(clock.wait(HOUR, stop.signal)).rejects.toThrow('hung up');
  });
});

describe('skipping ahead', () => {
  test('plays a whole escalation in order in one skip', async () => {
    const world = await startWorld();
    const { watch, contacts } = await world.family();
    await watch.sos();
    await world.skip(200);

    await world.expectTexts(contacts);
    const [first, second] = [
      await world.expectCall(contacts[0]),
      await world.expectCall(contacts[1]),
    ];
    expect([first.state, second.state]).toEqual(['no_answer', 'no_answer']);
    expect(Date.parse(second.at) - Date.parse(first.at)).toBeGreaterThanOrEqual(30_000);
  });

  test(
    'leaves a connected watch online after 8 days, with no alert on the way',
    { timeout: 180_000 },
    async () => {
      const world = await startWorld();
      const { anna, watchId } = await world.family();
      await world.skip({ days: 8 });

      const watch = await anna.get(`watches/${watchId}`);
      expect(watch).toMatchObject({ online: true, fallStatus: 'confirmed' });
      expect((await world.now()) - Date.parse(watch.lastSeenAt)).toBeLessThan(6 * 60_000);
      expect(await anna.get(`watches/${watchId}/alerts`)).toEqual([]);
    },
  );

  test('adds up skips that come together, and tells open apps to read again', async () => {
    const world = await startWorld();
    const live = await (await world.signIn('Anna')).openLive();
    await Promise.all([world.skip(60), world.skip(0.5), world.skip(120)]);
    expect((await world.controls.get('clock')).aheadMs).toBe(180_500);
    await live.expect({ type: 'changed', watchId: null });
  });
});
