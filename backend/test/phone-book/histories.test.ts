import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BookSyncRunner } from '../../src/4-features/phone-book/sync-runner.js';
import { decode } from '../../src/2-links/watch-link/decoder.js';
import { commandContent, toReport } from '../../src/2-links/watch-link/translation.js';
import { ManualClock } from '../manual-clock.js';

const HISTORIES = 2000;
const MOST_EXCHANGES = 500;
const FAULTLESS = { fate: 'applied', acks: 1 };
const NEVER_ACKNOWLEDGED = { fate: 'applied', acks: 0 };

/** The real sync runner and wire format, between slots in memory and a watch that answers in order. */
class History {
  clock = new ManualClock();
  slots = [1, 2, 3].map(number => ({ number, wanted: null, written: false, status: 'synced' }));
  /** The number that the watch holds in each slot. */
  book = {};
  failsNextCommit = false;
  /** Slots that were emptied by a command sent while the family wanted somebody in them. */
  leftOut = [];

  /** `unknownWords` are those that its firmware neither obeys nor answers. */
  constructor(unknownWords) {
    this.unknownWords = unknownWords;
  }

  revise = async revision => {
    const revised = revision(this.slots, { now: this.clock.now(), connectionId: this.session.id });
    if (this.failsNextCommit) {
      this.failsNextCommit = false;
      throw new Error('The commit failed');
    }
    this.slots = revised;
  };

  async connect() {
    await this.syncRunner?.stop();
    Object.assign(this, { toWatch: [], toServer: [] });
    const commandsSeen = new Set();
    this.session = {
      id: 'newest',
      isOpen: true,
      messagesReceived: 0,
      messageInHand: 0,
      send: command => {
        if (!commandsSeen.has(command)) this.checkSparesCallers(command);
        commandsSeen.add(command);
        return this.toWatch.push(commandContent(command)) > 0;
      },
    };
    this.syncRunner = new BookSyncRunner(this.session, this.revise, this.clock, { error() {} });
    await this.syncRunner.startAfresh();
  }

  async change({ index, phone }) {
    const wanted = phone && { name: 'Ann', phone };
    this.slots = this.slots.with(index, { ...this.slots[index], wanted, status: 'due' });
    await this.syncRunner.wake();
  }

  /** Takes the next command. Its acknowledgements, if any, are bare and come together. */
  command({ fate, acks }) {
    const [word, slot, , phone] = this.toWatch.shift()?.split(',') ?? [];
    if (!word || fate === 'lost' || this.unknownWords.includes(word)) return;
    if (fate === 'applied' && slot) this.book[slot] = phone || undefined;
    if (acks > 0) this.toServer.push(Array(acks).fill(fate === 'refused' ? `${word},0` : word));
  }

  async read() {
    for (const content of this.toServer.shift() ?? []) {
      this.session.messageInHand = ++this.session.messagesReceived;
      await this.syncRunner.hear(toReport(decode(content)).bookAck, this.revise).catch(() => {});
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
    return this.syncRunner.startAfresh();
  }

  /** The watch loses its book, and the server notices as it connects. */
  reset() {
    this.book = {};
    this.slots = this.slots.map(slot => ({ ...slot, status: 'due' }));
    return this.connect();
  }

  failCommit() {
    this.failsNextCommit = true;
  }

  checkSparesCallers({ slot, phone }) {
    const { wanted, written } = this.slots[slot - 1] ?? {};
    if (wanted && written && !phone) this.leftOut.push(slot);
  }

  check() {
    if (this.leftOut.length > 0) throw new Error(`Slot ${this.leftOut[0]} lost its caller`);
    for (const { number, wanted, status } of this.slots) {
      if (status === 'synced' && this.book[number] !== wanted?.phone) {
        throw new Error(`Slot ${number} is synced, but the watch holds ${this.book[number]}`);
      }
    }
  }

  async answerAll(handling) {
    for (let count = 0; this.toWatch.length + this.toServer.length > 0; count++) {
      if (count > MOST_EXCHANGES) throw new Error('The machine never ends');
      await this.answer(handling);
    }
  }

  /** Ten minutes in which the watch treats every command alike. */
  async carryOn(handling) {
    for (let round = 0; round < 20; round++) {
      await this.answerAll(handling);
      await this.wait({ seconds: 30 });
    }
  }

  /** The faults end, and someone taps "Try again" once. */
  async recover() {
    this.failsNextCommit = false;
    await this.carryOn(FAULTLESS);
    await this.retry();
    await this.carryOn(FAULTLESS);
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
const change = step('change', 5, {
  index: fc.nat(2),
  phone: fc.constantFrom(null, '+1', '+2', '+3'),
});
const wait = step('wait', 4, { seconds: fc.constantFrom(30, 95, 1000) });
const LENGTH = { minLength: 10, maxLength: 60, size: 'max' };
const faultySteps = fc.array(
  fc.oneof(
    change,
    wait,
    step('answer', 8, handling),
    step('command', 4, handling),
    step('read', 3),
    step('retry', 1),
    step('connect', 1),
    step('reset', 1),
    step('failCommit', 1),
  ),
  LENGTH,
);
const stepsWith = fixed => {
  const answer = step('answer', 8, {
    fate: fc.constant(fixed.fate),
    acks: fc.constant(fixed.acks),
  });
  return fc.array(fc.oneof(change, wait, answer), LENGTH);
};

async function play(planned, unknownWords) {
  const history = new History(unknownWords);
  await history.connect();
  for (const next of planned) {
    await history[next.name](next);
    history.check();
  }
  return history;
}

const statusesOf = ({ slots }) => slots.map(({ status }) => status);
const ALL_SYNCED = ['synced', 'synced', 'synced'];
const holds = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 1, numRuns: HISTORIES });

test.each([[[]], [['DPHBX']]])(
  'on firmware without %j, no faults sync a slot wrongly or drop a caller, and each history recovers',
  async unknownWords => {
    await holds(faultySteps, async planned => {
      const history = await play(planned, unknownWords);
      await history.recover();
      expect(statusesOf(history)).toEqual(ALL_SYNCED);
    });
  },
  60_000,
);

test('firmware that answers nothing but writes gets every change, and none wrongly', async () => {
  const prompt = fc.array(fc.tuple(change.arbitrary, fc.boolean()), { maxLength: 8 });
  await holds(prompt, async changes => {
    const history = await play([], ['DPHBX', 'VERNO']);
    for (const [next, isAnswered] of changes) {
      await history.change(next);
      if (isAnswered) await history.answer({ fate: 'applied', acks: 2 });
    }
    for (let round = 0; round < 20; round++) {
      await history.answerAll(FAULTLESS);
      await history.wait({ seconds: 20 });
    }
    expect(statusesOf(history)).toEqual(ALL_SYNCED);
  });
}, 60_000);

test('a watch that obeys and never acknowledges still ends up with the newest book', async () => {
  await holds(stepsWith(NEVER_ACKNOWLEDGED), async planned => {
    const history = await play(planned, []);
    await history.carryOn(NEVER_ACKNOWLEDGED);
    const held = history.slots.map(({ number }) => history.book[number]);
    expect(held).toEqual(history.slots.map(({ wanted }) => wanted?.phone));
  });
}, 60_000);
