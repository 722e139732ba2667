import { Kysely } from 'kysely';
import type { Topic } from '../catalogue/topics.js';
import type { Clock } from '../clock/clock.js';
import type { Log } from '../log/log.js';
import type { Engine, Locker, Sql, Transactor, Urgency } from './engine.js';
import { isPostgres } from './existing.js';
import { migrate } from './migrate.js';
import { undoingOnFailure } from './optional-work.js';
import type { PreparedQuery } from './prepared-query.js';
import { catchUpWithStoredTime } from './reached-time.js';
import { Signals, type Signal } from './signals.js';
import { StoredValues } from './stored-values.js';

export type Mode = 'demo' | 'production';

/** One transaction. Query only through its `sql`, and never call outside the process in it. */
export interface Tx {
  readonly sql: Sql;
  /** The one time of everything that the transaction does. */
  readonly now: number;
  readonly lock: Locker;
  readonly lockOrSkip: Locker;
  run<Values, Row>(query: PreparedQuery<Values, Row>, values: Values): Promise<Row[]>;
  /** Runs a part that the rest can do without. If it fails it is undone, and the result is null. */
  optional<Result>(part: () => Promise<Result>): Promise<Result | null>;
  /** Tells every serving process, this one included, once the transaction has committed. */
  signal<Payload>(topic: Topic<Payload>, payload: NoInfer<Payload>): void;
  /** Runs in this process after the commit, once whoever waits for it has had their answer. */
  afterCommit(task: () => void): void;
}

export interface DatabaseOptions {
  /** A file path, `:memory:` or `postgres://…`. */
  databaseUrl: string;
  mode: Mode;
  clock: Clock;
  log: Log;
}

async function openEngine({ databaseUrl, log }: DatabaseOptions): Promise<Engine> {
  return isPostgres(databaseUrl)
    ? (await import('./postgres.js')).postgresEngine(databaseUrl, log)
    : (await import('./sqlite.js')).sqliteEngine(databaseUrl, log);
}

export class Database {
  /** For statements outside a transaction. Inside one, it hangs on SQLite. */
  readonly sql: Sql;
  readonly signals: Signals;
  readonly storedValues: StoredValues;
  private readonly transactor: Transactor;

  private constructor(
    private readonly engine: Engine,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.sql = new Kysely({ dialect: engine.dialect });
    this.transactor = engine.queueFor(this.sql);
    this.signals = new Signals(log);
    this.storedValues = new StoredValues(this.sql);
  }

  /** A server hears signals, and has a SQLite file to itself. An operator's command does not. */
  static async open(options: DatabaseOptions, user: 'server' | 'operator'): Promise<Database> {
    const engine = await openEngine(options);
    const database = new Database(engine, options.clock, options.log);
    try {
      if (user === 'server') await engine.serve(database.signals);
      await migrate(database.sql);
      await database.requireMode(options.mode);
      await catchUpWithStoredTime(database.sql, options.clock.real);
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  /** Whether other servers may be using the database. */
  get shared(): boolean {
    return this.engine.shared;
  }

  /** As `Tx.run`, outside a transaction. */
  async read<Values, Row>(query: PreparedQuery<Values, Row>, values: Values): Promise<Row[]> {
    const { sql, engine } = this;
    return (await sql.executeQuery(query.fill({ sql, lock: engine.lock }, values))).rows;
  }

  async transaction<Result>(
    work: (tx: Tx) => Promise<Result>,
    urgency: Urgency = 'routine',
  ): Promise<Result> {
    const { lock, lockOrSkip } = this.engine;
    const { log } = this;
    const done = await this.transactor.run(async (sql, { isShared }) => {
      const signals: Signal[] = [];
      const tasks: (() => void)[] = [];
      const outcome = await work({
        sql,
        now: this.clock.now(),
        optional(part) {
          // A savepoint would cover the neighbours' statements too. A failure reruns each alone.
          if (isShared) return part();
          const before = { signals: signals.length, tasks: tasks.length };
          return undoingOnFailure(sql, log, part, () => {
            signals.length = before.signals;
            tasks.length = before.tasks;
          });
        },
        lock,
        lockOrSkip,
        run: async (query, values) =>
          (await sql.executeQuery(query.fill({ sql, lock }, values))).rows,
        signal: (topic, payload) => signals.push([topic.name, payload]),
        afterCommit: task => tasks.push(task),
      });
      if (signals.length > 0) {
        await this.engine.broadcast(sql, () => signals.map(signal => this.signals.encode(signal)));
      }
      return { outcome, signals, tasks };
    }, urgency);
    for (const signal of done.signals) this.signals.deliver(signal);
    for (const task of done.tasks) setImmediate(task);
    return done.outcome;
  }

  async close(): Promise<void> {
    await this.sql.destroy();
    await this.engine.close();
  }

  /** Keeps real alerts out of a pretend outbox, and sample people off real channels. */
  private async requireMode(mode: Mode): Promise<void> {
    const marked = await this.storedValues.settle('mode', mode);
    if (marked !== mode) {
      throw new Error(`This is a ${marked} database. Set DATABASE_URL to a ${mode} one.`);
    }
  }
}
