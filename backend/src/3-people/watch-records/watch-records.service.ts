import type { Role } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { JobKind } from '../../1-base/catalogue/job-kinds.js';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { notAMember, requireRole, type Caller } from './membership.js';

export type WatchRow = Row<'watches'>;

const lockBy = (column: 'id' | 'imei') =>
  PreparedQuery.of<{ key: string }, WatchRow>(({ sql, lock, value }) =>
    lock(sql.selectFrom('watches').selectAll().where(column, '=', value('key'))),
  );

const LOCK_BY = { id: lockBy('id'), imei: lockBy('imei') };

const UPDATE_WATCH = PreparedQuery.update('watches');

/** Every change to a watch's data takes this lock first, so changes happen one after another. */
export async function lockWatch(
  tx: Tx,
  by: 'id' | 'imei',
  key: string,
): Promise<WatchRow | undefined> {
  const lock = async () => (await tx.run(LOCK_BY[by], { key }))[0];
  // Unpairing replaces the row, and a statement that waited for its lock sees neither of the two.
  return (await lock()) ?? (by === 'imei' ? lock() : undefined);
}

export async function readWatch(sql: Sql, watchId: string): Promise<WatchRow> {
  const query = sql.selectFrom('watches').selectAll().where('id', '=', watchId);
  return query.executeTakeFirstOrThrow(notAMember);
}

/** Writes to a locked watch, and keeps the row in hand up to date. */
export async function updateWatch(
  tx: Tx,
  watch: WatchRow,
  change: Partial<WatchRow>,
): Promise<void> {
  await tx.run(UPDATE_WATCH, { id: watch.id, change });
  Object.assign(watch, change);
}

/** Transactions on one locked watch. */
@Injectable()
export class WatchRecords {
  constructor(
    private readonly database: Database,
    private readonly runner: JobRunner,
  ) {}

  /** A member's change. Their role is checked again under the lock, and the family's apps refresh. */
  changeAsMember<Result>(
    caller: Caller,
    work: (tx: Tx, watch: WatchRow, role: Role) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async tx => {
      const watch = await lockWatch(tx, 'id', caller.watchId);
      if (!watch) throw notAMember();
      const result = await work(tx, watch, await requireRole(tx.sql, caller));
      tx.signal(WATCH_CHANGED, watch.id);
      return result;
    });
  }

  /** The server's own work, which is skipped if the watch has been unpaired. */
  changeAsServerQuietly<Result>(
    watchId: string,
    work: (tx: Tx, watch: WatchRow) => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.database.transaction(async tx => {
      const watch = await lockWatch(tx, 'id', watchId);
      return watch && work(tx, watch);
    });
  }

  /** The same, and the family's apps refresh. */
  changeAsServer<Result>(
    watchId: string,
    work: (tx: Tx, watch: WatchRow) => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.changeAsServerQuietly(watchId, async (tx, watch) => {
      const result = await work(tx, watch);
      tx.signal(WATCH_CHANGED, watchId);
      return result;
    });
  }

  /** Handles a job that only changes the database: exactly once, and never after a cancel. */
  onDue<Payload extends { watchId: string }>(
    kind: JobKind<Payload>,
    work: (tx: Tx, watch: WatchRow, payload: Payload) => Promise<void>,
  ): void {
    this.runner.handle(kind, job =>
      this.changeAsServer(job.payload.watchId, async (tx, watch) => {
        if (await job.finish(tx)) await work(tx, watch, job.payload);
      }),
    );
  }
}
