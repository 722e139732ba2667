import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@family-sos/contract';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Interval, Timeout } from '@nestjs/schedule';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { KEPT_MS } from './position-rows.js';

/** Every table that holds a location. Alerts, pushes and texts keep no copy of one. */
const TABLES = ['positions', 'routers', 'addresses', 'locatorAnswers'] as const;
type Table = (typeof TABLES)[number];

/** Few enough that an alarm does not wait long behind one statement. */
const WATCHES_PER_DELETE = 100;
const ROWS_PER_DELETE = 200;
/** Leaves the process and the disk mostly free, however much there is to delete. */
const REST_MS = 10;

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
          await this.deleteUntil(this.clock.now() - KEPT_MS, table, watchIds, REST_MS);
        }
      }
    } finally {
      this.isRunning = false;
    }
  }

  /** Leaves so little of a watch's history that one transaction can delete the rest. */
  deleteAllButLastHour(watchId: string): Promise<void> {
    return this.deleteUntil(this.clock.now() - HOUR, 'positions', [watchId]);
  }

  private async deleteUntil(
    time: number,
    table: Table,
    watchIds: string[],
    restMs = 0,
  ): Promise<void> {
    while (!this.isStopped) {
      const { numDeletedRows } = await this.database.transaction(({ sql }) => {
        const some = sql
          .selectFrom(table)
          .select(['watchId', 'recordedAt'])
          .where('watchId', 'in', watchIds)
          .where('recordedAt', '<=', time)
          .limit(ROWS_PER_DELETE)
          .$asTuple('watchId', 'recordedAt');
        return sql
          .deleteFrom(table)
          .where(({ eb, refTuple }) => eb(refTuple('watchId', 'recordedAt'), 'in', some))
          .executeTakeFirstOrThrow();
      });
      if (numDeletedRows < ROWS_PER_DELETE) return;
      await sleep(restMs);
    }
  }
}
