import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database, type Tx } from '../database/database.js';
import { storeReachedTime } from '../database/reached-time.js';
import { Log } from '../log/log.js';
import { recordDowntime } from './downtimes.js';

export const HEARTBEAT_MS = 2 * SECOND;
const PRESUMED_DEAD_MS = 8 * SECOND;
const LEAD_WORTH_LOGGING_MS = 5 * SECOND;

/**
 * This process, as the others see it. A job's lease lasts as long as its worker's heartbeat,
 * which runs on real time: skipping the product's clock ahead kills nobody.
 */
@Injectable()
export class Worker {
  readonly id = randomUUID();
  /** Since when this process has reached the database without a break. */
  private steadySince = performance.now();
  private lastBeatAt = performance.now();
  private lastBeatFailed = false;
  private wasClockBehind = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  /** Whether the heartbeat is being stored. */
  get isBeating(): boolean {
    return performance.now() - this.lastBeatAt < PRESUMED_DEAD_MS;
  }

  /** Stricter than `isBeating`: one refused heartbeat is enough to make it false. */
  get canWrite(): boolean {
    return this.isBeating && !this.lastBeatFailed;
  }

  /** Says that this process lives, and frees the jobs of those that have died. */
  async beat(): Promise<void> {
    const stored = this.database.transaction(async tx => {
      const { sql } = tx;
      await recordDowntime(tx, this.clock.real);
      await storeReachedTime(sql, this.clock.real);
      const seenAt = this.clock.real.now();
      await sql
        .insertInto('workers')
        .values({ id: this.id, seenAt })
        .onConflict(conflict => conflict.column('id').doUpdateSet({ seenAt }))
        .execute();
      const now = performance.now();
      if (now - this.lastBeatAt > 2 * HEARTBEAT_MS) this.steadySince = now;
      const others = sql.deleteFrom('workers').where('id', '!=', this.id);
      if (!this.database.shared) {
        await others.execute();
      } else if (now - this.steadySince > HEARTBEAT_MS) {
        // After a database outage everyone looks dead, so the others first get a beat's grace.
        await others.where('seenAt', '<', seenAt - PRESUMED_DEAD_MS).execute();
      }
      await this.freeOrphans(tx);
    });
    await stored.catch((error: unknown) => {
      this.lastBeatFailed = true;
      throw error;
    });
    this.lastBeatFailed = false;
    this.lastBeatAt = performance.now();
    this.noteClockStep();
  }

  async retire(): Promise<void> {
    await this.database.transaction(async tx => {
      await recordDowntime(tx, this.clock.real);
      await storeReachedTime(tx.sql, this.clock.real);
      await tx.sql.deleteFrom('workers').where('id', '=', this.id).execute();
      await this.freeOrphans(tx);
    });
  }

  private noteClockStep(): void {
    const { leadMs } = this.clock.real;
    const isBehind = leadMs > LEAD_WORTH_LOGGING_MS;
    if (isBehind && !this.wasClockBehind) {
      this.log.warn({ leadMs }, "The system's clock is behind a time that the server has reached");
    }
    this.wasClockBehind = isBehind;
  }

  /** Rows in use are left for the next beat: waiting for them could deadlock with a claim. */
  private async freeOrphans({ sql, lockOrSkip }: Tx): Promise<void> {
    const orphans = sql
      .selectFrom('jobs')
      .select('id')
      .where('workerId', '>', '')
      .where('workerId', 'not in', sql.selectFrom('workers').select('id'));
    await sql
      .updateTable('jobs')
      .set({ workerId: null, lease: null })
      .where('id', 'in', lockOrSkip(orphans))
      .execute();
  }
}
