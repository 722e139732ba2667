import type { Tx } from '../../1-base/database/database.js';

/** Every table that holds a location. Alerts, pushes and texts keep no copy of one. */
export const LOCATION_TABLES = ['positions', 'routers', 'addresses', 'locatorAnswers'] as const;

/** Few enough that an alarm does not wait long behind one statement. */
const ROWS_PER_DELETE = 200;

/** Deletes some of what these watches recorded up to a time. Resolves with whether there may be more. */
export async function deleteSome(
  { sql }: Tx,
  table: (typeof LOCATION_TABLES)[number],
  watchIds: string[],
  until: number,
): Promise<boolean> {
  const some = sql
    .selectFrom(table)
    .select(['watchId', 'recordedAt'])
    .where('watchId', 'in', watchIds)
    .where('recordedAt', '<=', until)
    .limit(ROWS_PER_DELETE)
    .$asTuple('watchId', 'recordedAt');
  const { numDeletedRows } = await sql
    .deleteFrom(table)
    .where(({ eb, refTuple }) => eb(refTuple('watchId', 'recordedAt'), 'in', some))
    .executeTakeFirstOrThrow();
  return numDeletedRows >= ROWS_PER_DELETE;
}
