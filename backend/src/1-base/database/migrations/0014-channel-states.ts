import type { Kysely } from 'kysely';
import { key, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('channelStates')
    .addColumn('channel', 'text', key)
    .addColumn('state', 'text', required)
    .addColumn('since', 'bigint', required)
    .addColumn('foundBy', 'text', required)
    .addColumn('reason', 'text')
    .execute();
  await schema.alterTable('watches').addColumn('refusedAt', 'bigint').execute();
  await schema.alterTable('watches').addColumn('refusedFrom', 'text').execute();
  await schema.alterTable('watches').addColumn('unpairedAlarmAt', 'bigint').execute();
}
