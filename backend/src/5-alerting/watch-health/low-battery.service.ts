import { NEEDS_CHARGING } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { hasLowBattery, isOnline } from '../../3-people/watch-records/presence.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { HealthAlerts, isArmed } from './health-alerts.service.js';

/** A reading wavers by a few points, so only this much above the threshold counts as a charge. */
const CHARGED_MARGIN_PCT = 10;

const hasCharged = ({ batteryPct, lowBatteryPct, lowBatteryAlertedAt }: WatchRow): boolean =>
  lowBatteryAlertedAt !== null && (batteryPct ?? 0) >= lowBatteryPct + CHARGED_MARGIN_PCT;

/** The last reading of a watch that is offline says nothing about its battery now. */
const hasRunLow = (watch: WatchRow, now: number): boolean =>
  isArmed(watch, 'low_battery') && hasLowBattery(watch) && isOnline(watch, now);

/** One alert for each discharge, by the family's threshold and not by the watch's own warning. */
@Injectable()
export class LowBattery {
  constructor(private readonly alerts: HealthAlerts) {}

  needsReview(watch: WatchRow, now: number): boolean {
    return hasRunLow(watch, now) || hasCharged(watch);
  }

  async review(tx: Tx, watch: WatchRow): Promise<void> {
    if (hasRunLow(watch, tx.now)) {
      await this.alerts.open(tx, watch, 'low_battery', {
        cause: `The battery is down to ${watch.batteryPct}%`,
        advice: `${NEEDS_CHARGING}.`,
      });
    } else if (hasCharged(watch)) {
      const cause = `The battery has charged to ${watch.batteryPct}%`;
      await this.alerts.clear(tx, watch, 'low_battery', { cause });
    }
  }

  /** A family that moves the threshold below the reading wants to hear when it is reached. */
  thresholdChanged(tx: Tx, watch: WatchRow): Promise<void> {
    if (watch.lowBatteryAlertedAt === null || hasLowBattery(watch)) return this.review(tx, watch);
    const cause = `The low-battery level was changed to ${watch.lowBatteryPct}%`;
    return this.alerts.clear(tx, watch, 'low_battery', { cause });
  }
}
