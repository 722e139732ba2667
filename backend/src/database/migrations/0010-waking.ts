import type { Kysely } from 'kysely';
import { key, partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('lineRequests')
    .addColumn('id', 'text', key)
    .addColumn('workerId', 'text', partOf('workers'))
    .addColumn('phone', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('askedAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .execute();
}
