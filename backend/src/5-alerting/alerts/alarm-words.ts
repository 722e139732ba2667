import {
  alertHeadline,
  describeAlarmTimes,
  describeSpan,
  describeZone,
  leadingType,
  speakSpan,
  type Alarm,
} from '@family-sos/contract';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { wearerTime } from '../../3-people/watch-records/wearer-time.js';
import { alarmsOf, type AlertRow } from './alert-rows.js';

interface Manner {
  /** For a voice, which would spell out "min". */
  spoken?: boolean;
}

/** "Margaret pressed SOS", by the latest alarm. */
export const headlineOf = (watch: WatchRow, alert: AlertRow): string =>
  alertHeadline(leadingType({ type: alert.type, alarms: alarmsOf(alert) }), watch.wearerName);

/**
 * "at 20:52, after a possible fall at 20:32 (London time)". The zone is always named, since the
 * server cannot know where a phone is.
 */
export function whenRaised(
  watch: WatchRow,
  alarms: Alarm[],
  now: number,
  { spoken = false }: Manner = {},
): string {
  const time = (at: number) => wearerTime(watch, at);
  const times = describeAlarmTimes(alarms, { time, now, span: spoken ? speakSpan : describeSpan });
  const zone = describeZone(watch.timeZone);
  return spoken ? `${times}, ${zone}` : `${times} (${zone})`;
}

/** The headline with its times, and no full stop. It begins every text and call. */
export function whatHappened(
  watch: WatchRow,
  alert: AlertRow,
  now: number,
  manner: Manner = {},
): string {
  const alarms = alarmsOf(alert);
  const headline = headlineOf(watch, alert) + (alert.fallTesterId ? ' during a fall test' : '');
  return alarms.length > 0 ? `${headline} ${whenRaised(watch, alarms, now, manner)}` : headline;
}
