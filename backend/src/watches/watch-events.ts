import { randomUUID } from 'node:crypto';
import type { Tx } from '../database/database.js';
import type { Row } from '../database/tables/index.js';

/** Lists something that is not an alert among a watch's recent events. */
export async function addWatchEvent(tx: Tx, event: Omit<Row<'watchEvents'>, 'id'>): Promise<void> {
  await tx.sql
    .insertInto('watchEvents')
    .values({ id: randomUUID(), ...event })
    .execute();
}
