import type { Tx } from '../database/database.js';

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
  /**
   * Stores what came of a text or a call, which a new run of the job would send again. If `store`
   * fails, it is run once more when the database takes writes.
   */
  storeOutcome(store: () => Promise<unknown>): Promise<void>;
}

export type JobHandler<Payload> = (job: RunningJob<Payload>) => Promise<void>;
