import { HOUR, MINUTE, SECOND, type Instant } from '@family-sos/contract';

/** `toISOString` is slow, and a day of positions needs it only once for each hour. */
let hour = { startsAt: NaN, text: '' };

const digits = (count: number, value: number): string =>
  String(Math.floor(value)).padStart(count, '0');

/** A stored time in the API's form. */
export function instant(time: number): Instant;
export function instant(time: number | null): Instant | null;
export function instant(time: number | null): Instant | null {
  if (time === null) return null;
  const startsAt = Math.floor(time / HOUR) * HOUR;
  if (startsAt !== hour.startsAt) {
    hour = { startsAt, text: new Date(startsAt).toISOString().slice(0, -':00:00.000Z'.length) };
  }
  const ms = time - startsAt;
  const seconds = `${digits(2, (ms % MINUTE) / SECOND)}.${digits(3, ms % SECOND)}`;
  return `${hour.text}:${digits(2, ms / MINUTE)}:${seconds}Z`;
}
