import { randomUUID } from 'node:crypto';
import type { Tx } from '../../1-base/database/database.js';
import type { Row } from '../../1-base/database/tables/index.js';

/** Lists something that is not an alert among a watch's recent events. */
export async function addWatchEvent(tx: Tx, event: Omit<Row<'watchEvents'>, 'id'>): Promise<void> {
  await tx.sql
    .insertInto('watchEvents')
    .values({ id: randomUUID(), ...event })
    .execute();
}
