import type { JobKind } from '../../1-base/jobs/job-kind.js';

export interface AlertRef {
  watchId: string;
  alertId: string;
}

/** Escalation handles these two, which an emergency schedules when it opens or opens again. */
export const ESCALATE: JobKind<AlertRef> = { name: 'escalate', lane: 'deadlines' };

/** Begins waking the family, with those who have confirmed no push made from `since` on. */
export const CHECK_RECEIPTS: JobKind<AlertRef & { since: number }> = {
  name: 'check-receipts',
  lane: 'deadlines',
};

export const refTo = (alert: { id: string; watchId: string }): AlertRef => ({
  watchId: alert.watchId,
  alertId: alert.id,
});

/** Jobs that last until the alert is claimed, handed back, opened again or resolved. */
export const untilResponse = (alertId: string): string => `${alertId}/response`;

/** Jobs that last until the alert is resolved. */
export const untilResolved = (alertId: string): string => alertId;
