import { MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import type { JobKind } from '../jobs/job-kind.js';
import { Jobs } from '../jobs/jobs.js';
import { WatchCommands } from '../watches/watch-commands.js';
import { Watches } from '../watches/watches.js';
import { refTo, untilResolved, type AlertRef } from './alert-jobs.js';
import { readAlert, type AlertRow } from './alert-rows.js';

/** One request makes the watch report for about this long. */
const BURST_MS = 3 * MINUTE;
/** After this, its battery matters more. */
const TRACKING_MS = 30 * MINUTE;

const LOCATE: JobKind<AlertRef> = { name: 'locate', lane: 'routine' };

/** Keeps a watch reporting its position during an emergency. */
@Injectable()
export class LiveTracking {
  constructor(
    private readonly jobs: Jobs,
    commands: WatchCommands,
    watches: Watches,
  ) {
    watches.onDue(LOCATE, async (tx, watch, { alertId }) => {
      const alert = await readAlert(tx.sql, alertId);
      if (tx.now >= alert.lastAlarmAt + TRACKING_MS) return;
      commands.sendNow(tx, watch.imei, 'locate');
      await this.begin(tx, alert, tx.now + BURST_MS);
    });
  }

  begin(tx: Tx, alert: AlertRow, dueAt = tx.now): Promise<void> {
    const timing = { dueAt, scope: untilResolved(alert.id), key: alert.id };
    return this.jobs.schedule(tx, LOCATE, refTo(alert), timing);
  }
}
