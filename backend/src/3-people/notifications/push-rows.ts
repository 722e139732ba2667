import type { PushKey } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Row } from '../../1-base/database/tables/index.js';

interface AlertKey {
  id: string;
  watchId: string;
}

export const textOfKey = ({ id, sessionId }: PushKey): string => `${id} ${sessionId}`;

/** Selects the keys of the stored pushes that match any of these. */
export const selectKeys = ({ sql }: Tx, pushes: PushKey[]) =>
  sql
    .selectFrom('pushes')
    .select(['id', 'sessionId'])
    .where(eb => eb.or(pushes.map(push => eb.and(push))));

/** The users with a phone that has confirmed one of the alert's urgent pushes made from `since` on. */
export async function whoConfirmed(tx: Tx, alert: AlertKey, since: number): Promise<Set<string>> {
  const confirmed = await tx.sql
    .selectFrom('pushes')
    .select('userId')
    .where(eb => eb.and({ watchId: alert.watchId, alertId: alert.id, priority: 'high' }))
    .where('createdAt', '>=', since)
    .where('confirmedAt', 'is not', null)
    .execute();
  return new Set(confirmed.map(({ userId }) => userId));
}

type PushFilter = { watchId: string } & Partial<
  Pick<Row<'pushes'>, 'userId' | 'alertId' | 'subject' | 'createdAt'>
>;

export async function deletePushes({ sql }: Tx, which: PushFilter): Promise<void> {
  await sql
    .deleteFrom('pushes')
    .where(eb => eb.and(which))
    .execute();
}
