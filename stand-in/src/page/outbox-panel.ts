import type { Overview } from '../controls/overview.js';
import type { CallAction, CallState, PlacedCall } from '../outsiders/outbox.js';
import { chip, drawRows, element, type Row, type Tone } from './dom.js';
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

function callRow({ id, state, speech, closingWords, at }: PlacedCall, name: string): Row {
  const call = { title: `Call to ${name}`, at, badge: chip(...CALL_STATES[state]) };
  if (state !== 'ringing') return closingWords ? { ...call, text: `“${closingWords}”` } : call;
  const actions = CALL_BUTTONS.map(([action, label]) =>
    onUse(element('button', { className: action === 'press_1' ? 'main' : '' }, label), () =>
      control('POST', `calls/${id}`, { action }),
    ),
  );
  return { ...call, text: `“${speech}”`, actions };
}

export function showOutbox({ outbox: { emails, pushes, texts, calls }, family }: Overview): void {
  const nameOf = (to: string) => family?.contacts.find(({ phone }) => phone === to)?.name ?? to;
  drawRows(
    'contacts',
    [texts, calls],
    () =>
      [
        ...texts.map(({ to, text, at }): Row => ({ title: `Text to ${nameOf(to)}`, text, at })),
        ...calls.map(call => callRow(call, nameOf(call.to))),
      ].sort((a, b) => Date.parse(a.at ?? '') - Date.parse(b.at ?? '')),
    'No texts or calls. They start when nobody has claimed an alert for 2 minutes.',
  );
  drawRows(
    'pushes',
    pushes,
    () =>
      pushes.map(({ title, body, priority, at }) => ({
        title,
        text: body,
        at,
        badge: priority === 'high' ? chip('Urgent', 'bad') : undefined,
      })),
    'No pushes yet. An SOS or a fall sends one to each phone.',
  );
  drawRows(
    'inbox',
    emails,
    () => emails.map(({ to, text, at }) => ({ title: `To ${to}`, text, at })),
    'No email yet. Sign in to the app with any address, and its code arrives here.',
  );
}
