import type { WatchRow } from './watch-records.service.js';

const clockFace = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });

/** The first one takes long to make, so it is not left for the first alarm. */
const faces = new Map([['UTC', clockFace('UTC')]]);

/** The time of day where the wearer lives, as "09:41". */
export function wearerTime({ timeZone }: WatchRow, time: number): string {
  const face = faces.get(timeZone) ?? clockFace(timeZone);
  faces.set(timeZone, face);
  return face.format(time);
}
