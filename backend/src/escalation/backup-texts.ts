import { randomUUID } from 'node:crypto';
import { alertHeadline } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CHECK_RECEIPTS, untilTextStops } from '../alerts/alert-jobs.js';
import { readAlert } from '../alerts/alert-rows.js';
import type { Text } from '../channels/channels.js';
import { advances, isHandedOver, type TextState } from '../channels/text-progress.js';
import type { Tx } from '../database/database.js';
import type { JobKind, RunningJob } from '../jobs/job-kind.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Jobs } from '../jobs/jobs.js';
import { WATCH_CHANGED, Watches } from '../watches/watches.js';
import { wearerTime } from '../watches/wearer-time.js';
import { TextSender, type TextIdOf } from './text-sender.js';

type Check = NonNullable<typeof CHECK_RECEIPTS.payload>;
type TextJob = RunningJob<Check & { textId: string }>;

/** Tried for about an hour, while nobody responds. */
const SEND_BACKUP_TEXT: JobKind<TextJob['payload']> = {
  name: 'send-backup-text',
  lane: 'sms',
  maxTries: 120,
};

/** The members who have saved a number, and none of whose phones has confirmed the emergency. */
function unreached({ sql }: Tx, { watchId, alertId, since }: Check) {
  const reached = sql
    .selectFrom('pushes')
    .select('userId')
    .where(eb => eb.and({ watchId, alertId, priority: 'high' }))
    .where('createdAt', '>=', since)
    .where('confirmedAt', 'is not', null);
  return sql
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'phone'])
    .where('watchId', '=', watchId)
    .where('phone', 'is not', null)
    .where('userId', 'not in', reached);
}

const readText = ({ sql }: Tx, textId: string) =>
  sql.selectFrom('backupTexts').selectAll().where('id', '=', textId).executeTakeFirst();

/** Call it with the watch locked. */
async function advanceText(tx: Tx, textId: string, state: TextState): Promise<void> {
  const stored = await readText(tx, textId);
  if (!stored || !advances(stored, state)) return;
  await tx.sql.updateTable('backupTexts').set(state).where('id', '=', textId).execute();
}

/** A net under push: one text, with no location, to each member whom the push has not reached. */
@Injectable()
export class BackupTexts {
  private readonly textIdOf: TextIdOf;

  constructor(
    private readonly watches: Watches,
    private readonly jobs: Jobs,
    sender: TextSender,
    runner: JobRunner,
  ) {
    this.textIdOf = sender.follow('backup', advanceText);
    watches.onDue(CHECK_RECEIPTS, (tx, _, check) => this.plan(tx, check));
    runner.handle(SEND_BACKUP_TEXT, job =>
      sender.send(
        job,
        () => this.compose(job),
        state => this.record(job, state),
      ),
    );
  }

  private async plan(tx: Tx, check: Check): Promise<void> {
    for (const { userId } of await unreached(tx, check).execute()) {
      const textId = randomUUID();
      await tx.sql
        .insertInto('backupTexts')
        .values({ id: textId, alertId: check.alertId, userId, status: 'pending', at: tx.now })
        .execute();
      const scope = untilTextStops(textId);
      await this.jobs.schedule(tx, SEND_BACKUP_TEXT, { ...check, textId }, { scope });
    }
  }

  /** Each try looks again at whether the text is still needed, and at the member's number. */
  private compose(job: TextJob): Promise<Text | undefined> {
    const { watchId, alertId, textId } = job.payload;
    return this.watches.withLocked(watchId, async (tx, watch) => {
      const stored = await readText(tx, textId);
      if (!stored || isHandedOver(stored) || !(await job.isHeld(tx))) return undefined;
      const member = await unreached(tx, job.payload)
        .where('userId', '=', stored.userId)
        .executeTakeFirst();
      if (!member?.phone) {
        await advanceText(tx, textId, { status: 'failed', note: 'cancelled' });
        tx.signal(WATCH_CHANGED, watchId);
        return undefined;
      }
      const alert = await readAlert(tx.sql, alertId);
      const what = `${alertHeadline(alert.type, watch.wearerName)} at ${wearerTime(watch, alert.raisedAt)}`;
      const text = `${what}. Open Family SOS to respond, or call the watch: ${watch.phoneNumber}`;
      return { id: this.textIdOf(watchId, textId), to: member.phone, text };
    });
  }

  private async record(job: TextJob, state: TextState): Promise<void> {
    const { watchId, textId } = job.payload;
    await this.watches.changeById(watchId, async tx => {
      // A text that got out is recorded even if a claim has stopped it meanwhile.
      if (isHandedOver(state) || (await job.isHeld(tx))) await advanceText(tx, textId, state);
    });
  }
}
