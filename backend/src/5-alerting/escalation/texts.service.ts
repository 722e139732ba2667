import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CALL_NEXT, SEND_EMAIL, SEND_TEXT } from '../../1-base/catalogue/job-kinds.js';
import type { StepRef } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Log } from '../../1-base/log/log.js';
import { AddressRefused, Channels } from '../../2-links/channels/channels.js';
import { advances, isHandedOver } from '../../2-links/channels/text-progress.js';
import { failed, type Outcome } from '../../2-links/telephony/outcome.js';
import { TextSender } from '../../2-links/telephony/text-sender.service.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { headlineOf } from '../alerts/alarm-words.js';
import { findUnresolved, readAlert, type AlertRow } from '../alerts/alert-rows.js';
import { newsForContacts } from './contact-news.js';
import { readMember, type MemberRow } from './members.js';
import { Messages } from './messages.service.js';
import { StepTracker } from './step-tracker.service.js';
import {
  isUntried,
  isWaiting,
  listSteps,
  planFor,
  readStep,
  stepsOfRound,
  type StepRow,
} from './steps.js';

const EMAIL_LIMIT_MS = 15 * SECOND;

type StepJob = RunningJob<StepRef>;

interface Draft {
  to: string;
  subject: string;
  text: string;
  about: { alertId: string; stepId: string };
}

/** A number that is not verified may be mistyped, so it is sent no position. */
function addressOf(member: MemberRow, { kind, topic }: StepRow): string | null {
  if (kind === 'email') return member.authSubject;
  return topic === 'position' && member.phoneVerifiedAt === null ? null : member.phone;
}

/** Sends and records each text on its own, and the email that stands in for a member's text. */
@Injectable()
export class Texts {
  constructor(
    private readonly watches: WatchRecords,
    private readonly jobs: Jobs,
    private readonly tracker: StepTracker,
    private readonly messages: Messages,
    private readonly channels: Channels,
    private readonly log: Log,
    sender: TextSender,
    runner: JobRunner,
  ) {
    const idOf = sender.followReceipts('step', (key, outcome) => {
      const [watchId = '', stepId = ''] = key.split('/');
      return watches.changeAsServer(watchId, (tx, watch) =>
        this.advance(tx, watch, stepId, outcome, { isHeld: false }),
      );
    });
    runner.handle(SEND_TEXT, job => {
      const id = idOf(`${job.payload.watchId}/${job.payload.stepId}`);
      return this.tryOnce(job, draft => sender.send(job, { ...draft, id }));
    });
    runner.handle(SEND_EMAIL, job => this.tryOnce(job, draft => this.email(job, draft)));
  }

  private async tryOnce(job: StepJob, send: (draft: Draft) => Promise<Outcome>): Promise<void> {
    const { watchId, stepId } = job.payload;
    const draft = await this.watches.changeAsServerQuietly(watchId, (tx, watch) =>
      this.draft(tx, watch, job),
    );
    if (!draft) return;
    const outcome = draft.to ? await send(draft) : failed('cancelled');
    await job.storeOutcome(() =>
      this.watches.changeAsServer(watchId, async (tx, watch) => {
        const isHeld = await job.finish(tx);
        // A text that got out is recorded even if a claim has cancelled it meanwhile.
        if (isHeld || isHandedOver(outcome))
          await this.advance(tx, watch, stepId, outcome, { isHeld });
      }),
    );
  }

  /** Each try is worded afresh. `to` is empty if the member no longer has a number that will do. */
  private async draft(tx: Tx, watch: WatchRow, job: StepJob): Promise<Draft | undefined> {
    const { alertId, stepId } = job.payload;
    const step = await readStep(tx.sql, stepId);
    // A receipt may have shown that an earlier try got through after all.
    if (!step || !isWaiting(step) || !(await job.isHeld(tx))) return undefined;
    const alert = await readAlert(tx.sql, alertId);
    // "It is over" would be taken for news of the emergency that has begun since.
    if (step.topic === 'resolved' && (await findUnresolved(tx, watch.id, 'emergency'))) {
      await job.finish(tx);
      await this.tracker.putOff(tx, alert, step);
      return undefined;
    }
    const member =
      step.role === 'member' ? await readMember(tx.sql, watch.id, step.recipientId) : undefined;
    return {
      to: (member ? addressOf(member, step) : step.phone) ?? '',
      subject: headlineOf(watch, alert),
      text: await this.messages.text(tx, watch, alert, step),
      about: { alertId, stepId },
    };
  }

  private async email(job: StepJob, { to, subject, text, about }: Draft): Promise<Outcome> {
    const { mail } = this.channels;
    if (!mail) return failed('channel_off');
    try {
      await job.callOut(EMAIL_LIMIT_MS, () => mail.send({ to, subject, text }));
      return { status: 'sent', note: null };
    } catch (err) {
      if (job.isAborted) return failed('cut_short');
      if (err instanceof AddressRefused) return failed('undeliverable');
      this.log.warn({ err, ...about }, 'An email could not be sent');
      return failed('channel_error');
    }
  }

  private async advance(
    tx: Tx,
    watch: WatchRow,
    stepId: string,
    outcome: Outcome,
    { isHeld }: { isHeld: boolean },
  ): Promise<void> {
    const step = await readStep(tx.sql, stepId);
    if (!step) return;
    const alert = await readAlert(tx.sql, step.alertId);
    if (advances(step, outcome)) {
      const stillWanted = isHeld && isWaiting(step);
      await this.tracker.record(tx, watch, alert, step, outcome, { stillWanted });
    }
    if (step.role === 'member') await this.fallBackOnEmail(tx, alert, step);
    else if (step.topic === 'alarm') await this.afterContactText(tx, alert);
  }

  private async fallBackOnEmail(tx: Tx, alert: AlertRow, text: StepRow): Promise<void> {
    if (text.kind !== 'sms' || text.status !== 'failed') return;
    const { recipientId, topic } = text;
    const isCurrent =
      topic === 'position'
        ? alert.state === 'claimed' && alert.claimedBy === recipientId
        : alert.state === 'open' || alert.state === 'escalating';
    const emails = await listSteps(tx.sql, alert.id, { recipientId, topic, kind: 'email' });
    if (!isCurrent || emails.some(({ number }) => number > text.number)) return;
    await this.tracker.start(tx, alert, [planFor(text, 'email', topic)]);
  }

  /** The calls begin once every text has been tried. A text that got out late is followed up. */
  private async afterContactText(tx: Tx, alert: AlertRow): Promise<void> {
    if (alert.state !== 'escalating') {
      return this.tracker.start(
        tx,
        alert,
        newsForContacts(alert, await listSteps(tx.sql, alert.id)),
      );
    }
    const untried = (await stepsOfRound(tx.sql, alert)).filter(isUntried);
    if (untried.length > 0 && untried.every(({ kind }) => kind === 'call')) {
      await this.jobs.hasten(tx, CALL_NEXT, alert.id);
    }
    return undefined;
  }
}
