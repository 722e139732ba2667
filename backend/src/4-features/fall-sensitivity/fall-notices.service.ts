import {
  describeHeldFallLevel,
  describeSpan,
  FALL_LEVEL_NAMES,
  MINUTE,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { FALL_LONG_PENDING } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Notifier, type Notice } from '../../3-people/notifications/notifier.service.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import { addWatchEvent } from '../../3-people/watch-records/watch-events.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
const LONG_PENDING_MS = 15 * MINUTE;

const scopeOf = (watch: WatchRow): string => `fall-pending:${watch.id}`;

function about(watch: WatchRow, topic: string): Pick<Notice, 'watchId' | 'subject' | 'opens'> {
  return { watchId: watch.id, subject: `${topic}:${watch.id}`, opens: 'fall-sensitivity' };
}

const describeHeld = (watch: WatchRow): string =>
  describeHeldFallLevel({
    requested: watch.fallRequested,
    confirmed: watch.fallConfirmed,
    detection: watch.fallDetection,
  });

/** The pushes about a watch's fall setting. */
@Injectable()
export class FallNotices {
  constructor(
    private readonly notifier: Notifier,
    private readonly jobs: Jobs,
    watches: WatchRecords,
  ) {
    watches.onDue(FALL_LONG_PENDING, (tx, watch) => this.tellOfLongWait(tx, watch));
  }

  async pendingBegan(tx: Tx, watch: WatchRow): Promise<void> {
    const timing = { dueAt: tx.now + LONG_PENDING_MS, key: watch.id, scope: scopeOf(watch) };
    await this.jobs.schedule(tx, FALL_LONG_PENDING, { watchId: watch.id }, timing);
  }

  async pendingEnded(tx: Tx, watch: WatchRow, ownersWereTold: boolean): Promise<void> {
    if (!ownersWereTold) return this.jobs.cancel(tx, scopeOf(watch));
    const notice = {
      ...about(watch, 'fall-pending'),
      title: 'Fall sensitivity is confirmed',
      body: `${watch.wearerName}'s watch has confirmed ${FALL_LEVEL_NAMES[watch.fallRequested]}.`,
    };
    await this.notifier.tell(tx, notice, { role: 'owner' });
  }

  async offChosen(tx: Tx, watch: WatchRow, userId: string): Promise<void> {
    const notice = {
      ...about(watch, 'fall-off'),
      warning: 'fall_off' as const,
      title: `${await nameOf(tx.sql, userId)} turned off ${watch.wearerName}'s fall detection`,
      body: 'Once the watch has confirmed it, a fall will not alert anyone. The SOS button still works.',
    };
    await this.announce(tx, notice, userId);
  }

  async onChosen(tx: Tx, watch: WatchRow, userId: string): Promise<void> {
    const level = FALL_LEVEL_NAMES[watch.fallRequested];
    const notice = {
      ...about(watch, 'fall-off'),
      title: `${await nameOf(tx.sql, userId)} turned on ${watch.wearerName}'s fall detection`,
      body: `${level} takes effect once the watch has confirmed it.`,
    };
    await this.announce(tx, notice, userId);
  }

  /** Tells the rest of the family, and lists it among the recent events. */
  private async announce(tx: Tx, notice: Notice, userId: string): Promise<void> {
    const { watchId, title: text } = notice;
    await addWatchEvent(tx, { watchId, at: tx.now, kind: 'fall_detection', text });
    await this.notifier.tell(tx, notice, { except: userId });
  }

  private async tellOfLongWait(tx: Tx, watch: WatchRow): Promise<void> {
    await tx.sql
      .updateTable('fallSettings')
      .set({ ownersToldAt: tx.now })
      .where('watchId', '=', watch.id)
      .execute();
    const level = FALL_LEVEL_NAMES[watch.fallRequested];
    const notice = {
      ...about(watch, 'fall-pending'),
      warning: 'fall_pending' as const,
      title: `Fall sensitivity is still pending after ${describeSpan(LONG_PENDING_MS)}`,
      body: `${watch.wearerName}'s watch has not confirmed ${level}. ${describeHeld(watch)}`,
    };
    await this.notifier.tell(tx, notice, { role: 'owner' });
  }
}
