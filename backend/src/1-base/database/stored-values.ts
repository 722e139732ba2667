import type { Sql } from './engine.js';

/** Named strings that belong to the database as a whole, in the table `notes`. */
export class StoredValues {
  constructor(private readonly sql: Sql) {}

  async read(key: string): Promise<string | undefined> {
    const row = await this.sql
      .selectFrom('notes')
      .select('value')
      .where('key', '=', key)
      .executeTakeFirst();
    return row?.value;
  }

  async write(key: string, value: string): Promise<void> {
    await this.sql
      .insertInto('notes')
      .values({ key, value })
      .onConflict(conflict => conflict.column('key').doUpdateSet({ value }))
      .execute();
  }

  /** Writes the value unless there is one, and returns the one that stands. */
  async settle(key: string, value: string): Promise<string> {
    const row = await this.sql
      .insertInto('notes')
      .values({ key, value })
      .onConflict(conflict => conflict.column('key').doUpdateSet({ key }))
      .returning('value')
      .executeTakeFirstOrThrow();
    return row.value;
  }
}
