import { Injectable } from '@nestjs/common';
import type { PushKey } from '../../1-base/catalogue/payloads.js';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { selectKeys, textOfKey } from './push-rows.js';
import { SocketSends } from './socket-sends.service.js';

const RECEIPTS_PER_BATCH = 100;

type PushRow = Row<'pushes'>;

interface Waiting {
  push: PushKey;
  /** Says whether the batch confirmed this push. */
  settle(isConfirmed: Promise<boolean>): void;
}

const confirming = ({ sql, now }: Tx) =>
  sql
    .updateTable('pushes')
    .set({ confirmedAt: now })
    .where('confirmedAt', 'is', null)
    .returning(['id', 'sessionId', 'watchId', 'priority']);

function refreshTimelines(tx: Tx, confirmed: Pick<PushRow, 'watchId' | 'priority'>[]): void {
  const shown = confirmed.filter(push => push.priority === 'high');
  for (const watchId of new Set(shown.map(push => push.watchId))) tx.signal(WATCH_CHANGED, watchId);
}

/** Passes over rows in use: a batch that waited for one could deadlock with a claim. */
async function confirmTogether(tx: Tx, pushes: PushKey[]): Promise<Set<string>> {
  const free = tx.lockOrSkip(selectKeys(tx, pushes)).$asTuple('id', 'sessionId');
  const confirmed = await confirming(tx)
    .where(eb => eb(eb.refTuple('id', 'sessionId'), 'in', free))
    .execute();
  refreshTimelines(tx, confirmed);
  return new Set(confirmed.map(textOfKey));
}

/**
 * Records which pushes each phone has shown. Every alarm brings a receipt from each phone, so those
 * that wait are stored together, one batch at a time, and hold up neither alarms nor claims.
 */
@Injectable()
export class PushReceipts {
  private readonly waiting: Waiting[] = [];
  private isStoring = false;

  constructor(
    private readonly database: Database,
    private readonly sends: SocketSends,
  ) {}

  async confirmPush(push: PushKey & { alertId?: string }): Promise<void> {
    const isConfirmed = await new Promise<boolean>(settle => {
      this.waiting.push({ push, settle });
      if (!this.isStoring) void this.storeWaiting();
    });
    if (!isConfirmed) await this.confirmAll(push);
    this.sends.forget(push);
  }

  /** Confirms each of a phone's pushes that matches. */
  confirmAll(which: PushKey | Pick<PushRow, 'sessionId' | 'alertId'>): Promise<void> {
    return this.database.transaction(async tx => {
      const matching = confirming(tx).where(eb => eb.and(which));
      refreshTimelines(tx, await matching.execute());
    });
  }

  private async storeWaiting(): Promise<void> {
    this.isStoring = true;
    while (this.waiting.length > 0) {
      const batch = this.waiting.splice(0, RECEIPTS_PER_BATCH);
      const pushes = batch.map(({ push }) => push);
      const stored = this.database.transaction(tx => confirmTogether(tx, pushes));
      for (const { push, settle } of batch) settle(stored.then(done => done.has(textOfKey(push))));
      await Promise.allSettled([stored]);
    }
    this.isStoring = false;
  }
}
