import type { Socket } from 'node:net';
import { SECOND } from '@family-sos/contract';
import {
  PostgresAdapter,
  PostgresDialect,
  type DialectAdapter,
  type Kysely,
  type MigrationLockOptions,
} from 'kysely';
import type pg from 'pg';

/** How long a connection in use may stay silent. */
export const SILENCE_MS = 10 * SECOND;

export const socketOf = (client: pg.Client): Socket => client.connection.stream as Socket;

export function giveUpOn(client: pg.Client): void {
  socketOf(client).destroy(new Error('The database did not answer in time'));
}

/** Knows when a migration runs or waits for its turn, which may take any time. */
class MigrationAwareAdapter extends PostgresAdapter {
  isMigrating = false;

  override acquireMigrationLock(db: Kysely<unknown>, options: MigrationLockOptions): Promise<void> {
    this.isMigrating = true;
    return super.acquireMigrationLock(db, options);
  }

  override releaseMigrationLock(db: Kysely<unknown>, options: MigrationLockOptions): Promise<void> {
    this.isMigrating = false;
    return super.releaseMigrationLock(db, options);
  }
}

/**
 * Closes a connection that has gone silent, which fails its statement. pg's own `query_timeout`
 * would hand that connection to the next caller, perhaps in the middle of a transaction.
 */
export class TimeLimitedDialect extends PostgresDialect {
  private readonly adapter = new MigrationAwareAdapter();

  constructor(pool: pg.Pool) {
    super({ pool });
    pool.on('connect', client => {
      socketOf(client).on('timeout', () => this.adapter.isMigrating || giveUpOn(client));
    });
    pool.on('acquire', client => socketOf(client).setTimeout(SILENCE_MS));
    pool.on('release', (_, client) => socketOf(client).setTimeout(0));
  }

  override createAdapter(): DialectAdapter {
    return this.adapter;
  }
}
