export const SCALES = [6, 8] as const;
export type Scale = (typeof SCALES)[number];

export const FALL_FORCES = ['soft', 'medium', 'hard'] as const;
export type FallForce = (typeof FALL_FORCES)[number];

export interface FallSensor {
  on: boolean;
  /** From 1, the most sensitive, to `scale`. */
  level: number;
  scale: Scale;
}

/** How far along its scale a sensor may be set and still notice each fall. Made up, not measured. */
const REACH: Record<FallForce, number> = { soft: 0.5, medium: 0.75, hard: 1 };

/** A level that the server never chooses, so that CONFIG gives a reset away. */
export function factorySensor(scale: Scale): FallSensor {
  return { on: true, level: scale === 6 ? 5 : 6, scale };
}

export function notices(
  { fall, needsFon, hadFon = false }: { fall: FallSensor; needsFon: boolean; hadFon?: boolean },
  force: FallForce,
): boolean {
  return fall.on && (hadFon || !needsFon) && fall.level / fall.scale <= REACH[force];
}
