import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Position } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { DateTime } from 'luxon';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { readWatch } from '../../3-people/watch-records/watch-records.service.js';
import { KEPT_MS, toPosition } from './position-rows.js';

/** Few enough that an alarm does not wait long behind one statement. */
const ROWS_PER_READ = 1000;

/** Where the clocks go back at one in the morning, midnight comes twice. */
function firstMidnight(noon: DateTime): number {
  const midnights = noon.startOf('day').getPossibleOffsets();
  return Math.min(...midnights.map(midnight => midnight.toMillis()));
}

@Injectable()
export class History {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The positions of one day where the wearer lives, oldest first. */
  async ofDay(watchId: string, day: string, changedSince = 0): Promise<Position[]> {
    const { sql } = this.database;
    const watch = await readWatch(sql, watchId);
    if (watch.planStatus !== 'active') {
      throw new Refusal('plan_lapsed', 'History is paused, because the plan has lapsed.');
    }
    const noon = DateTime.fromISO(`${day}T12`, { zone: watch.timeZone });
    const end = firstMidnight(noon.plus({ days: 1 }));
    let after = Math.max(firstMidnight(noon) - 1, this.clock.now() - KEPT_MS);
    const positions: Position[] = [];
    for (;;) {
      const rows = await sql
        .selectFrom('positions')
        .select(['id', 'recordedAt', 'lat', 'lng', 'accuracyM', 'source', 'address'])
        .where('watchId', '=', watchId)
        .where('recordedAt', '>', after)
        .where('recordedAt', '<', end)
        .where('changedAt', '>=', changedSince)
        .orderBy('recordedAt')
        .limit(ROWS_PER_READ)
        .execute();
      positions.push(...rows.map(row => toPosition(watchId, row)));
      const last = rows[ROWS_PER_READ - 1];
      if (!last) return positions;
      after = last.recordedAt;
      await nextTurn();
    }
  }
}
