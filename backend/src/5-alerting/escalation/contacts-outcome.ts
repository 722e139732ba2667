import type { ContactsOutcome } from '@family-sos/contract';
import { instant } from '../../1-base/database/instant.js';
import type { StepRow } from './steps.js';

/** A retry that is under way still counts as failing, so that the outcome does not flicker. */
const isFailing = ({ status, failures }: StepRow): boolean =>
  status === 'failed' || (status === 'pending' && failures > 0);

/** How one run through the contacts stands, from its texts and calls. */
export function outcomeOfRound(steps: StepRow[]): ContactsOutcome {
  if (steps.length === 0) return { state: 'none' };
  const answered = steps.find(({ status }) => status === 'answered');
  if (answered) {
    return { state: 'answered', contactName: answered.recipientName, at: instant(answered.at) };
  }
  const calls = steps.filter(({ kind }) => kind === 'call');
  if (!calls.every(isFailing)) {
    return { state: calls.some(({ status }) => status === 'pending') ? 'trying' : 'no_answer' };
  }
  const texts = steps.filter(({ kind }) => kind === 'sms');
  if (texts.some(({ status }) => status === 'sent')) return { state: 'texted_only' };
  // A text that the gateway has only queued has reached nobody.
  const isOver = texts.every(text => isFailing(text) || text.note === 'queued');
  return { state: isOver ? 'unreachable' : 'trying' };
}
