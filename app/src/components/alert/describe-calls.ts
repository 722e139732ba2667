import {
  CALL_THEM_YOURSELF,
  describeContactAnswer,
  SECOND,
  type AlertDetail,
  type ChannelStatus,
} from '@family-sos/contract';
import { ageOf } from '../../utils/time';

type Channels = Partial<Pick<ChannelStatus, 'sms' | 'voice'>>;

const NO_CONTACTS = 'There are no emergency contacts to call.';
const NO_CHANNELS = 'This server cannot text or call the emergency contacts. Call them yourself.';

/** What this server does to emergency contacts, which may be nothing. */
function describeReach({ sms = true, voice = true }: Channels): string {
  return [sms && 'texted', voice && 'called'].filter(Boolean).join(' and ');
}

/** "Calling Anna, Ben and Ruth now.", or null while no phone is being called. */
export function describeRinging({ ringing }: AlertDetail): string | null {
  const names = ringing.map(({ name }) => name);
  const last = names.pop();
  if (last === undefined) return null;
  return `Calling ${names.length > 0 ? `${names.join(', ')} and ` : ''}${last} now.`;
}

export function describeCountdown(alert: AlertDetail, channels: Channels, now: number): string {
  const reach = describeReach(channels);
  if (alert.contacts.length === 0) return NO_CONTACTS;
  if (!reach) return NO_CHANNELS;
  const seconds = alert.escalatesAt ? Math.ceil(-ageOf(alert.escalatesAt, now) / SECOND) : 0;
  if (seconds <= 0) return `Emergency contacts are about to be ${reach}.`;
  return `Emergency contacts are ${reach} in ${seconds}\u00A0s.`;
}

/** Whether only the family can still reach the emergency contacts. */
export const mustCallContacts = ({ contactsOutcome }: AlertDetail): boolean =>
  contactsOutcome?.state === 'unreachable' || contactsOutcome?.state === 'texted_only';

/** How the contacts' texts and calls stand, or null where `describeRinging` says it all. */
export function describeContacts(alert: AlertDetail, channels: Channels): string | null {
  const outcome = alert.contactsOutcome;
  switch (outcome?.state) {
    case undefined:
      return null;
    case 'none':
      return NO_CONTACTS;
    case 'answered':
      return `${describeContactAnswer(outcome.contactName)}.`;
    case 'no_answer':
      return 'No emergency contact has answered.';
    case 'texted_only':
      return 'The emergency contacts were texted, but could not be called. Call them yourself.';
    case 'unreachable':
      return describeReach(channels) ? CALL_THEM_YOURSELF : NO_CHANNELS;
    case 'trying':
      return alert.ringing.some(({ role }) => role === 'contact')
        ? null
        : 'Trying to reach the emergency contacts.';
  }
}
