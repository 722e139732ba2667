import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE, SECOND } from '@family-sos/contract';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Interval, Timeout } from '@nestjs/schedule';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { KEPT_MS } from './position-rows.js';

/** Every table that holds a location. Alerts, pushes and texts keep no copy of one. */
const TABLES = ['positions', 'routers', 'addresses', 'locatorAnswers'] as const;

/** Few enough that an alarm does not wait long behind one statement. */
const WATCHES_PER_DELETE = 100;
const ROWS_PER_DELETE = 200;

/** Reads leave old positions out from the moment they expire. This removes them from storage. */
@Injectable()
export class Retention implements OnModuleDestroy {
  private isRunning = false;
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleDestroy(): void {
    this.isStopped = true;
  }

  /** A server that is restarted often must get to it too. */
  @Timeout(3 * SECOND)
  deleteAfterStart(): Promise<void> {
    return this.deleteOldPositions();
  }

  @Interval(10 * MINUTE)
  async deleteOldPositions(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    try {
      const watches = await this.database.sql.selectFrom('watches').select('id').execute();
      while (watches.length > 0) {
        const watchIds = watches.splice(0, WATCHES_PER_DELETE).map(({ id }) => id);
        for (const table of TABLES) {
          do await nextTurn();
          while (!this.isStopped && (await this.deleteSome(table, watchIds)));
        }
      }
    } finally {
      this.isRunning = false;
    }
  }

  /** Resolves with whether there may be more. */
  private async deleteSome(table: (typeof TABLES)[number], watchIds: string[]): Promise<boolean> {
    const { sql } = this.database;
    const expired = sql
      .selectFrom(table)
      .select(['watchId', 'recordedAt'])
      .where('watchId', 'in', watchIds)
      .where('recordedAt', '<=', this.clock.now() - KEPT_MS)
      .limit(ROWS_PER_DELETE)
      .$asTuple('watchId', 'recordedAt');
    const { numDeletedRows } = await sql
      .deleteFrom(table)
      .where(({ eb, refTuple }) => eb(refTuple('watchId', 'recordedAt'), 'in', expired))
      .executeTakeFirstOrThrow();
    return numDeletedRows >= ROWS_PER_DELETE;
  }
}
