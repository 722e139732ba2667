import { MINUTE, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { AlertRef } from '../alerts/alert-jobs.js';
import { AlertPushes } from '../alerts/alert-pushes.js';
import { dropWaitingCalls, readAlert, updateAlert, type AlertRow } from '../alerts/alert-rows.js';
import { Channels } from '../channels/channels.js';
import type { Tx } from '../database/database.js';
import type { RunningJob } from '../jobs/job-kind.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Jobs } from '../jobs/jobs.js';
import { Log } from '../log/log.js';
import { Watches, type WatchRow } from '../watches/watches.js';
import { CALL_NEXT, keepGoing, REMIND_FAMILY, REMINDER_MS } from './escalation-jobs.js';
import { Messages } from './messages.js';
import { updateStep, type StepOutcome, type StepRow } from './steps.js';

const RING_MS = 30 * SECOND;
/** Ringing, the spoken message and the wait for a key, with room to spare. */
const CALL_LIMIT_MS = 2 * MINUTE;

type CallJob = RunningJob<AlertRef>;

function firstPendingCall({ sql }: Tx, alertId: string): Promise<StepRow | undefined> {
  return sql
    .selectFrom('escalationSteps')
    .selectAll()
    .where('alertId', '=', alertId)
    .where('kind', '=', 'call')
    .where('status', '=', 'pending')
    .orderBy('number')
    .executeTakeFirst();
}

/** Calls the contacts one after another. Each job places one call and schedules the next. */
@Injectable()
export class Calls {
  constructor(
    private readonly watches: Watches,
    private readonly jobs: Jobs,
    private readonly messages: Messages,
    private readonly pushes: AlertPushes,
    private readonly channels: Channels,
    private readonly log: Log,
    runner: JobRunner,
  ) {
    runner.handle(CALL_NEXT, job => this.callNext(job));
  }

  private async callNext(job: CallJob): Promise<void> {
    const { watchId, alertId } = job.payload;
    const begun = await this.watches.changeById(watchId, (tx, watch) => this.begin(tx, watch, job));
    if (!begun) return;
    const outcome = await this.place(job, begun.step, begun.speech);
    await this.watches.changeById(watchId, async (tx, watch) => {
      const alert = await readAlert(tx.sql, alertId);
      const isHeld = await job.finish(tx);
      if (isHeld || outcome.status === 'answered') await updateStep(tx, begun.step.id, outcome);
      if (outcome.status === 'answered' && alert.state !== 'resolved') {
        const body = `${begun.step.contactName} answered the call and pressed 1 to help.`;
        await this.pushes.send(tx, watch, alert, { subject: 'news', body });
        if (isHeld) await dropWaitingCalls(tx.sql, alertId);
      }
      if (isHeld) await this.moveOn(tx, alert);
    });
  }

  private async begin(
    tx: Tx,
    watch: WatchRow,
    job: CallJob,
  ): Promise<{ step: StepRow; speech: string } | undefined> {
    if (!(await job.isHeld(tx))) return undefined;
    const alert = await readAlert(tx.sql, job.payload.alertId);
    const step = await firstPendingCall(tx, alert.id);
    if (step && step.startedAt === null) {
      await updateStep(tx, step.id, { note: 'ringing', startedAt: tx.now, at: tx.now });
      return { step, speech: await this.messages.speech(tx, watch, alert) };
    }
    // A call that has begun and has no outcome belonged to a process that died.
    if (step) await updateStep(tx, step.id, { status: 'failed', note: 'cut_short' });
    await job.finish(tx);
    await this.moveOn(tx, alert);
    return undefined;
  }

  private async place(job: CallJob, step: StepRow, speech: string): Promise<StepOutcome> {
    const { voice } = this.channels;
    if (!voice) return { status: 'failed', note: 'channel_off' };
    const call = { id: step.id, to: step.contactPhone, speech, ringMs: RING_MS };
    try {
      const status = await job.callOut(CALL_LIMIT_MS, signal => voice.call(call, signal));
      return { status, note: null };
    } catch (err) {
      if (job.isAborted) return { status: 'failed', note: 'cut_short' };
      this.log.warn({ err, alertId: step.alertId }, 'A call could not be placed');
      return { status: 'failed', note: 'channel_error' };
    }
  }

  private async moveOn(tx: Tx, alert: AlertRow): Promise<void> {
    if (await firstPendingCall(tx, alert.id)) return keepGoing(this.jobs, tx, CALL_NEXT, alert, 0);
    if (alert.callsEndedAt === null) await updateAlert(tx, alert, { callsEndedAt: tx.now });
    return keepGoing(this.jobs, tx, REMIND_FAMILY, alert, REMINDER_MS);
  }
}
