import { randomUUID } from 'node:crypto';
import { DAY, HISTORY_DAYS, type Position, type PositionSource } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import type { Query } from '../../1-base/database/query.js';
import type { Row } from '../../1-base/database/tables/index.js';
import type { Place } from '../../2-links/channels/look-ups.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { knownAddress, vicinityOf, type Vicinity } from './addresses.js';

export const KEPT_MS = HISTORY_DAYS * DAY;

export type PositionRow = Row<'positions'>;

export interface SourcedPlace extends Place {
  source: PositionSource;
}

export function toPosition(
  watchId: string,
  row: Omit<PositionRow, 'watchId' | 'changedAt'>,
): Position {
  const { id, lat, lng, accuracyM, source } = row;
  const recordedAt = instant(row.recordedAt);
  return { id, watchId, lat, lng, accuracyM, source, recordedAt, address: row.address || null };
}

/** The caller's word on whether the watch has an unresolved emergency. It is asked only if that matters. */
export type InEmergency = () => boolean | Promise<boolean>;

/** A lapsed plan pauses location, but an emergency that is running finishes with its positions. */
export async function isLocating(watch: WatchRow, inEmergency: InEmergency): Promise<boolean> {
  return watch.planStatus === 'active' || inEmergency();
}

type Insert = Query<{ row: Omit<PositionRow, 'address'>; vicinity: Vicinity }, PositionRow>;

const insert =
  (replaces: boolean): Insert =>
  ({ sql }, { row, vicinity }) =>
    sql
      .insertInto('positions')
      .values({ ...row, address: knownAddress(sql, row.watchId, vicinity) })
      .onConflict(conflict => {
        const sameMoment = conflict.columns(['watchId', 'recordedAt']);
        if (!replaces) return sameMoment.doNothing();
        const { lat, lng, accuracyM, source, changedAt } = row;
        return sameMoment.doUpdateSet(eb => ({
          ...{ lat, lng, accuracyM, source, changedAt },
          address: eb.ref('excluded.address'),
        }));
      })
      .returningAll();

const INSERTS = { keep: insert(false), replace: insert(true) };

/** Stores a position with the address of its place, if that is known, in one statement. */
export async function storePosition(
  tx: Tx,
  moment: Pick<PositionRow, 'watchId' | 'recordedAt'>,
  place: SourcedPlace,
  sameMoment: keyof typeof INSERTS,
): Promise<PositionRow | undefined> {
  const row = { id: randomUUID(), ...moment, ...place, changedAt: tx.now };
  const [stored] = await tx.run(INSERTS[sameMoment], { row, vicinity: vicinityOf(place) });
  return stored;
}
