import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { key, orElse, required } from './columns.js';

async function shareOneTimeCodes({ schema }: Kysely<unknown>): Promise<void> {
  await schema.dropTable('signInCodes').execute();
  await schema
    .createTable('oneTimeCodes')
    .addColumn('id', 'text', key)
    .addColumn('subjectHash', 'text', required)
    .addColumn('askerHash', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('oneTimeCodesBySubject')
    .on('oneTimeCodes')
    .columns(['subjectHash'])
    .execute();
}

async function giveInvitesIds(database: Kysely<unknown>): Promise<void> {
  await database.schema.alterTable('invites').addColumn('id', 'text', orElse('')).execute();
  const invites = await sql<{ codeHash: string }>`select "codeHash" from invites`.execute(database);
  for (const { codeHash } of invites.rows) {
    await sql`update invites set id = ${randomUUID()} where "codeHash" = ${codeHash}`.execute(
      database,
    );
  }
}

async function keepTwentyPhonesEach(database: Kysely<unknown>): Promise<void> {
  await sql`
    delete from devices where id in (
      select id from (
        select devices.id, row_number() over (
          partition by devices."userId" order by sessions."lastUsedAt" desc
        ) as place
        from devices join sessions on sessions.id = devices."sessionId"
      ) as ranked
      where place > 20
    )`.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await shareOneTimeCodes(database);
  await giveInvitesIds(database);
  await keepTwentyPhonesEach(database);
}
