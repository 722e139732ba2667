import { describeContactAnswer } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CALL_NEXT, REMIND_FAMILY } from '../../1-base/catalogue/job-kinds.js';
import type { AlertRef } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { failed } from '../../2-links/telephony/outcome.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { AlertPushes } from '../alerts/alert-pushes.service.js';
import { readAlert, updateAlert, type AlertRow } from '../alerts/alert-rows.js';
import { startChain, REMINDER_MS } from './escalation-jobs.js';
import { replyToContact } from './speeches.js';
import { StepCaller } from './step-caller.service.js';
import { StepTracker } from './step-tracker.service.js';
import {
  closeSteps,
  isRinging,
  isUntried,
  isWaiting,
  listSteps,
  stepsOfRound,
  type StepRow,
} from './steps.js';

type CallJob = RunningJob<AlertRef>;

const isCall = ({ kind }: StepRow): boolean => kind === 'call';

/**
 * Whom to call now. After a call that rang, which shows that the trunk works, a failed call goes
 * ahead of the rest. After one that failed, the chain moves on, so one bad number holds nobody up.
 */
function chooseCall(calls: StepRow[], now: number): StepRow | undefined {
  const untried = calls.find(isUntried);
  const [retry] = calls
    .filter(({ retryAt }) => retryAt !== null && retryAt <= now)
    .sort((a, b) => Number(a.retryAt) - Number(b.retryAt));
  const last = calls
    .filter(call => call.startedAt !== null)
    .sort((a, b) => a.at - b.at)
    .at(-1);
  return last?.status === 'no_answer' ? (retry ?? untried) : (untried ?? retry);
}

/** Calls the contacts one after another. Each job places one call and schedules the next. */
@Injectable()
export class Calls {
  constructor(
    private readonly watches: WatchRecords,
    private readonly jobs: Jobs,
    private readonly tracker: StepTracker,
    private readonly caller: StepCaller,
    private readonly pushes: AlertPushes,
    runner: JobRunner,
  ) {
    runner.handle(CALL_NEXT, job => this.callNext(job));
  }

  private async callNext(job: CallJob): Promise<void> {
    const { watchId, alertId } = job.payload;
    const step = await this.watches.changeAsServer(watchId, (tx, watch) =>
      this.choose(tx, watch, job),
    );
    if (!step?.phone) return;
    await this.caller.call(job, step, {
      to: step.phone,
      purpose: 'contact',
      onAnswer: (tx, watch, alert) => this.hearAnswer(tx, watch, alert, step),
      reply: replyToContact,
      isStillWanted: async (tx, alert) => {
        const round = await stepsOfRound(tx.sql, alert);
        return step.round === alert.round && round.every(({ status }) => status !== 'answered');
      },
      afterwards: async tx => this.moveOn(tx, await readAlert(tx.sql, alertId)),
    });
  }

  private async choose(tx: Tx, watch: WatchRow, job: CallJob): Promise<StepRow | undefined> {
    if (!(await job.isHeld(tx))) return undefined;
    const alert = await readAlert(tx.sql, job.payload.alertId);
    // A call that has begun and has no outcome belonged to a process that died.
    for (const step of await listSteps(tx.sql, alert.id, { role: 'contact', note: 'ringing' })) {
      const stillWanted = step.round === alert.round;
      await this.tracker.record(tx, watch, alert, step, failed('cut_short'), { stillWanted });
    }
    const step = chooseCall((await stepsOfRound(tx.sql, alert)).filter(isCall), tx.now);
    if (!step) {
      await job.finish(tx);
      await this.moveOn(tx, alert);
    }
    return step;
  }

  private async hearAnswer(tx: Tx, watch: WatchRow, alert: AlertRow, step: StepRow): Promise<void> {
    if (alert.state === 'resolved') return;
    const body = `${describeContactAnswer(step.recipientName)} to help.`;
    await this.pushes.send(tx, watch, alert, { subject: 'news', body });
    if (step.round !== alert.round) return;
    const round = await stepsOfRound(tx.sql, alert);
    await closeSteps(tx, round.filter(isCall).filter(isWaiting));
  }

  private async moveOn(tx: Tx, alert: AlertRow): Promise<void> {
    const calls = (await stepsOfRound(tx.sql, alert)).filter(isCall);
    if (calls.some(call => isUntried(call) || isRinging(call))) {
      return startChain(this.jobs, tx, CALL_NEXT, alert, 0);
    }
    const retryAt = Math.min(...calls.flatMap(call => call.retryAt ?? []));
    if (retryAt < Infinity) await startChain(this.jobs, tx, CALL_NEXT, alert, retryAt - tx.now);
    if (alert.callsEndedAt === null) await updateAlert(tx, alert, { callsEndedAt: tx.now });
    return startChain(this.jobs, tx, REMIND_FAMILY, alert, REMINDER_MS);
  }
}
