import { HOUR, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { SEND_WARNING } from '../../1-base/catalogue/job-kinds.js';
import type { OwnWarning } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Log } from '../../1-base/log/log.js';
import { Channels } from '../../2-links/channels/channels.js';
import { TextSender } from '../../2-links/telephony/text-sender.service.js';
import { numberToText } from '../../3-people/notifications/reach.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { readMember } from '../escalation/members.js';
import { WARNING_WORDS, type WarningWords } from './warning-words.js';

interface Message extends WarningWords {
  phone: string | null;
  email: string;
}

const QUIET_MS = 6 * HOUR;
const MAIL_LIMIT_MS = 30 * SECOND;

/** Texts or emails a warning to a member none of whose phones has confirmed its push. */
@Injectable()
export class WarningMessages {
  constructor(
    private readonly watches: WatchRecords,
    private readonly jobs: Jobs,
    private readonly channels: Channels,
    private readonly texts: TextSender,
    private readonly log: Log,
    runner: JobRunner,
  ) {
    runner.handle(SEND_WARNING, job => this.send(job));
  }

  /** It takes the place of a warning of the same kind that is still waiting for this member. */
  schedule(tx: Tx, warning: OwnWarning, dueAt = tx.now): Promise<void> {
    const key = `${warning.watchId}/${warning.userId}/${warning.kind}`;
    return this.jobs.schedule(tx, SEND_WARNING, warning, { dueAt, key });
  }

  private async send(job: RunningJob<OwnWarning>): Promise<void> {
    const warning = job.payload;
    const { watchId, userId } = warning;
    const message = await this.watches.changeAsServerQuietly(watchId, async (tx, watch) =>
      (await job.isHeld(tx)) ? this.prepare(tx, watch, warning) : undefined,
    );
    if (!message) return;
    if (message.phone) {
      const text = `Family SOS: ${message.headline}. ${message.advice}`;
      const { status } = await this.texts.send(job, { to: message.phone, text, about: { userId } });
      if (status === 'failed') return this.emailMeanwhile(job, message);
    } else if (!warning.isEmailed) {
      await this.email(job, message);
    }
    await job.storeOutcome(() =>
      this.watches.changeAsServerQuietly(watchId, tx => this.recordSent(tx, warning)),
    );
  }

  /** Gives nothing if the warning is not to be sent now. */
  private async prepare(tx: Tx, watch: WatchRow, warning: OwnWarning) {
    const { sql, now } = tx;
    const { watchId, userId, kind, pushId } = warning;
    const member = await readMember(sql, watchId, userId);
    const confirmed = await sql
      .selectFrom('pushes')
      .select('id')
      .where(eb => eb.and({ id: pushId, userId }))
      .where('confirmedAt', 'is not', null)
      .executeTakeFirst();
    const words = await WARNING_WORDS[kind](watch, now, sql);
    if (!member || confirmed || !words) return undefined;

    const recent = await sql
      .selectFrom('sentWarnings')
      .select('sentAt')
      .where(eb => eb.and({ watchId, userId, kind }))
      .where('sentAt', '>', now - QUIET_MS)
      .executeTakeFirst();
    if (recent) {
      // Held and not dropped: a watch that comes and goes may have gone for good this time.
      await this.schedule(tx, warning, recent.sentAt + QUIET_MS);
      return undefined;
    }
    return { ...words, phone: numberToText(this.channels, member), email: member.authSubject };
  }

  private async emailMeanwhile(job: RunningJob<OwnWarning>, message: Message): Promise<void> {
    const warning = job.payload;
    if (warning.isEmailed || job.isAborted) throw new Error('A warning could not be texted');
    await this.email(job, message);
    await this.watches.changeAsServerQuietly(warning.watchId, async tx => {
      if (await job.isHeld(tx)) await this.schedule(tx, { ...warning, isEmailed: true });
    });
  }

  private async email(job: RunningJob<OwnWarning>, message: Message): Promise<void> {
    const { mail } = this.channels;
    const { email: to, headline, advice } = message;
    if (!mail) return this.log.warn({ userId: job.payload.userId }, 'A warning reached nobody');
    const text = `${headline}. ${advice}\n\nOpen Family SOS to see more.`;
    return job.callOut(MAIL_LIMIT_MS, () => mail.send({ to, subject: headline, text }));
  }

  private async recordSent({ sql, now }: Tx, { watchId, userId, kind }: OwnWarning): Promise<void> {
    await sql
      .insertInto('sentWarnings')
      .values({ watchId, userId, kind, sentAt: now })
      .onConflict(conflict =>
        conflict.columns(['watchId', 'userId', 'kind']).doUpdateSet({ sentAt: now }),
      )
      .execute();
  }
}
