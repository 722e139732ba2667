import { QUICK_WAIT_MS } from '../watch-link/command-slot.js';
import { Courier, type Revise } from '../watch-link/courier.js';
import type { FallAck, WatchReport } from '../watch-link/report.js';
import {
  hearAcknowledgement,
  hearDescription,
  NEW_CONVERSATION,
  nextCommandAt,
  speak,
  type State,
} from './conversation.js';
import type { Setting } from './setting.js';

/** Carries the stored fall setting to a watch over one connection. */
export class FallCourier extends Courier<Setting, FallAck> {
  private conversation = NEW_CONVERSATION;
  private askedAt: number | null = null;
  /** Kept until it is stored, since the watch may not say it again. */
  private description: WatchReport['settings'] = null;

  hear({ settings, fallAck }: WatchReport, revise: Revise<Setting>): Promise<void> {
    this.description = settings ?? this.description;
    return this.queueTurn(revise, fallAck);
  }

  protected async takeTurn(revise: Revise<Setting>, said: FallAck | null): Promise<void> {
    const { description } = this;
    let outcome: State | undefined;
    await revise((setting, { now, connectionId }) => {
      outcome = { setting, conversation: this.conversation };
      if (description) outcome = hearDescription(outcome, description.fall);
      if (connectionId === this.session.id) outcome = this.converse(outcome, said, now);
      return outcome.setting;
    });
    if (this.description === description) this.description = null;
    if (outcome) this.carryOut(outcome);
  }

  private converse(state: State, said: FallAck | null, now: number): State {
    const { slot, session } = this;
    const { askedAt } = state.setting;
    const isAskedAnew = askedAt !== this.askedAt;
    if (isAskedAnew) {
      state = { ...state, conversation: { ...state.conversation, burst: NEW_CONVERSATION.burst } };
    }
    if (said) state = hearAcknowledgement(state, said, slot.mayBeAnswered, now);
    if (!this.started || !session.isOpen || askedAt === null) return state;

    if (state.conversation.inFlight) {
      if (!slot.unanswered || isAskedAnew) return state;
    } else if (now >= nextCommandAt(state)) {
      return speak(state, now);
    } else if (state.setting.status === 'confirmed') {
      return state;
    }
    return { ...state, setting: { ...state.setting, status: 'pending', unansweredOn: session.id } };
  }

  private carryOut(state: State): void {
    const { inFlight } = state.conversation;
    const { askedAt } = state.setting;
    if (inFlight !== this.conversation.inFlight) {
      if (inFlight) this.slot.send(inFlight);
      else this.slot.release();
    } else if (askedAt !== this.askedAt) {
      this.slot.tryAgain();
    }
    this.conversation = state.conversation;
    this.askedAt = askedAt;

    if (inFlight || askedAt === null || !this.started) return;
    const waitMs = nextCommandAt(state) - this.clock.now();
    // What is overdue and was not sent waits for this connection to be the newest.
    this.wakeIn(waitMs > 0 ? waitMs : QUICK_WAIT_MS);
  }
}
