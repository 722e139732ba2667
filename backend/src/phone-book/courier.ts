import { CommandSlot } from '../watch-link/command-slot.js';
import { Courier, type Revise } from '../watch-link/courier.js';
import type { BookAck } from '../watch-link/report.js';
import {
  hearAcknowledgement,
  NEW_CONVERSATION,
  passOverAt,
  retryFailed,
  speak,
  wait,
  type Conversation,
  type Slot,
  type State,
} from './conversation.js';

/** Carries the stored phone book to a watch over one connection, a slot at a time. */
export class BookCourier extends Courier<Slot[], BookAck> {
  private readonly sender = new CommandSlot(this.session, this.clock, () => this.wake());
  private conversation = NEW_CONVERSATION;
  private owesRetry = false;

  hear(said: BookAck, revise: Revise<Slot[]>): Promise<void> {
    return this.queueTurn(revise, said);
  }

  /** For a watch that has connected or speaks again after a silence: what failed is tried again. */
  startAfresh(): Promise<void> {
    this.owesRetry = true;
    return this.wake();
  }

  override async stop(): Promise<void> {
    await super.stop();
    this.sender.release();
  }

  protected async takeTurn(revise: Revise<Slot[]>, said: BookAck | null): Promise<void> {
    const { owesRetry } = this;
    let outcome: State | undefined;
    await revise((slots, { now, connectionId }) => {
      if (connectionId !== this.session.id) return slots;
      const state = {
        slots: owesRetry ? retryFailed(slots) : slots,
        conversation: this.conversation,
      };
      outcome = this.converse(state, said, now);
      return outcome.slots;
    });
    if (owesRetry) this.owesRetry = false;
    if (outcome) this.carryOut(outcome.conversation);
  }

  private converse(state: State, said: BookAck | null, now: number): State {
    const { sender } = this;
    if (said && sender.mayBeAnswered) state = hearAcknowledgement(state, said, sender.timesSent);
    if (!this.started || !this.session.isOpen) return state;
    return speak(wait(state, now, sender.unanswered), now);
  }

  private carryOut(conversation: Conversation): void {
    const command = conversation.inFlight?.command;
    if (command !== this.conversation.inFlight?.command) {
      if (command) this.sender.send(command);
      else this.sender.release();
    }
    this.conversation = conversation;
    const dueAt = passOverAt(conversation);
    if (dueAt !== null) this.wakeIn(Math.max(dueAt - this.clock.now(), 0));
  }
}
