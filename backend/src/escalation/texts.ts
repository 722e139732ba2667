import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { readAlert } from '../alerts/alert-rows.js';
import { Channels, type Text } from '../channels/channels.js';
import type { RunningJob } from '../jobs/job-kind.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Jobs } from '../jobs/jobs.js';
import { Watches } from '../watches/watches.js';
import { CALL_NEXT, SEND_TEXT } from './escalation-jobs.js';
import { Messages } from './messages.js';
import { stepsOfRound, updateStep, type StepOutcome } from './steps.js';

const SEND_LIMIT_MS = 10 * SECOND;

type TextJob = RunningJob<NonNullable<typeof SEND_TEXT.payload>>;

/** Sends and records each contact's text on its own. */
@Injectable()
export class Texts {
  constructor(
    private readonly watches: Watches,
    private readonly jobs: Jobs,
    private readonly messages: Messages,
    private readonly channels: Channels,
    runner: JobRunner,
  ) {
    runner.handle(SEND_TEXT, job => this.send(job));
  }

  private async send(job: TextJob): Promise<void> {
    const { sms } = this.channels;
    if (!sms) return this.record(job, { status: 'failed', note: 'channel_off' });
    const text = await this.compose(job);
    if (!text) return undefined;
    const handedOver = await job
      .callOut(SEND_LIMIT_MS, signal => sms.send(text, signal))
      .catch(async (error: unknown) => {
        await this.record(job, { status: 'failed', note: 'channel_error' });
        throw error;
      });
    return this.record(
      job,
      handedOver === 'sent'
        ? { status: 'sent', note: null }
        : { status: 'pending', note: 'queued' },
    );
  }

  private compose(job: TextJob): Promise<Text | undefined> {
    const { watchId, alertId, stepId } = job.payload;
    return this.watches.changeById(watchId, async (tx, watch) => {
      if (!(await job.isHeld(tx))) return undefined;
      const { contactPhone } = await tx.sql
        .selectFrom('escalationSteps')
        .select('contactPhone')
        .where('id', '=', stepId)
        .executeTakeFirstOrThrow();
      const text = await this.messages.text(tx, watch, await readAlert(tx.sql, alertId));
      return { id: stepId, to: contactPhone, text };
    });
  }

  private async record(job: TextJob, outcome: StepOutcome): Promise<void> {
    const { watchId, alertId, stepId } = job.payload;
    await this.watches.changeById(watchId, async tx => {
      const willRetry = outcome.note === 'channel_error';
      const isHeld = await (willRetry ? job.isHeld(tx) : job.finish(tx));
      // A text that got out is recorded even if a claim has cancelled it meanwhile.
      if (isHeld || outcome.status !== 'failed') await updateStep(tx, stepId, outcome);
      if (!isHeld) return;
      const steps = await stepsOfRound(tx.sql, await readAlert(tx.sql, alertId));
      const isUntried = steps.some(
        ({ kind, status, note }) => kind === 'sms' && status === 'pending' && note === null,
      );
      if (!isUntried) await this.jobs.hasten(tx, CALL_NEXT, alertId);
    });
  }
}
