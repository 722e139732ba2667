import { MINUTE, SECOND } from '@family-sos/contract';
import type { Cancel, Clock } from '../../1-base/clock/clock.js';
import type { BookCommand } from './report.js';
import type { WatchSession } from './session.js';

export const QUICK_TRIES = 3;
export const QUICK_WAIT_MS = 30 * SECOND;
export const SLOW_WAIT_MS = 15 * MINUTE;

/**
 * The phone book's command in flight on a connection. It is repeated unchanged until it is released:
 * three tries 30 s apart, then one every 15 min. What to send, and which acknowledgement to believe,
 * is for its sync runner to say.
 */
export class CommandInFlight {
  /** The quick tries are spent. */
  unanswered = false;
  timesSent = 0;

  private command: BookCommand | null = null;
  private messagesBeforeSending = 0;
  private cancelTimer?: Cancel;

  constructor(
    private readonly session: WatchSession,
    private readonly clock: Clock,
    private readonly onUnanswered: () => unknown,
  ) {}

  send(command: BookCommand): void {
    this.release();
    this.command = command;
    this.messagesBeforeSending = this.session.messagesReceived;
    this.tryQuickly(QUICK_TRIES);
  }

  /** Whether the message in hand can be the answer. One that was here when the command left cannot. */
  get mayBeAnswered(): boolean {
    return this.command !== null && this.session.messageInHand > this.messagesBeforeSending;
  }

  release(): void {
    this.cancelTimer?.();
    this.command = null;
    this.timesSent = 0;
    this.unanswered = false;
  }

  private tryQuickly(triesLeft: number): unknown {
    if (triesLeft > 0) return this.transmit(QUICK_WAIT_MS, () => this.tryQuickly(triesLeft - 1));
    this.unanswered = true;
    this.cancelTimer = this.clock.after(SLOW_WAIT_MS, () => this.trySlowly());
    return this.onUnanswered();
  }

  private trySlowly(): void {
    this.transmit(SLOW_WAIT_MS, () => this.trySlowly());
  }

  private transmit(waitMs: number, then: () => unknown): void {
    if (this.command && this.session.send(this.command)) {
      // Its answer shows at once whether the watch has passed over an erasure that it does not know.
      if (this.command.kind === 'book-erase') this.session.send({ kind: 'book-spacer' });
      this.timesSent += 1;
      this.cancelTimer = this.clock.after(waitMs, then);
    }
  }
}
