import { Courier, type Revise } from '../watch-link/courier.js';
import type { BookAck } from '../watch-link/report.js';
import {
  hearAcknowledgement,
  isDue,
  moveOn,
  NEW_CONVERSATION,
  retryFailed,
  speak,
  stall,
  type Slot,
  type State,
} from './conversation.js';

/** Carries the stored phone book to a watch over one connection, a slot at a time. */
export class BookCourier extends Courier<Slot[], BookAck> {
  private conversation = NEW_CONVERSATION;
  /** All that waited has been marked as failed, so whatever is due now was asked for since. */
  private isIdle = false;
  private owesRetry = false;

  hear(said: BookAck, revise: Revise<Slot[]>): Promise<void> {
    return this.queueTurn(revise, said);
  }

  /** For a watch that has connected or speaks again after a silence: what failed is tried again. */
  startAfresh(): Promise<void> {
    this.owesRetry = true;
    return this.wake();
  }

  protected async takeTurn(revise: Revise<Slot[]>, said: BookAck | null): Promise<void> {
    const { owesRetry } = this;
    let outcome: State | undefined;
    await revise((slots, { connectionId }) => {
      if (connectionId !== this.session.id) return slots;
      const state = {
        slots: owesRetry ? retryFailed(slots) : slots,
        conversation: this.conversation,
      };
      outcome = this.converse(state, said);
      return outcome.slots;
    });
    if (owesRetry) this.owesRetry = false;
    if (outcome) this.carryOut(outcome);
  }

  private converse(state: State, said: BookAck | null): State {
    const { slot } = this;
    if (said && slot.mayBeAnswered) state = hearAcknowledgement(state, said, slot.timesSent);
    if (!this.started || !this.session.isOpen) return state;
    const { inFlight } = state.conversation;
    const isRetry =
      this.isIdle && state.slots.some(it => it.number === inFlight?.slot && isDue(it));
    if (slot.unanswered && !isRetry) state = moveOn(state);
    const isStuck = slot.unanswered && state.conversation.inFlight && !this.isIdle;
    return isStuck ? stall(state) : speak(state);
  }

  private carryOut({ slots, conversation }: State): void {
    const { inFlight, hasStalled } = conversation;
    if (inFlight !== this.conversation.inFlight) {
      if (inFlight) this.slot.send(inFlight);
      else this.slot.release();
    } else if (this.isIdle && slots.some(isDue)) {
      this.slot.tryAgain();
    }
    // The quick tries can run out during a turn. Only a stall in that turn has marked the slots.
    const stalledNow = hasStalled && conversation !== this.conversation;
    this.isIdle = this.slot.unanswered && (this.isIdle || stalledNow);
    this.conversation = conversation;
  }
}
