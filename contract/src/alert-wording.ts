import type { Alarm, Alert, AlertType, EmergencyType } from './alerts.js';
import { isEmergency } from './alerts.js';
import type { FallOutcome } from './fall-sensitivity.js';
import { DAY, describeSpan, MINUTE } from './time.js';

/** What an alert's wording is made from. */
export type AlertFacts = Pick<Alert, 'type' | 'alarms'>;

/** How a reader is told times and lengths of time. */
export interface TimeWording {
  /** For example "20:52". */
  time(at: number): string;
  /** `describeSpan`, unless given. */
  span?(ms: number): string;
  /** If given, an alarm that is too old for a time of day to place it also says its age. */
  now?: number;
}

export const ALERT_NAMES: Record<AlertType, string> = {
  sos: 'SOS',
  fall: 'Fall',
  low_battery: 'Battery low',
  offline: 'Watch offline',
};

export const FALL_OUTCOME_WORDS: Record<FallOutcome, string> = {
  real: 'a real fall',
  false_alarm: 'a false alarm',
};

const EARLIER: Record<EmergencyType, string> = { sos: 'an SOS', fall: 'a possible fall' };

/** The kind that the wording leads with. An alert's own `type` stays `sos` once it has had one. */
export const leadingType = ({ type, alarms }: AlertFacts): AlertType => alarms[0]?.type ?? type;

export const hadFall = ({ alarms }: AlertFacts): boolean =>
  alarms.some(alarm => alarm.type === 'fall');

/** What happened, as the title of a push, a text and Alert detail. */
export function alertHeadline(type: AlertType, wearerName: string): string {
  return {
    sos: `${wearerName} pressed SOS`,
    fall: `${wearerName} may have fallen`,
    low_battery: `${wearerName}'s watch battery is low`,
    offline: `${wearerName}'s watch is offline`,
  }[type];
}

/** "SOS", or "SOS after a possible fall". */
export function alertName(alert: AlertFacts): string {
  const earlier = alert.alarms[1];
  return ALERT_NAMES[leadingType(alert)] + (earlier ? ` after ${EARLIER[earlier.type]}` : '');
}

/** "40 min before it reached us" for an alarm that the watch held, and otherwise null. */
export function describeLateness({ raisedAt, heardAt }: Alarm, span = describeSpan): string | null {
  const heldMs = Date.parse(heardAt) - Date.parse(raisedAt);
  return heldMs >= MINUTE ? `${span(heldMs)} before it reached us` : null;
}

/** "at 20:52", or "at 20:12 by the watch's clock, 40 min before it reached us". */
export function describeAlarmTime(alarm: Alarm, wording: TimeWording): string {
  const { time, span = describeSpan, now } = wording;
  const raisedAt = Date.parse(alarm.raisedAt);
  const lateness = describeLateness(alarm, span);
  const age = (now ?? raisedAt) - raisedAt;
  const ago = age > DAY / 2 ? `, ${span(age)} ago` : '';
  const held = lateness ? ` by the watch's clock, ${lateness}` : '';
  return `at ${time(raisedAt)}${held}${ago}`;
}

/** "after a possible fall at 20:32" */
export const describeEarlierAlarm = (alarm: Alarm, wording: TimeWording): string =>
  `after ${EARLIER[alarm.type]} ${describeAlarmTime(alarm, wording)}`;

/** What follows the headline: "at 20:52, after a possible fall at 20:32". */
export function describeAlarmTimes([latest, earlier]: Alarm[], wording: TimeWording): string {
  return [
    latest && describeAlarmTime(latest, wording),
    earlier && describeEarlierAlarm(earlier, wording),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Who is dealing with an alert, or null for a battery or offline alert that nobody has taken up. */
export function describeResponse(alert: Alert, myId?: string): string | null {
  if (alert.state === 'resolved') {
    if (!alert.resolvedBy) return 'Cleared by itself';
    return `Resolved by ${alert.resolvedBy === myId ? 'you' : (alert.resolverName ?? 'a relative')}`;
  }
  if (alert.state === 'claimed') {
    return alert.claimedBy === myId
      ? 'You are on it'
      : `${alert.claimerName ?? 'A relative'} is on it`;
  }
  if (!isEmergency(alert.type)) return null;
  return alert.state === 'open' ? 'Nobody has responded' : 'No family member has responded';
}

/** The name with its times, for a strip or a card: "SOS at 20:52, after a possible fall at 20:32". */
export function describeAlert(alert: AlertFacts, wording: TimeWording): string {
  return `${ALERT_NAMES[leadingType(alert)]} ${describeAlarmTimes(alert.alarms, wording)}`.trim();
}
