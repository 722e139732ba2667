import { randomUUID } from 'node:crypto';
import type { AlertRow } from '../alerts/alert-rows.js';
import type { Tx } from '../database/database.js';
import type { Sql } from '../database/engine.js';
import type { Row } from '../database/tables/index.js';

export type StepRow = Row<'escalationSteps'>;
export type StepPlan = Pick<StepRow, 'kind' | 'contactId' | 'contactName' | 'contactPhone'>;
export type StepOutcome = Pick<StepRow, 'status' | 'note'>;

/** The steps of the alert's current run through its contacts, in order. */
export function stepsOfRound(sql: Sql, alert: AlertRow): Promise<StepRow[]> {
  return sql
    .selectFrom('escalationSteps')
    .selectAll()
    .where('alertId', '=', alert.id)
    .where('round', '=', alert.round)
    .orderBy('number')
    .execute();
}

export async function addSteps(tx: Tx, alert: AlertRow, plans: StepPlan[]): Promise<StepRow[]> {
  if (plans.length === 0) return [];
  const { last } = await tx.sql
    .selectFrom('escalationSteps')
    .select(eb => eb.fn.max<number | null>('number').as('last'))
    .where('alertId', '=', alert.id)
    .executeTakeFirstOrThrow();
  const steps = plans.map(({ kind, contactId, contactName, contactPhone }, index): StepRow => ({
    ...{ kind, contactId, contactName, contactPhone },
    id: randomUUID(),
    alertId: alert.id,
    number: (last ?? 0) + index + 1,
    round: alert.round,
    status: 'pending',
    note: null,
    at: tx.now,
    startedAt: null,
  }));
  await tx.sql.insertInto('escalationSteps').values(steps).execute();
  return steps;
}

export function readStep(sql: Sql, stepId: string): Promise<StepRow | undefined> {
  return sql.selectFrom('escalationSteps').selectAll().where('id', '=', stepId).executeTakeFirst();
}

export async function updateStep(tx: Tx, stepId: string, change: Partial<StepRow>): Promise<void> {
  await tx.sql.updateTable('escalationSteps').set(change).where('id', '=', stepId).execute();
}

/** Each contact's last text and call, where it failed on our side and nobody has answered yet. */
export function worthRetrying(steps: StepRow[]): StepPlan[] {
  if (steps.some(step => step.status === 'answered')) return [];
  const last = new Map(steps.map(step => [`${step.kind} ${step.contactId}`, step]));
  return [...last.values()].filter(({ note }) => note === 'channel_error' || note === 'cut_short');
}
