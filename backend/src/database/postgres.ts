import { SECOND } from '@family-sos/contract';
import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Log } from '../log/log.js';
import type { Engine } from './engine.js';
import { PostgresListener, SIGNAL_CHANNEL } from './postgres-listener.js';

export function postgresEngine(url: string, log: Log): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const connection: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND,
    // A frozen process must not keep a watch's row locked.
    idle_in_transaction_session_timeout: 10 * SECOND,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool({ ...connection, max: 20, min: 2 });
  // The query in flight rejects and reports the fault. Unheard, these events end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  let listener: PostgresListener | undefined;

  return {
    dialect: new PostgresDialect({ pool }),
    shared: true,
    lock: query => query.forNoKeyUpdate(),
    lockFree: query => query.forUpdate().skipLocked(),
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
