import { expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function cyclingFamily(cycles) {
  const world = await startWorld();
  const family = await world.family({ people: ['Anna'] });
  const { anna, watch, watchId } = family;
  for (let cycle = 0; cycle < cycles; cycle++) {
    await watch.powerOff();
    await watch.connect();
    if (cycle % 10 === 9) await world.skip({ minutes: 4 });
  }
  return {
    ...family,
    world,
    told: async () => (await anna.pushes({ alertType: 'offline' })).map(({ body }) => body),
    openAlerts: async () => (await anna.get(`watches/${watchId}`)).openAlerts,
  };
}

test('200 power cycles are six pushes, the last of them once the watch has stayed on', async () => {
  const { world, watch, told, openAlerts } = await cyclingFamily(200);
  expect(await told()).toHaveLength(5);
  expect((await told()).at(-1)).toContain('keeps switching off and on');
  await world.skip({ minutes: 5 });
  expect(await told()).toHaveLength(6);
  expect((await told()).at(-1)).toContain('has connected');
  expect(await openAlerts()).toEqual([]);

  await world.skip({ hours: 1 });
  await watch.powerOff();
  expect((await told()).at(-1)).toContain('was switched off');
  await watch.connect();
  expect(await openAlerts()).toEqual([]);
}, 120_000);

test('a watch that ends up off stays alerted, also if somebody resolved the alert meanwhile', async () => {
  const { world, anna, watch, told, openAlerts } = await cyclingFamily(4);
  await watch.powerOff();
  await world.skip({ minutes: 20 });
  expect(await told()).toHaveLength(5);
  const [{ id }] = await openAlerts();

  await watch.connect();
  await anna.post(`alerts/${id}/resolve`);
  await watch.powerOff();
  expect(await openAlerts()).toMatchObject([{ type: 'offline' }]);
  expect((await told()).at(-1)).toContain('cannot reach you');
});

test('an SOS gets through while the alert is held open', async () => {
  const { watch, anna } = await cyclingFamily(3);
  await watch.sos();
  expect(await anna.pushes({ priority: 'high' })).toHaveLength(1);
});
