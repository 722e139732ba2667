import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ModelServer } from './model-server.js';
import { ModelWatch } from './model-watch.js';

const HISTORIES = 3000;
const SECOND = 1000;
const FAULTLESS = { fate: 'applied', shape: 'word', acks: 1 };

class History {
  server = new ModelServer();
  lastChoice = 'medium';
  confirmations = new Set();

  constructor({ scale, on }) {
    this.watch = new ModelWatch(scale, on);
  }

  get oldWires() {
    return [...this.server.sessions.keys()].filter(wire => wire !== this.watch.wire);
  }

  check() {
    const { requested, confirmed, status, confirmedAt } = this.server.setting;
    const { holds, announcement } = this.watch;
    if (status === 'confirmed') this.confirmations.add(`${confirmed} ${confirmedAt}`);
    if (requested !== this.lastChoice || (status === 'confirmed' && confirmed !== requested)) {
      throw new Error(`${this.lastChoice} was chosen, but ${requested}/${confirmed} is ${status}`);
    }
    // No server can know of a reset before the news arrives.
    if (confirmed !== null && confirmed !== holds && !announcement) {
      throw new Error(`${confirmed} is confirmed, but the watch holds ${holds}`);
    }
  }

  async choose({ level, signalIsLate }) {
    this.lastChoice = level;
    this.server.choose(level);
    if (!signalIsLate) await this.server.signal();
  }

  signal() {
    return this.server.signal();
  }

  command(handling) {
    this.watch.receive(handling);
  }

  async read(wire = this.watch.wire) {
    const frame = wire?.toServer.shift();
    if (!frame) return;
    const stored = await this.server.read(wire, frame.content);
    if (!stored && frame.content.startsWith('CONFIG')) wire.toServer.unshift(frame);
    else if (frame === this.watch.announcement) this.watch.announcement = null;
  }

  async exchange(handling) {
    this.command(handling);
    this.check();
    await this.read();
  }

  repeatAck() {
    this.watch.repeatAck();
  }

  /** An acknowledgement out of nowhere: of a step never asked for, or of the word not in flight. */
  async strayAck(hasValue) {
    const { wire } = this.watch;
    if (!wire) return;
    const lastSent = this.server.sessions.get(wire).sent.at(-1) ?? '';
    const otherWord = lastSent.startsWith('FALLDOWN') ? 'LSSET' : 'FALLDOWN';
    if (lastSent) await this.server.read(wire, hasValue ? 'LSSET,1' : otherWord);
  }

  wait(seconds) {
    return this.server.clock.advance(seconds * SECOND);
  }

  disconnect() {
    this.watch.wire = null;
  }

  /** The server may go on reading and writing the old connection for a while. */
  reconnect(greeting) {
    this.server.accept(this.watch.connect(greeting));
  }

  async readOldWire() {
    const [wire] = this.oldWires;
    if (!wire) return;
    if (wire.toServer.length === 0) return this.server.noticeClose(wire);
    // Its reports are still handled, but it does not take over again.
    this.server.sessions.get(wire).isOpen &&= this.server.sessions.get(wire).messagesReceived > 0;
    await this.read(wire);
  }

  restart(greeting) {
    this.server.crash();
    this.reconnect(greeting);
  }

  reset(on) {
    this.watch.reset(on);
  }

  fall() {
    this.watch.fall();
  }

  failCommit() {
    this.server.failNextTransaction = true;
  }

  async stopFaults() {
    this.server.failNextTransaction = false;
    if (!this.watch.wire) this.reconnect('config first');
    await this.signal();
    for (let slowTries = 0; slowTries < 3; slowTries++) {
      await this.wait(15 * 60);
      const { toWatch, toServer } = this.watch.wire;
      while (toWatch.length + toServer.length > 0) {
        await this.exchange(FAULTLESS);
        this.check();
      }
    }
  }
}

const handling = fc.record({
  fate: fc.constantFrom('applied', 'applied', 'applied', 'applied', 'lost', 'lost', 'refused'),
  shape: fc.constantFrom('word', 'word', 'withValue', 'command'),
  acks: fc.constantFrom(1, 1, 1, 0, 2, 3),
});
const greeting = fc.constantFrom('config first', 'heartbeat first', 'no config');
const choice = fc.record({
  level: fc.constantFrom('off', 'low', 'medium', 'high'),
  signalIsLate: fc.constantFrom(false, false, false, true),
});
const step = (weight, name, argument = fc.constant(undefined)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const steps = fc.oneof(
  step(40, 'exchange', handling),
  step(14, 'read'),
  step(12, 'choose', choice),
  step(8, 'wait', fc.constantFrom(1, 30, 30, 30, 95, 900, 900, 86_400)),
  step(6, 'command', handling),
  step(4, 'repeatAck'),
  step(3, 'readOldWire'),
  step(2, 'signal'),
  step(2, 'strayAck', fc.boolean()),
  step(2, 'reconnect', greeting),
  step(1, 'disconnect'),
  step(1, 'restart', greeting),
  step(2, 'reset', fc.boolean()),
  step(1, 'fall'),
  step(1, 'failCommit'),
);

test(`in ${HISTORIES} faulty histories, confirmed is what the watch holds, and the last choice wins`, async () => {
  let confirmationsAmidFaults = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.record({ scale: fc.constantFrom(6, 8), on: fc.boolean() }),
      greeting,
      fc.array(steps, { maxLength: 200, size: 'max' }),
      async (watch, firstGreeting, script) => {
        const history = new History(watch);
        history.reconnect(firstGreeting);
        for (const [name, argument] of script) {
          await history[name](argument);
          history.check();
        }
        confirmationsAmidFaults += history.confirmations.size;

        await history.stopFaults();
        const { lastChoice } = history;
        expect(history.watch.holds).toBe(lastChoice);
        expect(history.server.setting).toMatchObject({
          status: 'confirmed',
          confirmed: lastChoice,
        });
      },
    ),
    { seed: 20260314, numRuns: HISTORIES },
  );
  // A server that never confirmed amid faults would keep the invariant too easily.
  expect(confirmationsAmidFaults).toBeGreaterThan(HISTORIES);
});
