import type { Kysely } from 'kysely';

const WATCH_COLUMNS = [
  ['unpairedAt', 'bigint'],
  ['clock', 'text'],
  ['commandPrefix', 'text'],
  ['positionAskedAt', 'bigint'],
  ['positionSeenAt', 'bigint'],
  ['powerCyclingSince', 'bigint'],
] as const;

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [name, type] of WATCH_COLUMNS) {
    await schema.alterTable('watches').addColumn(name, type).execute();
  }
}
