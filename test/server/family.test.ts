import { describe, expect, test } from 'vitest';
import { startWorld } from '../support/index.js';

async function family(options) {
  const world = await startWorld();
  const made = await world.family({ people: ['Anna', 'Ben', 'Cara'], contacts: 0, ...options });
  const members = `watches/${made.watchId}/members`;
  return {
    world,
    ...made,
    members,
    remove: (by, whom) => by.request('DELETE', `${members}/${whom.id}`),
    setRole: (by, whom, role) => by.request('PATCH', `${members}/${whom.id}`, { role }),
    invite: async by => (await by.post(`watches/${made.watchId}/invites`)).code,
    roles: async by =>
      Object.fromEntries((await by.get(members)).map(one => [one.displayName, one.role])),
  };
}

const redeem = (by, code) => by.request('POST', 'invites/redeem', { code });
const outcome = ({ status, body }) => body.code ?? status;

describe('removing a member', () => {
  test('refuses their next request, tells their open app, and sends it nothing more', async () => {
    const { anna, ben, cara, watch, watchId, remove } = await family();
    const [bens, caras] = [await ben.openLive(), await cara.openLive()];
    expect((await remove(anna, ben)).status).toBe(204);

    const answer = await ben.request('GET', `watches/${watchId}/positions/latest`);
    expect(answer).toMatchObject({ status: 403, body: { code: 'not_a_member' } });
    expect(await ben.get('watches')).toEqual([]);
    await bens.expect({ type: 'changed', watchId: null });
    await caras.expectPush({ title: "Ben was removed from Margaret's family" });

    const heard = bens.messages.length;
    await watch.sos();
    await caras.expectPush({ priority: 'high' });
    expect(await ben.pushes({ priority: 'high' })).toEqual([]);
    expect(bens.messages.slice(heard).filter(({ type }) => type !== 'beat')).toEqual([]);
  });

  test.each(['fail', 'delay'])(
    'drops a push that a channel set to %s has not taken',
    async mode => {
      const { world, anna, ben, cara, watch, remove } = await family();
      await world.fault('push', mode, 5000);
      await watch.sos();
      await world.settle();
      await remove(anna, ben);
      await world.fault('push', 'none');
      await world.skip(20);

      await cara.expectPush({ priority: 'high' });
      expect(await ben.pushes({ priority: 'high' })).toEqual([]);
      const live = await ben.openLive();
      await ben.patch('me', { displayName: 'Benjamin' });
      await live.expect({ type: 'changed' });
      expect(live.pushes).toEqual([]);
    },
  );

  test('is for owners, and only of people in this family', async () => {
    const { world, anna, ben, cara, remove, setRole, roles } = await family();
    const zed = await world.signIn('Zed');
    expect(
      [
        await remove(ben, cara),
        await remove(ben, anna),
        await setRole(ben, ben, 'owner'),
        await remove(zed, ben),
        await remove(zed, zed),
        await remove(anna, zed),
        await setRole(anna, zed, 'owner'),
        await setRole(anna, ben, 'admin'),
      ].map(outcome),
    ).toEqual([...Array(3).fill('not_allowed'), ...Array(4).fill('not_a_member'), 'invalid_input']);
    expect(await roles(anna)).toEqual({ Anna: 'owner', Ben: 'member', Cara: 'member' });
  });

  test('leaves them in their other families, and lets a new invite bring them back', async () => {
    const { world, anna, ben, watch, watchId, remove } = await family();
    const other = await world.family({ people: ['Dev'], wearerName: 'Joseph', contacts: 0 });
    await world.join(other.watchId, other.owner, ben);
    await other.watch.sos();
    await remove(anna, ben);
    expect(await ben.get('watches')).toMatchObject([{ wearerName: 'Joseph' }]);
    await (await ben.openLive()).expectPush({ title: 'Joseph pressed SOS' });

    await world.join(watchId, anna, ben);
    await watch.sos();
    await ben.expectPush({ title: 'Margaret pressed SOS' });
  });
});

test.each([
  ['is removed', 'anna', 'Ben was removed from the family'],
  ['leaves', 'ben', 'Ben left the family'],
])('a claimer who %s opens the alert again, with a fresh 120 s', async (_, by, reason) => {
  const made = await family({ contacts: 1 });
  const { world, anna, ben, cara, watch, contacts, latestAlert } = made;
  await watch.sos();
  await ben.post(`alerts/${(await latestAlert()).id}/claim`);
  await world.skip(300);
  await made.remove(made[by], ben);

  const alert = await latestAlert();
  expect(alert).toMatchObject({ state: 'open', claimedBy: null });
  expect(alert.timeline[0]).toMatchObject({ text: reason, detail: 'open again' });
  for (const other of [anna, cara]) {
    await other.expectPush({
      priority: 'high',
      body: new RegExp(`${reason}. Somebody needs to respond.$`),
    });
  }
  expect(await ben.pushes({ body: /needs to respond/ })).toEqual([]);
  await world.skip(100);
  await world.expectQuiet();
  await world.skip(20);
  await world.expectTexts(contacts);
  await world.expectCall(contacts[0]);
});

