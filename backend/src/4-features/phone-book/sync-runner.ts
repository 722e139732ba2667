import { CommandInFlight } from '../../2-links/watch-link/command-in-flight.js';
import type { BookAck } from '../../2-links/watch-link/report.js';
import { SyncRunner, type Revise } from '../../2-links/watch-link/sync-runner.js';
import {
  hearAcknowledgement,
  NEW_MACHINE,
  passOverAt,
  retryFailed,
  sendDue,
  wait,
  type SyncMachine,
  type Slot,
  type State,
} from './sync-machine.js';

/** Carries the stored phone book to a watch over one connection, a slot at a time. */
export class BookSyncRunner extends SyncRunner<Slot[], BookAck> {
  private readonly sender = new CommandInFlight(this.session, this.clock, () => this.wake());
  private machine = NEW_MACHINE;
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
        machine: this.machine,
      };
      outcome = this.advance(state, said, now);
      return outcome.slots;
    });
    if (owesRetry) this.owesRetry = false;
    if (outcome) this.carryOut(outcome.machine);
  }

  private advance(state: State, said: BookAck | null, now: number): State {
    const { sender } = this;
    if (said && sender.mayBeAnswered) state = hearAcknowledgement(state, said, sender.timesSent);
    if (!this.started || !this.session.isOpen) return state;
    return sendDue(wait(state, now, sender.unanswered), now);
  }

  private carryOut(machine: SyncMachine): void {
    const command = machine.inFlight?.command;
    if (command !== this.machine.inFlight?.command) {
      if (command) this.sender.send(command);
      else this.sender.release();
    }
    this.machine = machine;
    const dueAt = passOverAt(machine);
    if (dueAt !== null) this.wakeIn(Math.max(dueAt - this.clock.now(), 0));
  }
}
