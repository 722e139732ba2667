import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_LIMIT_MS = 5 * SECOND;
const BUSY_RETRY_MS = 5;

/** SQLite's own wait for another program's lock would stop the whole process, reads included. */
async function waitingWhileBusy<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + BUSY_LIMIT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!isBusy || performance.now() > deadline) throw error;
      await sleep(BUSY_RETRY_MS);
    }
  }
}

/** One caller's use of the file: for a single statement, or from a transaction's start to its end. */
class SqliteConnection implements DatabaseConnection {
  private endTurn: (() => void) | undefined;

  constructor(
    private readonly turns: Mutex,
    private readonly prepare: (text: string) => Sqlite.Statement,
  ) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.endTurn) return this.execute(query);
    return await waitingWhileBusy(async () => {
      const endTurn = await this.turns.acquire();
      try {
        return this.execute<Row>(query);
      } finally {
        endTurn();
      }
    });
  }

  streamQuery(): never {
    throw new Error('A streamed query would keep the file from everyone else');
  }

  /** Takes the write lock at once, so that no later statement can find the file busy. */
  begin(): Promise<void> {
    return waitingWhileBusy(async () => {
      this.endTurn = await this.turns.acquire();
      try {
        this.prepare('begin immediate').run();
      } catch (error) {
        this.release();
        throw error;
      }
    });
  }

  release(): void {
    this.endTurn?.();
    this.endTurn = undefined;
  }

  private execute<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** Kysely's own driver prepares each statement anew, and makes reads wait behind a blocked write. */
export class SqliteDriver implements Driver {
  private readonly turns = new Mutex();
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: text => this.file.prepare(text),
  });

  constructor(private readonly file: Sqlite.Database) {}

  async init(): Promise<void> {
    this.file.pragma('busy_timeout = 0');
  }

  async acquireConnection(): Promise<SqliteConnection> {
    return new SqliteConnection(this.turns, text => this.statements.memo(text));
  }

  beginTransaction(connection: SqliteConnection): Promise<void> {
    return connection.begin();
  }

  async commitTransaction(connection: SqliteConnection): Promise<void> {
    this.statements.memo('commit').run();
    connection.release();
  }

  async rollbackTransaction(connection: SqliteConnection): Promise<void> {
    // A full disk ends the transaction by itself, and a second rollback would hide that error.
    if (this.file.inTransaction) this.statements.memo('rollback').run();
    connection.release();
  }

  async releaseConnection(connection: SqliteConnection): Promise<void> {
    connection.release();
  }

  async destroy(): Promise<void> {
    this.file.close();
  }
}
