import { MINUTE } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import type { JobKind } from '../../1-base/jobs/job-kind.js';
import type { Jobs } from '../../1-base/jobs/jobs.service.js';
import { refTo, untilResponse, type AlertRef } from '../alerts/alert-jobs.js';
import type { AlertRow } from '../alerts/alert-rows.js';

export const REMINDER_MS = 5 * MINUTE;

export type StepRef = AlertRef & { stepId: string };

export const SEND_TEXT: JobKind<StepRef> = { name: 'send-text', lane: 'sms' };
export const SEND_EMAIL: JobKind<StepRef> = { name: 'email-member', lane: 'mail' };
export const CALL_MEMBER: JobKind<StepRef> = { name: 'call-member', lane: 'voice' };
export const CALL_NEXT: JobKind<AlertRef> = {
  name: 'call-next-contact',
  lane: 'voice',
  goesFirst: true,
};

export const WAKE_EVERYONE: JobKind<AlertRef & { since: number }> = {
  name: 'wake-everyone',
  lane: 'deadlines',
};
export const ESCALATE_AGAIN: JobKind<AlertRef> = { name: 'escalate-again', lane: 'deadlines' };
export const REMIND_FAMILY: JobKind<AlertRef> = { name: 'remind-family', lane: 'deadlines' };

/** One member's texts, calls and emails, which end with a response or when that member leaves. */
export const untilMemberStops = (alertId: string, userId: string): string =>
  `${alertId}/member/${userId}`;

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
