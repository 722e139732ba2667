import { randomUUID } from 'node:crypto';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import type { Row } from '../../1-base/database/tables/index.js';
import type { AlertRow } from '../alerts/alert-rows.js';

export type StepRow = Row<'alertSteps'>;
export type Recipient = Pick<StepRow, 'role' | 'recipientId' | 'recipientName' | 'phone'>;
export type StepPlan = Recipient & Pick<StepRow, 'kind' | 'topic'>;

export const planFor = (
  { role, recipientId, recipientName, phone }: Recipient,
  kind: StepRow['kind'],
  topic: StepRow['topic'] = 'alarm',
): StepPlan => ({ role, recipientId, recipientName, phone, kind, topic });

/** A step that has not been tried, or whose first text or email is on its way. */
export const isUntried = ({ status, note }: StepRow): boolean =>
  status === 'pending' && note === null;

export const isRinging = ({ note }: StepRow): boolean => note === 'ringing';

export const isWaiting = (step: StepRow): boolean => isUntried(step) || step.retryAt !== null;

/** The alert's steps that have these values, oldest first. */
export function listSteps(
  sql: Sql,
  alertId: string,
  which: Partial<StepRow> = {},
): Promise<StepRow[]> {
  return sql
    .selectFrom('alertSteps')
    .selectAll()
    .where(eb => eb.and({ alertId, ...which }))
    .orderBy('number')
    .execute();
}

export function newestSteps(sql: Sql, alertId: string, limit: number): Promise<StepRow[]> {
  return sql
    .selectFrom('alertSteps')
    .selectAll()
    .where('alertId', '=', alertId)
    .orderBy('number', 'desc')
    .limit(limit)
    .execute();
}

/** The texts and calls of the alert's current run through its contacts. */
export const stepsOfRound = (sql: Sql, alert: AlertRow): Promise<StepRow[]> =>
  listSteps(sql, alert.id, { role: 'contact', topic: 'alarm', round: alert.round });

export function readStep(sql: Sql, stepId: string): Promise<StepRow | undefined> {
  return sql.selectFrom('alertSteps').selectAll().where('id', '=', stepId).executeTakeFirst();
}

export async function addSteps(tx: Tx, alert: AlertRow, plans: StepPlan[]): Promise<StepRow[]> {
  if (plans.length === 0) return [];
  const [last] = await newestSteps(tx.sql, alert.id, 1);
  const steps = plans.map((plan, index): StepRow => ({
    ...plan,
    id: randomUUID(),
    alertId: alert.id,
    number: (last?.number ?? 0) + index + 1,
    round: alert.round,
    status: 'pending',
    note: null,
    at: tx.now,
    startedAt: null,
    failures: 0,
    retryAt: null,
  }));
  await tx.sql.insertInto('alertSteps').values(steps).execute();
  return steps;
}

/** Writes to a step whose watch is locked, and keeps the row in hand up to date. */
export async function updateStep(tx: Tx, step: StepRow, change: Partial<StepRow>): Promise<void> {
  await tx.sql.updateTable('alertSteps').set(change).where('id', '=', step.id).execute();
  Object.assign(step, change);
}

/**
 * Gives up on those of the steps that are unfinished. A call that never began is dropped, and a
 * text that a gateway has queued is out of our hands.
 */
export async function closeSteps(tx: Tx, steps: StepRow[]): Promise<void> {
  for (const step of steps) {
    if (isRinging(step)) {
      await updateStep(tx, step, { status: 'no_answer', note: 'cancelled' });
    } else if (step.retryAt !== null) {
      await updateStep(tx, step, { retryAt: null });
    } else if (isUntried(step) && step.kind === 'call') {
      await tx.sql.deleteFrom('alertSteps').where('id', '=', step.id).execute();
    } else if (isUntried(step)) {
      await updateStep(tx, step, { status: 'failed', note: 'cancelled' });
    }
  }
}
