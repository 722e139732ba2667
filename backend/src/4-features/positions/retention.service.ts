import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@family-sos/contract';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Interval, Timeout } from '@nestjs/schedule';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { deleteSome, LOCATION_TABLES } from './deletion.js';
import { KEPT_MS } from './position-rows.js';

const WATCHES_PER_DELETE = 100;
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
        for (const table of LOCATION_TABLES) {
          const step = (tx: Tx) => deleteSome(tx, table, watchIds, this.clock.now() - KEPT_MS);
          while (!this.isStopped && (await this.database.transaction(step))) await sleep(REST_MS);
        }
      }
    } finally {
      this.isRunning = false;
    }
  }
}
