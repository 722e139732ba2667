import { METRES_PER_DEGREE, metresPerDegreeEast } from '@family-sos/contract';
import { sql as raw, type SqlBool } from 'kysely';
import type { Place, Scan } from '../channels/look-ups.js';
import type { Tx } from '../database/database.js';
import type { Query } from '../database/query.js';
import { KEPT_MS, type PositionRow } from './position-rows.js';
import {
  cellKeys,
  EARSHOT_M,
  placeByRouters,
  rangeM,
  SETTLED_MS,
  travels,
  type Router,
} from './router-evidence.js';

const GOOD_FIX_M = 50;

/**
 * Notes the routers that were heard beside a satellite fix, in one statement. A router keeps its
 * place until it is heard better, a day later or far away: if its place followed each fix, a
 * hotspot in the wearer's pocket would never be seen to move.
 */
export async function learnRouters(tx: Tx, fix: PositionRow, scan: Scan): Promise<void> {
  if (scan.accessPoints.length === 0 || fix.accuracyM > GOOD_FIX_M) return;
  const { watchId, recordedAt, lat, lng } = fix;
  const cells = cellKeys(scan.cells).join();
  const heard = { recordedAt, lat, lng, cells };
  const hasMoved = raw<SqlBool>`(abs(routers.lat - ${lat}) > ${EARSHOT_M / METRES_PER_DEGREE}
    or abs(routers.lng - ${lng}) > ${EARSHOT_M / metresPerDegreeEast(lat)})`;
  await tx.sql
    .insertInto('routers')
    .values(
      scan.accessPoints.map(({ mac, signalDbm }) => ({
        ...{ watchId, mac, hereSince: recordedAt, moves: 0, ...heard },
        accuracyM: fix.accuracyM + rangeM(signalDbm),
      })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['watchId', 'mac'])
        .doUpdateSet(eb => ({
          ...heard,
          accuracyM: eb.ref('excluded.accuracyM'),
          hereSince: raw`case when ${hasMoved} then ${recordedAt} else routers."hereSince" end`,
          moves: raw`routers.moves + case when ${hasMoved} then 1 else 0 end`,
        }))
        .where(eb =>
          eb.or([
            hasMoved,
            eb('routers.accuracyM', '>', eb.ref('excluded.accuracyM')),
            eb('routers.recordedAt', '<=', recordedAt - SETTLED_MS),
          ]),
        ),
    )
    .execute();
}

const ROUTERS: Query<{ watchId: string; macs: string[] }, Router> = ({ sql }, { watchId, macs }) =>
  sql.selectFrom('routers').selectAll().where('watchId', '=', watchId).where('mac', 'in', macs);

/** Returns the scan without the routers that are known to travel, and its place if that is sure. */
export async function recognise(
  tx: Tx,
  watchId: string,
  { accessPoints, cells }: Scan,
): Promise<{ scan: Scan; place: Place | null }> {
  if (accessPoints.length === 0) return { scan: { accessPoints, cells }, place: null };
  const stored = await tx.run(ROUTERS, { watchId, macs: accessPoints.map(({ mac }) => mac) });
  const known = stored.filter(router => router.recordedAt > tx.now - KEPT_MS);
  const travelling = new Set(known.filter(travels).map(({ mac }) => mac));
  const isFixed = ({ mac }: { mac: string }) => !travelling.has(mac);
  const scan = { accessPoints: accessPoints.filter(isFixed), cells };
  return { scan, place: placeByRouters(scan, known.filter(isFixed)) };
}
