import type { Dialect, Kysely, SelectQueryBuilder } from 'kysely';
import type { Tables } from './tables/index.js';

export type Sql = Kysely<Tables>;

export type Locker = <Table extends keyof Tables, Output>(
  query: SelectQueryBuilder<Tables, Table, Output>,
) => SelectQueryBuilder<Tables, Table, Output>;

export interface Receiver {
  message(text: string): void;
  /** The connection came back, and messages may have been missed. */
  resumed(): void;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  readonly dialect: Dialect;
  /** Whether other servers may be using the database. */
  readonly shared: boolean;
  /** Holds the selected rows until the transaction ends. */
  readonly lock: Locker;
  /** The same, but passes over rows that another transaction holds. */
  readonly lockFree: Locker;
  /** Sends messages to every serving process when the transaction commits. */
  broadcast(transaction: Sql, messages: () => string[]): Promise<void>;
  /** Makes this process a server of the database, or refuses. */
  serve(receiver: Receiver): Promise<void>;
  close(): Promise<void>;
}
