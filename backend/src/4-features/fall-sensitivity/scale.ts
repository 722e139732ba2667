import type { Tx } from '../../1-base/database/database.js';

/** A watch may state its scale of fall levels only when it connects, so it outlives a pairing. */
export async function readFallScale({ sql }: Tx, watchId: string): Promise<number | undefined> {
  const setting = await sql
    .selectFrom('fallSettings')
    .select('scale')
    .where('watchId', '=', watchId)
    .executeTakeFirst();
  return setting?.scale;
}

/** For a watch that has no fall setting yet. */
export async function storeFallScale({ sql }: Tx, watchId: string, scale: number): Promise<void> {
  await sql.insertInto('fallSettings').values({ watchId, scale }).execute();
}
