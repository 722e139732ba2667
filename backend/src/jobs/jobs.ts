import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import { insertInto, type Query } from '../database/query.js';
import type { Topic } from '../database/signals.js';
import type { Row } from '../database/tables/index.js';
import type { JobKind, LaneName } from './job-kind.js';

export const JOBS_DUE: Topic<LaneName> = { name: 'jobs-due' };
export const LEASE_ENDED: Topic<string> = { name: 'lease-ended' };

/** Every lane looks for work this often, so only sooner jobs need to wake it. */
export const POLL_MS = SECOND;

export interface Timing {
  /** Now, unless given. */
  dueAt?: number;
  /** Jobs with one scope are cancelled together. */
  scope?: string;
  /** There is at most one job of a kind with one key. */
  key?: string;
  /** With a key: whether a job that is already there stays as it is. It is replaced otherwise. */
  keepExisting?: boolean;
}

export interface Planned<Payload = unknown> extends Pick<Timing, 'dueAt' | 'scope'> {
  kind: JobKind<Payload>;
  payload: Payload;
}

function newRow(tx: Tx, { kind, payload, dueAt, scope }: Planned): Omit<Row<'jobs'>, 'id'> {
  return {
    kind: kind.name,
    lane: kind.lane,
    payload: JSON.stringify(payload),
    dueAt: dueAt ?? tx.now,
    scope: scope ?? null,
    tries: 0,
    workerId: null,
    lease: null,
  };
}

function wakeLanes(tx: Tx, planned: Planned[]): void {
  const soon = planned.filter(({ dueAt = tx.now }) => dueAt <= tx.now + POLL_MS);
  for (const lane of new Set(soon.map(({ kind }) => kind.lane))) tx.signal(JOBS_DUE, lane);
}

const INSERT_JOBS = insertInto('jobs');

const ADD_IF_ABSENT: Query<Row<'jobs'>> = ({ sql }, row) =>
  sql
    .insertInto('jobs')
    .values(row)
    .onConflict(conflict => conflict.column('id').doNothing());

const ADD_OR_REPLACE: Query<Row<'jobs'>> = ({ sql }, { id, ...row }) =>
  sql
    .insertInto('jobs')
    .values({ id, ...row })
    .onConflict(conflict => conflict.column('id').doUpdateSet(row));

const keyedId = (kind: JobKind<unknown>, key: string): string => `${kind.name}:${key}`;

/** Deadlines and outgoing messages, stored with the change that causes them. */
@Injectable()
export class Jobs {
  async schedule<Payload>(
    tx: Tx,
    kind: JobKind<Payload>,
    payload: Payload,
    { key, keepExisting, ...timing }: Timing = {},
  ): Promise<void> {
    const planned = { kind, payload, ...timing };
    if (key === undefined) return this.scheduleAll(tx, [planned]);
    const row = { id: keyedId(kind, key), ...newRow(tx, planned) };
    await tx.run(keepExisting ? ADD_IF_ABSENT : ADD_OR_REPLACE, row);
    return wakeLanes(tx, [planned]);
  }

  scheduleEach<Payload>(
    tx: Tx,
    kind: JobKind<Payload>,
    payloads: Payload[],
    timing: Pick<Timing, 'dueAt' | 'scope'> = {},
  ): Promise<void> {
    return this.scheduleAll(
      tx,
      payloads.map(payload => ({ kind, payload, ...timing })),
    );
  }

  /** Jobs of any kinds, in one statement. */
  async scheduleAll(tx: Tx, planned: Planned[]): Promise<void> {
    if (planned.length === 0) return;
    await tx.run(
      INSERT_JOBS,
      planned.map(job => ({ id: randomUUID(), ...newRow(tx, job) })),
    );
    wakeLanes(tx, planned);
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
