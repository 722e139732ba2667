import type { Sql } from '../../1-base/database/engine.js';
import { Refusal } from '../../1-base/http/refusal.js';

/**
 * Anybody can sign in, so only somebody in a family may make the server text or call. Returns the
 * ids of their watches, in the order in which they joined.
 */
export async function requireAnyFamily(sql: Sql, userId: string): Promise<[string, ...string[]]> {
  const memberships = await sql
    .selectFrom('memberships')
    .select('watchId')
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  const [first, ...others] = memberships.map(({ watchId }) => watchId);
  if (!first) throw new Refusal('not_allowed', 'Pair a watch or join a family first.');
  return [first, ...others];
}
