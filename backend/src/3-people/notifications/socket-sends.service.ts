import { SECOND } from '@family-sos/contract';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { PushKey } from '../../1-base/catalogue/payloads.js';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import { selectKeys, textOfKey } from './push-rows.js';

/** A working app has confirmed its push by then, which leaves nothing to write. */
const WAIT_FOR_RECEIPT_MS = SECOND;
const SENDS_PER_BATCH = 100;

/** Passes over rows in use: a batch that waited for one could deadlock with a claim. */
async function storeSends(tx: Tx, pushes: PushKey[]): Promise<PushKey[]> {
  const unrecorded = selectKeys(tx, pushes)
    .where('confirmedAt', 'is', null)
    .where('socketSentAt', 'is', null);
  const free = tx.lockOrSkip(unrecorded).$asTuple('id', 'sessionId');
  const stored = await tx.sql
    .updateTable('pushes')
    .set({ socketSentAt: tx.now })
    .where(eb => eb(eb.refTuple('id', 'sessionId'), 'in', free))
    .returning('watchId')
    .execute();
  for (const watchId of new Set(stored.map(push => push.watchId))) {
    tx.signal(WATCH_CHANGED, watchId);
  }
  return unrecorded.execute();
}

/**
 * Remembers which urgent pushes went down a live socket, so that a timeline can tell "sent, not
 * confirmed" from "not sent". They are stored a moment later, off the path of the alarm.
 */
@Injectable()
export class SocketSends implements OnModuleDestroy {
  private readonly unstored = new Map<string, PushKey>();
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  add(push: PushKey): void {
    this.unstored.set(textOfKey(push), push);
    this.storeSoon();
  }

  /** For a push that its phone has confirmed. */
  forget(push: PushKey): void {
    this.unstored.delete(textOfKey(push));
  }

  /** Whether this process has sent it and has yet to store that. */
  has(push: PushKey): boolean {
    return this.unstored.has(textOfKey(push));
  }

  onModuleDestroy(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private storeSoon(): void {
    if (this.isStopped || this.unstored.size === 0) return;
    this.timer ??= setTimeout(() => void this.store(), WAIT_FOR_RECEIPT_MS).unref();
  }

  private async store(): Promise<void> {
    const waiting = [...this.unstored.values()];
    try {
      while (waiting.length > 0 && !this.isStopped) {
        const batch = waiting.splice(0, SENDS_PER_BATCH);
        const passedOver = await this.database.transaction(tx => storeSends(tx, batch));
        for (const push of batch) this.forget(push);
        for (const push of passedOver) this.add(push);
      }
    } catch (err) {
      this.log.warn({ err }, 'Which pushes were sent could not be stored yet');
    }
    this.timer = undefined;
    this.storeSoon();
  }
}
