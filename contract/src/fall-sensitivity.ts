import type { Instant } from './time.js';

/** From least to most sensitive. */
export const FALL_LEVELS = ['off', 'low', 'medium', 'high'] as const;
export type FallLevel = (typeof FALL_LEVELS)[number];

export const FALL_LEVEL_NAMES: Record<FallLevel, string> = {
  off: 'Off',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const FALL_OUTCOMES = ['real', 'false_alarm'] as const;
export type FallOutcome = (typeof FALL_OUTCOMES)[number];

export type FallStatus = 'pending' | 'confirmed';
export type FallPendingReason = 'watch_offline' | 'awaiting_reply' | 'no_reply';

export interface FallChange {
  id: string;
  level: FallLevel;
  /** A person's choice, a new pairing, or the level being sent again because it was in doubt. */
  cause: 'choice' | 'pairing' | 'watch_differed' | 'check_unanswered';
  /** Who chose or paired. Null for the other causes. */
  byName: string | null;
  at: Instant;
  confirmedAt: Instant | null;
  /** When a newer change replaced this one before it was confirmed. */
  supersededAt: Instant | null;
}

export interface FallTally {
  /** Null counts the falls that came while the level was not known. */
  level: FallLevel | null;
  alerts: number;
  real: number;
  falseAlarms: number;
}

/**
 * `GET` and `PUT watches/:id/fall-sensitivity {level}`. Putting the level that is pending with
 * `no_reply` is "Try again". Putting it in any other state changes nothing.
 */
export interface FallSensitivity {
  requested: FallLevel;
  /** The level that the watch is known to hold, or null when that is not known. */
  confirmed: FallLevel | null;
  status: FallStatus;
  pendingReason: FallPendingReason | null;
  pendingSince: Instant | null;
  confirmedAt: Instant | null;
  /** Newest first. */
  changes: FallChange[];
  /** Only levels with at least one fall alert. */
  last30Days: FallTally[];
  /** One step lower, offered after repeated false alarms. */
  suggestion: { level: 'low' | 'medium'; falseAlarms: number } | null;
}
