import { describe, expect, test } from 'vitest';
import { DAY } from '@family-sos/contract';
import { IdleSessions } from '../../backend/src/3-people/notifications/idle-sessions.service.js';
import { Sessions } from '../../backend/src/3-people/sign-in/sessions.service.js';
import { startWorld } from '../support/index.js';

const statusOf = async phone => (await phone.request('GET', 'me')).status;

async function everythingStored(world) {
  const { sql } = world.backend.database;
  const tables = await sql.introspection.getTables();
  const rows = tables.map(async ({ name }) => [
    name,
    JSON.stringify(await sql.selectFrom(name).selectAll().execute()),
  ]);
  return Promise.all(rows);
}

test('signing out the other phones cuts them off, and leaves this one and other people alone', async () => {
  const world = await startWorld();
  const { anna, ben: lost, watch } = await world.family({ contacts: 0 });
  const ben = await world.signIn('Ben');
  await ben.delete('sign-in/sessions/others');

  expect(await Promise.all([lost, ben, anna].map(statusOf))).toEqual([401, 200, 200]);
  await watch.sos();
  await ben.expectPush({ priority: 'high' });
  expect(await lost.pushes({ priority: 'high' })).toEqual([]);
});

test('a person has 20 phones at most, and the one used longest ago makes room', async () => {
  const world = await startWorld();
  const phones = [];
  for (let count = 0; count < 20; count++) {
    phones.push(await world.signIn('Anna'));
    await world.skip({ minutes: 10 });
  }
  await phones[0].get('me');
  phones.push(await world.signIn('Anna'));

  const statuses = await Promise.all(phones.map(phone => phone.get('devices/current')));
  expect(statuses.flatMap(({ registered }, index) => (registered ? [] : index))).toEqual([1]);
});

describe('deleting an account', () => {
  test('opens its claim again, ends its sessions, and keeps no address or number', async () => {
    const world = await startWorld();
    world.allowTextsAndCalls();
    const { anna, ben, watch, watchId, latestAlert } = await world.family({ contacts: 0 });
    const otherPhone = await world.signIn('Ben');
    const number = await world.verifyNumber(ben);
    await anna.patch(`watches/${watchId}/members/${ben.id}`, { role: 'owner' });
    const { code } = await ben.post(`watches/${watchId}/invites`);
    await watch.sos();
    const earlier = await latestAlert();
    await world.skip(5);
    await ben.post(`alerts/${earlier.id}/claim`);
    await ben.post(`alerts/${earlier.id}/resolve`);
    await watch.sos();
    await ben.post(`alerts/${(await latestAlert()).id}/claim`);

    await ben.delete('me');
    await world.settle();

    expect(await Promise.all([ben, otherPhone].map(statusOf))).toEqual([401, 401]);
    expect(await latestAlert()).toMatchObject({ state: 'open', claimedBy: null });
    await anna.expectPush({ body: /Ben left the family. Somebody needs to respond/ });
    expect(await anna.get(`alerts/${earlier.id}`)).toMatchObject({
      resolverName: 'A family member',
    });
    for (const [table, stored] of await everythingStored(world)) {
      for (const own of [ben.email, number, ben.pushToken])
        expect(stored, table).not.toContain(own);
    }

    const again = await world.signIn('Ben');
    expect(again.id).not.toBe(ben.id);
    expect(await again.get('watches')).toEqual([]);
    expect((await again.request('POST', 'invites/redeem', { code })).status).toBe(400);
  });

  test('is refused whole while one of its families has no other owner', async () => {
    const world = await startWorld();
    const { anna, ben } = await world.family({ watch: 'none' });
    const joseph = await world.family({ people: ['Dev'], wearerName: 'Joseph', watch: 'none' });
    await world.join(joseph.watchId, joseph.owner, anna);

    expect(await anna.request('DELETE', 'me')).toMatchObject({
      status: 409,
      body: { code: 'last_owner', message: expect.stringContaining("Margaret's family") },
    });
    expect(await anna.get('watches')).toHaveLength(2);
    expect(await ben.pushes({ title: /left/ })).toEqual([]);
  });

  test('leaves an owner when two owners do it at once', async () => {
    const world = await startWorld();
    const { anna, ben, watchId } = await world.family({ watch: 'none' });
    await anna.patch(`watches/${watchId}/members/${ben.id}`, { role: 'owner' });
    const answers = await Promise.all([anna, ben].map(owner => owner.request('DELETE', 'me')));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

test('a session that is unused for 90 days ends, unless it has a phone', async () => {
  const world = await startWorld();
  const [anna, ben] = [await world.signIn('Anna'), await world.signIn('Ben')];
  await ben.delete('devices/current');
  const { database } = world.backend;
  const statusesAfter = async days => {
    const sessions = new Sessions(database, { now: () => Date.now() + days * DAY });
    await new IdleSessions(database, sessions).endAbandoned();
    return Promise.all([anna, ben].map(statusOf));
  };

  expect(await statusesAfter(89)).toEqual([200, 200]);
  expect(await statusesAfter(91)).toEqual([200, 401]);
});
