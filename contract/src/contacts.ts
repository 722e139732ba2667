import { readName, type InputRule } from './inputs.js';

export interface NamedNumber {
  name: string;
  phone: string;
}

/** What differs between the lists of names and numbers. Forms and the server both go by it. */
export interface ListRules {
  capacity: number;
  readName: InputRule;
  /** What the list holds, in the plural. */
  noun: string;
}

export const CONTACT_RULES: ListRules = { capacity: 5, readName, noun: 'contacts' };

export function describeFull({ capacity, noun }: ListRules): string {
  return `There can be ${capacity} ${noun}. Delete one to add another.`;
}

export interface EmergencyContact extends NamedNumber {
  id: string;
  watchId: string;
  /** From 1: the order in which contacts are called. */
  order: number;
}

export interface ContactOrder {
  /** Every contact, in the new order. */
  ids: string[];
}

/** Pushed, and shown on Alert detail, when every text and call to the contacts has failed. */
export const CALL_THEM_YOURSELF =
  'The emergency contacts could not be reached. Call them yourself.';
