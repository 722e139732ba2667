/**
 * How the phone book gets to a watch over one connection, as pure functions.
 *
 * An acknowledgement rarely names its slot, and may be lost, late or repeated. So writes and
 * erasures strictly alternate, as the two fall commands do. Between two of a kind goes a spacer of
 * the other kind, which only empties the slot that is about to change.
 */
import { isDeepStrictEqual } from 'node:util';
import type { NamedNumber } from '@family-sos/contract';
import type { BookAck, BookCommand } from '../watch-link/report.js';

/** What is stored about one place in the watch's book, and so outlives connections and restarts. */
export interface Slot {
  number: number;
  /** Null when it should be empty. */
  wanted: NamedNumber | null;
  /** A write has been sent, so the watch may hold something here. */
  written: boolean;
  status: 'due' | 'failed' | 'synced';
}

/** What is known on one connection. None of it carries over to the next. */
export interface Conversation {
  inFlight: BookCommand | null;
  /** Acknowledgements of this kind may still be on their way, so the next command is of the other. */
  lastKind: BookCommand['kind'] | null;
  /** The command before the one in flight was sent once and answered, so it is owed nothing. */
  isEarlierSettled: boolean;
  /** Slots have failed because the command in flight went unanswered. */
  hasStalled: boolean;
}

export interface State {
  /** Lowest first. */
  slots: Slot[];
  conversation: Conversation;
}

export const NEW_CONVERSATION: Conversation = {
  inFlight: null,
  lastKind: null,
  isEarlierSettled: true,
  hasStalled: false,
};

export const isDue = (slot: Slot): boolean => slot.status === 'due';

function mark(slots: Slot[], status: Slot['status'], which: (slot: Slot) => boolean): Slot[] {
  return slots.map(slot => (which(slot) ? { ...slot, status } : slot));
}

export function retryFailed(slots: Slot[]): Slot[] {
  return mark(slots, 'due', slot => slot.status === 'failed');
}

function commandFor({ number, wanted }: Slot): BookCommand {
  return wanted
    ? { kind: 'book-write', slot: number, ...wanted }
    : { kind: 'book-erase', slot: number };
}

function spacerFor({ number, wanted }: Slot): BookCommand {
  return wanted
    ? { kind: 'book-erase', slot: number }
    : { kind: 'book-write', slot: number, name: '', phone: '' };
}

/** An answer counts for a slot only if the command is just what the slot should hold by now. */
export function hearAcknowledgement(state: State, said: BookAck, timesSent: number): State {
  const { inFlight, hasStalled } = state.conversation;
  if (inFlight?.kind !== said.kind || (said.slot ?? inFlight.slot) !== inFlight.slot) return state;
  return {
    slots: mark(
      hasStalled ? retryFailed(state.slots) : state.slots,
      said.refused ? 'failed' : 'synced',
      slot => isDeepStrictEqual(commandFor(slot), inFlight),
    ),
    conversation: { ...NEW_CONVERSATION, lastKind: said.kind, isEarlierSettled: timesSent === 1 },
  };
}

/**
 * Drops an unanswered command for another slot's sake, as a watch with fewer slots needs. That is
 * safe only when no acknowledgement of the other kind is owed. Otherwise the command stays.
 */
export function moveOn(state: State): State {
  const { inFlight, isEarlierSettled } = state.conversation;
  const isOwn = (slot: Slot): boolean => slot.number === inFlight?.slot;
  const othersWait = state.slots.some(slot => isDue(slot) && !isOwn(slot));
  if (!inFlight || !isEarlierSettled || !othersWait) return state;
  return {
    slots: mark(state.slots, 'failed', isOwn),
    conversation: { ...NEW_CONVERSATION, lastKind: inFlight.kind, isEarlierSettled: false },
  };
}

/** Nothing can be sent until the command in flight is answered, so all that waits has failed. */
export function stall({ slots, conversation }: State): State {
  return {
    slots: mark(slots, 'failed', isDue),
    conversation: { ...conversation, hasStalled: true },
  };
}

/** Puts the next command in flight, if there is one. The slots must be stored before it is sent. */
export function speak(state: State): State {
  const { slots, conversation } = state;
  const next = slots.find(isDue);
  if (!next || conversation.inFlight) return state;
  const command = commandFor(next);
  const inFlight = command.kind === conversation.lastKind ? spacerFor(next) : command;
  const written = next.written || inFlight.kind === 'book-write';
  return {
    slots: slots.map(slot => (slot === next ? { ...slot, written } : slot)),
    conversation: { ...conversation, inFlight },
  };
}
