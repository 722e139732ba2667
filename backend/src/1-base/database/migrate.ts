import { Migrator, sql as raw } from 'kysely';
import type { Sql } from './engine.js';
import { MIGRATIONS } from './migrations/index.js';

const formatOf = (names: string[]): number => Math.max(...names.map(name => parseInt(name, 10)));

async function refuseNewerFormat(sql: Sql): Promise<void> {
  const applied = raw<{ name: string }>`select name from kysely_migration`;
  const { rows } = await applied.execute(sql).catch(() => ({ rows: [] }));
  const [stored, known] = [formatOf(rows.map(row => row.name)), formatOf(Object.keys(MIGRATIONS))];
  if (stored <= known) return;
  throw new Error(
    `A newer release of family-sos has used this database. It is in format ${stored}, and this ` +
      `release knows formats up to ${known}. Upgrade the program, or restore an older backup.`,
  );
}

/** Brings the database to the newest format. */
export async function migrate(sql: Sql): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: sql, provider }).migrateToLatest();
  if (!error) return;
  await refuseNewerFormat(sql);
  throw error;
}
