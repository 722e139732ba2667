import type { CallAction, CallState, PlacedCall } from '../outsiders/outbox.js';
import { chip, element, type Row, type Tone } from './dom.js';
import { control, onUse } from './server.js';

const CALL_STATES: Record<CallState, [string, Tone]> = {
  ringing: ['Ringing', 'waiting'],
  answered: ['Pressed 1', 'good'],
  no_answer: ['No answer', 'neutral'],
  failed: ['Failed', 'bad'],
  cancelled: ['Hung up', 'neutral'],
};

const CALL_BUTTONS: [CallAction, string][] = [
  ['press_1', 'Answer and press 1'],
  ['voicemail', 'Voicemail'],
  ['busy', 'Busy'],
];

/** A call, with what the person who is called can do while it rings. */
export function callRow({ id, state, speech, closingWords, at }: PlacedCall, title: string): Row {
  const call = { title, at, badge: chip(...CALL_STATES[state]) };
  if (state !== 'ringing') return closingWords ? { ...call, text: `“${closingWords}”` } : call;
  const actions = CALL_BUTTONS.map(([action, label]) =>
    onUse(element('button', { className: action === 'press_1' ? 'main' : '' }, label), () =>
      control('POST', `calls/${id}`, { action }),
    ),
  );
  return { ...call, text: `“${speech}”`, actions };
}
