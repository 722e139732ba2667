import type { FallDetection, FallLevel, FallStatus } from '@family-sos/contract';
import type { FallAck, FallCommand } from '../../2-links/watch-link/report.js';
import { commandsFor, contradicts } from './levels.js';

/** What is stored about one watch, and so outlives connections and restarts. */
export interface Setting {
  requested: FallLevel;
  /** What the watch is known to hold. It is cleared before a command that could change that. */
  confirmed: FallLevel | null;
  /** The same for the switch alone, which a change between two detecting levels leaves on. */
  detection: FallDetection;
  status: FallStatus;
  scale: number;
  /** When a person last chose, paired or tried again. Null until the watch is paired. */
  askedAt: number | null;
  confirmedAt: number | null;
  /** The connection on which the watch has failed to answer. */
  unansweredOn: string | null;
}

export function ask(setting: Setting, requested: FallLevel, now: number): Setting {
  return { ...setting, requested, status: 'pending', askedAt: now, unansweredOn: null };
}

/** The level that is already requested changes nothing, unless it went unanswered. */
export function choose(setting: Setting, level: FallLevel, now: number): Setting {
  const isNews = level !== setting.requested || setting.unansweredOn !== null;
  return isNews ? ask(setting, level, now) : setting;
}

/** The watch has shown that it does not hold what it was thought to. */
export function doubt(setting: Setting): Setting {
  return { ...setting, confirmed: null, detection: 'unknown', status: 'pending' };
}

export const detectionOf = (level: FallLevel): FallDetection => (level === 'off' ? 'off' : 'on');

/** Forgets whatever this command could make untrue. */
export function beforeSending(setting: Setting, command: FallCommand): Setting {
  const flips = command.kind === 'fall-switch' && setting.detection !== (command.on ? 'on' : 'off');
  return {
    ...setting,
    confirmed: contradictsConfirmed(command, setting) ? null : setting.confirmed,
    detection: flips ? 'unknown' : setting.detection,
  };
}

export function afterFall(setting: Setting): Setting {
  return setting.confirmed === 'off' ? doubt(setting) : setting;
}

export function contradictsConfirmed(said: FallAck, { confirmed, scale }: Setting): boolean {
  if (confirmed === null) return false;
  return commandsFor(confirmed, scale).some(command => contradicts(said, command));
}
