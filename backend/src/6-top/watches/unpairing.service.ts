import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { USER_CHANGED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { clearPhoneBook } from '../../4-features/phone-book/slots.js';
import { Erasure } from '../../4-features/positions/erasure.service.js';
import { findUnresolved } from '../../5-alerting/alerts/alert-rows.js';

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

/** Deletes the watch's row with all that hangs on it, and registers the hardware under a new id. */
async function startAfresh({ sql, now }: Tx, watch: WatchRow): Promise<void> {
  // A watch may state its scale of fall levels only when it connects.
  const fall = await sql
    .selectFrom('fallSettings')
    .select('scale')
    .where('watchId', '=', watch.id)
    .executeTakeFirst();
  await sql.deleteFrom('watches').where('id', '=', watch.id).execute();
  await sql.deleteFrom('jobs').where('payload', 'like', `%${watch.id}%`).execute();

  const watchId = randomUUID();
  await sql
    .insertInto('watches')
    .values({ id: watchId, unpairedAt: now, ...hardwareOf(watch) })
    .execute();
  if (fall) {
    await sql
      .insertInto('fallSettings')
      .values({ watchId, ...fall })
      .execute();
  }
}

@Injectable()
export class Unpairing {
  constructor(
    private readonly watches: WatchRecords,
    private readonly notifier: Notifier,
    private readonly erasure: Erasure,
  ) {}

  unpair(caller: Caller): Promise<void> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      if (await findUnresolved(tx, watch.id, 'emergency')) {
        const message = `${watch.wearerName} has an unresolved emergency. Resolve it, then unpair.`;
        throw new Refusal('emergency_unresolved', message);
      }
      await this.tellFamily(tx, watch, caller.userId);
      await clearPhoneBook(tx, watch);
      await startAfresh(tx, watch);
      await this.erasure.erase(tx, watch.id);
    });
  }

  /** This push takes the place of all earlier ones, and is forgotten when it expires. */
  private async tellFamily(tx: Tx, watch: WatchRow, ownerId: string): Promise<void> {
    const members = await tx.sql
      .selectFrom('memberships')
      .select('userId')
      .where('watchId', '=', watch.id)
      .execute();
    const owner = await nameOf(tx.sql, ownerId);
    await tx.sql.deleteFrom('pushes').where('watchId', '=', watch.id).execute();
    await this.notifier.tell(
      tx,
      {
        watchId: watch.id,
        subject: 'unpaired',
        title: `${owner} unpaired ${watch.wearerName}'s watch`,
        body: 'Its SOS and fall alerts no longer reach anyone.',
        opens: 'watch-list',
      },
      { except: ownerId },
    );
    for (const { userId } of members) tx.signal(USER_CHANGED, userId);
  }
}
