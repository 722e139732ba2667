import type { Alert, AlertType } from './alerts.js';
import type { FallLevel, FallStatus } from './fall-sensitivity.js';
import type { Role } from './family.js';
import type { Instant } from './time.js';

export const PLAN_STATUSES = ['active', 'lapsed'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const LOW_BATTERY_PCT = { min: 10, max: 30, usual: 20 } as const;

export interface Watch {
  id: string;
  imei: string;
  wearerName: string;
  /** A path on the server that needs the bearer token. It changes when the photo does. */
  wearerPhotoUrl: string | null;
  phoneNumber: string;
  /** The wearer's IANA time zone. */
  timeZone: string;
  planStatus: PlanStatus;
  /** The level that was asked for. The watch holds it only when `fallStatus` is confirmed. */
  fallSensitivity: FallLevel;
  fallStatus: FallStatus;
  lowBatteryPct: number;
  batteryPct: number | null;
  online: boolean;
  lastSeenAt: Instant | null;
  /** The caller's role in this family. */
  role: Role;
  contactCount: number;
  /** Unresolved alerts, with the emergency first if there is one. */
  openAlerts: Alert[];
}

/** `POST watches` */
export interface PairingRequest {
  imei: string;
  pairingCode: string;
  wearerName: string;
  phoneNumber: string;
  timeZone: string;
}

/** A line of `GET watches/:id/events`, which lists the newest first. */
export interface WatchEvent {
  id: string;
  at: Instant;
  kind: AlertType | 'missed_alarm';
  text: string;
  /** The alert that the line opens, if it has one. */
  alertId: string | null;
}
