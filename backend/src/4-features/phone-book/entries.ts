import type { PhoneBookEntry } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { isReachable } from '../../3-people/watch-records/presence.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';

export interface PlacedEntry extends PhoneBookEntry {
  slot: number;
}

/** In the watch's own order. */
export async function listEntries(sql: Sql, watch: WatchRow, now: number): Promise<PlacedEntry[]> {
  const rows = await sql
    .selectFrom('phoneBookEntries as entries')
    .innerJoin('phoneBookSlots as slots', 'slots.slot', 'entries.slot')
    .selectAll('entries')
    .select('status')
    .where('watchId', '=', watch.id)
    .where('imei', '=', watch.imei)
    .orderBy('entries.slot')
    .execute();
  // What has failed is sent again when the watch returns, so while it is away that is only pending.
  const failed = (await isReachable(sql, watch, now)) ? 'failed' : 'pending';
  const states = { due: 'pending', failed, synced: 'synced' } as const;
  return rows.map(({ status, deleting, ...entry }) => ({
    ...entry,
    syncState: states[status],
    deleting: deleting === 1,
  }));
}

export function viewEntry(entry: PlacedEntry): PhoneBookEntry {
  const { id, watchId, name, phone, syncState, deleting } = entry;
  return { id, watchId, name, phone, syncState, deleting };
}
