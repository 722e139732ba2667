import type { WatchChange } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { refuseContactNumber } from '../contacts/contacts.js';
import { WatchHealth } from '../watch-health/watch-health.js';
import type { Caller } from '../watches/membership.js';
import { updateWatch, Watches } from '../watches/watches.js';

/** Changes who wears a watch, and when its battery counts as low. */
@Injectable()
export class WatchDetails {
  constructor(
    private readonly watches: Watches,
    private readonly health: WatchHealth,
  ) {}

  change(caller: Caller, change: WatchChange): Promise<void> {
    return this.watches.change(caller, async (tx, watch) => {
      const {
        wearerName = watch.wearerName,
        phoneNumber = watch.phoneNumber,
        timeZone = watch.timeZone,
        homeAddress = watch.homeAddress,
        lowBatteryPct = watch.lowBatteryPct,
      } = change;
      if (phoneNumber !== watch.phoneNumber)
        await refuseContactNumber(tx.sql, watch.id, phoneNumber);
      const thresholdChanges = lowBatteryPct !== watch.lowBatteryPct;
      await updateWatch(tx, watch, {
        wearerName,
        phoneNumber,
        timeZone,
        homeAddress: homeAddress || null,
        lowBatteryPct,
      });
      if (thresholdChanges) await this.health.thresholdChanged(tx, watch);
    });
  }
}
