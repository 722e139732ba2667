import { MAX_ENTRY_NAME_LENGTH, type NamedNumber } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { shownName } from '../../3-people/sign-in/accounts.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { listContacts } from '../contacts/contacts.service.js';

const letters = new Intl.Segmenter();

/** As much of a name as an entry has room for, cut between whole letters. */
function shorten(name: string): string {
  let kept = '';
  for (const { segment } of letters.segment(name)) {
    if ([...kept, ...segment].length > MAX_ENTRY_NAME_LENGTH) break;
    kept += segment;
  }
  return kept.trim();
}

/** Those whose calls must get through: this member, if they have a number, then the contacts. */
export async function listCallers(sql: Sql, { userId, watchId }: Caller): Promise<NamedNumber[]> {
  const { displayName, phone } = await sql
    .selectFrom('users')
    .select(['displayName', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const member = phone ? [{ name: shownName(displayName), phone }] : [];
  const callers = [...member, ...(await listContacts(sql, watchId))];
  return callers.map(({ name, phone }) => ({ name: shorten(name) || phone, phone }));
}