test("removing someone else leaves a member's claim alone", async () => {
  const { anna, ben, cara, watch, remove, latestAlert } = await family();
  await watch.sos();
  await ben.post(`alerts/${(await latestAlert()).id}/claim`);
  await remove(anna, cara);
  expect(await latestAlert()).toMatchObject({ state: 'claimed', claimerName: 'Ben' });
});

describe('the last owner', () => {
  test('cannot leave or step down without handing over', async () => {
    const { anna, ben, remove, setRole, roles } = await family();
    for (const answer of [await remove(anna, anna), await setRole(anna, anna, 'member')]) {
      expect(answer).toMatchObject({ status: 409, body: { code: 'last_owner' } });
      expect(answer.body.message).toContain('Make someone else an owner first');
    }
    expect((await setRole(anna, ben, 'owner')).body).toMatchObject({ role: 'owner' });
    expect((await remove(anna, anna)).status).toBe(204);
    expect(await roles(ben)).toEqual({ Ben: 'owner', Cara: 'member' });
  });

  test('is told to invite someone or unpair when alone', async () => {
    const { anna, remove } = await family({ people: ['Anna'] });
    expect((await remove(anna, anna)).body.message).toMatch(/Invite someone.*or unpair/);
  });

  test.each([
    ['leave', ({ remove }, me) => remove(me, me), 'last_owner'],
    ['remove each other', ({ remove }, me, other) => remove(me, other), 'not_a_member'],
    ['step down', ({ setRole }, me) => setRole(me, me, 'member'), 'last_owner'],
    ['demote each other', ({ setRole }, me, other) => setRole(me, other, 'member'), 'not_allowed'],
  ])('remains when two owners %s at once', async (_, act, refusal) => {
    const made = await family({ watch: 'none' });
    const { world, anna, ben, cara, watchId, setRole, roles } = made;
    for (let round = 0; round < 5; round++) {
      const before = await roles(cara);
      const [owner, other] = before.Anna === 'owner' ? [anna, ben] : [ben, anna];
      if (!before[other.name]) await world.join(watchId, owner, other);
      await setRole(owner, other, 'owner');

      const answers = await Promise.all([act(made, anna, ben), act(made, ben, anna)]);
      expect(answers.filter(({ status }) => status >= 300).map(outcome)).toEqual([refusal]);
      expect(Object.values(await roles(cara)).filter(role => role === 'owner')).toHaveLength(1);
    }
  });
});

