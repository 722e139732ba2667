import { HOUR, METRES_PER_DEGREE, metresPerDegreeEast } from '@family-sos/contract';
import { sql as raw, type Expression, type SqlBool } from 'kysely';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import type { Row } from '../../1-base/database/tables/index.js';
import type { Place } from '../../2-links/channels/look-ups.js';

/** An address is no more exact than this, however good the fix. */
const ADDRESS_ACCURACY_M = 50;

/** The places that are about as accurate as this one, and close enough to share its address. */
export function vicinityOf({ lat, lng, accuracyM }: Place) {
  const blur = Math.max(accuracyM, ADDRESS_ACCURACY_M);
  const degreesNorth = blur / 2 / METRES_PER_DEGREE;
  const degreesEast = blur / 2 / metresPerDegreeEast(lat);
  return {
    lat,
    lng,
    south: lat - degreesNorth,
    north: lat + degreesNorth,
    west: lng - degreesEast,
    east: lng + degreesEast,
    finestM: blur > 2 * ADDRESS_ACCURACY_M ? Math.ceil(blur / 2) : 0,
    coarsestM: 2 * blur,
  };
}

export type Vicinity = ReturnType<typeof vicinityOf>;

type Bounds = Record<keyof Vicinity, number | Expression<number>>;

function isIn({ south, north, west, east, finestM, coarsestM }: Bounds): Expression<SqlBool> {
  return raw<SqlBool>`lat between ${south} and ${north} and lng between ${west} and ${east}
    and "accuracyM" between ${finestM} and ${coarsestM}`;
}

/** The nearest address that was looked up for this watch, so that one place is asked for once. */
export function knownAddress(sql: Sql, watchId: string | Expression<string>, vicinity: Bounds) {
  return sql
    .selectFrom('addresses')
    .select('address')
    .where('watchId', '=', watchId)
    .where(isIn(vicinity))
    .orderBy(raw`abs(lat - ${vicinity.lat}) + abs(lng - ${vicinity.lng})`)
    .limit(1);
}

export async function keepAddress(tx: Tx, row: Row<'addresses'>): Promise<void> {
  const { watchId, recordedAt, lat, lng, accuracyM, address } = row;
  await tx.sql
    .insertInto('addresses')
    .values({ watchId, recordedAt, lat, lng, accuracyM, address })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Gives the address to a position, and to others at that place whose own look-up was missed. */
export async function giveAddress(tx: Tx, row: Row<'addresses'>): Promise<void> {
  await tx.sql
    .updateTable('positions')
    .set({ address: row.address, changedAt: tx.now })
    .where('watchId', '=', row.watchId)
    .where('recordedAt', '>', row.recordedAt - HOUR)
    .where('recordedAt', '<', row.recordedAt + HOUR)
    .where('address', 'is', null)
    .where(isIn(vicinityOf(row)))
    .execute();
}
