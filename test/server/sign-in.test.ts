import { describe, expect, test } from 'vitest';
import { send, startServedWorld, startWorld } from '../support/index.js';

const email = 'anna@example.com';

async function withCode(typedEmail = email, start = startWorld) {
  const world = await start();
  const ask = () => world.stranger.request('POST', 'sign-in/codes', { email: typedEmail });
  const code = await world.emailedCode(email, ask);
  const enter = typed =>
    world.stranger.request('POST', 'sign-in/sessions', { email: typedEmail, code: typed });
  return { world, code, ask, enter, wrong: code === '000000' ? '111111' : '000000' };
}

describe('the emailed code', () => {
  test('signs in once, however the address and code are typed', async () => {
    const { code, enter } = await withCode('  Anna@Example.COM ');
    const { body } = await enter(` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(body.user).toMatchObject({ authSubject: email, displayName: '' });
    expect((await enter(code)).body).toMatchObject({ code: 'wrong_code', field: 'code' });
  });

  test('lasts 10 minutes', async () => {
    const { world, code, enter } = await withCode();
    await world.skip({ minutes: 10 });
    expect((await enter(code)).body.message).toContain('no longer works');
  });

  test.each([
    [4, 201],
    [5, 400],
    [30, 400],
  ])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
    const { code, enter, wrong } = await withCode();
    await Promise.all(Array.from({ length: tries }, () => enter(wrong)));
    expect((await enter(code)).status).toBe(status);
  });

  test('is stored only as a hash, like the session token', async () => {
    const { world, code, enter } = await withCode();
    const stored = async table =>
      Object.values(
        await world.backend.database.sql.selectFrom(table).selectAll().executeTakeFirst(),
      );
    expect(await stored('oneTimeCodes')).not.toContain(code);
    const { token } = (await enter(code)).body;
    expect(await stored('sessions')).not.toContain(token);
  });

  test('can be asked for 10 times an hour, and then once in 2 minutes', async () => {
    const { world, ask } = await withCode();
    for (let count = 1; count < 11; count++) expect((await ask()).status).toBe(204);
    expect(await ask()).toMatchObject({ status: 429, body: { code: 'too_many_tries' } });
    await world.skip({ minutes: 2 });
    expect([(await ask()).status, (await ask()).status]).toEqual([204, 429]);
    await world.skip({ hours: 1 });
    expect([(await ask()).status, (await ask()).status]).toEqual([204, 204]);
  });

  test('is replaced by the next one that is sent', async () => {
    const { world, code, ask, enter } = await withCode();
    await world.skip(1);
    const next = await world.emailedCode(email, ask);
    expect((await enter(code)).status).toBe(400);
    expect((await enter(next)).status).toBe(201);
  });

  test('outlives a mail failure, which is shown and uses up no tries', async () => {
    const { world, code, ask, enter } = await withCode();
    await world.fault('mail', 'fail');
    for (let count = 0; count < 15; count++) {
      expect(await ask()).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    expect((await enter(code)).status).toBe(201);
    await world.fault('mail', 'none');
    expect([(await ask()).status, (await ask()).status]).toEqual([204, 204]);
  });
});

describe('a stranger who knows the address', () => {
  const behindProxy = () => startServedWorld({ TRUSTED_PROXIES: 'loopback' });

  /** Someone on another network. `guess` answers with the refusal's code. */
  function strangerAt(world, address) {
    const post = (path, body) =>
      world.stranger.request('POST', path, { email, ...body }, { 'x-forwarded-for': address });
    return {
      ask: () => post('sign-in/codes', {}),
      guess: async () => (await post('sign-in/sessions', { code: '000000' })).body.code,
    };
  }

  test('cannot replace the code that its owner asked for', async () => {
    const { world, code, enter } = await withCode(email, behindProxy);
    const stranger = strangerAt(world, '192.0.2.1');
    for (let count = 0; count < 15; count++) await stranger.ask();
    for (let count = 0; count < 5; count++) await stranger.guess();
    expect((await enter(code)).status).toBe(201);
  });

  test('runs out of guesses, and the owner can still ask and sign in', async () => {
    const { world, ask, enter } = await withCode(email, behindProxy);
    const stranger = strangerAt(world, '192.0.2.1');
    const answers = [];
    for (let round = 0; round < 12; round++) {
      await stranger.ask();
      for (let count = 0; count < 5; count++) answers.push(await stranger.guess());
    }
    expect(answers.indexOf('too_many_tries')).toBe(20);
    expect((await enter(await world.emailedCode(email, ask))).status).toBe(201);
  });

  test('gets 50 guesses an hour, from however many networks', async () => {
    const world = await behindProxy();
    const answers = [];
    for (let network = 0; network < 12; network++) {
      const stranger = strangerAt(world, `192.0.2.${network}`);
      await stranger.ask();
      for (let count = 0; count < 5; count++) answers.push(await stranger.guess());
    }
    expect(answers.filter(code => code === 'wrong_code')).toHaveLength(50);
  });
});

test.each([
  ['two addresses', { email: 'a@example.com,b@example.com' }, 400],
  ['a header', { email: 'a@example.com\r\nBcc: b@example.com' }, 400],
  ['a number', { email: 7 }, 400],
  ['null', { email: null }, 400],
  ['nothing', undefined, 400],
  ['a list', [], 400],
  ['broken JSON', '{"email":', 400],
  ['a huge body', { email: 'a'.repeat(100_000) }, 413],
])('asking for a code with %s is refused in words', async (_, body, status) => {
  const world = await startWorld();
  expect(await world.stranger.request('POST', 'sign-in/codes', body)).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.any(String) },
  });
  expect((await world.outbox()).emails).toEqual([]);
});

test('a session lasts while its phone is idle, and its token is not taken from a URL', async () => {
  const world = await startWorld();
  const anna = await world.signIn('Anna');
  await world.skip({ days: 30 });
  expect((await anna.get('me')).displayName).toBe('Anna');
  expect((await send('GET', `${world.url}/api/me?access_token=${anna.token}`)).status).toBe(401);
});

test('requests that cross are each answered as their own sender', async () => {
  const world = await startWorld();
  const people = [await world.signIn('Anna'), await world.signIn('Ben')];
  const senders = Array.from({ length: 40 }, (_, index) => people[index % 2]);
  const answers = await Promise.all(senders.map(phone => phone.get('me')));
  expect(answers.map(user => user.id)).toEqual(senders.map(phone => phone.id));
});

test('the API describes itself, and says that it is healthy', async () => {
  const world = await startWorld();
  const { body } = await send('GET', `${world.url}/api-docs-json`);
  expect(body.components.schemas.PairingRequest.required).toContain('pairingCode');
  expect(await world.stranger.get('health')).toEqual({ status: 'ok' });
});