describe('an invite', () => {
  test('lets in one of several people who redeem it at once', async () => {
    const { world, anna, invite, roles } = await family({ people: ['Anna'], watch: 'none' });
    const people = [];
    for (const name of ['Dev', 'Eve', 'Fay', 'Gus']) people.push(await world.signIn(name));
    const code = await invite(anna);
    const answers = await Promise.all(people.map(person => redeem(person, code)));
    expect(answers.map(outcome).sort()).toEqual([200, ...Array(3).fill('wrong_code')]);
    expect(Object.keys(await roles(anna))).toHaveLength(2);
  });

  test('is void once anyone is removed, whoever made it', async () => {
    const { anna, ben, cara, watchId, setRole, invite, remove } = await family({ watch: 'none' });
    await setRole(anna, ben, 'owner');
    const spares = [await invite(anna), await invite(ben)];
    await remove(anna, ben);
    for (const code of spares) expect(outcome(await redeem(ben, code))).toBe('wrong_code');
    const spare = await invite(anna);
    await remove(anna, cara);
    expect(outcome(await redeem(cara, spare))).toBe('wrong_code');
    expect(await anna.get(`watches/${watchId}/invites`)).toEqual([]);
  });

  test('is listed without its code until it is cancelled, used or too old', async () => {
    const { world, anna, watchId } = await family({ watch: 'none' });
    const path = `watches/${watchId}/invites`;
    const [cancelled, used, old] = [
      await anna.post(path),
      await anna.post(path),
      await anna.post(path),
    ];
    const listed = await anna.get(path);
    expect(listed).toHaveLength(3);
    expect(listed).toContainEqual({
      ...old,
      code: undefined,
      creatorName: 'Anna',
    });

    const dev = await world.signIn('Dev');
    await anna.delete(`${path}/${cancelled.id}`);
    expect(outcome(await redeem(dev, cancelled.code))).toBe('wrong_code');
    await redeem(dev, used.code);
    expect((await anna.request('DELETE', `${path}/${used.id}`)).body).toMatchObject({
      message: 'Dev has already joined with this invite.',
    });
    expect(await anna.get(path)).toMatchObject([{ id: old.id }]);
    await world.skip({ days: 7 });
    expect(await anna.get(path)).toEqual([]);
  });

  test('that was used works again only for the member who used it', async () => {
    const { world, anna, ben, invite } = await family({ watch: 'none' });
    const [dev, code] = [await world.signIn('Dev'), await invite(anna)];
    expect([await redeem(dev, code), await redeem(dev, code)].map(outcome)).toEqual([200, 200]);
    expect((await redeem(ben, code)).body.message).toContain("already in Margaret's family");
  });

  test.each([
    ['leaves', ({ remove, ben }) => remove(ben, ben)],
    ['steps down', ({ setRole, ben }) => setRole(ben, ben, 'member')],
    [
      'is made a member, even if they are made an owner again',
      async ({ setRole, anna, ben }) => {
        await setRole(anna, ben, 'member');
        await setRole(anna, ben, 'owner');
      },
    ],
  ])('lapses when its maker %s', async (_, act) => {
    const made = await family({ watch: 'none' });
    const { world, anna, ben, setRole, invite } = made;
    await setRole(anna, ben, 'owner');
    const [annas, bens] = [await invite(anna), await invite(ben)];
    await act(made);
    const dev = await world.signIn('Dev');
    expect((await redeem(dev, bens)).body).toMatchObject({ code: 'wrong_code', field: 'code' });
    expect((await redeem(dev, annas)).status).toBe(200);
  });

  test('works as people type or paste it', async () => {
    const { anna, ben, invite, remove } = await family({ watch: 'none' });
    for (const typed of [
      code => ` ${code.toLowerCase()} `,
      code => `${code.slice(0, 4)}-${code.slice(4)}`,
      code => `${code.slice(0, 4)} \u2013 ${code.slice(4)}\n`,
      code => `\u200E${code}\u202C`,
    ]) {
      await remove(anna, ben);
      expect((await redeem(ben, typed(await invite(anna)))).status).toBe(200);
    }
    expect((await redeem(ben, 'ABC')).body).toMatchObject({
      field: 'code',
      message: 'The invite code has 8 letters and digits.',
    });
  });
});

test("the member list says how alerts reach each person, and holds nobody's number", async () => {
  const { anna, ben, cara, dev, members } = await family({
    people: ['Anna', 'Ben', 'Cara', 'Dev'],
    watch: 'none',
  });
  await ben.put('devices/current', { pushToken: 'local-ben', platform: 'ios' });
  await cara.delete('devices/current');
  await cara.patch('me', { phone: '+447700900555' });
  const device = { pushToken: dev.pushToken, platform: 'ios' };
  await dev.put('devices/current', { ...device, blocked: true });
  await dev.put('devices/current', device);

  const list = await anna.get(members);
  expect(list).toMatchObject([
    { deviceCount: 1, wakeable: true, textable: false },
    { deviceCount: 1, wakeable: false, textable: false },
    { deviceCount: 0, wakeable: false, textable: true },
    { deviceCount: 0, wakeable: false, textable: false },
  ]);
  expect(JSON.stringify(list)).not.toContain('900555');
  await dev.put('devices/current', { ...device, blocked: false });
  expect((await anna.get(members))[3]).toMatchObject({ deviceCount: 1, wakeable: true });
});

test('an account takes names and numbers as people type them, and says what is wrong with others', async () => {
  const anna = await (await startWorld()).signIn('Anna');
  for (const [field, typed, kept] of [
    ['phone', '+44 (0)7700 900-123', '+447700900123'],
    ['phone', '0044 7700 900124', '+447700900124'],
    ['phone', '\u202A+44 7700 900125\u202C', '+447700900125'],
    ['phone', '+52 1 55 5555 0123', '+525555550123'],
    ['phone', '0052-1-(55)-5555-0124', '+525555550124'],
    ['phone', ' ', null],
    ['displayName', '  Nguyễn   Thị Hoa ', 'Nguyễn Thị Hoa'],
    ['displayName', 'عائشة', 'عائشة'],
    ['displayName', "<b>O'Neil</b>", "<b>O'Neil</b>"],
  ]) {
    expect((await anna.patch('me', { [field]: typed }))[field]).toBe(kept);
  }
  for (const [field, typed, message] of [
    ['phone', '07700 900123', /country code/],
    ['phone', '+44 77', /too short/],
    ['displayName', ' \u200B', /Enter a name/],
    ['displayName', 'x'.repeat(61), /60 characters or fewer/],
  ]) {
    const { body } = await anna.request('PATCH', 'me', { [field]: typed });
    expect(body).toMatchObject({ field, message: expect.stringMatching(message) });
  }
});
