import { randomUUID } from 'node:crypto';
import { isEmergency, type AlertType } from '@family-sos/contract';
import type { Tx } from '../database/database.js';
import type { Sql } from '../database/engine.js';
import { insertInto, type Query } from '../database/query.js';
import type { Row } from '../database/tables/index.js';
import { notAMember } from '../watches/membership.js';

export type AlertRow = Row<'alerts'>;
type Slot = NonNullable<AlertRow['slot']>;

export function readAlert(sql: Sql, alertId: string): Promise<AlertRow> {
  const query = sql.selectFrom('alerts').selectAll().where('id', '=', alertId);
  return query.executeTakeFirstOrThrow(notAMember);
}

const IN_SLOT: Query<{ watchId: string; slot: Slot }, AlertRow> = ({ sql }, { watchId, slot }) =>
  sql.selectFrom('alerts').selectAll().where('watchId', '=', watchId).where('slot', '=', slot);

export async function findUnresolved(
  tx: Tx,
  watchId: string,
  slot: Slot,
): Promise<AlertRow | undefined> {
  return (await tx.run(IN_SLOT, { watchId, slot }))[0];
}

const INSERT_ALERTS = insertInto('alerts');

export async function insertAlert(
  tx: Tx,
  watchId: string,
  type: AlertType,
  more: Partial<AlertRow> = {},
): Promise<AlertRow> {
  const alert: AlertRow = {
    id: randomUUID(),
    watchId,
    type,
    state: 'open',
    slot: isEmergency(type) ? 'emergency' : type,
    startedAt: tx.now,
    raisedAt: tx.now,
    lastAlarmAt: tx.now,
    lastAlarmPushAt: tx.now,
    escalatesAt: null,
    callsEndedAt: null,
    round: 0,
    claimedBy: null,
    claimedAt: null,
    resolvedBy: null,
    resolvedAt: null,
    positionId: null,
    fallLevel: null,
    fallOutcome: null,
    ...more,
  };
  await tx.run(INSERT_ALERTS, [alert]);
  return alert;
}

/** Writes to an alert whose watch is locked, and keeps the row in hand up to date. */
export async function updateAlert(
  tx: Tx,
  alert: AlertRow,
  change: Partial<AlertRow>,
): Promise<void> {
  await tx.sql.updateTable('alerts').set(change).where('id', '=', alert.id).execute();
  Object.assign(alert, change);
}

export async function dropWaitingCalls(sql: Sql, alertId: string): Promise<void> {
  await sql
    .deleteFrom('escalationSteps')
    .where('alertId', '=', alertId)
    .where('kind', '=', 'call')
    .where('startedAt', 'is', null)
    .execute();
}
