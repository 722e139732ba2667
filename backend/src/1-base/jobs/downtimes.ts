import { MINUTE } from '@family-sos/contract';
import type { RealTime } from '../clock/real-time.js';
import type { Tx } from '../database/database.js';
import type { Sql } from '../database/engine.js';
import { readReachedTime } from '../database/reached-time.js';
import type { Row } from '../database/tables/index.js';

const WORTH_TELLING_MS = 5 * MINUTE;

/**
 * Call it before storing a heartbeat. Every process stores its heartbeats in one place, so a gap
 * between two means that none was running or none could write: no alarm was stored in that time.
 */
export async function recordDowntime({ sql, now }: Tx, time: RealTime): Promise<void> {
  const lastBeatAt = await readReachedTime(sql);
  const gap = lastBeatAt === 0 ? 0 : time.now() - lastBeatAt;
  if (gap <= WORTH_TELLING_MS) return;
  await sql
    .insertInto('downtimes')
    // Processes that come back together find the same gap.
    .values({ id: `downtime-${lastBeatAt}`, startedAt: now - gap, endedAt: now })
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();
}

/** Newest first. */
export function downtimesSince(
  sql: Sql,
  since: number,
  limit: number,
): Promise<Row<'downtimes'>[]> {
  return sql
    .selectFrom('downtimes')
    .selectAll()
    .where('endedAt', '>', since)
    .orderBy('endedAt', 'desc')
    .limit(limit)
    .execute();
}
