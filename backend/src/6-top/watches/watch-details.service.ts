import type { WatchChange } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { updateWatch, WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { refuseContactNumber } from '../../4-features/contacts/contacts.service.js';
import { WatchHealth } from '../../5-alerting/watch-health/watch-health.service.js';

/** Changes who wears a watch, and when its battery counts as low. */
@Injectable()
export class WatchDetails {
  constructor(
    private readonly watches: WatchRecords,
    private readonly health: WatchHealth,
  ) {}

  change(caller: Caller, change: WatchChange): Promise<void> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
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
