/**
 * How the phone book gets to a watch over one connection, as pure functions.
 *
 * An acknowledgement rarely names its slot, and may be lost, late or repeated. So writes take turns
 * with the other commands: once one of those is answered, no answer to an earlier write can follow.
 * Where no erasure is due between two writes, a spacer goes there, which removes no entry.
 */
import { isDeepStrictEqual } from 'node:util';
import { SECOND, type NamedNumber } from '@family-sos/contract';
import type { BookAck, BookCommand } from '../../2-links/watch-link/report.js';

/** Long enough for the last write's acknowledgement to have been repeated, if it is going to be. */
const PASS_OVER_AFTER_MS = 20 * SECOND;

/** What is stored about one place in the watch's book, and so outlives connections and restarts. */
export interface Slot {
  number: number;
  /** Null when it should be empty. */
  wanted: NamedNumber | null;
  /** A write has been sent, so the watch may hold something here. */
  written: boolean;
  status: 'due' | 'failed' | 'synced';
}

interface Flight {
  command: BookCommand;
  sentAt: number;
  /** Its quick tries went unanswered. */
  isOverdue: boolean;
  /** It took the place of an overdue command, whose answer may yet come. */
  follows: 'same' | 'other' | null;
}

/** What is known on one connection. None of it carries over to the next. */
export interface SyncMachine {
  inFlight: Flight | null;
  /** What was answered last. More answers to it may be on their way, so the other goes next. */
  last: 'write' | 'other' | null;
  /** The last write was sent more than once, so an answer to it may come at any time. */
  isWriteOwed: boolean;
  /** The slot whose erasure got no answer. A blank write has to do for it. */
  passedOver: number | null;
  /** Writes have failed for want of an answer. They are tried again once another gets through. */
  hasUnanswered: boolean;
}

export interface State {
  /** Lowest first. */
  slots: Slot[];
  machine: SyncMachine;
}

export const NEW_MACHINE: SyncMachine = {
  inFlight: null,
  last: null,
  isWriteOwed: false,
  passedOver: null,
  hasUnanswered: false,
};

const isDue = (slot: Slot): boolean => slot.status === 'due';

const isWrite = ({ kind }: BookCommand | BookAck): boolean => kind === 'book-write';

function mark(slots: Slot[], status: Slot['status'], which: (slot: Slot) => boolean): Slot[] {
  return slots.map(slot => (which(slot) ? { ...slot, status } : slot));
}

export function retryFailed(slots: Slot[]): Slot[] {
  return mark(slots, 'due', slot => slot.status === 'failed');
}

function writeFor({ number, wanted }: Slot): BookCommand {
  return { kind: 'book-write', slot: number, ...(wanted ?? { name: '', phone: '' }) };
}

/** Whether this command leaves the slot just as it should be by now. */
function fulfils(command: BookCommand, slot: Slot): boolean {
  if (command.kind === 'book-erase') return command.slot === slot.number && !slot.wanted;
  return isDeepStrictEqual(command, writeFor(slot));
}

/** Records the watch's answer for the slot that the command fulfils, if there is still one. */
function settle({ slots, machine }: State, command: BookCommand, said: BookAck): State {
  const isOwn = (slot: Slot): boolean => fulfils(command, slot);
  if (!slots.some(isOwn)) return { slots, machine };
  if (said.refused) return { slots: mark(slots, 'failed', isOwn), machine };
  return {
    slots: mark(machine.hasUnanswered ? retryFailed(slots) : slots, 'synced', isOwn),
    machine: { ...machine, hasUnanswered: false },
  };
}

function hearWrite(state: State, flight: Flight, said: BookAck, timesSent: number): State {
  const { command, follows } = flight;
  const machine: SyncMachine = {
    ...state.machine,
    inFlight: null,
    last: 'write',
    isWriteOwed: timesSent > 1 || follows !== null,
    passedOver: null,
  };
  const isOwn = (slot: Slot): boolean => fulfils(command, slot);
  const isOnlySpacer = state.slots.some(
    slot => isOwn(slot) && !slot.wanted && slot.number !== state.machine.passedOver,
  );
  if (follows === 'other' || isOnlySpacer) {
    return { slots: mark(state.slots, 'due', isOwn), machine };
  }
  return settle({ slots: state.slots, machine }, command, said);
}

