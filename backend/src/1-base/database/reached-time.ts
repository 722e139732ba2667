import type { RealTime } from '../clock/real-time.js';
import type { Sql } from './engine.js';
import { StoredValues } from './stored-values.js';

const KEY = 'reached-time';

/** The real time of the last heartbeat of any process, or 0 if there has been none. */
export async function readReachedTime(sql: Sql): Promise<number> {
  return Number((await new StoredValues(sql).read(KEY)) ?? 0);
}

/** Keeps time from running backwards across a restart, or from one process to another. */
export async function catchUpWithStoredTime(sql: Sql, time: RealTime): Promise<void> {
  time.catchUpWith(await readReachedTime(sql));
}

export async function storeReachedTime(sql: Sql, time: RealTime): Promise<void> {
  await catchUpWithStoredTime(sql, time);
  await new StoredValues(sql).write(KEY, String(time.now()));
}
