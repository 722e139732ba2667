import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SECOND } from '@family-sos/contract';
import { scratchFolder, startWorld } from '../support/index.js';

/**
 * Hurries the stand-in's clock, and with it each write's 5 s wait for the lock. The stand-in's own
 * skip is stored first, which the lock would refuse.
 */
async function hurryThrough(ms) {
  const realNow = performance.now.bind(performance);
  let gained = 0;
  const hurried = vi.spyOn(performance, 'now').mockImplementation(() => realNow() + gained);
  onTestFinished(() => hurried.mockRestore());
  for (; gained < ms; gained += SECOND) await sleep(150);
}

/** The first of two contacts does `action` while another program holds SQLite's write lock. */
async function endCallUnderLock(action) {
  const databaseUrl = join(await scratchFolder(), 'locked.sqlite');
  const world = await startWorld({ databaseUrl });
  const family = await world.family({ watch: 'raw' });
  await family.watch.sos();
  await world.skip(121);
  await world.expectTexts(family.contacts, 'SOS');
  const call = await world.expectCall(family.contacts[0]);

  const other = new Sqlite(databaseUrl).exec('begin immediate');
  onTestFinished(() => void other.close());
  const ending = call[action]();
  await call.ended();
  await hurryThrough(40 * SECOND);
  const health = await world.stranger.request('GET', 'health');
  expect([health.status, (await family.latestAlert()).state]).toEqual([503, 'escalating']);
  other.exec('commit');
  await ending;

  const calls = async () => (await family.latestAlert()).steps.filter(step => step.kind === 'call');
  return { world, ...family, call, calls };
}

test("a contact's 1 outlasts another program's write lock, and the next is not called", async () => {
  const { world, anna, call, calls } = await endCallUnderLock('pressOne');

  expect(await call.closingWords()).toContain('not recorded yet');
  await expect.poll(calls).toMatchObject([{ status: 'answered' }]);
  await anna.expectPush({ body: /Ruth answered the call/ });
  await world.skip(60);
  await world.expectQuiet();
});

test('an unanswered call is stored as such after the lock, and is not placed again', async () => {
  const { world, contacts, calls } = await endCallUnderLock('voicemail');

  await (await world.expectCall(contacts[1])).voicemail();
  await world.skip(60);
  await world.expectQuiet();
  expect(await calls()).toMatchObject([{ status: 'no_answer' }, { status: 'no_answer' }]);
});
