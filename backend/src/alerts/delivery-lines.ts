import { isEmergency, type TimelineLine } from '@family-sos/contract';
import type { Sql } from '../database/engine.js';
import type { Row } from '../database/tables/index.js';
import { shownName } from '../sign-in/accounts.js';
import type { AlertRow } from './alert-rows.js';

export type TimedLine = Omit<TimelineLine, 'at'> & { at: number };
type Wording = [tone: TimelineLine['tone'], detail: string];

function deliveryOf(pushes: Pick<Row<'pushes'>, 'confirmedAt' | 'relayFailedAt'>[]): Wording {
  if (pushes.length === 0) return ['bad', 'no phone set up for alerts'];
  if (pushes.some(push => push.confirmedAt !== null)) return ['good', 'delivered to the phone'];
  return pushes.every(push => push.relayFailedAt !== null)
    ? ['bad', 'not confirmed: the push relay failed']
    : ['waiting', 'sent, not confirmed'];
}

/** For each member: whether one of their phones has confirmed the newest alarm's push. */
async function deliveryLines(sql: Sql, alert: AlertRow): Promise<TimedLine[]> {
  const members = await sql
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName'])
    .where('watchId', '=', alert.watchId)
    .where('joinedAt', '<=', alert.lastAlarmPushAt)
    .orderBy('joinedAt', 'desc')
    .execute();
  const pushes = await sql
    .selectFrom('pushes')
    .select(['userId', 'confirmedAt', 'relayFailedAt'])
    .where('watchId', '=', alert.watchId)
    .where('alertId', '=', alert.id)
    .where('subject', '=', 'alarm')
    .where('createdAt', '>=', alert.lastAlarmPushAt)
    .execute();
  return members.map(({ userId, displayName }) => {
    const [tone, detail] = deliveryOf(pushes.filter(push => push.userId === userId));
    const text = `Alert to ${shownName(displayName)}`;
    return { id: `push-${userId}`, at: alert.lastAlarmPushAt, kind: 'push', tone, text, detail };
  });
}

/** The alert's stored lines, with what became of its pushes. */
export async function withDeliveries(
  sql: Sql,
  alert: AlertRow,
  stored: TimedLine[],
): Promise<TimedLine[]> {
  return isEmergency(alert.type) ? [...(await deliveryLines(sql, alert)), ...stored] : stored;
}
