import type { PhoneBookEntry, Watch } from '@family-sos/contract';
import { counted } from '../../utils/words';
import type { NoticeProps } from '../ui/Notice';

export const WITHOUT_CONTACTS =
  'If the family misses an alert, nobody else will be texted or called.';

export function explainContacts({ wearerName }: Watch): string {
  return `If no relative responds to ${wearerName}'s alert within 2 minutes, these people get a text, then a call, one after another.`;
}

/** What has not reached the watch, and why. Null when everything has. */
export function describeSync(
  entries: PhoneBookEntry[],
  { online }: Watch,
): (NoticeProps & { body: string }) | null {
  const count = (state: PhoneBookEntry['syncState']) =>
    entries.filter(entry => entry.syncState === state).length;
  if (count('failed') > 0) {
    return {
      tone: 'bad',
      icon: 'alert-circle',
      title: `${counted(count('failed'), 'change')} failed`,
      body: 'The watch refused or did not answer. If its phone book is full, delete an entry first.',
    };
  }
  if (count('pending') === 0) return null;
  return {
    tone: 'waiting',
    icon: 'clock',
    title: `${counted(count('pending'), 'change')} pending`,
    body: online
      ? 'Waiting for the watch to confirm.'
      : 'The watch is offline. Changes are sent when it reconnects.',
  };
}
