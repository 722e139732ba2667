import type { Overview } from '../controls/overview.js';
import { callRow } from './call-row.js';
import { chip, drawRows, type Row } from './dom.js';

export function showOutbox({ outbox: { emails, pushes, texts, calls }, family }: Overview): void {
  const { people = [], contacts = [] } = family ?? {};
  const nameOf = (to: string) =>
    [...people, ...contacts].find(({ phone }) => phone === to)?.name ?? to;
  // A member's call is answered on their own phone.
  const listed = calls.filter(
    ({ to, state }) => state !== 'ringing' || !people.some(({ phone }) => phone === to),
  );
  drawRows(
    'contacts',
    [texts, calls],
    () =>
      [
        ...texts.map(({ to, text, at }): Row => ({ title: `Text to ${nameOf(to)}`, text, at })),
        ...listed.map(call => callRow(call, `Call to ${nameOf(call.to)}`)),
      ].sort((a, b) => Date.parse(a.at ?? '') - Date.parse(b.at ?? '')),
    'No texts or calls. A closed app gets them 3 s after an SOS, and the contacts after 2 minutes.',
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
