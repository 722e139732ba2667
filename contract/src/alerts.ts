import type { EmergencyContact } from './contacts.js';
import type { FallLevel, FallOutcome } from './fall-sensitivity.js';
import type { Position } from './positions.js';
import type { Instant } from './time.js';

export type EmergencyType = 'sos' | 'fall';
export type AlertType = EmergencyType | 'low_battery' | 'offline';
export type AlertState = 'open' | 'claimed' | 'escalating' | 'resolved';

export function isEmergency(type: AlertType): type is EmergencyType {
  return type === 'sos' || type === 'fall';
}

/** One press of SOS, or one fall. */
export interface Alarm {
  type: EmergencyType;
  /** Earlier than `heardAt` if the watch held it. That time rests on the watch's clock. */
  raisedAt: Instant;
  /** When it reached the server. */
  heardAt: Instant;
}

export interface Alert {
  id: string;
  watchId: string;
  type: AlertType;
  state: AlertState;
  /** When the server first heard of it. */
  startedAt: Instant;
  /** When the watch raised it. Earlier than `startedAt` if the watch was out of coverage. */
  raisedAt: Instant;
  lastAlarmAt: Instant;
  /** The latest alarm of each kind, the later one first. Empty unless it is an emergency. */
  alarms: Alarm[];
  /** When the contacts are texted and called. Null unless it is an open emergency. */
  escalatesAt: Instant | null;
  claimedBy: string | null;
  claimedAt: Instant | null;
  claimerName: string | null;
  /** Null on a resolved alert when it cleared itself. */
  resolvedBy: string | null;
  resolvedAt: Instant | null;
  resolverName: string | null;
  positionId: string | null;
  /** For a fall: the level that the watch was known to hold, or null if that was not known. */
  fallLevel: FallLevel | null;
  fallOutcome: FallOutcome | null;
  /** Set while every alarm of the alert belongs to this person's fall test. */
  fallTesterId: string | null;
  fallTesterName: string | null;
}

export type StepKind = 'sms' | 'call';
export type StepStatus = 'pending' | 'sent' | 'answered' | 'no_answer' | 'failed';

/** What more is known about a step's status. */
export type StepNote =
  | 'queued'
  | 'delivered'
  | 'undeliverable'
  | 'ringing'
  | 'cancelled'
  | 'cut_short'
  | 'channel_error'
  | 'channel_off';

export interface EscalationStep {
  id: string;
  alertId: string;
  contactId: string;
  contactName: string;
  contactPhone: string;
  kind: StepKind;
  status: StepStatus;
  note: StepNote | null;
  at: Instant;
}

/**
 * How an escalation's texts and calls stand. `none`: there are no contacts. `texted_only`: a text
 * went out, and every call failed on our side. `unreachable`: every text failed as well. Failed
 * texts and calls are still being tried again.
 */
export type ContactsOutcome =
  | { state: 'none' | 'trying' | 'no_answer' | 'texted_only' | 'unreachable' }
  | { state: 'answered'; contactName: string; at: Instant };

export type TimelineKind =
  'alarm' | 'push' | 'claim' | 'escalation' | 'sms' | 'call' | 'email' | 'reminder' | 'resolve';

export interface TimelineLine {
  id: string;
  at: Instant;
  kind: TimelineKind;
  tone: 'neutral' | 'good' | 'waiting' | 'bad';
  text: string;
  detail: string | null;
}

export interface AlertPage {
  /** The id of the last alert of the page before. */
  before?: string;
}

export interface AlertDetail extends Alert {
  wearerName: string;
  watchPhoneNumber: string;
  timeZone: string;
  /** The newest position while unresolved, and the last one known at the resolve afterwards. */
  position: Position | null;
  contacts: EmergencyContact[];
  /** Oldest first. */
  steps: EscalationStep[];
  /** Whose phones are being called now. */
  ringing: { name: string; role: 'member' | 'contact' }[];
  /** Null unless the alert is escalating. */
  contactsOutcome: ContactsOutcome | null;
  /** Newest first. */
  timeline: TimelineLine[];
  /** Whether the caller may resolve it. */
  canResolve: boolean;
}

export interface ResolveRequest {
  /** The `lastAlarmAt` that was on screen. A newer alarm refuses the resolve with `newer_alarm`. */
  lastAlarmAt?: Instant;
  fallOutcome?: FallOutcome;
}

/** For any alert that had a fall. */
export interface FallOutcomeRequest {
  fallOutcome: FallOutcome;
}

/** With no id, it confirms all of that alert's pushes to this phone. */
export interface ReceiptRequest {
  pushId?: string;
}
