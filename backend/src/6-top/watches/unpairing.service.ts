import { Injectable } from '@nestjs/common';
import { USER_CHANGED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { deletePushes } from '../../3-people/notifications/push-rows.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { deleteWatch, registerAgain } from '../../3-people/watch-records/watch-removal.js';
import { readFallScale, storeFallScale } from '../../4-features/fall-sensitivity/scale.js';
import { clearPhoneBook } from '../../4-features/phone-book/slots.js';
import { Erasure } from '../../4-features/positions/erasure.service.js';
import { findUnresolved } from '../../5-alerting/alerts/alert-rows.js';

@Injectable()
export class Unpairing {
  constructor(
    private readonly watches: WatchRecords,
    private readonly notifier: Notifier,
    private readonly erasure: Erasure,
    private readonly jobs: Jobs,
  ) {}

  unpair(caller: Caller): Promise<void> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      if (await findUnresolved(tx, watch.id, 'emergency')) {
        const message = `${watch.wearerName} has an unresolved emergency. Resolve it, then unpair.`;
        throw new Refusal('emergency_unresolved', message);
      }
      await this.tellFamily(tx, watch, caller.userId);
      await clearPhoneBook(tx, watch);
      await this.startAfresh(tx, watch);
      await this.erasure.erase(tx, watch.id);
    });
  }

  /** Deletes the watch with all that hangs on it, and registers the hardware under a new id. */
  private async startAfresh(tx: Tx, watch: WatchRow): Promise<void> {
    const scale = await readFallScale(tx, watch.id);
    await deleteWatch(tx, watch);
    await this.jobs.deleteAllAbout(tx, watch.id);
    const newId = await registerAgain(tx, watch);
    if (scale !== undefined) await storeFallScale(tx, newId, scale);
  }

  /** This push takes the place of all earlier ones, and is forgotten when it expires. */
  private async tellFamily(tx: Tx, watch: WatchRow, ownerId: string): Promise<void> {
    const members = await tx.sql
      .selectFrom('memberships')
      .select('userId')
      .where('watchId', '=', watch.id)
      .execute();
    const owner = await nameOf(tx.sql, ownerId);
    await deletePushes(tx, { watchId: watch.id });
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
