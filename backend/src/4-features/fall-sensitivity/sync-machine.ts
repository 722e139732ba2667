/**
 * How a level gets to a watch over one connection, as pure functions.
 *
 * Every command is made from the newest choice, and a choice goes out at once, whole. Then the two
 * kinds of command take turns, each sent on the other's answer, until each kind that the level needs
 * has been acknowledged in a trusted run (see `runs.ts`).
 */
import { DAY, type FallLevel } from '@family-sos/contract';
import {
  QUICK_TRIES,
  QUICK_WAIT_MS,
  SLOW_WAIT_MS,
} from '../../2-links/watch-link/command-in-flight.js';
import type { FallAck, FallCommand, FallStep } from '../../2-links/watch-link/report.js';
import { commandOf, commandsFor, contradicts, SCALES } from './levels.js';
import * as Runs from './runs.js';
import {
  beforeSending,
  contradictsConfirmed,
  detectionOf,
  doubt,
  type Setting,
} from './setting.js';

/** What is known on one connection. None of it carries over to the next. */
export interface SyncMachine {
  runs: Runs.Runs;
  /** The setting as the last turn left it, to tell what has changed since. */
  seen: Setting | null;
  /** The kinds that have yet to be acknowledged in a trusted run. */
  unproven: Runs.Kind[];
  /** The kind whose answer moves things on. With no tries yet, it is due at once. */
  awaited: { kind: Runs.Kind; tries: number; dueAt: number } | null;
  /** The watch has neither described itself nor acknowledged anything. */
  isGreeting: boolean;
  /** The deliveries begun in quick succession since a person last asked. */
  burst: { count: number; lastAt: number };
}

export interface State {
  setting: Setting;
  machine: SyncMachine;
}

export interface Turn extends State {
  /** To be sent once the setting is stored. */
  commands: FallCommand[];
}

export const NEW_MACHINE: SyncMachine = {
  runs: Runs.NO_RUNS,
  seen: null,
  unproven: [],
  awaited: null,
  isGreeting: true,
  burst: { count: 0, lastAt: 0 },
};

/** A reset that the watch does not announce lasts no longer than this. */
const CHECK_EVERY_MS = DAY;
/** A watch that contradicts every confirmation must not be kept talking until it runs flat. */
const MAX_BURST = 10;

const kindsOf = (level: FallLevel, scale: number): Runs.Kind[] =>
  commandsFor(level, scale).map(command => command.kind);

const checkAt = ({ status, confirmedAt }: Setting): number =>
  status === 'confirmed' ? (confirmedAt ?? 0) + CHECK_EVERY_MS : 0;

function update(state: State, change: Partial<SyncMachine>): State {
  return { setting: state.setting, machine: { ...state.machine, ...change } };
}

/** Nothing that is under way proves anything any more. */
function startOver(state: State): State {
  const { requested, scale } = state.setting;
  const runs = Runs.distrust(state.machine.runs);
  return update(state, { runs, unproven: kindsOf(requested, scale), awaited: null });
}

/** The watch describes itself on connecting. At any other time it may have been reset. */
export function hearDescription({ setting, machine }: State, fall: FallStep | null): State {
  const scale = fall && SCALES.includes(fall.scale) ? fall.scale : setting.scale;
  const differs =
    fall && contradictsConfirmed({ kind: 'fall-step', step: fall.step, scale }, setting);
  // With no level to compare, a reset cannot be ruled out.
  const isInDoubt = differs || setting.confirmed === null;
  const state = { setting: { ...(isInDoubt ? doubt(setting) : setting), scale }, machine };
  return update(machine.isGreeting ? state : startOver(state), { isGreeting: false });
}

/** Takes in what a person, or another report, has done to the setting since the last turn. */
export function catchUp(state: State, now: number): State {
  const { setting } = state;
  const { seen } = state.machine;
  if (!seen) {
    // A description shows the step but not the switch, so each connection is sent that again.
    return now < checkAt(setting) ? update(state, { unproven: ['fall-switch'] }) : startOver(state);
  }
  if (setting.askedAt !== seen.askedAt || setting.requested !== seen.requested) {
    state = update(state, { awaited: null, burst: NEW_MACHINE.burst });
  }
  const isOutdated =
    setting.requested !== seen.requested ||
    setting.scale !== seen.scale ||
    (setting.confirmed === null && seen.confirmed !== null);
  return isOutdated ? startOver(state) : state;
}

function prove({ setting, machine }: State, kind: Runs.Kind, now: number): State {
  const unproven = machine.unproven.filter(other => other !== kind);
  if (kind === 'fall-switch') setting = { ...setting, detection: detectionOf(setting.requested) };
  if (unproven.length > 0) return update({ setting, machine }, { unproven });
  return {
    setting: {
      ...setting,
      status: 'confirmed',
      confirmed: setting.requested,
      // A check of the switch alone does not put off the daily one.
      confirmedAt: now < checkAt(setting) ? setting.confirmedAt : now,
      unansweredOn: null,
    },
    machine: { ...machine, unproven, awaited: null },
  };
}

