import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { KEPT_MS } from './positions.js';

/** Few enough that an alarm does not wait long behind one statement. */
const WATCHES_PER_DELETE = 20;

/** Reads leave old positions out from the moment they expire. This removes them from storage. */
@Injectable()
export class Retention {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  @Interval(10 * MINUTE)
  async deleteOldPositions(): Promise<void> {
    const { sql } = this.database;
    const watchIds = (await sql.selectFrom('watches').select('id').execute()).map(({ id }) => id);
    while (watchIds.length > 0) {
      await sql
        .deleteFrom('positions')
        .where('watchId', 'in', watchIds.splice(0, WATCHES_PER_DELETE))
        .where('recordedAt', '<=', this.clock.now() - KEPT_MS)
        .execute();
      await nextTurn();
    }
  }
}
