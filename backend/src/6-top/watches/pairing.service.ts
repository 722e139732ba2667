import type { Label, PairingRequest } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { hashSecret } from '../../3-people/sign-in/secrets.js';
import { addMembership, roleOf } from '../../3-people/watch-records/membership.js';
import {
  lockWatch,
  updateWatch,
  type WatchRow,
} from '../../3-people/watch-records/watch-records.service.js';
import { FallSettings } from '../../4-features/fall-sensitivity/fall-settings.service.js';
import { WatchHealth } from '../../5-alerting/watch-health/watch-health.service.js';

/** An unknown IMEI and a wrong code get the same refusal. */
async function lockPairable(
  tx: Tx,
  userId: string,
  { imei, pairingCode }: Label,
): Promise<WatchRow> {
  const watch = await lockWatch(tx, 'imei', imei);
  if (watch?.pairingCodeHash !== hashSecret(imei, pairingCode)) {
    const message = 'That IMEI and pairing code do not match a watch. Check both on its label.';
    throw new Refusal('wrong_code', message, 'pairingCode');
  }
  if (watch.pairedAt !== null) {
    throw new Refusal(
      'already_paired',
      (await roleOf(tx.sql, watch.id, userId))
        ? `This is ${watch.wearerName}'s watch, which is already in your list.`
        : 'This watch is already paired. Ask its owner for an invite.',
    );
  }
  if (watch.planStatus !== 'active') {
    throw new Refusal('plan_lapsed', 'This watch has no active service plan. Renew it, then pair.');
  }
  return watch;
}

@Injectable()
export class Pairing {
  constructor(
    private readonly database: Database,
    private readonly fallSettings: FallSettings,
    private readonly health: WatchHealth,
  ) {}

  /** Refuses a label as pairing would, so that nobody fills in a form for nothing. */
  async check(userId: string, label: Label): Promise<void> {
    await this.database.transaction(tx => lockPairable(tx, userId, label));
  }

  /** Makes the user the watch's first owner, and returns its id. */
  pair(userId: string, { imei, pairingCode, ...wearer }: PairingRequest): Promise<string> {
    return this.database.transaction(async tx => {
      const watch = await lockPairable(tx, userId, { imei, pairingCode });
      const homeAddress = wearer.homeAddress || null;
      await updateWatch(tx, watch, { ...wearer, homeAddress, pairedAt: tx.now });
      await addMembership(tx, { watchId: watch.id, userId }, 'owner');
      await this.fallSettings.startPairing(tx, watch, userId);
      await this.health.paired(tx, watch);
      tx.signal(WATCH_CHANGED, watch.id);
      return watch.id;
    });
  }
}