/** An acknowledgement cannot answer a command that left after it had arrived. */
interface Order {
  followsFirstCommand: boolean;
  followsLastCommand: boolean;
}

export function hearAcknowledgement(
  state: State,
  said: FallAck,
  { followsFirstCommand, followsLastCommand }: Order,
  now: number,
): State {
  const { setting } = state;
  const { unproven, awaited } = state.machine;
  const runs = followsFirstCommand && Runs.creditAcknowledgement(state.machine.runs, said);
  if (runs) state = update(state, { runs, isGreeting: false });

  if (contradictsConfirmed(said, setting)) return startOver({ ...state, setting: doubt(setting) });
  if (contradicts(said, commandOf(said.kind, setting.requested, setting.scale))) {
    const isNeeded = kindsOf(setting.requested, setting.scale).includes(said.kind);
    if (!isNeeded || unproven.includes(said.kind)) return state;
    return startOver({ ...state, setting: doubt(setting) });
  }
  if (!runs || !followsLastCommand) return state;

  if (said.kind === awaited?.kind) {
    const next = { kind: Runs.otherKind(said.kind), tries: 0, dueAt: now };
    state = update({ ...state, setting: { ...setting, unansweredOn: null } }, { awaited: next });
  }
  const isProof = Runs.isTrusted(runs, runs.reached) && unproven.includes(said.kind);
  return isProof ? prove(state, said.kind, now) : state;
}

/** When `sendDue` next has something to do. */
export function nextTurnAt({ setting, machine: { awaited, unproven, burst } }: State): number {
  if (awaited) return awaited.dueAt;
  const restUntil = burst.count >= MAX_BURST ? burst.lastAt + SLOW_WAIT_MS : 0;
  return Math.max(unproven.length > 0 ? 0 : checkAt(setting), restUntil);
}

function send(state: State, kinds: Runs.Kind[], awaited: SyncMachine['awaited']): Turn {
  const { setting, machine } = state;
  const commands = kinds.map(kind => commandOf(kind, setting.requested, setting.scale));
  const runs = commands.reduce(Runs.addCommand, machine.runs);
  return {
    setting: commands.reduce(beforeSending, setting),
    machine: { ...machine, runs, awaited },
    commands,
  };
}

function beginDelivery(state: State, now: number): Turn {
  const { requested, scale } = state.setting;
  const { runs, burst, unproven: left } = state.machine;
  const unproven = left.length > 0 ? left : kindsOf(requested, scale);
  const last = Runs.kindOf(runs.last);
  const other = Runs.otherKind(last);
  // The other kind goes first, if only as a spacer, so that a trusted run can begin.
  const kinds = [other, last].filter(
    kind => unproven.includes(kind) || (kind === other && !Runs.isTrusted(runs, runs.last)),
  );
  const count = now - burst.lastAt < QUICK_WAIT_MS ? burst.count + 1 : 1;
  const setting = { ...state.setting, unansweredOn: null };
  return send(update({ ...state, setting }, { unproven, burst: { count, lastAt: now } }), kinds, {
    kind: kinds.at(-1) ?? other,
    tries: 1,
    dueAt: now + QUICK_WAIT_MS,
  });
}

function markUnanswered({ setting, machine }: State, connectionId: string): Turn {
  return {
    setting: { ...setting, status: 'pending', unansweredOn: connectionId },
    machine,
    commands: [],
  };
}

/** Whatever is due: a new delivery, its next round, or another try. */
export function sendDue(state: State, connectionId: string, now: number): Turn {
  const { awaited, unproven, runs } = state.machine;
  if (now < nextTurnAt(state)) {
    const isResting = !awaited && state.setting.status === 'pending';
    return isResting ? markUnanswered(state, connectionId) : { ...state, commands: [] };
  }
  if (!awaited) return beginDelivery(state, now);

  const tries = awaited.tries + 1;
  const dueAt = now + (tries > QUICK_TRIES ? SLOW_WAIT_MS : QUICK_WAIT_MS);
  const next = { kind: awaited.kind, tries, dueAt };
  if (awaited.tries === 0) return send(state, [awaited.kind], next);
  if (awaited.tries === QUICK_TRIES) {
    return markUnanswered(update(state, { awaited: next }), connectionId);
  }
  // A try repeats all that is unproven, for a watch that obeys in silence. It goes on with the
  // last run, because each run that is never answered costs a round later.
  const last = Runs.kindOf(runs.last);
  const kinds = [last, Runs.otherKind(last)].filter(
    kind => kind === awaited.kind || unproven.includes(kind),
  );
  return send(state, kinds, next);
}
