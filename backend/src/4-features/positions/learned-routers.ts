import { METRES_PER_DEGREE, metresPerDegreeEast } from '@family-sos/contract';
import { sql as raw, type SqlBool } from 'kysely';
import type { Scan } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
import type { Place } from '../../2-links/channels/look-ups.js';
import { KEPT_MS, type PositionRow } from './position-rows.js';
import {
  cellKeys,
  EARSHOT_M,
  placeByRouters,
  rangeM,
  SETTLED_MS,
  travels,
} from './router-evidence.js';

const GOOD_FIX_M = 50;

/**
 * A router keeps its place until it is heard better, a day later or far away: if its place followed
 * each fix, a hotspot in the wearer's pocket would never be seen to move.
 */
const LEARN = PreparedQuery.insert<'routers', { earshotEast: number }>(
  'routers',
  (insert, value) => {
    const hasMoved = raw<SqlBool>`(abs(routers.lat - excluded.lat) > ${EARSHOT_M / METRES_PER_DEGREE}
    or abs(routers.lng - excluded.lng) > ${value('earshotEast')})`;
    return insert.onConflict(conflict =>
      conflict
        .columns(['watchId', 'mac'])
        .doUpdateSet(({ ref }) => ({
          recordedAt: ref('excluded.recordedAt'),
          lat: ref('excluded.lat'),
          lng: ref('excluded.lng'),
          cells: ref('excluded.cells'),
          accuracyM: ref('excluded.accuracyM'),
          hereSince: raw`case when ${hasMoved} then excluded."hereSince" else routers."hereSince" end`,
          moves: raw`routers.moves + case when ${hasMoved} then 1 else 0 end`,
        }))
        .where(eb =>
          eb.or([
            hasMoved,
            eb('routers.accuracyM', '>', eb.ref('excluded.accuracyM')),
            eb('routers.recordedAt', '<=', eb('excluded.recordedAt', '-', SETTLED_MS)),
          ]),
        ),
    );
  },
);

/** Notes the routers that were heard beside a satellite fix. */
export async function learnRouters(tx: Tx, fix: PositionRow, scan: Scan): Promise<void> {
  if (scan.accessPoints.length === 0 || fix.accuracyM > GOOD_FIX_M) return;
  const { watchId, recordedAt, lat, lng } = fix;
  const cells = cellKeys(scan.cells).join();
  const here = { watchId, recordedAt, lat, lng, cells, hereSince: recordedAt, moves: 0 };
  const heard = scan.accessPoints.map(({ mac, signalDbm }) => ({
    mac,
    accuracyM: fix.accuracyM + rangeM(signalDbm),
    ...here,
  }));
  await tx.run(LEARN, { rows: heard, earshotEast: EARSHOT_M / metresPerDegreeEast(lat) });
}

/** Returns the scan without the routers that are known to travel, and its place if that is sure. */
export async function recognise(
  tx: Tx,
  watchId: string,
  { accessPoints, cells }: Scan,
): Promise<{ scan: Scan; place: Place | null }> {
  if (accessPoints.length === 0) return { scan: { accessPoints, cells }, place: null };
  const stored = await tx.sql
    .selectFrom('routers')
    .selectAll()
    .where('watchId', '=', watchId)
    .where(
      'mac',
      'in',
      accessPoints.map(({ mac }) => mac),
    )
    .execute();
  const known = stored.filter(router => router.recordedAt > tx.now - KEPT_MS);
  const travelling = new Set(known.filter(travels).map(({ mac }) => mac));
  const isFixed = ({ mac }: { mac: string }) => !travelling.has(mac);
  const scan = { accessPoints: accessPoints.filter(isFixed), cells };
  return { scan, place: placeByRouters(scan, known.filter(isFixed)) };
}
