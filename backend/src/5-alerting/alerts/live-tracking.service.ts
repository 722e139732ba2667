import { MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { LOCATE } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs, planJob, type Planned } from '../../1-base/jobs/jobs.service.js';
import { WatchCommands } from '../../3-people/watch-records/watch-commands.service.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { refTo, untilResolved } from './alert-jobs.js';
import { findUnresolved, readAlert, type AlertRow } from './alert-rows.js';

/** One request makes the watch report for about this long. */
const BURST_MS = 3 * MINUTE;
/** After this, its battery matters more. */
const TRACKING_MS = 30 * MINUTE;

/** The next request for positions. It replaces any that waits. */
export const trackingOf = (alert: AlertRow, dueAt: number): Planned =>
  planJob(LOCATE, refTo(alert), { dueAt, scope: untilResolved(alert.id), key: alert.id });

/** Keeps a watch reporting its position during an emergency. */
@Injectable()
export class LiveTracking {
  constructor(
    private readonly jobs: Jobs,
    commands: WatchCommands,
    watches: WatchRecords,
  ) {
    watches.onDue(LOCATE, async (tx, watch, { alertId }) => {
      const alert = await readAlert(tx.sql, alertId);
      if (tx.now >= alert.lastAlarmAt + TRACKING_MS) return;
      commands.sendNow(tx, watch.imei, 'locate');
      await jobs.scheduleAll(tx, [trackingOf(alert, tx.now + BURST_MS)]);
    });
  }

  /** A watch that was away has missed the last request, or forgotten it. */
  async watchReturned(tx: Tx, watch: WatchRow): Promise<void> {
    const alert = await findUnresolved(tx, watch.id, 'emergency');
    if (alert) await this.jobs.scheduleAll(tx, [trackingOf(alert, tx.now)]);
  }
}
