import { describe, expect, test } from 'vitest';
import { startWorld, until } from '../support/index.js';

async function duringAnSos(options) {
  const world = await startWorld();
  const family = await world.family(options);
  await family.watch.sos();
  const { id } = await family.latestAlert();
  return { world, ...family, claimPath: `alerts/${id}/claim` };
}

describe('faults', () => {
  test('the API fails until the fault is lifted, while the controls go on working', async () => {
    const world = await startWorld();
    const anna = await world.signIn('Anna');
    await world.fault('api', 'fail');
    expect(await anna.request('GET', 'me')).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    await world.fault('api', 'none');
    expect(await anna.get('me')).toMatchObject({ displayName: 'Anna' });
  });

  test("a delayed request is answered after that long on the stand-in's clock", async () => {
    const world = await startWorld();
    const anna = await world.signIn('Anna');
    await world.fault('api', 'delay', 3_600_000);
    const askedAt = await world.now();
    let answer;
    void anna.request('PATCH', 'me', { displayName: 'Annie' }).then(given => (answer = given));
    await until(() => world.skip({ minutes: 20 }).then(() => answer));
    expect(answer.body.displayName).toBe('Annie');
    expect(Date.parse(answer.headers['server-time']) - askedAt).toBeGreaterThanOrEqual(3_600_000);
  });

  test('a command whose answer is lost is carried out, while reads are answered', async () => {
    const { world, anna, claimPath, latestAlert } = await duringAnSos();
    await world.fault('command', 'lose_answer');
    await expect(anna.request('POST', claimPath)).rejects.toThrow();
    expect(await latestAlert()).toMatchObject({ state: 'claimed', claimedBy: anna.id });

    await world.fault('api', 'lose_answer');
    await expect(anna.request('GET', 'me')).rejects.toThrow();
    await expect(world.fault('sms', 'lose_answer')).rejects.toThrow('api, command, claim');
  });

  test('a claim fault fails claims alone', async () => {
    const { world, anna, claimPath, latestAlert } = await duringAnSos();
    await world.fault('claim', 'fail');
    expect((await anna.request('POST', claimPath)).status).toBe(503);
    expect(await latestAlert()).toMatchObject({ state: 'open' });
  });

  test("a conflict gives a member's next claim, and only that one, to another member", async () => {
    const { world, anna, ben, claimPath } = await duringAnSos();
    const outsider = await world.signIn('Olga');
    await world.fault('claim', 'conflict');
    expect((await outsider.request('POST', claimPath)).status).toBe(403);

    expect(await anna.post(claimPath)).toMatchObject({ claimedBy: ben.id, claimerName: 'Ben' });
    await ben.post(claimPath.replace('claim', 'release'));
    expect(await anna.post(claimPath)).toMatchObject({ claimedBy: anna.id });
  });

  test('a conflict leaves the claim alone when there is nobody to lose to', async () => {
    const { world, anna, claimPath } = await duringAnSos({ people: ['Anna'] });
    await world.fault('claim', 'conflict');
    expect(await anna.post(claimPath)).toMatchObject({ claimedBy: anna.id });
  });

  test('failed pushes and mail never reach the outbox', async () => {
    const world = await startWorld();
    const { anna, watch } = await world.family();
    await world.fault('push', 'fail');
    await world.fault('mail', 'fail');
    await watch.sos();
    await world.stranger.request('POST', 'sign-in/codes', { email: 'olga@example.com' });
    expect(await anna.pushes({ priority: 'high' })).toEqual([]);
    expect((await world.outbox()).emails.map(({ to }) => to)).not.toContain('olga@example.com');

    await world.fault('push', 'none');
    await world.skip(60);
    await anna.expectPush({ priority: 'high', platform: 'ios', alertType: 'sos' });
  });

  test('a call that fails is listed as failed', async () => {
    const {
      world,
      contacts: [ruth],
    } = await duringAnSos({ contacts: 1 });
    await world.fault('voice', 'fail');
    await world.skip(121);
    await world.expectText(ruth);
    expect((await world.expectCall(ruth)).state).toBe('failed');
  });

  test('a delayed call is dropped when a claim hangs it up, and never rings', async () => {
    const {
      world,
      anna,
      claimPath,
      contacts: [ruth],
    } = await duringAnSos({ contacts: 1 });
    await world.fault('voice', 'delay', 25_000);
    await world.skip(120);
    await world.expectText(ruth);
    await anna.post(claimPath);
    expect((await world.expectCall(ruth)).state).toBe('cancelled');
    await world.skip(60);
  });
});

describe('calls', () => {
  test('the person called can be busy, leave it to voicemail or press 1, once', async () => {
    const { world, contacts } = await duringAnSos({ contacts: 3 });
    await world.skip(120);
    await world.expectTexts(contacts);

    expect(await (await world.expectCall(contacts[0])).busy()).toMatchObject({
      state: 'no_answer',
    });
    expect(await (await world.expectCall(contacts[1])).voicemail()).toMatchObject({
      state: 'no_answer',
    });
    const call = await world.expectCall(contacts[2]);
    expect(call).toMatchObject({ state: 'ringing', speech: expect.stringContaining('Margaret') });
    expect(await call.pressOne()).toMatchObject({ state: 'answered' });
    await expect(call.busy()).rejects.toThrow(/409.*over/);
  });

  test('closing a world fails on a text or a call that nobody expected', async () => {
    const {
      world,
      contacts: [ruth],
    } = await duringAnSos({ contacts: 1 });
    await world.skip(120);
    await expect(world.close()).rejects.toThrow(
      new RegExp(`a text to \\${ruth.phone}[^]*a call to`),
    );
  });
});
