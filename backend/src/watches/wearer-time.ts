import { DateTime } from 'luxon';
import type { WatchRow } from './watches.js';

/** The time of day where the wearer lives, as "09:41". */
export function wearerTime({ timeZone }: WatchRow, time: number): string {
  return DateTime.fromMillis(time, { zone: timeZone, locale: 'en-GB' }).toFormat('HH:mm');
}
