import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database, type Tx } from '../database/database.js';

export const HEARTBEAT_MS = 2 * SECOND;
const PRESUMED_DEAD_MS = 8 * SECOND;

/**
 * This process, as the others see it. A job's lease lasts as long as its worker's heartbeat,
 * which runs on real time: skipping the product's clock ahead kills nobody.
 */
@Injectable()
export class Worker {
  readonly id = randomUUID();
  /** Since when this process has reached the database without a break. */
  private steadySince = Date.now();
  private lastBeatAt = Date.now();
  private lastBeatFailed = false;

  constructor(private readonly database: Database) {}

  /** Whether the heartbeat is being stored. */
  get isBeating(): boolean {
    return Date.now() - this.lastBeatAt < PRESUMED_DEAD_MS;
  }

  /** Stricter than `isBeating`: one refused heartbeat is enough to make it false. */
  get canWrite(): boolean {
    return this.isBeating && !this.lastBeatFailed;
  }

  /** Says that this process lives, and frees the jobs of those that have died. */
  async beat(): Promise<void> {
    const stored = this.database.transaction(async tx => {
      const { sql } = tx;
      const now = Date.now();
      await sql
        .insertInto('workers')
        .values({ id: this.id, seenAt: now })
        .onConflict(conflict => conflict.column('id').doUpdateSet({ seenAt: now }))
        .execute();
      if (now - this.lastBeatAt > 2 * HEARTBEAT_MS) this.steadySince = now;
      const others = sql.deleteFrom('workers').where('id', '!=', this.id);
      if (!this.database.shared) {
        await others.execute();
      } else if (now - this.steadySince > HEARTBEAT_MS) {
        // After a database outage everyone looks dead, so the others first get a beat's grace.
        await others.where('seenAt', '<', now - PRESUMED_DEAD_MS).execute();
      }
      await this.freeOrphans(tx);
    });
    await stored.catch((error: unknown) => {
      this.lastBeatFailed = true;
      throw error;
    });
    this.lastBeatFailed = false;
    this.lastBeatAt = Date.now();
  }

  async retire(): Promise<void> {
    await this.database.transaction(async tx => {
      await tx.sql.deleteFrom('workers').where('id', '=', this.id).execute();
      await this.freeOrphans(tx);
    });
  }

  /** Rows in use are left for the next beat: waiting for them could deadlock with a claim. */
  private async freeOrphans({ sql, lockFree }: Tx): Promise<void> {
    const orphans = sql
      .selectFrom('jobs')
      .select('id')
      .where('workerId', '>', '')
      .where('workerId', 'not in', sql.selectFrom('workers').select('id'));
    await sql
      .updateTable('jobs')
      .set({ workerId: null, lease: null })
      .where('id', 'in', lockFree(orphans))
      .execute();
  }
}
