import { expect, test } from 'vitest';
import { freshDatabase, onPostgres, startWorld } from '../support/index.js';

const OFFLINE = { status: 409, body: { code: 'watch_offline', message: 'Watch offline' } };

async function findingFamily(world) {
  const family = await world.family();
  return {
    ...family,
    find: (person = family.ben) => person.request('POST', `watches/${family.watchId}/find`),
    async rings() {
      await world.settle();
      return (await family.watch.commands()).filter(command => command === 'FIND').length;
    },
  };
}

test('any member can ring the watch, and the whole family then waits 60 s', async () => {
  const world = await startWorld();
  const { anna, find, rings } = await findingFamily(world);
  expect((await find()).status).toBe(204);
  await expect.poll(rings).toBe(1);

  await world.skip(45);
  expect(await find(anna)).toMatchObject({
    status: 429,
    body: { code: 'cooldown', message: expect.stringMatching(/Try again in 1?\d s\.$/) },
  });
  await world.skip(15);
  expect((await find(anna)).status).toBe(204);
  await expect.poll(rings).toBe(2);
});

test('of simultaneous requests one rings it', async () => {
  const { people, find, rings } = await findingFamily(await startWorld());
  const answers = await Promise.all([...people, ...people, ...people].map(person => find(person)));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 429, 429, 429, 429, 429]);
  await expect.poll(rings).toBe(1);
});

test.each([
  ['is switched off', 'powerOff', 0],
  ['has been silent for 15 minutes on an open connection', 'goSilent', 15],
  ['was heard just now but has no connection open', 'disconnect', 0],
])('a watch that %s is refused, and not rung later', async (_, loss, minutes) => {
  const world = await startWorld();
  const { watch, find, rings } = await findingFamily(world);
  await watch[loss]();
  await world.skip({ minutes });
  expect(await find()).toMatchObject(OFFLINE);

  await watch.connect();
  expect(await rings()).toBe(0);
  expect((await find()).status, 'a refusal starts no cooldown').toBe(204);
});

test('a watch on a lapsed plan can still be rung', async () => {
  const world = await startWorld();
  const { imei, find, rings } = await findingFamily(world);
  await world.setPlan(imei, 'lapsed');
  await find();
  await expect.poll(rings).toBe(1);
});

test.runIf(onPostgres)('the ring and its cooldown cross processes', async () => {
  const databaseUrl = await freshDatabase();
  const [holder, other] = [await startWorld({ databaseUrl }), await startWorld({ databaseUrl })];
  const { find, rings } = await findingFamily(holder);
  const elsewhere = await other.signIn('Ben');
  expect((await find(elsewhere)).status).toBe(204);
  await expect.poll(rings).toBe(1);
  expect((await find()).status).toBe(429);

  for (const world of [holder, other]) await world.skip(60);
  const answers = await Promise.all([find(), find(elsewhere), find(), find(elsewhere)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 429, 429, 429]);
  await expect.poll(rings).toBe(2);
});