/** The erasure or spacer in flight is over, with or without an answer of its own. */
function endOther({ slots, machine }: State, { isOverdue, follows }: Flight): State {
  return {
    slots: isOverdue || follows ? retryFailed(slots) : slots,
    machine: { ...machine, inFlight: null, last: 'other', isWriteOwed: false },
  };
}

function passOver(state: State, flight: Flight): State {
  const { slots, machine } = endOther(state, flight);
  const passedOver = flight.command.kind === 'book-erase' ? flight.command.slot : null;
  return { slots, machine: { ...machine, passedOver } };
}

/** A slow watch may know only the erasure, and answer it when the blank write is already out. */
function hearLateErasure(state: State, { command, follows }: Flight, said: BookAck): State {
  const { passedOver } = state.machine;
  const isErased = (slot: Slot): boolean =>
    slot.number === passedOver && !slot.wanted && fulfils(command, slot);
  if (said.refused || follows === 'other') return state;
  return { ...state, slots: mark(state.slots, 'synced', isErased) };
}

export function hearAcknowledgement(state: State, said: BookAck, timesSent: number): State {
  const flight = state.machine.inFlight;
  if (!flight) return state;
  const { command } = flight;
  // A spacer follows each erasure, so a watch that answers that first does not know the erasure.
  if (said.kind === 'book-spacer') return isWrite(command) ? state : passOver(state, flight);
  if (said.kind === 'book-erase' && isWrite(command)) return hearLateErasure(state, flight, said);
  if (command.kind !== said.kind || (said.slot ?? command.slot) !== command.slot) return state;
  return isWrite(command)
    ? hearWrite(state, flight, said, timesSent)
    : settle(endOther(state, flight), command, said);
}

/** When the command in flight can be taken as unknown to the watch, if it ever can. */
export function passOverAt({ inFlight, isWriteOwed }: SyncMachine): number | null {
  if (!inFlight || isWrite(inFlight.command) || isWriteOwed) return null;
  return inFlight.sentAt + PASS_OVER_AFTER_MS;
}

/** Deals with a command in flight that has had no answer. */
export function wait(state: State, now: number, triesAreSpent: boolean): State {
  const { slots, machine } = state;
  const flight = machine.inFlight;
  if (!flight) return state;
  if (now >= (passOverAt(machine) ?? Infinity)) return passOver(state, flight);
  if (!triesAreSpent || flight.isOverdue) return state;

  const { command } = flight;
  const inFlight = { ...flight, isOverdue: true };
  // Another write can take an unanswered one's place. Behind any other command, all has to wait.
  if (!isWrite(command)) {
    return { slots: mark(slots, 'failed', isDue), machine: { ...machine, inFlight } };
  }
  return {
    slots: mark(slots, 'failed', slot => fulfils(command, slot)),
    machine: { ...machine, inFlight, hasUnanswered: true },
  };
}

/** What goes between two writes. A slot that was never written to may be erased to no effect. */
function otherFor({ number, wanted, written }: Slot): BookCommand {
  return wanted && written ? { kind: 'book-spacer' } : { kind: 'book-erase', slot: number };
}

function nextCommand(slot: Slot, { inFlight, last }: SyncMachine): BookCommand {
  const other = otherFor(slot);
  if (!inFlight) return last === 'other' || (last === null && slot.wanted) ? writeFor(slot) : other;
  if (isWrite(inFlight.command)) return writeFor(slot);
  // The answer to one erasure would pass for another's.
  return isDeepStrictEqual(other, inFlight.command) ? other : { kind: 'book-spacer' };
}

/** Puts the next command in flight, if there is one. The slots must be stored before it is sent. */
export function sendDue(state: State, now: number): State {
  const { slots, machine } = state;
  const overdue = machine.inFlight;
  const next = slots.find(isDue);
  if (!next || (overdue && !overdue.isOverdue)) return state;

  const command = nextCommand(next, machine);
  const isSame = overdue?.follows !== 'other' && isDeepStrictEqual(overdue?.command, command);
  const follows = overdue && (isSame ? 'same' : 'other');
  const written = next.written || isWrite(command);
  return {
    slots: slots.map(slot => (slot === next ? { ...slot, written } : slot)),
    machine: {
      ...machine,
      inFlight: { command, sentAt: now, isOverdue: false, follows },
    },
  };
}
