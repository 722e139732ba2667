import { sql, type Kysely } from 'kysely';
import { key, orElse, partOf, required } from './columns.js';

export async function up(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .alterTable('watches')
    .addColumn('fallDetection', 'text', orElse('unknown'))
    .execute();
  await sql`
    update watches set "fallDetection" = case "fallConfirmed" when 'off' then 'off' else 'on' end
    where "fallConfirmed" is not null`.execute(database);

  await schema.alterTable('watches').addColumn('fallTestEndsAt', 'bigint').execute();
  await schema.alterTable('alerts').addColumn('fallTesterId', 'text').execute();
  await schema
    .createTable('fallTests')
    .addColumn('id', 'text', key)
    .addColumn('watchId', 'text', partOf('watches'))
    .addColumn('userId', 'text', required)
    .addColumn('level', 'text')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('alertId', 'text')
    .execute();
  await schema.createIndex('fallTestsByWatch').on('fallTests').column('watchId').execute();
}
