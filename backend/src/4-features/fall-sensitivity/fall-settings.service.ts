import { isDeepStrictEqual } from 'node:util';
import type { FallChange, FallLevel } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { FALL_SETTING_DUE, WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Revision } from '../../2-links/watch-link/sync-runner.js';
import { wakeSyncRunner } from '../../3-people/watch-records/sync-runners.js';
import { updateWatch, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { FallNotices } from './fall-notices.service.js';
import { FallTests } from './fall-tests.service.js';
import { addChange, endChange } from './history.js';
import { ASSUMED_SCALE } from './levels.js';
import { afterFall, ask, choose, doubt, type Setting } from './setting.js';

const FIRST_LEVEL = 'medium';
const NEVER_SET = {
  scale: ASSUMED_SCALE,
  askedAt: null,
  confirmedAt: null,
  unansweredOn: null,
  pendingSince: null,
  ownersToldAt: null,
};

interface Author {
  cause: 'choice' | 'pairing';
  userId: string;
}

/** Why this revision is a new line of the history, if it is one. */
function causeOf(before: Setting, after: Setting, author?: Author): FallChange['cause'] | null {
  if (author) {
    return author.cause === 'pairing' || after.requested !== before.requested ? author.cause : null;
  }
  if (before.status === 'pending' || after.status === 'confirmed') return null;
  return after.confirmed === null ? 'watch_differed' : 'check_unanswered';
}

/** Stores changes to the fall setting of a locked watch, with their history and notices. */
@Injectable()
export class FallSettings {
  constructor(
    private readonly notices: FallNotices,
    private readonly tests: FallTests,
  ) {}

  async startPairing(tx: Tx, watch: WatchRow, userId: string): Promise<void> {
    await tx.sql.deleteFrom('fallChanges').where('watchId', '=', watch.id).execute();
    const author = { cause: 'pairing', userId } as const;
    await this.revise(tx, watch, setting => ask(doubt(setting), FIRST_LEVEL, tx.now), author);
    wakeSyncRunner(tx, FALL_SETTING_DUE, watch);
  }

  async choose(tx: Tx, watch: WatchRow, level: FallLevel, userId: string): Promise<void> {
    const before = watch.fallRequested;
    const author = { cause: 'choice', userId } as const;
    await this.revise(tx, watch, setting => choose(setting, level, tx.now), author);
    if (level !== before) {
      await this.tests.abandon(tx, watch);
      if (level === 'off') await this.notices.offChosen(tx, watch, userId);
      if (before === 'off') await this.notices.onChosen(tx, watch, userId);
    }
    wakeSyncRunner(tx, FALL_SETTING_DUE, watch);
  }

  async fallReported(tx: Tx, watch: WatchRow): Promise<void> {
    // Only spares the usual fall a statement.
    if (watch.fallConfirmed !== 'off') return;
    await this.revise(tx, watch, afterFall);
    wakeSyncRunner(tx, FALL_SETTING_DUE, watch);
  }

  /** A watch that speaks again after being offline need not wait for the next slow try. */
  async watchReturned(tx: Tx, watch: WatchRow): Promise<void> {
    if (watch.fallStatus === 'confirmed') return;
    await this.revise(tx, watch, setting => choose(setting, setting.requested, tx.now));
    wakeSyncRunner(tx, FALL_SETTING_DUE, watch);
  }

  async revise(
    tx: Tx,
    watch: WatchRow,
    revision: Revision<Setting>,
    author?: Author,
  ): Promise<void> {
    const { id: watchId, connectionId } = watch;
    const query = tx.sql.selectFrom('fallSettings').selectAll().where('watchId', '=', watchId);
    const { ownersToldAt, ...stored } = (await query.executeTakeFirst()) ?? NEVER_SET;
    const before: Setting = {
      ...stored,
      requested: watch.fallRequested,
      confirmed: watch.fallConfirmed,
      detection: watch.fallDetection,
      status: watch.fallStatus,
    };
    const after = revision(before, { now: tx.now, connectionId });
    if (isDeepStrictEqual(before, after)) return;

    const { requested, confirmed, detection, status, ...rest } = after;
    const cause = causeOf(before, after, author);
    const began = cause === 'pairing' || (before.status === 'confirmed' && status === 'pending');
    const ended = before.status === 'pending' && status === 'confirmed';
    const row = {
      ...rest,
      watchId,
      ...((began || ended) && { pendingSince: began ? tx.now : null, ownersToldAt: null }),
    };
    await tx.sql
      .insertInto('fallSettings')
      .values(row)
      .onConflict(conflict => conflict.column('watchId').doUpdateSet(row))
      .execute();
    await updateWatch(tx, watch, {
      fallRequested: requested,
      fallConfirmed: confirmed,
      fallDetection: detection,
      fallStatus: status,
    });

    if (cause) {
      await addChange(tx, { watchId, level: requested, cause, userId: author?.userId ?? null });
    }
    if (began) await this.notices.pendingBegan(tx, watch);
    if (ended) {
      await endChange(tx, watchId, 'confirmedAt');
      await this.notices.pendingEnded(tx, watch, ownersToldAt !== null);
    }
    tx.signal(WATCH_CHANGED, watchId);
  }
}
