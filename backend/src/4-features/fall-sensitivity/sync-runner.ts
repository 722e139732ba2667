import { QUICK_WAIT_MS } from '../../2-links/watch-link/command-in-flight.js';
import type { FallAck, WatchReport } from '../../2-links/watch-link/report.js';
import { SyncRunner, type Revise } from '../../2-links/watch-link/sync-runner.js';
import type { Setting } from './setting.js';
import {
  catchUp,
  hearAcknowledgement,
  hearDescription,
  NEW_MACHINE,
  nextTurnAt,
  sendDue,
  type Turn,
  type State,
} from './sync-machine.js';

/**
 * Carries the stored fall setting to a watch over one connection. Every try is a turn that reads
 * the setting again, so an older choice is not repeated even if the news of a newer one is late.
 */
export class FallSyncRunner extends SyncRunner<Setting, FallAck> {
  private machine = NEW_MACHINE;
  /** Kept until it is stored, since the watch may not say it again. */
  private description: WatchReport['settings'] = null;
  /** How many messages had arrived when the first command left, and when the last one did. */
  private messagesBefore = { first: Infinity, last: Infinity };

  hear({ settings, fallAck }: WatchReport, revise: Revise<Setting>): Promise<void> {
    this.description = settings ?? this.description;
    return this.queueTurn(revise, fallAck);
  }

  protected async takeTurn(revise: Revise<Setting>, said: FallAck | null): Promise<void> {
    const { description } = this;
    let outcome: Turn | undefined;
    await revise((setting, { now, connectionId }) => {
      let state: State = { setting, machine: this.machine };
      if (description) state = hearDescription(state, description.fall);
      const isNewest = connectionId === this.session.id;
      outcome = isNewest ? this.advance(state, said, now) : { ...state, commands: [] };
      return outcome.setting;
    });
    if (this.description === description) this.description = null;
    if (outcome) this.carryOut(outcome);
  }

  private advance(state: State, said: FallAck | null, now: number): Turn {
    const { session, messagesBefore } = this;
    state = catchUp(state, now);
    if (said) {
      const order = {
        followsFirstCommand: session.messageInHand > messagesBefore.first,
        followsLastCommand: session.messageInHand > messagesBefore.last,
      };
      state = hearAcknowledgement(state, said, order, now);
    }
    const maySend = this.started && session.isOpen && state.setting.askedAt !== null;
    const turn = maySend ? sendDue(state, session.id, now) : { ...state, commands: [] };
    return { ...turn, machine: { ...turn.machine, seen: turn.setting } };
  }

  private carryOut(turn: Turn): void {
    const { session } = this;
    this.machine = turn.machine;
    for (const command of turn.commands) {
      const last = session.messagesReceived;
      this.messagesBefore = { first: Math.min(this.messagesBefore.first, last), last };
      if (command.kind === 'fall-switch' && command.on) session.send('allow-fall-alarms');
      session.send(command);
    }

    if (turn.setting.askedAt === null || !this.started) return;
    const waitMs = nextTurnAt(turn) - this.clock.now();
    // What is overdue and was not sent waits for this connection to be the newest.
    this.wakeIn(waitMs > 0 ? waitMs : QUICK_WAIT_MS);
  }
}
