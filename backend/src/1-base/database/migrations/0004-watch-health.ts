import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const column of ['awaitedSince', 'offlineAlertedAt', 'lowBatteryAlertedAt', 'rungAt']) {
    await database.schema.alterTable('watches').addColumn(column, 'bigint').execute();
  }
  await sql`update watches set "awaitedSince" = coalesce("lastSeenAt", "pairedAt")`.execute(
    database,
  );
}
