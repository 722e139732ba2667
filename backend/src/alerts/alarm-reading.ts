import { describeSpan, MINUTE, type EmergencyType, type FallLevel } from '@family-sos/contract';
import { believedTime } from '../positions/positions.js';
import type { WatchReport } from '../watch-link/report.js';
import type { WatchRow } from '../watches/watches.js';
import { wearerTime } from '../watches/wearer-time.js';

export interface Raised {
  types: EmergencyType[];
  report: WatchReport;
  positionId: string | null;
}

export interface Alarm {
  type: EmergencyType;
  raisedAt: number;
  positionId: string | null;
  /** For a fall: the level that the watch was known to hold. */
  fallLevel: FallLevel | null;
  /** Says how old it is, if it was held up on the watch. */
  lateness: string | null;
}

export function readAlarm(
  now: number,
  watch: WatchRow,
  { types, report, positionId }: Raised,
): Alarm {
  const age = now - ((report.sighting && believedTime(report.sighting, now)) ?? now);
  const isLate = age >= MINUTE;
  // An alarm frame is dated by our clock: a wrong date on the watch must not make it look old.
  const lateness = report.isAlarm
    ? `or ${describeSpan(age)} earlier if the watch's clock is right`
    : `raised on the watch ${describeSpan(age)} before it reached us`;
  return {
    type: types.includes('sos') ? 'sos' : 'fall',
    raisedAt: isLate && !report.isAlarm ? now - age : now,
    positionId,
    // A fall disproves off, so the level is then not known.
    fallLevel: types.includes('fall') && watch.fallConfirmed !== 'off' ? watch.fallConfirmed : null,
    lateness: isLate ? lateness : null,
  };
}

export const whenOf = (watch: WatchRow, { raisedAt, lateness }: Alarm): string =>
  wearerTime(watch, raisedAt) + (lateness ? `, ${lateness}` : '');
