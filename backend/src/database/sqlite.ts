import { closeSync, mkdirSync, openSync, realpathSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  type DialectAdapter,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Log } from '../log/log.js';
import { CommitGroups } from './commit-groups.js';
import type { Engine } from './engine.js';

const IN_MEMORY = ':memory:';
const CHECKPOINT_PAGES = 1000;

/** SQLite rolls schema changes back, so a migration that is cut short leaves nothing behind. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicMigrations();
  }
}

function open(path: string): Sqlite.Database {
  if (path !== IN_MEMORY) {
    mkdirSync(dirname(path), { recursive: true });
    // The file holds locations, so only its owner may read it. SQLite's side files follow it.
    closeSync(openSync(path, 'a', 0o600));
  }
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // Otherwise a deleted location stays readable in the file's free pages.
  file.pragma('secure_delete = ON');
  // What a savepoint would undo is otherwise written to a temporary file.
  file.pragma('temp_store = MEMORY');
  // Only a net: a checkpoint inside an alarm's commit would hold up its pushes.
  file.pragma(`wal_autocheckpoint = ${8 * CHECKPOINT_PAGES}`);
  return file;
}

function checkpointIfDue(file: Sqlite.Database): void {
  const [wal] = file.pragma('wal_checkpoint(NOOP)') as [{ log: number; checkpointed: number }];
  if (wal.log - wal.checkpointed >= CHECKPOINT_PAGES) file.pragma('wal_checkpoint(PASSIVE)');
}

/** better-sqlite3 is slower than JavaScript at making objects of many rows. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const toRow = (values: unknown): unknown => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  return {
    reader: true,
    all: parameters => statement.raw().all(parameters).map(toRow),
    iterate: parameters => statement.raw(false).iterate(parameters),
    run: parameters => statement.run(parameters),
  };
}

function keepingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // An operator's command may be writing too. Only an immediate transaction waits its turn.
    memoMethod: text => withQuickRows(file.prepare(text === 'begin' ? 'begin immediate' : text)),
  });
  return {
    // A full disk ends the transaction by itself, and a second rollback would hide that error.
    prepare: text =>
      statements.memo(text === 'rollback' && !file.inTransaction ? 'select 1' : text),
    close: () => file.close(),
  };
}

/** The operating system drops this lock when the process dies. */
function lockOutOtherServers(path: string): Sqlite.Database {
  const lock = new Sqlite(`${realpathSync(path)}.lock`, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    return lock.exec('begin exclusive');
  } catch (cause) {
    lock.close();
    throw new Error(`Another server is using ${path}. Several servers need PostgreSQL.`, { cause });
  }
}

export function sqliteEngine(path: string, log: Log): Engine {
  const file = open(path);
  let serverLock: Sqlite.Database | undefined;
  return {
    dialect: new Dialect({ database: keepingStatements(file) }),
    shared: false,
    lock: query => query,
    lockFree: query => query,
    queueFor: sql =>
      new CommitGroups(sql, () => {
        try {
          if (file.open) checkpointIfDue(file);
        } catch (err) {
          log.error({ err }, 'The database file could not be brought up to date');
        }
      }),
    async broadcast() {},
    async serve() {
      if (path !== IN_MEMORY) serverLock = lockOutOtherServers(path);
    },
    async close() {
      serverLock?.close();
    },
  };
}
