import type { AlertRef } from '../../1-base/catalogue/payloads.js';

export const refTo = (alert: { id: string; watchId: string }): AlertRef => ({
  watchId: alert.watchId,
  alertId: alert.id,
});

/** Jobs that last until the alert is claimed, handed back, opened again or resolved. */
export const untilResponse = (alertId: string): string => `${alertId}/response`;

/** Jobs that last until the alert is resolved. */
export const untilResolved = (alertId: string): string => alertId;
