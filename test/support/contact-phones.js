import { until } from './until.js';

const numberOf = contact => contact.phone ?? contact;

/** The emergency contacts' phones. Each text and call must be expected, once. */
export class ContactPhones {
  expected = { texts: new Set(), calls: new Set() };
  allowed = false;

  constructor(world) {
    this.world = world;
  }

  async unexpected(kind) {
    const list = (await this.world.outbox())[kind];
    return list
      .map((item, index) => ({ ...item, index }))
      .filter(({ index }) => !this.expected[kind].has(index));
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
