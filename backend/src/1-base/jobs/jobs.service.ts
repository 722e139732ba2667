import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { JobKind } from '../catalogue/job-kinds.js';
import { JOBS_DUE, LEASE_ENDED } from '../catalogue/topics.js';
import type { Tx } from '../database/database.js';
import { PreparedQuery } from '../database/prepared-query.js';

/** Every lane looks for work this often, so only sooner jobs need to wake it. */
export const POLL_MS = SECOND;

interface Timing {
  /** Now, unless given. */
  dueAt?: number;
  /** Jobs with one scope are cancelled together. */
  scope?: string;
  /** There is at most one job of a kind with one key: a new one replaces the old. */
  key?: string;
}

/** A job that is ready to store. Make it with `planJob`, which checks its payload. */
export interface Planned extends Timing {
  kind: JobKind<unknown>;
  payloadJson: string;
}

export function planJob<Payload>(
  kind: JobKind<Payload>,
  payload: NoInfer<Payload>,
  timing: Timing = {},
): Planned {
  return { kind, payloadJson: JSON.stringify(payload), ...timing };
}

const NOT_STARTED = { tries: 0, workerId: null, lease: null };

const ADD_IF_ABSENT = PreparedQuery.insert('jobs', insert =>
  insert.onConflict(conflict => conflict.column('id').doNothing()),
);

const ADD_OR_REPLACE = PreparedQuery.insert('jobs', insert =>
  insert.onConflict(conflict =>
    conflict.column('id').doUpdateSet(({ ref }) => ({
      ...NOT_STARTED,
      payload: ref('excluded.payload'),
      dueAt: ref('excluded.dueAt'),
      scope: ref('excluded.scope'),
    })),
  ),
);

const keyedId = (kind: JobKind<unknown>, key: string): string => `${kind.name}:${key}`;

async function store(tx: Tx, query: typeof ADD_IF_ABSENT, planned: Planned[]): Promise<void> {
  if (planned.length === 0) return;
  // Ids that begin alike share a page of the index.
  const batch = randomUUID();
  const rows = planned.map(({ kind, payloadJson, dueAt = tx.now, scope = null, key }, index) => ({
    id: key === undefined ? `${batch}:${index}` : keyedId(kind, key),
    kind: kind.name,
    lane: kind.lane,
    payload: payloadJson,
    dueAt,
    scope,
    ...NOT_STARTED,
  }));
  await tx.run(query, { rows });
  const soon = rows.filter(({ dueAt }) => dueAt <= tx.now + POLL_MS);
  for (const lane of new Set(soon.map(job => job.lane))) tx.signal(JOBS_DUE, lane);
}

/** Deadlines and outgoing messages, stored with the change that causes them. */
@Injectable()
export class Jobs {
  /** With `keepExisting`, a job that has the key already stays as it is. */
  schedule<Payload>(
    tx: Tx,
    kind: JobKind<Payload>,
    payload: NoInfer<Payload>,
    { keepExisting, ...timing }: Timing & { keepExisting?: boolean } = {},
  ): Promise<void> {
    return store(tx, keepExisting ? ADD_IF_ABSENT : ADD_OR_REPLACE, [
      planJob(kind, payload, timing),
    ]);
  }

  scheduleEach<Payload>(
    tx: Tx,
    kind: JobKind<Payload>,
    payloads: NoInfer<Payload>[],
    timing: Omit<Timing, 'key'> = {},
  ): Promise<void> {
    return this.scheduleAll(
      tx,
      payloads.map(payload => planJob(kind, payload, timing)),
    );
  }

  /** Jobs of any kinds, in one statement. */
  scheduleAll(tx: Tx, planned: Planned[]): Promise<void> {
    return store(tx, ADD_OR_REPLACE, planned);
  }

  async has(tx: Tx, kind: JobKind<unknown>, key: string): Promise<boolean> {
    const job = await tx.sql
      .selectFrom('jobs')
      .select('id')
      .where('id', '=', keyedId(kind, key))
      .executeTakeFirst();
    return job !== undefined;
  }

  /** Makes a job that has not started due now. */
  async hasten(tx: Tx, kind: JobKind<unknown>, key: string): Promise<void> {
    await tx.sql
      .updateTable('jobs')
      .set({ dueAt: tx.now })
      .where('id', '=', keyedId(kind, key))
      .where('dueAt', '>', tx.now)
      .execute();
    tx.signal(JOBS_DUE, kind.lane);
  }

  /** Deletes every job whose payload holds this id. */
  async deleteAllAbout(tx: Tx, id: string): Promise<void> {
    await tx.sql.deleteFrom('jobs').where('payload', 'like', `%${id}%`).execute();
  }

  /** Deletes the jobs of these scopes, and aborts those that are running, in any process. */
  async cancel(tx: Tx, ...scopes: string[]): Promise<void> {
    const cancelled = await tx.sql
      .deleteFrom('jobs')
      .where('scope', 'in', scopes)
      .returning('lease')
      .execute();
    for (const { lease } of cancelled) if (lease) tx.signal(LEASE_ENDED, lease);
  }
}
