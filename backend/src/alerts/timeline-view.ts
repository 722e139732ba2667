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

const wordingOf = ({ status, note }: { status: StepStatus; note: StepNote | null }): Wording =>
  note ? BY_NOTE[note] : BY_STATUS[status];

function stepLine(step: Row<'escalationSteps'>): TimedLine {
  const [tone, detail] = wordingOf(step);
  const text = `${STEP_NAMES[step.kind]} ${step.contactName}`;
  return { id: `step-${step.number}`, at: step.at, kind: step.kind, tone, text, detail };
}

async function backupTextLines(sql: Sql, alert: AlertRow): Promise<TimedLine[]> {
  const texts = await sql
    .selectFrom('backupTexts')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('backupTexts')
    .select('displayName')
    .where('alertId', '=', alert.id)
    .orderBy('at', 'desc')
    .orderBy('displayName')
    .limit(MAX_LINES)
    .execute();
  return texts.map(row => {
    const [tone, detail] = wordingOf(row);
    const text = `Backup text to ${shownName(row.displayName)}`;
    return { id: `backup-${row.id}`, at: row.at, kind: 'sms', tone, text, detail };
  });
}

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
    ...(isEmergency(alert.type)
      ? [...(await backupTextLines(sql, alert)), ...(await deliveryLines(sql, alert))]
      : []),
    ...stored.map(({ number, ...line }) => ({ id: `line-${number}`, ...line })),
  ]
    .sort((a, b) => b.at - a.at)
    .map(line => ({ ...line, at: instant(line.at) }));
}
