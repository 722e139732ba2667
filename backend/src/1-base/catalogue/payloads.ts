/**
 * What jobs and signals carry. A job's payload is stored as JSON and may be run by the next release,
 * so a change to its shape needs a migration.
 */
import type { Role } from '@family-sos/contract';

export interface WatchRef {
  watchId: string;
}

export interface AlertRef extends WatchRef {
  alertId: string;
}

/** One text, call or email of an alert. */
export interface StepRef extends AlertRef {
  stepId: string;
}

export interface PushKey {
  id: string;
  sessionId: string;
}

export interface OwnNumber {
  userId: string;
  phone: string;
}

/** Commands that are sent at once or not at all, and never wait for an acknowledgement. */
export type InstantCommand = 'ring' | 'locate' | 'probe' | 'allow-fall-alarms';

export interface AccessPoint {
  /** Lower case, with colons. */
  mac: string;
  signalDbm: number;
}

export interface Cell {
  radio: 'gsm' | 'wcdma' | 'lte' | 'lte-or-wcdma';
  countryCode: number;
  networkCode: number;
  areaCode: number;
  cellId: number;
}

/** The routers and masts that a watch heard at one moment. */
export interface Scan {
  accessPoints: AccessPoint[];
  cells: Cell[];
}

/** A sighting that needs its address, and first its position if it has a `scan`. */
export interface LookUpRequest extends WatchRef {
  recordedAt: number;
  scan?: Scan;
}

/** What a report has left for the watch's health to look at. */
export interface HealthReview extends WatchRef {
  /** The report ended a long silence. */
  returned: boolean;
  /** It had a current battery reading. The stored one may be from before a night on the charger. */
  measured: boolean;
}

export type WarningKind =
  'low_battery' | 'offline' | 'plan_lapsed' | 'missed_alarm' | 'fall_off' | 'fall_pending';

/** A push that said that the wearer is unprotected, and who it was meant for. */
export interface PushedWarning extends WatchRef {
  kind: WarningKind;
  pushId: string;
  pushedAt: number;
  audience: { role?: Role; only?: string; except?: string };
}

/** A warning for one member. */
export interface OwnWarning extends Pick<PushedWarning, 'watchId' | 'kind' | 'pushId'> {
  userId: string;
  /** The text failed, and its words have been emailed while it is tried again. */
  isEmailed?: boolean;
}

/** Names one run of a test of somebody's phone. */
export interface TestRun {
  testeeId: string;
  startedAt: number;
}

export interface OwnTest extends TestRun {
  /** Any watch of the member's, since a push always belongs to one. */
  watchId: string;
  phone: string | null;
}

export interface TestCall extends TestRun, WatchRef {
  /** The member who asked for the test. */
  askerId: string;
  phone: string;
  speech: string;
}

export interface TestText extends TestCall {
  text: string;
}
