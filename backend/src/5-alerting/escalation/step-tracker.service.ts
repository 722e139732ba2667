import { CALL_THEM_YOURSELF, HOUR, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CALL_MEMBER, SEND_EMAIL, SEND_TEXT } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs, planJob, type Planned } from '../../1-base/jobs/jobs.service.js';
import { Log } from '../../1-base/log/log.js';
import { isWorthRetrying, type Outcome } from '../../2-links/telephony/outcome.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { refTo, untilResponse } from '../alerts/alert-jobs.js';
import { AlertPushes } from '../alerts/alert-pushes.service.js';
import type { AlertRow } from '../alerts/alert-rows.js';
import { outcomeOfRound } from './contacts-outcome.js';
import { untilMemberStops } from './escalation-jobs.js';
import {
  addSteps,
  closeSteps,
  isRinging,
  isWaiting,
  stepsOfRound,
  updateStep,
  type StepPlan,
  type StepRow,
} from './steps.js';

/** With the 10 s that a text's try may hang, it goes out within 30 s of its channel's recovery. */
const RETRY_MS = 20 * SECOND;

const JOB_BY_STEP = { sms: SEND_TEXT, email: SEND_EMAIL, call: CALL_MEMBER };

/** The contacts' calls have none: one job takes them in turn. */
const hasOwnJob = ({ role, kind }: StepRow): boolean => role === 'member' || kind !== 'call';

function jobFor(alert: AlertRow, step: StepRow): Planned {
  const ref = { ...refTo(alert), stepId: step.id };
  const job = planJob(JOB_BY_STEP[step.kind], ref, { dueAt: step.retryAt ?? step.at });
  if (step.role === 'member')
    return { ...job, scope: untilMemberStops(alert.id, step.recipientId) };
  return step.topic === 'resolved' ? job : { ...job, scope: untilResponse(alert.id) };
}

/** Nothing is left to cancel the text that an alert is over. */
const isStale = ({ topic, at }: StepRow, now: number): boolean =>
  topic === 'resolved' && now - at > HOUR;

/** When a step that has just failed on our side is tried again. */
function nextTryAt(step: StepRow, { note }: Outcome, now: number): number | null {
  if (isStale(step, now)) return null;
  // A call that a dead process held has already waited for another to take it over.
  const isRefusedCall = step.kind === 'call' && note !== 'cut_short';
  return now + (isRefusedCall ? RETRY_MS : Math.min(SECOND * 2 ** step.failures, RETRY_MS));
}

/** Starts steps, records what became of them and stops them. Call it with the watch locked. */
@Injectable()
export class StepTracker {
  constructor(
    private readonly jobs: Jobs,
    private readonly pushes: AlertPushes,
    private readonly log: Log,
  ) {}

  async start(tx: Tx, alert: AlertRow, plans: StepPlan[]): Promise<void> {
    const steps = await addSteps(tx, alert, plans);
    await this.jobs.scheduleAll(
      tx,
      steps.filter(hasOwnJob).map(step => jobFor(alert, step)),
    );
  }

  /** Records one try. If it failed on our side and is `stillWanted`, another is planned. */
  async record(
    tx: Tx,
    watch: WatchRow,
    alert: AlertRow,
    step: StepRow,
    outcome: Outcome,
    { stillWanted }: { stillWanted: boolean },
  ): Promise<void> {
    const hasFailed = isWorthRetrying(outcome);
    const retryAt = hasFailed && stillWanted ? nextTryAt(step, outcome, tx.now) : null;
    const isOfRound = step.role === 'contact' && alert.state === 'escalating';
    const round = isOfRound ? await stepsOfRound(tx.sql, alert) : [];
    await updateStep(tx, step, {
      ...outcome,
      retryAt,
      failures: step.failures + Number(hasFailed),
    });
    if (retryAt !== null && hasOwnJob(step)) await this.jobs.scheduleAll(tx, [jobFor(alert, step)]);
    this.logFailure(step);

    const before = outcomeOfRound(round);
    const after = outcomeOfRound(round.map(other => (other.id === step.id ? step : other)));
    if (after.state === 'unreachable' && before.state !== 'unreachable') {
      await this.pushes.send(tx, watch, alert, { subject: 'nudge', body: CALL_THEM_YOURSELF });
    }
  }

  /** For a waiting step with a job of its own, which has ended without a try. */
  async putOff(tx: Tx, alert: AlertRow, step: StepRow): Promise<void> {
    if (isStale(step, tx.now)) return closeSteps(tx, [step]);
    return this.jobs.scheduleAll(tx, [{ ...jobFor(alert, step), dueAt: tx.now + RETRY_MS }]);
  }

  /** Ends the unfinished ones. The contacts' jobs are cancelled with the alert's own. */
  async stop(tx: Tx, steps: StepRow[]): Promise<void> {
    const unfinished = steps.filter(step => isWaiting(step) || isRinging(step));
    const scopes = unfinished
      .filter(({ role }) => role === 'member')
      .map(({ alertId, recipientId }) => untilMemberStops(alertId, recipientId));
    if (scopes.length > 0) await this.jobs.cancel(tx, ...new Set(scopes));
    await closeSteps(tx, unfinished);
  }

  /** Whoever met a channel's error has logged it, with its cause. */
  private logFailure({ id: stepId, alertId, kind, status, note }: StepRow): void {
    if (status !== 'failed' || note === 'channel_error' || note === 'cancelled') return;
    this.log.warn({ alertId, stepId, kind, note }, 'A step failed');
  }
}
