import { SECOND } from '@family-sos/contract';
import { sql } from 'kysely';
import pg from 'pg';
import type { Log } from '../log/log.js';
import type { Engine } from './engine.js';
import { TimeLimitedDialect, SILENCE_MS } from './postgres-limits.js';
import { PostgresListener, SIGNAL_CHANNEL } from './postgres-listener.js';
import { CONNECTIONS, takingTurns, WAIT_LIMIT_MS } from './postgres-turns.js';

export function postgresEngine(url: string, log: Log): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const connection: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: WAIT_LIMIT_MS,
    // A frozen process must not keep a watch's row locked.
    idle_in_transaction_session_timeout: 5 * SECOND,
    // A statement must not be left waiting on the server after we have given up on it.
    lock_timeout: SILENCE_MS - 2 * SECOND,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool({ ...connection, max: CONNECTIONS, min: 2, pipeline: true });
  // The query in flight rejects and reports the fault. Unheard, these events end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  let listener: PostgresListener | undefined;

  return {
    dialect: new TimeLimitedDialect(pool),
    shared: true,
    lock: query => query.forNoKeyUpdate(),
    lockOrSkip: query => query.forUpdate().skipLocked(),
    queueFor: database => takingTurns(database, pool),
    async broadcast(transaction, messages) {
      await sql`select pg_notify(${SIGNAL_CHANNEL}, unnest(${messages()}::text[]))`.execute(
        transaction,
      );
    },
    async serve(receiver) {
      listener = new PostgresListener(connection, receiver, log);
      await listener.start();
    },
    async close() {
      await listener?.stop();
    },
  };
}
