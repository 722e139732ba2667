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
  test: 'a test',
};

/** Until the contacts are turned to, and from then on. */
export const NO_RESPONSE = {
  open: 'nobody has responded',
  escalating: 'no family member has responded',
};

export const NEEDS_CHARGING = 'The watch needs charging';
export const OFFLINE_ADVICE = 'SOS and fall alerts cannot reach you until it is back.';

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

/** "SOS", "SOS after a possible fall" or "SOS, raised 40 min before it reached us". */
export function alertName(alert: AlertFacts): string {
  const [latest, earlier] = alert.alarms;
  const lateness = latest && describeLateness(latest);
  const after = earlier ? ` after ${EARLIER[earlier.type]}` : '';
  return ALERT_NAMES[leadingType(alert)] + after + (lateness ? `, raised ${lateness}` : '');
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

/** The same as `describeResponse`, for the middle of a sentence. */
function responseOf(alert: Alert, myId?: string): string | null {
  const nameOf = (id: string, name: string | null) =>
    id === myId ? 'you' : (name ?? 'a relative');
  if (alert.state === 'resolved') {
    if (!alert.resolvedBy) return 'cleared by itself';
    return `resolved by ${nameOf(alert.resolvedBy, alert.resolverName)}`;
  }
  if (alert.claimedBy) {
    const verb = alert.claimedBy === myId ? 'are' : 'is';
    return `${nameOf(alert.claimedBy, alert.claimerName)} ${verb} on it`;
  }
  if (!isEmergency(alert.type)) return null;
  return alert.state === 'open' ? NO_RESPONSE.open : NO_RESPONSE.escalating;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Who is dealing with an alert, or null for a battery or offline alert that nobody has taken up. */
export function describeResponse(alert: Alert, myId?: string): string | null {
  const response = responseOf(alert, myId);
  return response && capitalised(response);
}

/** What the emergency contacts are told, in a text and in a call. */
export const NO_FAMILY_RESPONSE = `${capitalised(NO_RESPONSE.escalating)}.`;

export const describeContactAnswer = (contactName: string): string =>
  `${contactName} answered the call and pressed 1`;

const CLEARED: Partial<Record<AlertType, string>> = {
  low_battery: 'Battery was low',
  offline: 'Watch was offline',
};

/** An alert's line in Recent events. `helper` is the emergency contact who pressed 1, if one has. */
export function describeAlertEvent(alert: Alert, helper?: string): string {
  const cleared = alert.state === 'resolved' && !alert.resolvedBy && CLEARED[alert.type];
  if (cleared) return cleared;
  const response = helper ? describeContactAnswer(helper) : responseOf(alert);
  const name = alert.fallOutcome === 'test' ? 'Test fall' : alertName(alert);
  return response ? `${name}, ${response}` : name;
}
