import { Injectable } from '@nestjs/common';
import type { AlertRef } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { CallPlacer } from '../../2-links/telephony/call-placer.service.js';
import type { CallPurpose } from '../../2-links/telephony/line-sharing.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { readAlert, type AlertRow } from '../alerts/alert-rows.js';
import { Messages } from './messages.service.js';
import { ALERT_IS_OVER } from './speeches.js';
import { StepTracker } from './step-tracker.service.js';
import { isWaiting, readStep, updateStep, type StepRow } from './steps.js';

/** What differs between a member's call and a contact's. Each part runs with the watch locked. */
export interface CallScript {
  to: string;
  purpose: CallPurpose;
  /** Whether `to` is still the number to ring, now that a line is free. */
  isStillTheirs?(tx: Tx): Promise<boolean>;
  /** Acts on the key 1, once. */
  onAnswer(tx: Tx, watch: WatchRow, alert: AlertRow): Promise<void>;
  /** What is said after that. */
  reply(tx: Tx, alert: AlertRow, step: StepRow): Promise<string>;
  /** Whether a call that failed on our side is to be tried again. */
  isStillWanted(tx: Tx, alert: AlertRow): Promise<boolean>;
  /** Runs as the job ends, unless it was cancelled. */
  afterwards?(tx: Tx): Promise<void>;
}

/** Takes one step's call from the wait for a line to its recorded outcome, and ends its job. */
@Injectable()
export class StepCaller {
  constructor(
    private readonly watches: WatchRecords,
    private readonly placer: CallPlacer,
    private readonly tracker: StepTracker,
    private readonly messages: Messages,
  ) {}

  async call(
    job: RunningJob<AlertRef>,
    { id: stepId }: StepRow,
    script: CallScript,
  ): Promise<void> {
    const { watchId, alertId } = job.payload;
    const outcome = await this.placer.place(job, {
      to: script.to,
      purpose: script.purpose,
      about: { alertId, stepId },
      prepare: () =>
        this.watches.changeAsServer(watchId, async (tx, watch) => {
          const mayBegin = (await job.isHeld(tx)) && ((await script.isStillTheirs?.(tx)) ?? true);
          return mayBegin ? this.begin(tx, watch, stepId) : undefined;
        }),
      onPressOne: async () =>
        (await this.watches.changeAsServer(watchId, (tx, watch) =>
          this.answer(tx, watch, stepId, script),
        )) ?? ALERT_IS_OVER,
    });
    await job.storeOutcome(() =>
      this.watches.changeAsServer(watchId, async (tx, watch) => {
        if (!(await job.finish(tx))) return;
        const step = await readStep(tx.sql, stepId);
        if (step && outcome && step.status !== 'answered') {
          const alert = await readAlert(tx.sql, alertId);
          const stillWanted = await script.isStillWanted(tx, alert);
          await this.tracker.record(tx, watch, alert, step, outcome, { stillWanted });
        } else if (step && isWaiting(step)) {
          await this.tracker.putOff(tx, await readAlert(tx.sql, alertId), step);
        }
        await script.afterwards?.(tx);
      }),
    );
  }

  private async begin(tx: Tx, watch: WatchRow, stepId: string): Promise<string | undefined> {
    const step = await readStep(tx.sql, stepId);
    if (!step || !isWaiting(step)) return undefined;
    const times = { at: tx.now, startedAt: tx.now, retryAt: null };
    await updateStep(tx, step, { status: 'pending', note: 'ringing', ...times });
    return this.messages.speech(tx, watch, await readAlert(tx.sql, step.alertId), step);
  }

  /** A 1 counts whatever has become of the job, even if another process has taken it over. */
  private async answer(
    tx: Tx,
    watch: WatchRow,
    stepId: string,
    script: CallScript,
  ): Promise<string | undefined> {
    const step = await readStep(tx.sql, stepId);
    if (!step) return undefined;
    const alert = await readAlert(tx.sql, step.alertId);
    if (step.status !== 'answered') {
      await updateStep(tx, step, { status: 'answered', note: null, retryAt: null });
      await script.onAnswer(tx, watch, alert);
    }
    return script.reply(tx, alert, step);
  }
}
