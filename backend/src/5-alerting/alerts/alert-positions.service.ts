import { POSITION_FRESH_MS, type Position } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import type { DatedSighting } from '../../3-people/watch-records/watch-clock.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { LookUpJobs } from '../../4-features/positions/look-up-jobs.service.js';
import type { PositionRow } from '../../4-features/positions/position-rows.js';
import { Positions } from '../../4-features/positions/positions.service.js';
import { hasEmergency } from './alert-rows.js';

/** An emergency that came with no position gets the one that a look-up finds for that time. */
async function giveToEmergency({ sql }: Tx, position: PositionRow): Promise<void> {
  await sql
    .updateTable('alerts')
    .set({ positionId: position.id })
    .where('watchId', '=', position.watchId)
    .where('slot', '=', 'emergency')
    .where('positionId', 'is', null)
    .where('raisedAt', '<', position.recordedAt + POSITION_FRESH_MS)
    .execute();
}

/** Stores and reads positions with what they need to know of the watch's emergency. */
@Injectable()
export class AlertPositions {
  constructor(
    private readonly positions: Positions,
    lookUpJobs: LookUpJobs,
  ) {
    lookUpJobs.onLocated(giveToEmergency);
  }

  record(tx: Tx, watch: WatchRow, sighting: DatedSighting): Promise<string | null> {
    return this.positions.record(tx, watch, sighting, () => hasEmergency(tx.sql, watch.id));
  }

  latest(sql: Sql, watch: WatchRow, now: number, until = now): Promise<Position | null> {
    return this.positions.latest(sql, watch, now, () => hasEmergency(sql, watch.id), until);
  }
}
