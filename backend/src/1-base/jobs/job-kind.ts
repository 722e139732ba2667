import type { Tx } from '../database/database.js';

/** How many jobs each lane runs at once. A slow channel can fill only its own lane. */
export const LANE_WIDTHS = {
  deadlines: 10,
  'urgent-push': 200,
  sms: 50,
  /** Calls wait for a line of the trunk, so the lane must not be what limits them. */
  voice: 1000,
  mail: 20,
  'routine-messages': 8,
  push: 20,
  'look-up': 4,
  routine: 4,
} as const;

export type LaneName = keyof typeof LANE_WIDTHS;

export const EMERGENCY_LANES: LaneName[] = ['deadlines', 'urgent-push', 'sms', 'voice', 'mail'];

export interface JobKind<Payload> {
  /** Stored with each job, so it must not change. */
  readonly name: string;
  readonly lane: LaneName;
  /** When the lane is short of room, due jobs of such a kind pass the others. */
  readonly goesFirst?: boolean;
  /** A job that throws is tried again with back-off: this many times in all, or for ever. */
  readonly maxTries?: number;
  /** Never set. It carries the type. */
  readonly payload?: Payload;
}

export interface RunningJob<Payload> {
  readonly payload: Payload;
  /** Whether a cancel or a shutdown has stopped this run. */
  readonly isAborted: boolean;
  /** False once the job was cancelled or replaced, or another process took it over. */
  isHeld(tx: Tx): Promise<boolean>;
  /** Ends the job together with the transaction's other work. False if it was not held. */
  finish(tx: Tx): Promise<boolean>;
  /** Waits for an outsider. Aborts and rejects at the time limit, a cancel or a shutdown. */
  callOut<Result>(limitMs: number, call: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
}

export type JobHandler<Payload> = (job: RunningJob<Payload>) => Promise<void>;
