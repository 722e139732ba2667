import type { Kysely } from 'kysely';
import { partOf, required } from './columns.js';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('watches').addColumn('photoId', 'text').execute();

  await schema
    .createTable('photos')
    .addColumn('watchId', 'text', column => partOf('watches')(column).primaryKey())
    // SQLite knows no such type, and stores the bytes as they come.
    .addColumn('jpeg', 'bytea', required)
    .execute();
}
