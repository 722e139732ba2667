import { randomUUID } from 'node:crypto';
import { isEmergency, type Alarm, type AlertType, type EmergencyType } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { notAMember } from '../../3-people/watch-records/membership.js';

export type AlertRow = Row<'alerts'>;
/** A watch has at most one unresolved alert of each category. */
type Category = NonNullable<AlertRow['slot']>;

export function toAlarm(type: EmergencyType, raisedAt: number, heardAt: number): Alarm {
  return { type, raisedAt: instant(raisedAt), heardAt: instant(heardAt) };
}

/** The latest alarm of each kind, the later one first. Of two at one moment, the SOS leads. */
export function alarmsOf(alert: AlertRow): Alarm[] {
  return (['sos', 'fall'] as const)
    .flatMap(type => {
      const [raisedAt, heardAt] = [alert[`${type}RaisedAt`], alert[`${type}HeardAt`]];
      return raisedAt === null || heardAt === null ? [] : [toAlarm(type, raisedAt, heardAt)];
    })
    .sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt));
}

export async function hasEmergency(sql: Sql, watchId: string): Promise<boolean> {
  const emergency = await sql
    .selectFrom('alerts')
    .select('id')
    .where('watchId', '=', watchId)
    .where('slot', '=', 'emergency')
    .executeTakeFirst();
  return emergency !== undefined;
}

export function readAlert(sql: Sql, alertId: string): Promise<AlertRow> {
  const query = sql.selectFrom('alerts').selectAll().where('id', '=', alertId);
  return query.executeTakeFirstOrThrow(notAMember);
}

const UNRESOLVED = PreparedQuery.of<{ watchId: string; category: Category }, AlertRow>(
  ({ sql, value }) =>
    sql
      .selectFrom('alerts')
      .selectAll()
      .where('watchId', '=', value('watchId'))
      .where('slot', '=', value('category')),
);

export async function findUnresolved(
  tx: Tx,
  watchId: string,
  category: Category,
): Promise<AlertRow | undefined> {
  return (await tx.run(UNRESOLVED, { watchId, category }))[0];
}

const INSERT_ALERTS = PreparedQuery.insert('alerts');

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
    sosRaisedAt: null,
    sosHeardAt: null,
    fallRaisedAt: null,
    fallHeardAt: null,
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
    fallTesterId: null,
    ...more,
  };
  await tx.run(INSERT_ALERTS, { rows: [alert] });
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
