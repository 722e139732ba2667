import type { Kysely } from 'kysely';
import { key, partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('devices').addColumn('blockedAt', 'bigint').execute();
  await schema.alterTable('devices').addColumn('tokenDeadAt', 'bigint').execute();
  await schema.alterTable('pushes').addColumn('relayFailedAt', 'bigint').execute();
  await schema.createIndex('sessionsByUser').on('sessions').columns(['userId']).execute();

  await schema
    .createTable('backupTexts')
    .addColumn('id', 'text', key)
    .addColumn('alertId', 'text', partOf('alerts'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('status', 'text', required)
    .addColumn('note', 'text')
    .addColumn('at', 'bigint', required)
    .execute();
  await schema.createIndex('backupTextsByAlert').on('backupTexts').columns(['alertId']).execute();
}
