import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function familyWith(options) {
  const world = await startWorld();
  const family = await world.family({ watch: 'none', contacts: 0, ...options });
  return { world, ...family };
}

const numbered = list => list.map(({ order, name }) => `${order} ${name}`);

describe.each([
  ['contacts', 5, 60],
  ['phone-book', 20, 20],
])('%s', (part, capacity, nameLength) => {
  const setUp = async () => {
    const family = await familyWith();
    return { ...family, path: `watches/${family.watchId}/${part}` };
  };

  test(`holds ${capacity}, however many are added at once`, async () => {
    const { world, anna, ben, path } = await setUp();
    const add = phone =>
      phone.request('POST', path, { name: 'Someone', phone: world.fictionalNumber() });
    for (let count = 1; count < capacity; count++) await add(anna);

    const answers = await Promise.all([anna, ben, anna, ben, anna, ben].map(add));
    const outcomes = answers.map(({ status, body }) => body.code ?? status).sort();
    expect(outcomes).toEqual([201, ...Array(5).fill('list_full')]);
    const list = await ben.get(path);
    expect(list).toHaveLength(capacity);

    await ben.delete(`${path}/${list[2].id}`);
    expect((await add(ben)).status).toBe(201);
  });

  test('takes a number once, however it is typed and when two add it at once', async () => {
    const { anna, ben, path } = await setUp();
    const answers = await Promise.all([
      anna.request('POST', path, { name: 'Ruth', phone: '+44 (0)7700 900-123' }),
      ben.request('POST', path, { name: 'Ruth', phone: '0044 7700 900123' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);

    const david = await anna.post(path, { name: 'David', phone: '+447700900124' });
    const edit = await ben.request('PATCH', `${path}/${david.id}`, { phone: '+44 7700 900123' });
    expect(edit.body).toEqual({
      code: 'duplicate',
      field: 'phone',
      message: 'Ruth already has this number.',
    });
  });

  test('an edit tidies what it is given, and keeps the rest', async () => {
    const { anna, ben, path } = await setUp();
    const { id } = await anna.post(path, { name: 'Ruth', phone: '+447700900123' });
    const edit = change => ben.request('PATCH', `${path}/${id}`, change);
    await edit({ name: ' Ruth  Ó ', phone: '0044 7700 900123' });
    await edit({ phone: '+44 7700 900-456', id: randomUUID() });
    for (const change of [{ name: null }, { name: 'x'.repeat(nameLength + 1) }, { phone: '' }]) {
      const [field] = Object.keys(change);
      expect((await edit(change)).body).toMatchObject({ code: 'invalid_input', field });
    }
    expect(await anna.get(path)).toMatchObject([{ id, name: 'Ruth Ó', phone: '+447700900456' }]);
  });

  test("another family's item cannot be changed through one's own watch", async () => {
    const { world, anna, path } = await setUp();
    const others = await world.family({ people: ['Omar'], contacts: 0, watch: 'none' });
    const theirPath = `watches/${others.watchId}/${part}`;
    const theirs = await others.omar.post(theirPath, { name: 'Ruth', phone: '+447700900123' });
    for (const method of ['PATCH', 'DELETE']) {
      const { status } = await anna.request(method, `${path}/${theirs.id}`, { name: 'Changed' });
      expect(status).toBe(403);
    }
    expect(await others.omar.get(theirPath)).toEqual([theirs]);
  });
});

test('contacts are reordered and renumbered, also on a lapsed plan', async () => {
  const { world, ben, imei, watchId, contacts } = await familyWith({ contacts: 3 });
  const path = `watches/${watchId}/contacts`;
  const [ruth, david, priya] = contacts.map(({ id }) => id);
  await world.setPlan(imei, 'lapsed');

  const ordered = await ben.put(`${path}/order`, { ids: [priya, ruth, david] });
  expect(numbered(ordered)).toEqual(['1 Priya', '2 Ruth', '3 David']);
  await ben.delete(`${path}/${priya}`);
  await ben.patch(`${path}/${david}`, { name: 'Dave' });
  await ben.post(path, { name: 'Tom', phone: world.fictionalNumber() });
  expect(numbered(await ben.get(path))).toEqual(['1 Ruth', '2 Dave', '3 Tom']);
});

test('an order that does not name each contact once is refused, and changes nothing', async () => {
  const { anna, watchId, contacts } = await familyWith({ contacts: 3 });
  const path = `watches/${watchId}/contacts`;
  const [a, b, c] = contacts.map(({ id }) => id);
  const refusalOf = async ids => (await anna.request('PUT', `${path}/order`, { ids })).body.code;
  for (const ids of [[b, a], [c, c, a], [c, b, randomUUID()], [c, b, a, randomUUID()], []]) {
    expect(await refusalOf(ids)).toBe('list_changed');
  }
  for (const ids of [undefined, a, [1, 2, 3]]) expect(await refusalOf(ids)).toBe('invalid_input');
  expect(await anna.get(path)).toEqual(contacts);
});

test('a running escalation keeps the contacts that it began with, and the next has the new ones', async () => {
  const { world, anna, watch, watchId, contacts, latestAlert } = await familyWith({
    contacts: 3,
    watch: {},
  });
  const [ruth, david, priya] = contacts;
  const path = `watches/${watchId}/contacts`;
  const resolve = async () => anna.post(`alerts/${(await latestAlert()).id}/resolve`);
  await watch.sos();
  await world.skip(120);
  await world.expectTexts(contacts);
  await world.expectCall(ruth);

  await anna.delete(`${path}/${david.id}`);
  const moved = await anna.patch(`${path}/${priya.id}`, { phone: world.fictionalNumber() });
  await anna.put(`${path}/order`, { ids: [priya.id, ruth.id] });
  for (const contact of [david, priya]) {
    await world.skip(30);
    await world.expectCall(contact);
  }
  await resolve();

  await watch.sos();
  await world.skip(120);
  await world.expectTexts([moved, ruth]);
  await world.expectCall(moved);
  await resolve();
  expect((await watch.commands()).join()).not.toMatch(/SOS|PHB/);
});
