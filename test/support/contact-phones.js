import { until } from './until.js';

const numberOf = contact => contact.phone ?? contact;

/** Whether a text tells a contact that a member has taken over, or that the alert is over. */
export const isNews = ({ text }) =>
  /'s family, has taken over\. |^The alert for .* is over\. /s.test(text);

/**
 * The phones of contacts and members. Each text and call must be expected, once. The exception is
 * the news that follows every escalation, which `newsTo` lists.
 */
export class ContactPhones {
  expected = { texts: new Set(), calls: new Set() };
  allowed = false;

  /** @param {import('./world.js').World} world */
  constructor(world) {
    this.world = world;
  }

  async unexpected(kind) {
    const list = (await this.world.outbox())[kind];
    return list
      .map((item, index) => ({ ...item, index }))
      .filter(item => !this.expected[kind].has(item.index) && !(kind === 'texts' && isNews(item)));
  }

  async newsTo(contact) {
    await this.world.settle();
    const { texts } = await this.world.outbox();
    return texts
      .filter(text => text.to === numberOf(contact) && isNews(text))
      .map(({ text }) => text);
  }

  async take(kind, contact, fits) {
    let waiting = [];
    return until(
      async () => {
        waiting = await this.unexpected(kind);
        const found = waiting.find(item => item.to === numberOf(contact) && fits(item));
        if (found) this.expected[kind].add(found.index);
        return found;
      },
      () => `${kind} to ${numberOf(contact)}; there are only ${JSON.stringify(waiting)}`,
    );
  }

  /** Waits for a text to a contact or a number that holds each of `parts`, strings or patterns. */
  expectText(contact, ...parts) {
    return this.take('texts', contact, ({ text }) =>
      parts.every(part => (part instanceof RegExp ? part.test(text) : text.includes(part))),
    );
  }

  /** Waits for a call, in any state, and returns it with what the person called can do. */
  async expectCall(contact) {
    const call = await this.take('calls', contact, () => true);
    const act = action => () => this.world.controls.post(`calls/${call.id}`, { action });
    const currentState = async () => (await this.world.outbox()).calls[call.index].state;
    return {
      ...call,
      /** Returns the call, with its `closingWords`. */
      pressOne: act('press_1'),
      voicemail: act('voicemail'),
      busy: act('busy'),
      currentState,
      /** Waits for what is said after a 1. */
      closingWords: () =>
        until(async () => (await this.world.outbox()).calls[call.index].closingWords, 'a reply'),
      /** Waits until it stops ringing, and returns its state. */
      ended: () =>
        until(async () => {
          const state = await currentState();
          return state !== 'ringing' && state;
        }, `the call to ${call.to} to end`),
    };
  }

  async expectNoOthers() {
    if (this.allowed) return;
    const surprises = [
      ...(await this.unexpected('texts')).map(({ to, text }) => `a text to ${to}: ${text}`),
      ...(await this.unexpected('calls')).map(({ to, state }) => `a call to ${to} (${state})`),
    ];
    if (surprises.length > 0) throw new Error(`Nobody expected:\n${surprises.join('\n')}`);
  }
}
