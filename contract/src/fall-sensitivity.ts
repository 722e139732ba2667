import { MINUTE, type Instant } from './time.js';

/** From least to most sensitive. */
export const FALL_LEVELS = ['off', 'low', 'medium', 'high'] as const;
export type FallLevel = (typeof FALL_LEVELS)[number];

export const FALL_LEVEL_NAMES: Record<FallLevel, string> = {
  off: 'Off',
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

/** What a fall can be marked as. `test` is only for the alert of a fall test. */
export const FALL_OUTCOMES = ['real', 'false_alarm', 'test'] as const;
export type FallOutcome = (typeof FALL_OUTCOMES)[number];

export type FallStatus = 'pending' | 'confirmed';
/** Whether the watch is known to be looking out for falls, on whichever level. */
export type FallDetection = 'on' | 'off' | 'unknown';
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

/** How long a test waits for its fall. */
export const FALL_TEST_MS = 3 * MINUTE;
/** How long the members' calls and texts wait when an alert comes from a test. */
export const FALL_TEST_GRACE_MS = MINUTE;

export interface FallTest {
  id: string;
  /** The level that the watch was known to hold, or null if that was not known. */
  level: FallLevel | null;
  result: 'waiting' | 'noticed' | 'missed';
  byName: string;
  startedAt: Instant;
  endsAt: Instant;
  noticedAt: Instant | null;
  /** The alert that its fall opened. */
  alertId: string | null;
}

/**
 * Choosing the requested level again is "Try again" while it is pending with `no_reply`. In any
 * other state it changes nothing.
 */
export interface FallLevelChoice {
  level: FallLevel;
}

export interface FallSensitivity {
  requested: FallLevel;
  /** The level that the watch is known to hold, or null when that is not known. */
  confirmed: FallLevel | null;
  detection: FallDetection;
  status: FallStatus;
  pendingReason: FallPendingReason | null;
  pendingSince: Instant | null;
  confirmedAt: Instant | null;
  /** Newest first. */
  changes: FallChange[];
  /** The newest test of each level, newest first. */
  tests: FallTest[];
  /** Only levels with at least one fall alert. */
  last30Days: FallTally[];
  /** One step lower, offered after repeated false alarms if it would have missed no real fall. */
  suggestion: { level: 'low' | 'medium'; falseAlarms: number } | null;
}
