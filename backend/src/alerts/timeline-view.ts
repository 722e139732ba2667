import {
  isEmergency,
  type StepKind,
  type StepNote,
  type StepStatus,
  type TimelineLine,
} from '@family-sos/contract';
import type { Sql } from '../database/engine.js';
import { instant } from '../database/instant.js';
import type { Row } from '../database/tables/index.js';
import { shownName } from '../sign-in/accounts.js';
import type { AlertRow } from './alert-rows.js';

/** An alert that runs for days shows its newest lines and steps. */
export const MAX_LINES = 200;

type TimedLine = Omit<TimelineLine, 'at'> & { at: number };
type Wording = [tone: TimelineLine['tone'], detail: string];

const BY_STATUS: Record<StepStatus, Wording> = {
  pending: ['waiting', 'sending'],
  sent: ['good', 'sent'],
  answered: ['good', 'answered and pressed 1'],
  no_answer: ['bad', 'no answer'],
  failed: ['bad', 'failed'],
};

const BY_NOTE: Record<StepNote, Wording> = {
  queued: ['waiting', 'queued, not sent yet'],
  delivered: ['good', 'delivered'],
  undeliverable: ['bad', 'failed: the network could not deliver it'],
  ringing: ['waiting', 'ringing'],
  cancelled: ['neutral', 'stopped'],
  cut_short: ['bad', 'failed: cut short by a server restart'],
  channel_error: ['bad', 'failed: the server could not get it out'],
  channel_off: ['bad', 'failed: turned off on this server'],
};

const STEP_NAMES: Record<StepKind, string> = { sms: 'Text to', call: 'Call to' };

function stepLine(step: Row<'escalationSteps'>): TimedLine {
  const [tone, detail] = step.note ? BY_NOTE[step.note] : BY_STATUS[step.status];
  const text = `${STEP_NAMES[step.kind]} ${step.contactName}`;
  return { id: `step-${step.number}`, at: step.at, kind: step.kind, tone, text, detail };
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
    .select(['userId', 'confirmedAt'])
    .where('watchId', '=', alert.watchId)
    .where('alertId', '=', alert.id)
    .where('subject', '=', 'alarm')
    .where('createdAt', '>=', alert.lastAlarmPushAt)
    .execute();
  return members.map(({ userId, displayName }) => {
    const own = pushes.filter(push => push.userId === userId);
    const [tone, detail]: Wording = own.some(push => push.confirmedAt !== null)
      ? ['good', 'delivered to the phone']
      : own.length > 0
        ? ['waiting', 'sent, not confirmed']
        : ['bad', 'no phone set up for alerts'];
    const text = `Alert to ${shownName(displayName)}`;
    return { id: `push-${userId}`, at: alert.lastAlarmPushAt, kind: 'push', tone, text, detail };
  });
}

/** Newest first. `steps` come oldest first, and a call shows once it has begun. */
export async function readTimeline(
  sql: Sql,
  alert: AlertRow,
  steps: Row<'escalationSteps'>[],
): Promise<TimelineLine[]> {
  const stored = await sql
    .selectFrom('timelineLines')
    .select(['number', 'at', 'kind', 'tone', 'text', 'detail'])
    .where('alertId', '=', alert.id)
    .orderBy('number', 'desc')
    .limit(MAX_LINES)
    .execute();
  return [
    ...steps
      .filter(step => step.kind === 'sms' || step.startedAt !== null)
      .map(stepLine)
      .reverse(),
    ...(isEmergency(alert.type) ? await deliveryLines(sql, alert) : []),
    ...stored.map(({ number, ...line }) => ({ id: `line-${number}`, ...line })),
  ]
    .sort((a, b) => b.at - a.at)
    .map(line => ({ ...line, at: instant(line.at) }));
}
