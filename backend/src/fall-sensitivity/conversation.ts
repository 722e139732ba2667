/**
 * How a level gets to a watch over one connection, as pure functions.
 *
 * An acknowledgement has no request id, and may be lost, late or repeated. So the two kinds of
 * command strictly alternate, and one in flight is never replaced. A watch that answers in order
 * has then sent every acknowledgement of the last switch command before it acknowledges the step
 * that followed, and the reverse: an acknowledgement of the kind in flight is for that command.
 */
import { DAY, FALL_LEVELS, type FallLevel } from '@family-sos/contract';
import { QUICK_WAIT_MS, SLOW_WAIT_MS } from '../watch-link/command-slot.js';
import type { FallAck, FallStep, FallCommand } from '../watch-link/report.js';
import { commandsFor, contradicts, SCALES, stepCommand } from './levels.js';
import { contradictsConfirmed, doubt, type Setting } from './setting.js';

/** What is known on one connection. None of it carries over to the next. */
export interface Conversation {
  inFlight: FallCommand | null;
  /** The watch may have been reset since it applied the command in flight. */
  inFlightIsMoot: boolean;
  lastAnswered: FallCommand['kind'] | null;
  /** What the watch has acknowledged toward the next confirmation: at most one of each kind. */
  applied: FallCommand[];
  hasDescribedItself: boolean;
  /** The commands sent in quick succession since a person last asked. */
  burst: { count: number; lastAt: number };
}

export interface State {
  setting: Setting;
  conversation: Conversation;
}

export const NEW_CONVERSATION: Conversation = {
  inFlight: null,
  inFlightIsMoot: false,
  lastAnswered: null,
  applied: [],
  hasDescribedItself: false,
  burst: { count: 0, lastAt: 0 },
};

/** A reset that the watch does not announce lasts no longer than this. */
const CHECK_EVERY_MS = DAY;
/** A watch that contradicts every confirmation must not be kept talking until it runs flat. */
const MAX_BURST = 20;

function startOver(conversation: Conversation): Conversation {
  return { ...conversation, applied: [], inFlightIsMoot: true };
}

/** The watch describes itself on connecting. At any other time it may have been reset. */
export function hearDescription({ setting, conversation }: State, fall: FallStep | null): State {
  const isGreeting = !conversation.hasDescribedItself && conversation.lastAnswered === null;
  const scale = fall && SCALES.includes(fall.scale) ? fall.scale : setting.scale;
  const differs =
    fall && contradictsConfirmed({ kind: 'fall-step', step: fall.step, scale }, setting);
  return {
    setting: { ...(differs ? doubt(setting) : setting), scale },
    conversation: {
      ...(isGreeting ? conversation : startOver(conversation)),
      hasDescribedItself: true,
    },
  };
}

function levelHeld(applied: FallCommand[], scale: number): FallLevel | undefined {
  const isApplied = (command: FallCommand): boolean =>
    applied.some(other => other.kind === command.kind && !contradicts(other, command));
  return FALL_LEVELS.find(level => commandsFor(level, scale).every(isApplied));
}

function hearAnswer(state: State, command: FallCommand, now: number): State {
  const { inFlightIsMoot, applied: earlier } = state.conversation;
  const applied = inFlightIsMoot ? [] : [...earlier, command];
  const held = levelHeld(applied, state.setting.scale);
  const setting = {
    ...state.setting,
    confirmed: held ?? state.setting.confirmed,
    unansweredOn: null,
  };
  const isDone = held === setting.requested;
  return {
    setting: isDone ? { ...setting, status: 'confirmed', confirmedAt: now } : setting,
    conversation: {
      ...state.conversation,
      inFlight: null,
      lastAnswered: command.kind,
      // Off is complete in itself, and a fall could disprove it before the next answer.
      applied: isDone || held === 'off' ? [] : applied,
    },
  };
}

/** An acknowledgement that answers nothing is ignored, unless its value disproves what is known. */
export function hearAcknowledgement(
  state: State,
  said: FallAck,
  cameAfterSending: boolean,
  now: number,
): State {
  const { setting, conversation } = state;
  const { inFlight, applied } = conversation;
  if (cameAfterSending && inFlight?.kind === said.kind && !contradicts(said, inFlight)) {
    return hearAnswer(state, inFlight, now);
  }
  return {
    setting: contradictsConfirmed(said, setting) ? doubt(setting) : setting,
    conversation: { ...conversation, applied: applied.filter(other => !contradicts(said, other)) },
  };
}

/** When the next command is due, once nothing is in flight. */
export function nextCommandAt({ setting, conversation: { burst } }: State): number {
  const checkAt = setting.status === 'confirmed' ? (setting.confirmedAt ?? 0) + CHECK_EVERY_MS : 0;
  return Math.max(checkAt, burst.count >= MAX_BURST ? burst.lastAt + SLOW_WAIT_MS : 0);
}

function nextCommand({ setting, conversation }: State): FallCommand {
  const { requested, confirmed, scale } = setting;
  if (conversation.lastAnswered !== 'fall-switch') {
    return { kind: 'fall-switch', on: requested !== 'off' };
  }
  if (requested !== 'off') return stepCommand(requested, scale);
  // Only a spacer between two switch commands, so it keeps the step if that is known.
  return stepCommand(confirmed === null || confirmed === 'off' ? 'medium' : confirmed, scale);
}

/** Puts the next command in flight. The new setting must be stored before it is sent. */
export function speak(state: State, now: number): State {
  const { setting, conversation } = state;
  const { applied, burst } = conversation;
  const command = nextCommand(state);
  return {
    setting: {
      ...setting,
      confirmed: contradictsConfirmed(command, setting) ? null : setting.confirmed,
      unansweredOn: null,
    },
    conversation: {
      ...conversation,
      inFlight: command,
      inFlightIsMoot: false,
      applied: applied.filter(other => other.kind !== command.kind),
      burst: { count: now - burst.lastAt < QUICK_WAIT_MS ? burst.count + 1 : 1, lastAt: now },
    },
  };
}
