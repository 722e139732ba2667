import type { Kysely } from 'kysely';
import { partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('fallSettings')
    .addColumn('watchId', 'text', column => partOf('watches')(column).primaryKey())
    .addColumn('scale', 'integer', required)
    .addColumn('askedAt', 'bigint')
    .addColumn('confirmedAt', 'bigint')
    .addColumn('unansweredOn', 'text')
    .addColumn('pendingSince', 'bigint')
    .addColumn('ownersToldAt', 'bigint')
    .execute();

  await schema
    .createTable('fallChanges')
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('number', 'integer', required)
    .addColumn('level', 'text', required)
    .addColumn('cause', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('at', 'bigint', required)
    .addColumn('confirmedAt', 'bigint')
    .addColumn('supersededAt', 'bigint')
    .addPrimaryKeyConstraint('fallChangesKey', ['watchId', 'number'])
    .execute();
}
