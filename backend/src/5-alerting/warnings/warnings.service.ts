import { DAY, MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { FOLLOW_UP_WARNING, REPEAT_OFFLINE } from '../../1-base/catalogue/job-kinds.js';
import type { PushedWarning } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { WarningMessages } from './warning-messages.service.js';
import { offlineWords } from './warning-words.js';

const OFFLINE_REPEATS = 7;
/** An app that is opened later may find the watch back, and shows how things stand anyway. */
const REPEAT_LIFE_MS = 15 * MINUTE;

/** Follows up the pushes that say that a wearer is unprotected, since a closed app gets none. */
@Injectable()
export class Warnings {
  constructor(
    private readonly messages: WarningMessages,
    private readonly notifier: Notifier,
    private readonly jobs: Jobs,
    watches: WatchRecords,
  ) {
    watches.onDue(FOLLOW_UP_WARNING, (tx, watch, warning) => this.followUp(tx, watch, warning));
    watches.onDue(REPEAT_OFFLINE, async (tx, watch, { alertedAt }) => {
      if (watch.offlineAlertedAt === alertedAt) await this.repeatOffline(tx, watch);
    });
  }

  private async followUp(tx: Tx, watch: WatchRow, warning: PushedWarning): Promise<void> {
    const { watchId, kind, pushId, pushedAt, audience } = warning;
    const members = await tx.sql
      .selectFrom('memberships')
      .select(['userId', 'role'])
      .where('watchId', '=', watchId)
      .where('joinedAt', '<=', pushedAt)
      .execute();
    for (const { userId, role } of members) {
      const { role: forRole = role, only = userId, except } = audience;
      if (role === forRole && userId === only && userId !== except) {
        await this.messages.schedule(tx, { watchId, kind, pushId, userId });
      }
    }
    if (kind === 'offline') await this.scheduleRepeat(tx, watch);
  }

  private async scheduleRepeat(tx: Tx, { id, offlineAlertedAt: alertedAt }: WatchRow) {
    if (alertedAt === null) return;
    const day = Math.floor((tx.now - alertedAt) / DAY) + 1;
    if (day > OFFLINE_REPEATS) return;
    const timing = { dueAt: alertedAt + day * DAY, key: id };
    await this.jobs.schedule(tx, REPEAT_OFFLINE, { watchId: id, alertedAt }, timing);
  }

  /** The repeat is a push like the first, and is followed up in the same way. */
  private async repeatOffline(tx: Tx, watch: WatchRow): Promise<void> {
    const words = offlineWords(watch, tx.now);
    if (!words) return this.scheduleRepeat(tx, watch);
    return this.notifier.tell(tx, {
      watchId: watch.id,
      subject: 'still-offline',
      title: words.headline,
      body: words.advice,
      opens: 'watch',
      warning: 'offline',
      lifeMs: REPEAT_LIFE_MS,
    });
  }
}
