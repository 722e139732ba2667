import type { FallLevel } from '@family-sos/contract';
import type { FallAck, FallCommand } from '../watch-link/report.js';

type DetectingLevel = Exclude<FallLevel, 'off'>;

export const SCALES = [6, 8];
/** Until the watch names its scale. */
export const ASSUMED_SCALE = 6;

/** Not tuned on hardware. */
const STEPS_OF_6: Record<DetectingLevel, number> = { low: 6, medium: 4, high: 2 };
const STEPS_OF_8: Record<DetectingLevel, number> = { low: 7, medium: 5, high: 3 };

export function stepCommand(level: DetectingLevel, scale: number): FallCommand {
  return { kind: 'fall-step', step: (scale === 8 ? STEPS_OF_8 : STEPS_OF_6)[level], scale };
}

/** A watch holds a level when it has applied each of these. */
export function commandsFor(level: FallLevel, scale: number): FallCommand[] {
  if (level === 'off') return [{ kind: 'fall-switch', on: false }];
  return [{ kind: 'fall-switch', on: true }, stepCommand(level, scale)];
}

/** Whether `said` names another value than the command sets. A value left out never does. */
export function contradicts(said: FallAck, command: FallCommand): boolean {
  if (said.kind === 'fall-switch') {
    return command.kind === said.kind && (said.on ?? command.on) !== command.on;
  }
  if (command.kind !== said.kind) return false;
  const { step = command.step, scale = command.scale } = said;
  return step !== command.step || scale !== command.scale;
}
