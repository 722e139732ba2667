import type { Cancel, Clock } from '../clock/clock.js';
import type { Log } from '../log/log.js';
import { CommandSlot, QUICK_WAIT_MS } from '../watch-link/command-slot.js';
import type { Acknowledgement, WatchReport } from '../watch-link/report.js';
import type { WatchSession } from '../watch-link/session.js';
import {
  hearAcknowledgement,
  hearDescription,
  NEW_CONVERSATION,
  nextCommandAt,
  speak,
  type State,
} from './conversation.js';
import type { Setting } from './setting.js';

export interface Circumstances {
  now: number;
  /** The watch's newest connection, in whichever process. */
  connectionId: string | null;
}

export type Revision = (setting: Setting, circumstances: Circumstances) => Setting;

/** Applies a revision to the stored setting under the watch's lock, and resolves once committed. */
export type Revise = (revision: Revision) => Promise<void>;

/**
 * Carries the stored setting to a watch over one connection. It takes one turn at a time, and
 * neither sends nor remembers anything before that turn's transaction has committed.
 */
export class Courier {
  private readonly slot: CommandSlot;
  private conversation = NEW_CONVERSATION;
  private turns: Promise<unknown> = Promise.resolve();
  private started = false;
  private askedAt: number | null = null;
  /** Kept until it is stored, since the watch may not say it again. */
  private description: WatchReport['settings'] = null;
  private cancelWake?: Cancel;

  constructor(
    private readonly session: WatchSession,
    private readonly revise: Revise,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.slot = new CommandSlot(session, clock, () => this.wake());
  }

  /** Reads the setting again and sends what is due. Nothing is sent before the first call. */
  async wake(): Promise<void> {
    if (!this.session.isOpen) return;
    this.started = true;
    await this.queueTurn(this.revise, null).catch((err: unknown) => {
      this.log.error({ err, imei: this.session.imei }, 'The fall setting could not be read');
    });
  }

  /** `revise` is the transaction that records the rest of the report. */
  hear({ settings, acknowledgement }: WatchReport, revise: Revise): Promise<void> {
    this.description = settings ?? this.description;
    return this.queueTurn(revise, acknowledgement);
  }

  /** Resolves when the turns that have begun are over. */
  async settled(): Promise<void> {
    await this.turns;
  }

  /** For a session that has closed. */
  async stop(): Promise<void> {
    await this.settled();
    this.slot.release();
    this.cancelWake?.();
  }

  private queueTurn(revise: Revise, said: Acknowledgement | null): Promise<void> {
    const turn = this.turns.then(() => this.takeTurn(revise, said));
    this.turns = turn.catch(() => this.wakeIn(QUICK_WAIT_MS));
    return turn;
  }

  private async takeTurn(revise: Revise, said: Acknowledgement | null): Promise<void> {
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

  private converse(state: State, said: Acknowledgement | null, now: number): State {
    const { slot, session } = this;
    const { askedAt } = state.setting;
    const isAskedAnew = askedAt !== this.askedAt;
    if (isAskedAnew) {
      state = { ...state, conversation: { ...state.conversation, burst: NEW_CONVERSATION.burst } };
    }
    if (said) {
      state = hearAcknowledgement(state, said, slot.couldBeAnsweredBy(session.messageInHand), now);
    }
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
      this.slot.release();
      if (inFlight) this.slot.send(inFlight);
    } else if (askedAt !== this.askedAt) {
      this.slot.tryAgain();
    }
    this.conversation = state.conversation;
    this.askedAt = askedAt;

    this.cancelWake?.();
    if (inFlight || askedAt === null || !this.started) return;
    const waitMs = nextCommandAt(state) - this.clock.now();
    // What is overdue and was not sent waits for this connection to be the newest.
    this.wakeIn(waitMs > 0 ? waitMs : QUICK_WAIT_MS);
  }

  private wakeIn(ms: number): void {
    this.cancelWake?.();
    this.cancelWake = this.clock.after(ms, () => this.wake());
  }
}
