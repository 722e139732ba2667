import { HOUR, SECOND } from '@family-sos/contract';
import type { WatchMemory } from './memory.js';

/** The date that the watch writes at this moment. */
export function dateOnWatch({ clock, clockSetAt = 0 }: WatchMemory, now: number): number {
  return {
    right: now,
    '90_s_fast': now + 90 * SECOND,
    '2_h_fast': now + 2 * HOUR,
    '5_h_slow': now - 5 * HOUR,
    reset: Date.UTC(2020, 0, 1) + now - clockSetAt,
    stuck: clockSetAt,
  }[clock];
}
