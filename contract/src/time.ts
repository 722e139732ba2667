/** An ISO 8601 instant in UTC. */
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
