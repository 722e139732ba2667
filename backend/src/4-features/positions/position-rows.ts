import { randomUUID } from 'node:crypto';
import { DAY, HISTORY_DAYS, type Position, type PositionSource } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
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

const insert = (replaces: boolean) =>
  PreparedQuery.of<Omit<PositionRow, 'address'> & Vicinity, PositionRow>(({ sql, value }) => {
    const point = { lat: value('lat'), lng: value('lng') };
    const place = {
      ...point,
      accuracyM: value('accuracyM'),
      source: value('source'),
      changedAt: value('changedAt'),
    };
    const address = knownAddress(sql, value('watchId'), {
      ...point,
      south: value('south'),
      north: value('north'),
      west: value('west'),
      east: value('east'),
      finestM: value('finestM'),
      coarsestM: value('coarsestM'),
    });
    return sql
      .insertInto('positions')
      .values({
        id: value('id'),
        watchId: value('watchId'),
        recordedAt: value('recordedAt'),
        ...place,
        address,
      })
      .onConflict(conflict => {
        const sameMoment = conflict.columns(['watchId', 'recordedAt']);
        if (!replaces) return sameMoment.doNothing();
        return sameMoment.doUpdateSet(eb => ({ ...place, address: eb.ref('excluded.address') }));
      })
      .returningAll();
  });

const INSERTS = { keep: insert(false), replace: insert(true) };

/** Stores a position with the address of its place, if that is known, in one statement. */
export async function storePosition(
  tx: Tx,
  moment: Pick<PositionRow, 'watchId' | 'recordedAt'>,
  place: SourcedPlace,
  sameMoment: keyof typeof INSERTS,
): Promise<PositionRow | undefined> {
  const row = { id: randomUUID(), ...moment, ...place, changedAt: tx.now };
  const [stored] = await tx.run(INSERTS[sameMoment], { ...row, ...vicinityOf(place) });
  return stored;
}
