import { sql as raw } from 'kysely';
import type { Log } from '../log/log.js';
import type { Sql } from './engine.js';

/** Runs `part` under a savepoint. If it fails, it alone is undone, and the result is null. */
export async function undoingOnFailure<Result>(
  sql: Sql,
  log: Log,
  part: () => Promise<Result>,
  onUndo: () => void,
): Promise<Result | null> {
  await raw`savepoint optional`.execute(sql);
  const result = await part().catch(async (err: unknown) => {
    log.error({ err }, 'An optional part of a transaction failed');
    await raw`rollback to savepoint optional`.execute(sql);
    onUndo();
    return null;
  });
  await raw`release savepoint optional`.execute(sql);
  return result;
}
