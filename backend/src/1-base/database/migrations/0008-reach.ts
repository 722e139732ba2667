import type { Kysely } from 'kysely';
import { key, partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('phoneVerifiedAt', 'bigint').execute();
  await schema.alterTable('watches').addColumn('homeAddress', 'text').execute();
  await schema
    .alterTable('contacts')
    .addColumn('addedBy', 'text', column => column.references('users.id').onDelete('set null'))
    .execute();

  await schema
    .createTable('phoneTests')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', column => column.references('users.id').onDelete('cascade'))
    .addColumn('contactId', 'text', column => column.references('contacts.id').onDelete('cascade'))
    .addColumn('status', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('passedAt', 'bigint')
    .execute();
  await schema.createIndex('phoneTestsByContact').on('phoneTests').columns(['contactId']).execute();

  await schema
    .createTable('sentWarnings')
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('kind', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addPrimaryKeyConstraint('sentWarningsKey', ['watchId', 'userId', 'kind'])
    .execute();
}
