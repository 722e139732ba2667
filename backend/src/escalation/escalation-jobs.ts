import { MINUTE } from '@family-sos/contract';
import { refTo, untilResponse, type AlertRef } from '../alerts/alert-jobs.js';
import type { AlertRow } from '../alerts/alert-rows.js';
import type { Tx } from '../database/database.js';
import type { JobKind } from '../jobs/job-kind.js';
import type { Jobs } from '../jobs/jobs.js';

export const REMINDER_MS = 5 * MINUTE;

/** After these tries, the next reminder takes over. */
export const SEND_TEXT: JobKind<AlertRef & { stepId: string }> = {
  name: 'send-text',
  lane: 'sms',
  maxTries: 5,
};
export const CALL_NEXT: JobKind<AlertRef> = { name: 'call-next-contact', lane: 'voice' };
export const REMIND_FAMILY: JobKind<AlertRef> = { name: 'remind-family', lane: 'deadlines' };

/** An alert has one chain of calls and one of reminders. This starts a chain unless it runs. */
export function keepGoing(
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
