import type { Sql } from '../../1-base/database/engine.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { shownName } from '../../3-people/sign-in/accounts.service.js';
import type { Recipient } from './steps.js';

export type MemberRow = Row<'users'>;

const membersOf = (sql: Sql, watchId: string) =>
  sql
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .where('watchId', '=', watchId);

export const readMembers = (sql: Sql, watchId: string): Promise<MemberRow[]> =>
  membersOf(sql, watchId).orderBy('joinedAt').execute();

/** Nobody, once that person has left the family. */
export const readMember = (
  sql: Sql,
  watchId: string,
  userId: string,
): Promise<MemberRow | undefined> =>
  membersOf(sql, watchId).where('userId', '=', userId).executeTakeFirst();

export const asRecipient = ({ id, displayName }: MemberRow): Recipient => ({
  role: 'member',
  recipientId: id,
  recipientName: shownName(displayName),
  phone: null,
});
