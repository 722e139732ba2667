import type { ListRules, NamedNumber } from './contacts.js';
import { nameRule } from './inputs.js';

export const MAX_ENTRY_NAME_LENGTH = 20;

export const PHONE_BOOK_RULES: ListRules = {
  capacity: 20,
  readName: nameRule(MAX_ENTRY_NAME_LENGTH),
  noun: 'entries',
};

export interface PhoneBookEntry extends NamedNumber {
  id: string;
  watchId: string;
  /** Of the newest change. Failed: the watch is connected, but refused it or did not answer. */
  syncState: 'pending' | 'synced' | 'failed';
  /** Deleted, but perhaps still on the watch. It no longer counts toward the limit. */
  deleting: boolean;
}
