import { describeSpan, isEmergency, MINUTE, type TimelineLine } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import type { SocketSends } from '../../3-people/notifications/socket-sends.service.js';
import { shownName } from '../../3-people/sign-in/accounts.service.js';
import type { AlertRow } from './alert-rows.js';

export type TimedLine = Omit<TimelineLine, 'at'> & { at: number };

/** Deliveries are shown for this many of an alert's newest alarm pushes. */
const MAX_PUSHES = 12;

/** What became of one push on one phone. */
interface Delivery {
  userId: string;
  name: string;
  createdAt: number;
  confirmedAt: number | null;
  isSent: boolean;
  hasRelayFailed: boolean;
}

const pushesOf = (sql: Sql, alert: AlertRow, subject: 'alarm' | 'nudge') =>
  sql
    .selectFrom('pushes')
    .where(eb => eb.and({ watchId: alert.watchId, alertId: alert.id, subject }));

/** Of the pushes that were made at these times. The earliest confirmation comes first. */
async function readDeliveries(
  pushes: ReturnType<typeof pushesOf>,
  sends: SocketSends,
  times: number[],
): Promise<Delivery[]> {
  if (times.length === 0) return [];
  const rows = await pushes
    .innerJoin('users', 'users.id', 'userId')
    .select(['pushes.id', 'sessionId', 'userId', 'displayName', 'pushes.createdAt'])
    .select(['confirmedAt', 'socketSentAt', 'relayQueuedAt', 'relayFailedAt'])
    .where('pushes.createdAt', 'in', times)
    .orderBy('confirmedAt')
    .execute();
  return rows.map(({ userId, createdAt, confirmedAt, ...row }) => ({
    ...{ userId, createdAt, confirmedAt },
    name: shownName(row.displayName),
    isSent: row.socketSentAt !== null || sends.has(row) || row.relayQueuedAt !== null,
    hasRelayFailed: row.relayFailedAt !== null,
  }));
}

/** ", 12 min later", unless it was prompt. */
function delayOf({ createdAt, confirmedAt }: Delivery): string {
  const delay = (confirmedAt ?? createdAt) - createdAt;
  return delay >= MINUTE ? `, ${describeSpan(delay)} later` : '';
}

const isConfirmed = (delivery: Delivery): boolean => delivery.confirmedAt !== null;

/** For one member's phones. A delivery stands at the time of its confirmation. */
function outcomeOf(phones: Delivery[], at: number): Pick<TimedLine, 'at' | 'tone' | 'detail'> {
  const first = phones.find(isConfirmed);
  if (first?.confirmedAt) {
    const detail = `delivered to the phone${delayOf(first)}`;
    return { at: first.confirmedAt, tone: 'good', detail };
  }
  if (phones.length === 0) return { at, tone: 'bad', detail: 'no phone set up for alerts' };
  if (phones.every(phone => phone.hasRelayFailed)) {
    return { at, tone: 'bad', detail: 'not confirmed: the push relay failed' };
  }
  return phones.some(phone => phone.isSent)
    ? { at, tone: 'waiting', detail: 'sent, not confirmed' }
    : { at, tone: 'bad', detail: 'not sent: the app was closed or offline' };
}

/** A line for each member and each alarm push. */
async function alarmLines(sql: Sql, sends: SocketSends, alert: AlertRow): Promise<TimedLine[]> {
  const members = await sql
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'joinedAt'])
    .where('watchId', '=', alert.watchId)
    .orderBy('joinedAt', 'desc')
    .execute();
  const pushes = pushesOf(sql, alert, 'alarm');
  const newest = await pushes
    .select('createdAt')
    .distinct()
    .orderBy('createdAt', 'desc')
    .limit(MAX_PUSHES)
    .execute();
  // A family with no phone at all has no stored push.
  const times = [...new Set([alert.lastAlarmPushAt, ...newest.map(push => push.createdAt)])];
  const deliveries = await readDeliveries(pushes, sends, times);
  return times.flatMap(at =>
    members
      .filter(member => member.joinedAt <= at)
      .map(({ userId, displayName }): TimedLine => {
        const phones = deliveries.filter(push => push.userId === userId && push.createdAt === at);
        return {
          id: at === alert.startedAt ? `push-${userId}` : `push-${userId}-${at}`,
          kind: 'push',
          text: `Alert to ${shownName(displayName)}`,
          ...outcomeOf(phones, at),
        };
      }),
  );
}

/** The family counts as reminded only once a phone has confirmed the reminder. */
function reminderLine(line: TimedLine, phones: Delivery[]): TimedLine {
  const reached = phones
    .filter(isConfirmed)
    .filter((phone, index, all) => all.findIndex(one => one.userId === phone.userId) === index);
  if (reached.length > 0) {
    const names = reached.map(phone => phone.name + delayOf(phone)).join(' and ');
    return { ...line, text: 'Family reminded', tone: 'waiting', detail: `delivered to ${names}` };
  }
  const { tone, detail } = outcomeOf(phones, line.at);
  return { ...line, text: "Reminder to the family's apps", tone, detail };
}

/** The alert's stored lines, with what became of its pushes. */
export async function withDeliveries(
  sql: Sql,
  sends: SocketSends,
  alert: AlertRow,
  stored: TimedLine[],
): Promise<TimedLine[]> {
  if (!isEmergency(alert.type)) return stored;
  const times = stored.filter(line => line.kind === 'reminder').map(line => line.at);
  const nudges = await readDeliveries(pushesOf(sql, alert, 'nudge'), sends, times);
  const sentAt = (at: number) => nudges.filter(push => push.createdAt === at);
  return [
    ...(await alarmLines(sql, sends, alert)),
    ...stored.map(line => (line.kind === 'reminder' ? reminderLine(line, sentAt(line.at)) : line)),
  ];
}
