import { expect, onTestFinished, test, vi } from 'vitest';
import { ESCALATE, JOB_KINDS } from '../../backend/src/1-base/catalogue/job-kinds.js';
import { Signals } from '../../backend/src/1-base/database/signals.js';
import { JobRunner } from '../../backend/src/1-base/jobs/job-runner.service.js';
import { startWorld } from '../support/index.js';

/** Starts a server in which each call of `method` is made as the calls that `rewire` returns. */
function startRewired({ prototype }, method, rewire) {
  const original = prototype[method];
  const spy = vi.spyOn(prototype, method).mockImplementation(function (...call) {
    for (const each of rewire(call)) original.apply(this, each);
  });
  onTestFinished(() => spy.mockRestore());
  return startWorld();
}

test.each([
  ['no handler', () => []],
  ['more than one handler', call => [call, call]],
])('the server does not start while a kind of job has %s', async (fault, rewire) => {
  await expect(
    startRewired(JobRunner, 'handle', call => (call[0] === ESCALATE ? rewire(call) : [call])),
  ).rejects.toThrow(`The jobs are wired wrongly: escalate has ${fault}.`);
});

test.each([
  ['ChangeHints has no handler', () => []],
  ['ChangeHints has more than one handler', call => [call, call]],
  ['Stranger is not in the catalogue', call => [call, call.with(1, 'Stranger')]],
])("a signal's other listener does not make up for it when %s", async (fault, rewire) => {
  const isTarget = ([{ name }, listener]) =>
    name === 'channel-changed' && listener === 'ChangeHints';
  await expect(
    startRewired(Signals, 'on', call => (isTarget(call) ? rewire(call) : [call])),
  ).rejects.toThrow(`The signals are wired wrongly: channel-changed in ${fault}.`);
});

test('every kind of job that format 7 could store still has a handler', () => {
  // Its one other kind, send-backup-text, is turned into send-text by migration 10.
  const stored = `call-next-contact check-receipts check-silence erase-positions escalate
    escalate-again fall-long-pending held-alarm-push locate look-up plan-changed remind-claimer
    remind-family review-health roll-call send-push send-text send-urgent-push urgent-look-up`;
  expect(JOB_KINDS.map(({ name }) => name)).toEqual(expect.arrayContaining(stored.split(/\s+/)));
});
