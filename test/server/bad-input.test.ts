import { once } from 'node:events';
import { connect } from 'node:net';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import corpus from '../../backend/test/watch-link/watch-frames.json' with { type: 'json' };
import { startKillableWorld } from '../support/index.js';
import { ROUTES, Scene } from '../support/routes.js';

const SEED = Number(process.env.FUZZ_SEED ?? 20270106);
const TRIES_PER_ROUTE = 30;
const FRAMES = 2500;
const FRAMES_AT_ONCE = 100;
/** On PostgreSQL, a fuzz test takes over a minute when three workers share a core. */
const LONG = { timeout: 240_000 };

/** A server in a process of its own, which dies if its heap passes 160 MB. */
async function startCappedWorld() {
  vi.stubEnv('NODE_OPTIONS', '--max-old-space-size=160');
  const world = await startKillableWorld().finally(() => vi.unstubAllEnvs());
  world.allowTextsAndCalls();
  return world;
}

async function expectUnharmed(world) {
  const { ben, watch } = await world.family({ people: ['Zoe', 'Ben'], watch: 'raw' });
  await watch.sos();
  await ben.expectPush({ priority: 'high' });
  expect(await world.stranger.get('health')).toEqual({ status: 'ok' });
  expect(world.server.output()).not.toMatch(/"level":(50|60|"error"|"fatal")/);
}

const AWKWARD = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '__proto__', 'constructor', "' or 1=1 --", '%', '../..'],
  ...['NaN', '-1', '1e309', '9'.repeat(30), '2147483648', '0000-00-00', '+275760-09-13T00:00:00Z'],
  ...['9999-12-31', '-000001-01-01T00:00:00Z', 'x'.repeat(5000), '\u202e', '😀'.repeat(61)],
];
const text = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' }));
const value = fc.oneof(
  text,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, true, 0, -1, 1.5, 2 ** 53, [], [[]], [null], {}, { toString: 1 }),
);
const escaped = text.map(typed => encodeURIComponent(typed.toWellFormed()));
const FIELDS = ['name', 'phone', 'pushId', 'lastAlarmAt', 'blocked', 'constructor', '__proto__'];
const QUERIES = ['day', 'day[]', 'changedSince', 'before', 'status'];

/** Each spoils one part of a request that would have succeeded. */
const spoilers = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.tuple(fc.nat(), value).map(([pick, junk]) => request => {
      const body = Buffer.isBuffer(request.body) ? {} : (request.body ?? {});
      const names = pick % 4 === 0 || !request.body ? FIELDS : Object.keys(body);
      return { body: { ...body, [names[(pick >> 2) % names.length]]: junk } };
    }),
  },
  value.map(junk => () => ({ body: JSON.stringify(junk) })),
  fc.uint8Array().map(bytes => () => ({ body: Buffer.from(bytes) })),
  fc.constantFrom(`${'['.repeat(7000)}${']'.repeat(7000)}`, 'x'.repeat(200_000)).map(big => () => ({
    body: `{"ids":${big},"name":${big.length > 1e5 ? big : 1}}`,
  })),
  fc.nat().map(at => ({ body }) => ({
    body: Buffer.isBuffer(body) ? body.subarray(0, at % body.length) : '{"name":',
  })),
  fc.tuple(fc.constantFrom(...QUERIES), text).map(([name, junk]) => ({ path }) => {
    const [route, given] = path.split('?');
    const query = new URLSearchParams(given);
    query.set(name, junk);
    return { path: `${route}?${query}` };
  }),
  fc.oneof(escaped, fc.constant('%E0%A4%A')).map(junk => ({ path }) => ({
    path: path.replace(/[\da-f-]{36}(?!.*[\da-f-]{36})/, junk),
  })),
  fc
    .constantFrom(
      { 'content-type': 'text/plain' },
      { 'content-type': 'application/json; charset=utf-7' },
      { 'content-type': ';;;' },
      { 'content-encoding': 'gzip' },
      { authorization: 'Bearer' },
      { authorization: 'Bearer a b' },
      { 'x-forwarded-for': 'junk, ::' },
    )
    .map(headers => request => ({ headers: { ...request.headers, ...headers } })),
);

