import { Injectable } from '@nestjs/common';
import { REVIEW_HEALTH } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import type { WatchReport } from '../../2-links/watch-link/report.js';
import {
  updateWatch,
  WatchRecords,
  type WatchRow,
} from '../../3-people/watch-records/watch-records.service.js';
import { LowBattery } from './low-battery.service.js';
import { Offline } from './offline.service.js';
import { SilenceCheck } from './silence-check.service.js';

/** Where the other features tell of what may open or clear a battery or offline alert. */
@Injectable()
export class WatchHealth {
  constructor(
    private readonly jobs: Jobs,
    private readonly battery: LowBattery,
    private readonly offline: Offline,
    private readonly silenceCheck: SilenceCheck,
    watches: WatchRecords,
  ) {
    watches.onDue(REVIEW_HEALTH, async (tx, watch, { returned, measured }) => {
      if (returned) await silenceCheck.schedule(tx, watch.awaitedSince ?? tx.now);
      await this.review(tx, watch, measured);
    });
  }

  /** Follows each report of a paired watch. `before` is its row as it was until that report. */
  async reported(tx: Tx, watch: WatchRow, before: WatchRow, report: WatchReport): Promise<void> {
    const hasSwitched = (before.poweredOffAt === null) !== (watch.poweredOffAt === null);
    if (hasSwitched && watch.powerCyclingSince !== null) await this.offline.cycled(tx, watch);
    const returned = before.awaitedSince === null;
    const measured = report.batteryPct !== null && !report.sighting?.buffered;
    const isNews =
      returned ||
      this.offline.needsReview(watch, tx.now) ||
      (measured && this.battery.needsReview(watch, tx.now));
    if (!isNews) return;
    // An emergency's commit does not wait for battery and offline alerts.
    if (report.emergencies.length > 0) {
      await this.jobs.schedule(tx, REVIEW_HEALTH, { watchId: watch.id, returned, measured });
      return;
    }
    // The next report makes up for a review that fails, but would not schedule the silence check.
    if (returned) await this.silenceCheck.schedule(tx);
    await tx.optional(() => this.review(tx, watch, measured));
  }

  async paired(tx: Tx, watch: WatchRow): Promise<void> {
    await updateWatch(tx, watch, { awaitedSince: tx.now });
    await this.silenceCheck.schedule(tx);
    await this.battery.review(tx, watch);
  }

  thresholdChanged(tx: Tx, watch: WatchRow): Promise<void> {
    return this.battery.thresholdChanged(tx, watch);
  }

  /** Raises what is still wrong, of all that the lapse kept from the family. */
  async planRenewed(tx: Tx, watch: WatchRow): Promise<void> {
    await this.review(tx, watch, true);
    await this.offline.follow(tx, [watch.id]);
  }

  private async review(tx: Tx, watch: WatchRow, measured: boolean): Promise<void> {
    await this.offline.review(tx, watch);
    if (measured) await this.battery.review(tx, watch);
  }
}
