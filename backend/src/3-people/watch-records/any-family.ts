import type { Sql } from '../../1-base/database/engine.js';
import { Refusal } from '../../1-base/http/refusal.js';

/** In the order in which that person joined their families. */
export async function watchIdsOf(sql: Sql, userId: string): Promise<string[]> {
  const memberships = await sql
    .selectFrom('memberships')
    .select('watchId')
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  return memberships.map(({ watchId }) => watchId);
}

/** Anybody can sign in, so only somebody in a family may make the server text or call. */
export async function requireAnyFamily(sql: Sql, userId: string): Promise<[string, ...string[]]> {
  const [first, ...others] = await watchIdsOf(sql, userId);
  if (!first) throw new Refusal('not_allowed', 'Pair a watch or join a family first.');
  return [first, ...others];
}