test('no spoiled request crashes, hangs or fails the server', LONG, async () => {
  const world = await startCappedWorld();
  const scene = await Scene.start(world);

  for (const [index, route] of Object.keys(ROUTES).entries()) {
    const caller = ROUTES[route][0] === 'signed-in' ? await world.signIn(`P${index}`) : scene.owner;
    const [method, path, body, headers] = (await scene.requestFor(route, caller)).request;
    for (const spoil of fc.sample(spoilers, { seed: SEED + index, numRuns: TRIES_PER_ROUTE })) {
      const sent = { path, body, headers, ...spoil({ path, body, headers }) };
      const answer = await caller.request(method, sent.path, sent.body, sent.headers);
      const about = `${method} ${JSON.stringify(sent).slice(0, 200)}`;
      expect(answer.status, about).toBeLessThan(500);
      // Node itself refuses an address that is too long, with no body.
      if (answer.status >= 400 && answer.status !== 431) {
        expect(answer.body, about).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
      }
    }
  }

  await expectUnharmed(world);
});

const CONTENTS = corpus.cases.flatMap(({ wire }) => /\*([A-Za-z][^*]*)\]$/.exec(wire)?.[1] ?? []);
const bytes = fc.uint8Array({ maxLength: 80 }).map(list => Buffer.from(list).toString('latin1'));

test('no junk from a watch crashes the server or costs the SOS that follows it', LONG, async () => {
  const world = await startCappedWorld();
  const { owner, watch, watchId, latestAlert } = await world.family({ watch: 'raw' });
  const current = [
    `UD_LTE,${await watch.body({})},0,2,a,3c:11:22:33:44:01,-58,b,3c:11:22:33:44:02,-70,9`,
  ];
  const field = fc.oneof(bytes, fc.constantFrom(...AWKWARD, '1e30', '99999999999.5', '91', '-181'));
  const frames = fc.record({
    content: fc.oneof(fc.constantFrom(...CONTENTS), fc.constantFrom(...current)),
    changes: fc.array(fc.tuple(fc.nat(), field), { minLength: 1, maxLength: 3 }),
    between: fc.oneof(fc.constant(''), bytes),
    cutAt: fc.option(fc.nat(200), { freq: 2, nil: undefined }),
  });

  const unsent = fc.sample(frames, { seed: SEED, numRuns: FRAMES });
  while (unsent.length > 0) {
    for (const { content, changes, between, cutAt } of unsent.splice(0, FRAMES_AT_ONCE)) {
      const fields = content.split(',');
      for (const [at, junk] of changes) fields[at % fields.length] = junk;
      watch.send(fields.join().slice(0, cutAt));
      watch.write(between);
    }
    watch.send('TKQ2');
    await watch.expect('TKQ2');
  }
  await watch.heartbeat();
  const { openAlerts } = await owner.get(`watches/${watchId}`);
  for (const { id } of openAlerts) await owner.post(`alerts/${id}/resolve`);
  watch.heard.length = 0;
  watch.taken.clear();
  await watch.sos();

  expect(await latestAlert('sos')).toMatchObject({ state: 'open' });
  await expectUnharmed(world);
});

test("idle sockets, slow sockets and a flood do not hold up another watch's SOS", async () => {
  const world = await startCappedWorld();
  const noisy = await world.family({ people: ['Noah'], watch: 'raw' });
  const { ben, watch } = await world.family({ watch: 'raw' });
  const live = await ben.openLive();
  const openings = {
    [world.watchPort]: ['', '[3G*', `[3G*${noisy.watch.id}*FFFF*AL,`],
    [new URL(world.url).port]: [
      '',
      'GET /api/he',
      'PUT /api/me HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{',
    ],
  };
  for (const [port, texts] of Object.entries(openings)) {
    for (let count = 0; count < 300; count++) {
      const socket = connect(port, '127.0.0.1').on('error', () => {});
      world.onClose(() => socket.destroy());
      await once(socket, 'connect');
      socket.write(texts[count % texts.length]);
    }
  }
  const alarm = `AL_LTE,${await noisy.watch.body({ status: 'sos' })}`;
  const flood = 20_000;
  for (let count = 0; count < flood; count++) noisy.watch.send(alarm);
  await noisy.watch.expect('AL');

  await watch.sos();
  await live.expectPush({ priority: 'high' });

  expect(noisy.watch.heard.length).toBeLessThan(flood / 4);
  await world.kill();
});
