import { FALL_LEVEL_NAMES, type FallSensitivity } from './fall-sensitivity.js';

type Held = Pick<FallSensitivity, 'requested' | 'confirmed' | 'detection'>;

/** The level in a few words. While a detecting level is pending, being off comes first. */
export function describeFallLevel({
  requested,
  status,
  detection,
}: Pick<FallSensitivity, 'requested' | 'status' | 'detection'>): string {
  const level = FALL_LEVEL_NAMES[requested];
  if (status === 'confirmed') return level;
  if (requested === 'off' || detection === 'on') return `${level}, pending`;
  return `${detection === 'off' ? 'Still off' : 'May be off'}, ${level} pending`;
}

/** What the watch does while a level is pending, as a sentence. */
export function describeHeldFallLevel({ requested, confirmed, detection }: Held): string {
  if (detection === 'off') return 'Until it confirms, fall detection is still off.';
  if (confirmed) return `Until it confirms, it still uses ${FALL_LEVEL_NAMES[confirmed]}.`;
  const unknown = 'The level it uses now is not known';
  if (detection === 'on') return `${unknown}, but fall detection is on.`;
  return requested === 'off' ? `${unknown}.` : `${unknown}, and fall detection may be off.`;
}

/** Said wherever the alert of a test fall is announced. */
export const describeFallTester = (name: string): string => `${name} is testing fall detection`;
