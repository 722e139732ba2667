import { DAY, MINUTE, type EmergencyType, type FallLevel } from '@family-sos/contract';
import type { WatchReport } from '../../2-links/watch-link/report.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';

export interface Raised {
  types: EmergencyType[];
  report: WatchReport;
  /** When the watch first had it to send, corrected for a clock that is known to be wrong. */
  sentAt: number;
  positionId: string | null;
}

export interface AlarmReading {
  /** SOS, if one report holds both kinds. */
  type: EmergencyType;
  types: EmergencyType[];
  raisedAt: number;
  positionId: string | null;
  /** For a fall: the level that the watch was known to hold. */
  fallLevel: FallLevel | null;
}

export function readAlarm(
  now: number,
  watch: WatchRow,
  { types, report, sentAt, positionId }: Raised,
): AlarmReading {
  const age = now - sentAt;
  // Under a minute is the watch's clock, and a live alarm over a day old carries a stuck date.
  const wasHeld = age >= MINUTE && (age < DAY || report.sighting?.buffered);
  return {
    type: types.includes('sos') ? 'sos' : 'fall',
    types,
    raisedAt: wasHeld ? sentAt : now,
    positionId,
    // A fall disproves off, so the level is then not known.
    fallLevel: types.includes('fall') && watch.fallConfirmed !== 'off' ? watch.fallConfirmed : null,
  };
}
