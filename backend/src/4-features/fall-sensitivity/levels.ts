import type { FallLevel } from '@family-sos/contract';
import type { FallAck, FallCommand } from '../../2-links/watch-link/report.js';

export const SCALES = [6, 8];
/** Until the watch names its scale. */
export const ASSUMED_SCALE = 6;

/** Not tuned on hardware. Off's step is only ever a spacer: a maker's default, and no level's. */
const STEPS_OF_6: Record<FallLevel, number> = { low: 6, medium: 4, high: 2, off: 5 };
const STEPS_OF_8: Record<FallLevel, number> = { low: 7, medium: 5, high: 3, off: 6 };

export function commandOf(kind: FallCommand['kind'], level: FallLevel, scale: number): FallCommand {
  if (kind === 'fall-switch') return { kind, on: level !== 'off' };
  return { kind, step: (scale === 8 ? STEPS_OF_8 : STEPS_OF_6)[level], scale };
}

/** A watch holds a level when it has applied each of these. */
export function commandsFor(level: FallLevel, scale: number): FallCommand[] {
  const switched = commandOf('fall-switch', level, scale);
  return level === 'off' ? [switched] : [switched, commandOf('fall-step', level, scale)];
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
