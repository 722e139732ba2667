import { closeSync, mkdirSync, openSync, realpathSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, type Dialect } from 'kysely';
import type { Log } from '../log/log.js';
import { CommitGroups } from './commit-groups.js';
import type { Engine } from './engine.js';
import { SqliteDriver } from './sqlite-driver.js';

const IN_MEMORY = ':memory:';
const CHECKPOINT_PAGES = 1000;

/** SQLite rolls schema changes back, so a migration that is cut short leaves nothing behind. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const dialectFor = (file: Sqlite.Database): Dialect => ({
  createDriver: () => new SqliteDriver(file),
  createAdapter: () => new AtomicMigrations(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: sql => new SqliteIntrospector(sql),
});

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
    dialect: dialectFor(file),
    shared: false,
    lock: query => query,
    lockOrSkip: query => query,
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
