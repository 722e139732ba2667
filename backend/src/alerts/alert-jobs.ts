import type { JobKind } from '../jobs/job-kind.js';

export interface AlertRef {
  watchId: string;
  alertId: string;
}

/** Escalation handles these two. Alerts starts it by scheduling them, and stops it by a cancel. */
export const ESCALATE: JobKind<AlertRef> = { name: 'escalate', lane: 'deadlines' };
export const ESCALATE_AGAIN: JobKind<AlertRef> = { name: 'escalate-again', lane: 'deadlines' };

export const refTo = (alert: { id: string; watchId: string }): AlertRef => ({
  watchId: alert.watchId,
  alertId: alert.id,
});

/** Jobs that last until the alert is claimed, handed back, opened again or resolved. */
export const untilResponse = (alertId: string): string => `${alertId}/response`;

/** Jobs that last until the alert is resolved. */
export const untilResolved = (alertId: string): string => alertId;
