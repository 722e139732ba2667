import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { ApiDescription } from '../support/api-description.js';
import { startBareBackend } from '../support/bare-backend.js';
import { startWorld } from '../support/index.js';
import { ROUTES, Scene } from '../support/routes.js';

const PARTS = ['contacts', 'phone-book', 'members', 'alerts', 'fall-sensitivity'];
const NOT_A_MEMBER = { status: 403, code: 'not_a_member' };

/** What each caller gets from a route with each access. Null is a success. */
const ANSWERS = {
  nobody: () => ({ status: 401, code: 'signed_out' }),
  stranger: access => (access === 'signed-in' ? null : NOT_A_MEMBER),
  removed: access => (access === 'signed-in' ? null : NOT_A_MEMBER),
  member: access => (access === 'owner' ? { status: 403, code: 'not_allowed' } : null),
  owner: () => null,
};

function expected(who, access) {
  if (access === 'public') return null;
  if (access === 'any-family') {
    return who === 'removed' ? { status: 403, code: 'not_allowed' } : ANSWERS[who]('signed-in');
  }
  return access === 'signed' ? { status: 404, code: 'not_found' } : ANSWERS[who](access);
}

async function seenByOwner(scene) {
  await scene.world.settle();
  const watches = await scene.owner.get('watches');
  const parts = await Promise.all(PARTS.map(part => scene.owner.get(scene.at(part))));
  return [watches.map(watch => ({ ...watch, lastSeenAt: null })), parts];
}

test('the walk knows every route that the server has', async () => {
  let express;
  const backend = await startBareBackend({ mount: server => (express = server) });
  onTestFinished(() => backend.close());

  const served = express.router.stack
    .flatMap(({ route }) => route ?? [])
    .flatMap(({ path, methods }) =>
      Object.keys(methods).map(method => `${method.toUpperCase()} ${path.replace('/api/', '')}`),
    );

  expect(served.sort()).toEqual(Object.keys(ROUTES).sort());
});

test.for(Object.keys(ROUTES))('%s, as each kind of caller and with foreign ids', async route => {
  const [access] = ROUTES[route];
  const world = await startWorld();
  world.allowTextsAndCalls();
  const ours = await Scene.start(world, { people: ['Anna', 'Ben', 'Rita'] });
  const theirs = await Scene.start(world, { people: ['Stan', 'Sue'] });
  await ours.owner.delete(ours.at(`members/${ours.rita.id}`));
  const { owner, member } = ours;
  const description = await ApiDescription.read(world.url);
  const needsToken = !['public', 'signed'].includes(access);
  expect(description.operation(route).security).toEqual(needsToken ? [{ bearer: [] }] : []);

  /** Null for a success. The request and the answer must both be as /api-docs describes them. */
  async function refusalOf(caller, request) {
    const answer = await caller.request(...request);
    expect(description.faultsOfRequest(route, request)).toEqual([]);
    expect(description.faultsOfAnswer(route, answer)).toEqual([]);
    return answer.status < 300 ? null : { status: answer.status, code: answer.body.code };
  }

  for (const name of route.match(/(?<=:)\w+Id/g) ?? []) {
    const { ids: foreign } = await theirs.requestFor(route, theirs.owner);
    for (const id of [foreign[name], randomUUID(), 'x']) {
      const { request } = await ours.requestFor(route, owner, { [name]: id });
      const before = [await seenByOwner(ours), await seenByOwner(theirs)];
      expect(await refusalOf(owner, request), `${name} ${id}`).toEqual(NOT_A_MEMBER);
      expect([await seenByOwner(ours), await seenByOwner(theirs)]).toEqual(before);
    }
  }

  const callers = {
    nobody: world.stranger,
    stranger: theirs.owner,
    removed: ours.rita,
    member,
    owner,
  };
  for (const [who, caller] of Object.entries(callers)) {
    const refusal = expected(who, access);
    const { request } = await ours.requestFor(route, caller);
    const before = refusal && (await seenByOwner(ours));
    expect(await refusalOf(caller, request), who).toEqual(refusal);
    if (refusal) expect(await seenByOwner(ours), who).toEqual(before);
  }
});
