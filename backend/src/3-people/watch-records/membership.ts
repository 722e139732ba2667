import type { Role } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { Refusal } from '../../1-base/http/refusal.js';

/** Someone acting on a watch, and the role that the action needs. */
export interface Caller {
  watchId: string;
  userId: string;
  needs: Role;
  /** The signed-in phone that they act from, if it is one. */
  sessionId?: string;
}

/** An unknown id gets this too, so that ids cannot be probed. */
export const notAMember = (): Refusal =>
  new Refusal('not_a_member', 'You are not in the family of this watch.');

export async function roleOf(sql: Sql, watchId: string, userId: string): Promise<Role | undefined> {
  const membership = await sql
    .selectFrom('memberships')
    .select('role')
    .where('watchId', '=', watchId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.role;
}

export async function requireRole(sql: Sql, { watchId, userId, needs }: Caller): Promise<Role> {
  const role = await roleOf(sql, watchId, userId);
  if (!role) throw notAMember();
  if (needs === 'owner' && role !== 'owner') {
    throw new Refusal('not_allowed', 'Only an owner of this watch can do that.');
  }
  return role;
}

type MembershipKey = Pick<Caller, 'watchId' | 'userId'>;

export async function addMembership(
  { sql, now }: Tx,
  key: MembershipKey,
  role: Role,
): Promise<void> {
  await sql
    .insertInto('memberships')
    .values({ ...key, role, joinedAt: now })
    .execute();
}

export async function setRole({ sql }: Tx, key: MembershipKey, role: Role): Promise<void> {
  await sql
    .updateTable('memberships')
    .set({ role })
    .where(eb => eb.and(key))
    .execute();
}

export async function deleteMembership({ sql }: Tx, key: MembershipKey): Promise<void> {
  await sql
    .deleteFrom('memberships')
    .where(eb => eb.and(key))
    .execute();
}
