import { sql as raw } from 'kysely';
import type { Log } from '../log/log.js';
import type { Database, Tx } from './database.js';
import type { Urgency } from './engine.js';

/** Runs a part that the rest of its transaction can do without. Null if that part failed. */
export type Lesser = <Result>(part: (tx: Tx) => Promise<Result>) => Promise<Result | null>;

/** A part that fails is undone alone, with its signals. It costs two more statements. */
export function lesserOf(tx: Tx, log: Log): Lesser {
  return async part => {
    const signals: (() => void)[] = [];
    await raw`savepoint lesser`.execute(tx.sql);
    const result = await part({
      ...tx,
      signal: (topic, payload) => signals.push(() => tx.signal(topic, payload)),
      afterCommit: task => signals.push(() => tx.afterCommit(task)),
    }).catch(async (err: unknown) => {
      log.error({ err }, 'A lesser part of a transaction failed');
      await raw`rollback to savepoint lesser`.execute(tx.sql);
      signals.length = 0;
      return null;
    });
    await raw`release savepoint lesser`.execute(tx.sql);
    for (const signal of signals) signal();
    return result;
  };
}

/** A transaction that pays for `lesserOf` only on a second try, after a lesser part has failed. */
export async function transactWithLesser<Result>(
  database: Database,
  log: Log,
  work: (tx: Tx, lesser: Lesser) => Promise<Result>,
  urgency: Urgency,
): Promise<Result> {
  let hasLesserFailed = false;
  const blame = (error: unknown): never => {
    hasLesserFailed = true;
    throw error;
  };
  try {
    return await database.transaction(tx => work(tx, part => part(tx).catch(blame)), urgency);
  } catch (error) {
    if (!hasLesserFailed) throw error;
    return database.transaction(tx => work(tx, lesserOf(tx, log)), urgency);
  }
}
