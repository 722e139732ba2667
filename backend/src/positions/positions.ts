import { randomUUID } from 'node:crypto';
import { DAY, HISTORY_DAYS, MINUTE, type Position } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import type { Sql } from '../database/engine.js';
import { instant } from '../database/instant.js';
import type { Row } from '../database/tables/index.js';
import type { Sighting } from '../watch-link/report.js';
import type { WatchRow } from '../watches/watches.js';

export const KEPT_MS = HISTORY_DAYS * DAY;

/** How far a watch's clock may run ahead before its dates are not believed. */
const CLOCK_SLACK_MS = MINUTE;
/** For a satellite fix that comes without an accuracy. */
const USUAL_GPS_ACCURACY_M = 30;

const toPosition = (row: Row<'positions'>): Position => ({
  ...row,
  recordedAt: instant(row.recordedAt),
});

/** When a sighting was made, or null if its date is impossible, in the future or too old to keep. */
export function believedTime({ recordedAt }: Sighting, now: number): number | null {
  if (recordedAt === null || recordedAt > now + CLOCK_SLACK_MS) return null;
  return recordedAt > now - KEPT_MS ? Math.min(recordedAt, now) : null;
}

/** A lapsed plan pauses location, but an emergency that is running finishes with its positions. */
async function isLocating(sql: Sql, watch: WatchRow): Promise<boolean> {
  if (watch.planStatus === 'active') return true;
  const emergency = await sql
    .selectFrom('alerts')
    .select('id')
    .where('watchId', '=', watch.id)
    .where('slot', '=', 'emergency')
    .executeTakeFirst();
  return emergency !== undefined;
}

@Injectable()
export class Positions {
  /** Files a paired watch's sighting by its own time. Returns the position's id if it made one. */
  async record(tx: Tx, watch: WatchRow, sighting: Sighting): Promise<string | null> {
    const { fix } = sighting;
    const recordedAt = believedTime(sighting, tx.now);
    if (!fix || recordedAt === null || !(await isLocating(tx.sql, watch))) return null;
    const place = {
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: Math.ceil(fix.accuracyM ?? USUAL_GPS_ACCURACY_M),
      source: 'gps' as const,
      address: null,
    };
    const stored = await tx.sql
      .insertInto('positions')
      .values({ id: randomUUID(), watchId: watch.id, recordedAt, ...place })
      .onConflict(conflict => {
        const sameMoment = conflict.columns(['watchId', 'recordedAt']);
        return sighting.buffered ? sameMoment.doNothing() : sameMoment.doUpdateSet(place);
      })
      .returning('id')
      .executeTakeFirst();
    return stored?.id ?? null;
  }

  /** The newest position that may be shown, as of `until`. */
  async latest(sql: Sql, watch: WatchRow, now: number, until = now): Promise<Position | null> {
    if (!(await isLocating(sql, watch))) return null;
    const row = await sql
      .selectFrom('positions')
      .selectAll()
      .where('watchId', '=', watch.id)
      .where('recordedAt', '>', now - KEPT_MS)
      .where('recordedAt', '<=', until)
      .orderBy('recordedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    return row ? toPosition(row) : null;
  }
}
