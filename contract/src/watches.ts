import type { Alert, AlertType } from './alerts.js';
import type { FallDetection, FallLevel, FallStatus } from './fall-sensitivity.js';
import type { Role } from './family.js';
import type { Label } from './label.js';
import type { Instant } from './time.js';

export const PLAN_STATUSES = ['active', 'lapsed'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const LOW_BATTERY_PCT = { min: 10, max: 30, usual: 20 } as const;

export const MAX_PHOTO_BYTES = 5_000_000;

/** @contentMediaType image/jpeg */
export type Jpeg = Uint8Array;

/**
 * The bytes of a JPEG, PNG or WebP.
 * @contentMediaType image/*
 */
export type PhotoUpload = Uint8Array;

export interface Watch {
  id: string;
  imei: string;
  wearerName: string;
  /** A path on the server that needs the bearer token. It changes when the photo does. */
  wearerPhotoUrl: string | null;
  phoneNumber: string;
  /** The wearer's IANA time zone. */
  timeZone: string;
  /** Given to those who help when the watch has no fresh position. */
  homeAddress: string | null;
  planStatus: PlanStatus;
  /** The level that was asked for. The watch holds it only when `fallStatus` is confirmed. */
  fallSensitivity: FallLevel;
  fallStatus: FallStatus;
  fallDetection: FallDetection;
  /** The family is warned when the battery falls this low. A whole number from 10 to 30. */
  lowBatteryPct: number;
  batteryPct: number | null;
  /** It was heard in the last 15 minutes, and has not said that it is switching off. */
  online: boolean;
  /** It is online and has a connection open, so a command would reach it now. */
  connected: boolean;
  lastSeenAt: Instant | null;
  /** The caller's role in this family. */
  role: Role;
  contactCount: number;
  /** Unresolved alerts, with the emergency first if there is one. */
  openAlerts: Alert[];
  /** The newest alarm that a lapsed plan kept from the family: for a week, or a day once renewed. */
  missedAlarm: Pick<WatchEvent, 'at' | 'text'> | null;
}

export type Wearer = Pick<Watch, 'wearerName' | 'phoneNumber' | 'timeZone'>;

/** Null or empty is no address. */
type HomeAddress = Partial<Pick<Watch, 'homeAddress'>>;

export type PairingRequest = Label & Wearer & HomeAddress;

export type WatchChange = Partial<Wearer & HomeAddress & Pick<Watch, 'lowBatteryPct'>>;

export interface WatchEvent {
  id: string;
  at: Instant;
  kind: AlertType | 'missed_alarm' | 'downtime' | 'fall_detection';
  text: string;
  /** The alert that the line opens, if it has one. */
  alertId: string | null;
}
