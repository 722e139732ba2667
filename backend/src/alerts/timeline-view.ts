import {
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
import { withDeliveries, type TimedLine } from './delivery-lines.js';

/** An alert that runs for days shows its newest lines and steps. */
export const MAX_LINES = 200;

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
    ...(await backupTextLines(sql, alert)),
    ...(await withDeliveries(
      sql,
      alert,
      stored.map(({ number, ...line }) => ({ id: `line-${number}`, ...line })),
    )),
  ]
    .sort((a, b) => b.at - a.at)
    .map(line => ({ ...line, at: instant(line.at) }));
}
