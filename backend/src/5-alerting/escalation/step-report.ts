import type { EscalationStep, StepNote, StepStatus, TimelineLine } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import type { AlertRow } from '../alerts/alert-rows.js';
import type { TimedLine } from '../alerts/delivery-lines.js';
import type { EscalationReport } from '../alerts/escalation-port.service.js';
import { MAX_LINES } from '../alerts/timeline-view.js';
import { outcomeOfRound } from './contacts-outcome.js';
import { isRinging, newestSteps, stepsOfRound, type StepRow } from './steps.js';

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

const KINDS: Record<StepRow['kind'], string> = { sms: 'Text', call: 'Call', email: 'Email' };

const TOPICS: Record<StepRow['topic'], string> = {
  alarm: '',
  position: ' with the position',
  claimed: ' that the family is on it',
  resolved: ' that it is over',
};

function toLine({ number, at, kind, topic, recipientName, status, note }: StepRow): TimedLine {
  const [tone, detail] = note ? BY_NOTE[note] : BY_STATUS[status];
  const text = `${KINDS[kind]} to ${recipientName}${TOPICS[topic]}`;
  return { id: `step-${number}`, at, kind, tone, text, detail };
}

/** The API's steps are the contacts' texts and calls about the alarm. */
function toEscalationStep(step: StepRow): EscalationStep[] {
  const { id, alertId, recipientId, recipientName, phone, kind, status, note, at } = step;
  if (phone === null || kind === 'email' || step.topic !== 'alarm') return [];
  const contact = { contactId: recipientId, contactName: recipientName, contactPhone: phone };
  return [{ id, alertId, ...contact, kind, status, note, at: instant(at) }];
}

export async function reportSteps(sql: Sql, alert: AlertRow): Promise<EscalationReport> {
  const newest = await newestSteps(sql, alert.id, MAX_LINES);
  const isEscalating = alert.state === 'escalating';
  return {
    steps: newest.flatMap(toEscalationStep).reverse(),
    // A call shows once it has begun.
    lines: newest.filter(step => step.kind !== 'call' || step.startedAt !== null).map(toLine),
    ringing: newest
      .filter(isRinging)
      .map(({ recipientName: name, role }) => ({ name, role }))
      .reverse(),
    contactsOutcome: isEscalating ? outcomeOfRound(await stepsOfRound(sql, alert)) : null,
  };
}
