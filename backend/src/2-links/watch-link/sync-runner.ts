import type { Cancel, Clock } from '../../1-base/clock/clock.js';
import type { Log } from '../../1-base/log/log.js';
import { QUICK_WAIT_MS } from './command-in-flight.js';
import type { WatchSession } from './session.js';

interface Circumstances {
  now: number;
  /** The watch's newest connection, in whichever process. */
  connectionId: string | null;
}

export type Revision<Stored> = (stored: Stored, circumstances: Circumstances) => Stored;

/** Applies a revision to what is stored under the watch's lock, and resolves once committed. */
export type Revise<Stored> = (revision: Revision<Stored>) => Promise<void>;

/**
 * Carries what one feature has stored to a watch over one connection. It takes one turn at a time,
 * and neither sends nor remembers anything before that turn's transaction has committed. Each
 * feature has a sync runner of its own, so that none waits for another's answer.
 */
export abstract class SyncRunner<Stored, Ack> {
  protected started = false;
  private turns: Promise<unknown> = Promise.resolve();
  private cancelWake?: Cancel;

  constructor(
    protected readonly session: WatchSession,
    private readonly revise: Revise<Stored>,
    protected readonly clock: Clock,
    private readonly log: Log,
  ) {}

  /** Reads what is stored again and sends what is due. Nothing is sent before the first call. */
  async wake(): Promise<void> {
    if (!this.session.isOpen) return;
    this.started = true;
    await this.queueTurn(this.revise, null).catch((err: unknown) => {
      this.log.error({ err, imei: this.session.imei }, 'What is due to a watch could not be read');
    });
  }

  /** Resolves when the turns that have begun are over. */
  async settled(): Promise<void> {
    await this.turns;
  }

  /** For a session that has closed. */
  async stop(): Promise<void> {
    await this.settled();
    this.cancelWake?.();
  }

  protected abstract takeTurn(revise: Revise<Stored>, said: Ack | null): Promise<void>;

  /** For something that the watch said, `revise` is the transaction that records its report. */
  protected queueTurn(revise: Revise<Stored>, said: Ack | null): Promise<void> {
    const turn = this.turns.then(() => {
      this.cancelWake?.();
      return this.takeTurn(revise, said);
    });
    this.turns = turn.catch(() => this.wakeIn(QUICK_WAIT_MS));
    return turn;
  }

  /** Unless another turn comes first. */
  protected wakeIn(ms: number): void {
    this.cancelWake?.();
    this.cancelWake = this.clock.after(ms, () => this.wake());
  }
}
