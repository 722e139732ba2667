import { MINUTE } from '@family-sos/contract';
import type { JobKind } from '../../1-base/catalogue/job-kinds.js';
import type { AlertRef } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Jobs } from '../../1-base/jobs/jobs.service.js';
import { refTo, untilResponse } from '../alerts/alert-jobs.js';
import type { AlertRow } from '../alerts/alert-rows.js';

export const REMINDER_MS = 5 * MINUTE;

/** One member's texts, calls and emails, which end with a response or when that member leaves. */
export const untilMemberStops = (alertId: string, userId: string): string =>
  `${alertId}/member/${userId}`;

/** An alert has one chain of calls and one of reminders. This starts a chain unless it runs. */
export function startChain(
  jobs: Jobs,
  tx: Tx,
  kind: JobKind<AlertRef>,
  alert: AlertRow,
  afterMs: number,
): Promise<void> {
  return jobs.schedule(tx, kind, refTo(alert), {
    dueAt: tx.now + afterMs,
    scope: untilResponse(alert.id),
    key: alert.id,
    keepExisting: true,
  });
}
