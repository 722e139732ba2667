import { expect, test } from 'vitest';
import { startWorld, until } from '../support/index.js';

test('a watch that hangs up is still online, but is no longer connected', async () => {
  const world = await startWorld();
  const { ben, watch, watchId } = await world.family();
  const read = () => ben.get(`watches/${watchId}`);
  expect(await read()).toMatchObject({ online: true, connected: true });
  await watch.disconnect();
  await until(async () => !(await read()).connected);
  expect(await read()).toMatchObject({ online: true });
});

test('the newest missed alarm is on its own watch for a week, or a day once the plan is renewed', async () => {
  const world = await startWorld();
  const { anna, watch, imei } = await world.family();
  const other = await world.family({ wearerName: 'Walter', people: ['Dev'] });
  await world.join(other.watchId, other.dev, anna);
  const missed = async () => (await anna.get('watches')).map(({ missedAlarm }) => missedAlarm);
  await world.setPlan(imei, 'lapsed');
  await watch.fall();
  await world.skip({ minutes: 5 });
  await watch.sos();
  await Promise.all([watch.disconnect(), other.watch.disconnect()]);
  const shown = [{ text: expect.stringContaining('Margaret pressed SOS') }, null];
  expect(await missed()).toMatchObject(shown);

  await world.skip({ minutes: 2 * 24 * 60 });
  expect(await missed()).toMatchObject(shown);
  await world.setPlan(imei, 'active');
  expect(await missed()).toEqual([null, null]);
  await world.setPlan(imei, 'lapsed');
  await world.skip({ minutes: 5 * 24 * 60 });
  expect(await missed()).toEqual([null, null]);
});
