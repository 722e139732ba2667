import { cityOfZone } from './time-zones.js';

/**
 * An ISO 8601 instant in UTC.
 * @format date-time
 */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every API answer carries the server's time here, as an instant. Ages are worked out from it. */
export const SERVER_TIME_HEADER = 'server-time';

/** A length of time, rounded down to its largest unit: "45 s", "12 min", "3 h", "2 days". */
export function describeSpan(ms: number): string {
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / SECOND))} s`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`;
  if (ms < 2 * DAY) return `${Math.floor(ms / HOUR)} h`;
  return `${Math.floor(ms / DAY)} days`;
}

/** The same for a voice, which would spell the short units out: "12 minutes", "1 hour". */
export function speakSpan(ms: number): string {
  const [count = '', unit = ''] = describeSpan(ms).split(' ');
  const word = { s: 'second', min: 'minute', h: 'hour' }[unit] ?? 'day';
  return `${count} ${word}${count === '1' ? '' : 's'}`;
}

/** "New York time" for America/New_York. */
export function describeZone(timeZone: string): string {
  return `${cityOfZone(timeZone)} time`;
}
