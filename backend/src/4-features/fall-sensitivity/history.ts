import type { FallChange } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import type { Row } from '../../1-base/database/tables/index.js';

const CHANGES_KEPT = 50;

/** Ends the change that is still waiting, if there is one. */
export async function endChange(
  tx: Tx,
  watchId: string,
  ending: 'confirmedAt' | 'supersededAt',
): Promise<void> {
  await tx.sql
    .updateTable('fallChanges')
    .set(ending, tx.now)
    .where('watchId', '=', watchId)
    .where('confirmedAt', 'is', null)
    .where('supersededAt', 'is', null)
    .execute();
}

export async function addChange(
  tx: Tx,
  change: Pick<Row<'fallChanges'>, 'watchId' | 'level' | 'cause' | 'userId'>,
): Promise<void> {
  const { watchId } = change;
  await endChange(tx, watchId, 'supersededAt');
  const { last } = await tx.sql
    .selectFrom('fallChanges')
    .select(eb => eb.fn.max<number | null>('number').as('last'))
    .where('watchId', '=', watchId)
    .executeTakeFirstOrThrow();
  const number = (last ?? 0) + 1;
  await tx.sql
    .insertInto('fallChanges')
    .values({ ...change, number, at: tx.now })
    .execute();
  await tx.sql
    .deleteFrom('fallChanges')
    .where('watchId', '=', watchId)
    .where('number', '<=', number - CHANGES_KEPT)
    .execute();
}

export async function listChanges(sql: Sql, watchId: string): Promise<FallChange[]> {
  const rows = await sql
    .selectFrom('fallChanges')
    .leftJoin('users', 'users.id', 'fallChanges.userId')
    .selectAll('fallChanges')
    .select('displayName')
    .where('watchId', '=', watchId)
    .orderBy('number', 'desc')
    .execute();
  return rows.map(row => ({
    id: `${watchId}:${row.number}`,
    level: row.level,
    cause: row.cause,
    byName: row.displayName,
    at: instant(row.at),
    confirmedAt: instant(row.confirmedAt),
    supersededAt: instant(row.supersededAt),
  }));
}
