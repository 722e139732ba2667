import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BookCourier } from '../../src/phone-book/courier.js';
import { decode } from '../../src/watch-link/decoder.js';
import { commandContent, toReport } from '../../src/watch-link/translation.js';
import { ManualClock } from '../manual-clock.js';

const HISTORIES = 2000;
const FAULTLESS = { fate: 'applied', acks: 1 };

/** The real courier and wire format, between slots in memory and a watch that answers in order. */
class History {
  clock = new ManualClock();
  slots = [1, 2, 3].map(number => ({ number, wanted: null, written: false, status: 'synced' }));
  /** The number that the watch holds in each slot. */
  book = {};
  failsNextCommit = false;

  revise = async revision => {
    const revised = revision(this.slots, { connectionId: this.session.id });
    if (this.failsNextCommit) {
      this.failsNextCommit = false;
      throw new Error('The commit failed');
    }
    this.slots = revised;
  };

  async connect() {
    await this.courier?.stop();
    Object.assign(this, { toWatch: [], toServer: [] });
    this.session = {
      id: 'newest',
      isOpen: true,
      messagesReceived: 0,
      messageInHand: 0,
      send: command => this.toWatch.push(commandContent(command)) > 0,
    };
    this.courier = new BookCourier(this.session, this.revise, this.clock, { error() {} });
    await this.courier.startAfresh();
  }

  async change({ index, phone }) {
    const wanted = phone && { name: 'Ann', phone };
    this.slots = this.slots.with(index, { ...this.slots[index], wanted, status: 'due' });
    await this.courier.wake();
  }

  /** Takes the next command. Its acknowledgements, if any, are bare and come together. */
  command({ fate, acks }) {
    const [word, slot, , phone] = this.toWatch.shift()?.split(',') ?? [];
    if (!word || fate === 'lost') return;
    if (fate === 'applied') this.book[slot] = phone || undefined;
    if (acks > 0) this.toServer.push(Array(acks).fill(fate === 'refused' ? `${word},0` : word));
  }

  async read() {
    for (const content of this.toServer.shift() ?? []) {
      this.session.messageInHand = ++this.session.messagesReceived;
      await this.courier.hear(toReport(decode(content)).bookAck, this.revise).catch(() => {});
      this.check();
    }
  }

  async answer(handling) {
    this.command(handling);
    await this.read();
  }

  wait({ seconds }) {
    return this.clock.advance(seconds * 1000);
  }

  retry() {
    return this.courier.startAfresh();
  }

  failCommit() {
    this.failsNextCommit = true;
  }

  check() {
    for (const { number, wanted, status } of this.slots) {
      if (status === 'synced' && !isDeepStrictEqual(this.book[number], wanted?.phone)) {
        throw new Error(`Slot ${number} is synced, but the watch holds ${this.book[number]}`);
      }
    }
  }

  /** The faults end, and someone taps "Try again" while anything has failed. */
  async recover() {
    this.failsNextCommit = false;
    for (let round = 0; round < 3; round++) {
      await this.wait({ seconds: 95 });
      await this.retry();
      while (this.toWatch.length + this.toServer.length > 0) await this.answer(FAULTLESS);
    }
  }
}

const step = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});
const handling = {
  fate: fc.constantFrom('applied', 'applied', 'applied', 'lost', 'refused'),
  acks: fc.constantFrom(1, 1, 1, 0, 2),
};
const steps = fc.array(
  fc.oneof(
    step('change', 5, { index: fc.nat(2), phone: fc.constantFrom(null, '+1', '+2', '+3') }),
    step('answer', 8, handling),
    step('command', 4, handling),
    step('read', 3),
    step('wait', 4, { seconds: fc.constantFrom(30, 95, 1000) }),
    step('retry', 1),
    step('connect', 1),
    step('failCommit', 1),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

test('no history of lost, late and repeated acknowledgements syncs a slot wrongly, and each recovers', async () => {
  const holds = fc.asyncProperty(steps, async planned => {
    const history = new History();
    await history.connect();
    for (const next of planned) {
      await history[next.name](next);
      history.check();
    }
    await history.recover();
    expect(history.slots.map(({ status }) => status)).toEqual(['synced', 'synced', 'synced']);
  });
  await fc.assert(holds, { seed: 1, numRuns: HISTORIES });
}, 60_000);
