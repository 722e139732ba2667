import { randomUUID } from 'node:crypto';
import type { Tx } from '../../1-base/database/database.js';
import type { WatchRow } from './watch-records.service.js';

/** All that outlives a pairing. A column that is not named here goes back to its default. */
function hardwareOf(watch: WatchRow) {
  return {
    imei: watch.imei,
    shortId: watch.shortId,
    pairingCodeHash: watch.pairingCodeHash,
    planStatus: watch.planStatus,
    batteryPct: watch.batteryPct,
    lastSeenAt: watch.lastSeenAt,
    poweredOffAt: watch.poweredOffAt,
    connectionId: watch.connectionId,
    connectionWorkerId: watch.connectionWorkerId,
    flags: watch.flags,
    flagsAt: watch.flagsAt,
    clock: watch.clock,
    commandPrefix: watch.commandPrefix,
  };
}

/** Deletes a locked watch's row, with all that hangs on it. */
export async function deleteWatch({ sql }: Tx, watch: WatchRow): Promise<void> {
  await sql.deleteFrom('watches').where('id', '=', watch.id).execute();
}

/** Registers a deleted watch's hardware again, unpaired, and returns its new id. */
export async function registerAgain({ sql, now }: Tx, watch: WatchRow): Promise<string> {
  const id = randomUUID();
  await sql
    .insertInto('watches')
    .values({ id, unpairedAt: now, ...hardwareOf(watch) })
    .execute();
  return id;
}
