import type { Instant } from '@family-sos/contract';

/** A stored time in the API's form. */
export function instant(time: number): Instant;
export function instant(time: number | null): Instant | null;
export function instant(time: number | null): Instant | null {
  return time === null ? null : new Date(time).toISOString();
}
