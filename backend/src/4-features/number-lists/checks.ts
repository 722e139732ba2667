import { describeFull, type ListRules, type NamedNumber } from '@family-sos/contract';
import { Refusal } from '../../1-base/http/refusal.js';

// The checks that emergency contacts and the phone book share. Read the list under the watch's lock.

interface Listed extends NamedNumber {
  id: string;
}

function refuseTwin(list: Listed[], phone: string): void {
  const twin = list.find(item => item.phone === phone);
  if (twin) throw new Refusal('duplicate', `${twin.name} already has this number.`, 'phone');
}

export function checkAddition(list: Listed[], { phone }: NamedNumber, rules: ListRules): void {
  refuseTwin(list, phone);
  if (list.length >= rules.capacity) throw new Refusal('list_full', describeFull(rules));
}

/** An unknown id and another family's get the same answer. */
export function findListed<Item extends Listed>(list: Item[], id: string): Item {
  const item = list.find(other => other.id === id);
  if (!item) throw new Refusal('not_a_member', 'Someone has deleted this from the list.');
  return item;
}

/** Returns the name and number that the item has after the edit. */
export function checkEdit(list: Listed[], item: Listed, edit: Partial<NamedNumber>): NamedNumber {
  const { name = item.name, phone = item.phone } = edit;
  if (phone !== item.phone) refuseTwin(list, phone);
  return { name, phone };
}
