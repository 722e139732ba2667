import { Injectable } from '@nestjs/common';
import { readAlert } from '../alerts/alert-rows.js';
import type { Text } from '../channels/channels.js';
import { advances, isHandedOver } from '../channels/text-progress.js';
import type { Tx } from '../database/database.js';
import type { RunningJob } from '../jobs/job-kind.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Jobs } from '../jobs/jobs.js';
import { Watches } from '../watches/watches.js';
import { CALL_NEXT, SEND_TEXT } from './escalation-jobs.js';
import { Messages } from './messages.js';
import { readStep, stepsOfRound, updateStep, type StepOutcome } from './steps.js';
import { TextSender, type TextIdOf } from './text-sender.js';

type TextJob = RunningJob<NonNullable<typeof SEND_TEXT.payload>>;

/** Call it with the watch locked. */
async function advanceStep(tx: Tx, stepId: string, outcome: StepOutcome): Promise<void> {
  const step = await readStep(tx.sql, stepId);
  if (step && advances(step, outcome)) await updateStep(tx, stepId, outcome);
}

/** Sends and records each contact's text on its own. */
@Injectable()
export class Texts {
  private readonly textIdOf: TextIdOf;

  constructor(
    private readonly watches: Watches,
    private readonly jobs: Jobs,
    private readonly messages: Messages,
    sender: TextSender,
    runner: JobRunner,
  ) {
    this.textIdOf = sender.follow('step', advanceStep);
    runner.handle(SEND_TEXT, job =>
      sender.send(
        job,
        () => this.compose(job),
        state => this.record(job, state),
      ),
    );
  }

  private compose(job: TextJob): Promise<Text | undefined> {
    const { watchId, alertId, stepId } = job.payload;
    return this.watches.withLocked(watchId, async (tx, watch) => {
      if (!(await job.isHeld(tx))) return undefined;
      const step = await readStep(tx.sql, stepId);
      // A receipt shows that an earlier try got through after all.
      if (!step || isHandedOver(step)) return undefined;
      const text = await this.messages.text(tx, watch, await readAlert(tx.sql, alertId));
      return { id: this.textIdOf(watchId, stepId), to: step.contactPhone, text };
    });
  }

  private async record(job: TextJob, outcome: StepOutcome): Promise<void> {
    const { watchId, alertId, stepId } = job.payload;
    await this.watches.changeById(watchId, async tx => {
      const willRetry = outcome.note === 'channel_error';
      const isHeld = await (willRetry ? job.isHeld(tx) : job.finish(tx));
      // A text that got out is recorded even if a claim has cancelled it meanwhile.
      if (isHeld || outcome.status !== 'failed') await advanceStep(tx, stepId, outcome);
      if (!isHeld) return;
      const steps = await stepsOfRound(tx.sql, await readAlert(tx.sql, alertId));
      const isUntried = steps.some(
        ({ kind, status, note }) => kind === 'sms' && status === 'pending' && note === null,
      );
      if (!isUntried) await this.jobs.hasten(tx, CALL_NEXT, alertId);
    });
  }
}
