import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

type SaveOutcome = 'saved' | 'there' | 'denied' | 'downloaded';

const SHORTEST_NUMBER = 8;

/** A contact may hold the number without its country code, as 07700 900123. */
function isSameNumber(e164: string, written: string): boolean {
  const digits = written.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  return e164 === `+${digits}` || (digits.length >= SHORTEST_NUMBER && e164.endsWith(digits));
}

export async function saveContact(name: string, number: string): Promise<SaveOutcome> {
  if (!(await requestPermissionsAsync()).granted) return 'denied';
  const contacts = await Contact.getAllDetails([ContactField.PHONES]);
  const phones = contacts.flatMap(contact => contact.phones ?? []);
  // Android gives null for a blank number, whatever the library's types say.
  if (phones.some(phone => isSameNumber(number, phone.number ?? ''))) return 'there';
  await Contact.create({ givenName: name, phones: [{ label: 'mobile', number }] });
  return 'saved';
}
