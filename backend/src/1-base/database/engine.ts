import type { Dialect, Kysely, SelectQueryBuilder } from 'kysely';
import type { Tables } from './tables/index.js';

export type Sql = Kysely<Tables>;

export type Locker = <Table extends keyof Tables, Output>(
  query: SelectQueryBuilder<Tables, Table, Output>,
) => SelectQueryBuilder<Tables, Table, Output>;

/** An alarm, which names its watch, goes ahead of routine work that is waiting for the database. */
export type Urgency = { alarmOf: string } | 'routine';

/** `isShared`: other alarms are running in this transaction at the same time. */
export type Work<Result> = (transaction: Sql, how: { isShared: boolean }) => Promise<Result>;

export const ALONE = { isShared: false };

export interface Transactor {
  run<Result>(work: Work<Result>, urgency: Urgency): Promise<Result>;
}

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
  readonly lockOrSkip: Locker;
  /** The queue that transactions wait in. */
  queueFor(sql: Sql): Transactor;
  /** Sends messages to every serving process when the transaction commits. */
  broadcast(transaction: Sql, messages: () => string[]): Promise<void>;
  /** Makes this process a server of the database, or refuses. */
  serve(receiver: Receiver): Promise<void>;
  close(): Promise<void>;
}
