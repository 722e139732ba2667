import { Semaphore } from 'async-mutex';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Sql, Work } from './engine.js';
import { socketOf } from './postgres-limits.js';

/** With this many alarms being stored, those that follow are gathered into groups. */
const BUSY_AT = 4;
const GATHER_MS = 20;
const GROUP_SIZE = 25;
/** More would only make each turn of the event loop longer, and so every claim. */
const GROUPS_AT_ONCE = 3;
/** One watch whose row is held must not keep the rest of its group waiting. */
const BEGIN = "begin; set local lock_timeout = '250ms'";

interface Waiting {
  work: Work<unknown>;
  settle(outcome: Promise<unknown>): void;
}

const statementNames = new Map<string, string>();

function nameOf(text: string): string {
  const name = statementNames.get(text) ?? `alarm ${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Statements that are made in one turn of the event loop leave in one write. */
function sharing(client: pg.PoolClient): Sql {
  const socket = socketOf(client);
  const query = (text: string, values: unknown[]) => {
    if (socket.writableCorked === 0) {
      socket.cork();
      process.nextTick(() => socket.uncork());
    }
    return client.query({ name: nameOf(text), text, values });
  };
  const shared = { query: query as unknown as PostgresPoolClient['query'], release() {} };
  const pool = { connect: async () => shared, end: async () => {} };
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

async function storeTogether(pool: pg.Pool, group: Waiting[]): Promise<unknown[]> {
  const client = await pool.connect();
  try {
    await client.query(BEGIN);
    const sql = sharing(client);
    const outcomes = group.map(({ work }) => work(sql, { isShared: true }));
    await Promise.allSettled(outcomes);
    const results = await Promise.all(outcomes);
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('A group of alarms was rolled back');
    client.release();
    return results;
  } catch (error) {
    // Closing the connection rolls back, and forgets statements that a migration may have outdated.
    client.release(true);
    throw error;
  }
}

/**
 * In a flood, the round trips of one transaction for each alarm are more than a process can make. So
 * the alarms of different watches then run side by side in one transaction. If anything in it fails,
 * each runs again in a transaction of its own.
 */
export class AlarmGroups {
  private gathered = new Map<string, Waiting>();
  private gathering: NodeJS.Timeout | undefined;
  private storing = 0;
  private readonly groups = new Semaphore(GROUPS_AT_ONCE);

  constructor(
    private readonly pool: pg.Pool,
    private readonly alone: <Result>(work: Work<Result>) => Promise<Result>,
    private readonly inTurn: <Result>(transact: () => Promise<Result>) => Promise<Result>,
  ) {}

  async run<Result>(watch: string, work: Work<Result>): Promise<Result> {
    // Within one transaction a watch's lock would not keep two of its alarms apart.
    const isAlone = this.storing < BUSY_AT || this.gathered.has(watch);
    this.storing++;
    try {
      return await (isAlone ? this.alone(work) : this.gather(watch, work));
    } finally {
      this.storing--;
    }
  }

  private gather<Result>(watch: string, work: Work<Result>): Promise<Result> {
    return new Promise(resolve => {
      this.gathered.set(watch, { work, settle: outcome => resolve(outcome as Promise<Result>) });
      if (this.gathered.size >= GROUP_SIZE) this.storeGathered();
      else this.gathering ??= setTimeout(() => this.storeGathered(), GATHER_MS);
    });
  }

  private storeGathered(): void {
    const group = [...this.gathered.values()];
    this.gathered = new Map();
    clearTimeout(this.gathering);
    this.gathering = undefined;
    const stored = this.groups.runExclusive(() =>
      this.inTurn(() => storeTogether(this.pool, group)),
    );
    group.forEach(({ work, settle }, index) =>
      settle(
        stored.then(
          results => results[index],
          () => this.alone(work),
        ),
      ),
    );
  }
}
