import { sql as raw } from 'kysely';
import type { Log } from '../log/log.js';
import type { Tx } from './database.js';

/** Runs a part that the rest of its transaction can do without. Null if that part failed. */
export type Lesser = <Result>(part: (tx: Tx) => Promise<Result>) => Promise<Result | null>;

/** A part that fails is undone alone, with its signals. */
export function lesserOf(tx: Tx, log: Log): Lesser {
  return async part => {
    // A savepoint would cover the neighbours' statements too. A failure makes each run again alone.
    if (tx.isShared) return part(tx);
    const signals: (() => void)[] = [];
    await raw`savepoint lesser`.execute(tx.sql);
    const result = await part({
      ...tx,
      signal: (topic, payload) => signals.push(() => tx.signal(topic, payload)),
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
