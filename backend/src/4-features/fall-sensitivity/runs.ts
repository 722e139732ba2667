/**
 * What an acknowledgement can prove, on one connection.
 *
 * It has no request id, and may be lost, late or repeated, but a watch answers in order. So the
 * commands are counted in runs of one kind: even runs are the switch, and odd runs the step. An
 * acknowledgement is always credited to the earliest run that it could belong to, so the watch is
 * never thought to be further on than it is. It proves something only in a run that began after the
 * last change of mind, where every command carries the value that is wanted.
 */
import type { FallAck, FallCommand } from '../../2-links/watch-link/report.js';
import { contradicts } from './levels.js';

export type Kind = FallCommand['kind'];

export interface Runs {
  /** The run of the last command sent, or -1. */
  last: number;
  /** The watch has got at least this far. */
  reached: number;
  /** Earlier runs may hold another value, or have been undone by a reset. */
  trustedFrom: number;
  /** Each different command that has been sent. */
  commands: FallCommand[];
}

export const NO_RUNS: Runs = { last: -1, reached: 0, trustedFrom: 0, commands: [] };

export const kindOf = (run: number): Kind => (run % 2 === 0 ? 'fall-switch' : 'fall-step');

export const otherKind = (kind: Kind): Kind => (kind === 'fall-step' ? 'fall-switch' : 'fall-step');

export const isTrusted = (runs: Runs, run: number): boolean => run >= runs.trustedFrom;

const firstRunOf = (kind: Kind, from: number): number => (kindOf(from) === kind ? from : from + 1);

const wasSent = ({ commands }: Runs, said: FallAck): boolean =>
  commands.some(command => command.kind === said.kind && !contradicts(said, command));

export function addCommand(runs: Runs, command: FallCommand): Runs {
  const commands = wasSent(runs, command) ? runs.commands : [...runs.commands, command];
  return { ...runs, last: firstRunOf(command.kind, runs.last), commands };
}

export function distrust(runs: Runs): Runs {
  return { ...runs, trustedFrom: runs.last + 1 };
}

/**
 * Null if it can answer nothing that was sent. Its value never moves it to a later run, since a
 * watch that refuses a command answers with the value that it still holds.
 */
export function creditAcknowledgement(runs: Runs, said: FallAck): Runs | null {
  const reached = firstRunOf(said.kind, runs.reached);
  return reached <= runs.last && wasSent(runs, said) ? { ...runs, reached } : null;
}
