import type { Sent } from '../outsiders/outbox.js';
import type { SamplePerson } from '../sample-record.js';
import { callRow } from './call-row.js';
import { draw, element, row, type Row } from './dom.js';
import { onUse } from './server.js';

const TEXTS_SHOWN = 2;

/** A family member's phone: their app or the lock screen, with a ringing call on top of either. */
export class Handset {
  readonly figure: HTMLElement;
  private readonly screen = element('div', {});
  private readonly incoming = element('ul', { className: 'card rows incoming' });
  private readonly appSwitch = element('button', {});
  private isAppOpen = true;

  constructor(
    private readonly person: SamplePerson,
    private readonly hasPreview: boolean,
  ) {
    onUse(this.appSwitch, async () => void (this.isAppOpen = !this.isAppOpen));
    this.appSwitch.hidden = !hasPreview;
    this.figure = element(
      'figure',
      { ariaLabel: person.name },
      element('figcaption', {}, `${person.name}'s phone · ${person.role}`, this.appSwitch),
      element('div', { className: 'handset' }, this.screen, this.incoming),
    );
  }

  show({ texts, calls }: Sent): void {
    const { name, phone } = this.person;
    const { isAppOpen } = this;
    draw(this.appSwitch, isAppOpen, () => [`${isAppOpen ? 'Close' : 'Open'} ${name}'s app`]);

    const ownCalls = calls.filter(({ to }) => to === phone);
    const ringing = ownCalls.filter(({ state }) => state === 'ringing');
    draw(this.incoming, ringing, () => ringing.map(call => row(callRow(call, 'Incoming call'))));

    if (isAppOpen && this.hasPreview) return draw(this.screen, 'app', () => [this.app()]);
    const lastCall = ownCalls.slice(-1).filter(({ state }) => state !== 'ringing');
    const lastTexts = texts.filter(({ to }) => to === phone).slice(-TEXTS_SHOWN);
    draw(this.screen, [lastCall, lastTexts], () => [
      this.lockScreen([
        ...lastTexts.map(({ text, at }) => ({ title: 'Text', text, at })),
        ...lastCall.map(call => callRow(call, 'Call')),
      ]),
    ]);
  }

  /** Removing the frame ends its socket, as when a phone closes the app. */
  private app(): HTMLElement {
    const { name, token } = this.person;
    return element('iframe', {
      title: `${name}'s phone`,
      src: `/?phone=${name.toLowerCase()}#token=${encodeURIComponent(token)}`,
    });
  }

  private lockScreen(rows: Row[]): HTMLElement {
    const note = this.hasPreview
      ? 'The app is closed.'
      : `Sign in to the app as ${this.person.email}, or run “npm start” to see it here.`;
    const newestFirst = rows.toSorted((a, b) => Date.parse(b.at ?? '') - Date.parse(a.at ?? ''));
    return element(
      'div',
      { className: 'lock-screen' },
      element('p', {}, note),
      element('ul', { className: 'card rows' }, ...newestFirst.map(row)),
    );
  }
}
