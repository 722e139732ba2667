import type { JobKind } from '../jobs/job-kind.js';

export interface AlertRef {
  watchId: string;
  alertId: string;
}

/** Escalation handles these two. Alerts starts it by scheduling them, and stops it by a cancel. */
export const ESCALATE: JobKind<AlertRef> = { name: 'escalate', lane: 'deadlines' };
export const ESCALATE_AGAIN: JobKind<AlertRef> = { name: 'escalate-again', lane: 'deadlines' };

/** Texts the members whose phones have confirmed none of the alert's pushes made from `since` on. */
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

/** The job that sends one backup text. */
export const untilTextStops = (textId: string): string => `${textId}/text`;
