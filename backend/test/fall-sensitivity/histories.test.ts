import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ModelServer } from './model-server.js';
import { ModelWatch } from './model-watch.js';

const HISTORIES = 3000;
const SECOND = 1000;
const FAULTLESS = { fate: 'applied', shape: 'word', acks: 1 };
const OBEYS_IN_SILENCE = { ...FAULTLESS, acks: 0 };

class History {
  server = new ModelServer((command, wire) => this.sent.push({ command, wire }));
  /** Since the last check. */
  sent = [];
  lastChoice = 'medium';
  confirmations = new Set();

  constructor({ scale, on }) {
    this.watch = new ModelWatch(scale, on);
  }

  get oldWires() {
    return [...this.server.sessions.keys()].filter(wire => wire !== this.watch.wire);
  }

  check() {
    const { requested, confirmed, detection, status, confirmedAt } = this.server.setting;
    const { holds, on, announcement, switchIsUnseen } = this.watch;
    this.checkSent();
    if (status === 'confirmed') this.confirmations.add(`${confirmed} ${confirmedAt}`);
    if (requested !== this.lastChoice || (status === 'confirmed' && confirmed !== requested)) {
      throw new Error(`${this.lastChoice} was chosen, but ${requested}/${confirmed} is ${status}`);
    }
    // No server can know of a reset before the news arrives.
    if (announcement || switchIsUnseen) return;
    if (confirmed !== null && confirmed !== holds) {
      throw new Error(`${confirmed} is confirmed, but the watch holds ${holds}`);
    }
    if (detection !== 'unknown' && (detection === 'on') !== on) {
      throw new Error(`Detection is said to be ${detection}, but the watch holds ${holds}`);
    }
  }

  checkSent() {
    const commands = this.sent.splice(0).map(({ command }) => command);
    commands.forEach((command, at) => {
      if (ModelWatch.servesAnotherLevel(command, this.lastChoice)) {
        throw new Error(`${command} was sent after ${this.lastChoice} was chosen`);
      }
      if (command === 'FALLDOWN,1,0' && commands[at - 1] !== 'FON,1') {
        throw new Error('The switch was sent without FON');
      }
    });
  }

  async choose({ level, signalIsLate }) {
    const { server, watch } = this;
    const session = server.sessions.get(watch.wire);
    const isHeard = session?.isOpen && session.id === server.connectionId;
    const isNews = level !== this.lastChoice && level !== this.lastTurnsChoice(session);
    const mustGoAtOnce = isNews && isHeard && !server.failNextTransaction;
    this.lastChoice = level;
    server.choose(level);
    if (signalIsLate) return;
    await this.signal();
    const words = this.sent.map(({ command }) => command.split(',')[0]);
    const needed = level === 'off' ? ['FALLDOWN'] : ['FALLDOWN', 'LSSET'];
    if (mustGoAtOnce && !needed.every(word => words.includes(word))) {
      throw new Error(`${level} was not sent at once`);
    }
  }

  /** A choice that is taken back before the sync runner hears of it changes nothing on the wire. */
  lastTurnsChoice(session) {
    return session?.syncRunner.machine.seen?.requested;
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

  /** An acknowledgement out of nowhere: of a step never asked for, or with nothing under way. */
  async strayAck(ack) {
    const { wire } = this.watch;
    if (!wire?.lastAck) return;
    const isQuiet = wire.isAnswered && wire.toWatch.length + wire.toServer.length === 0;
    const isSettled = isQuiet && this.server.setting.status === 'confirmed';
    if (isSettled || ack === 'LSSET,1') await this.server.read(wire, ack);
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

  flipSwitch() {
    this.watch.flipSwitch();
  }

  fall() {
    this.watch.fall();
  }

  failCommit() {
    this.server.failNextTransaction = true;
  }

  /** From here on the watch treats every command alike. */
  async stopFaults(handling) {
    this.server.failNextTransaction = false;
    if (!this.watch.wire) this.reconnect('config first');
    await this.signal();
    for (let slowTries = 0; slowTries < 3; slowTries++) {
      await this.wait(15 * 60);
      const { toWatch, toServer } = this.watch.wire;
      while (toWatch.length + toServer.length > 0) {
        await this.exchange(handling);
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
  step(50, 'exchange', handling),
  step(14, 'read'),
  step(12, 'choose', choice),
  step(8, 'wait', fc.constantFrom(1, 30, 30, 30, 95, 900, 900, 86_400)),
  step(6, 'command', handling),
  step(4, 'repeatAck'),
  step(3, 'readOldWire'),
  step(2, 'signal'),
  step(2, 'strayAck', fc.constantFrom('LSSET,1', 'LSSET', 'FALLDOWN')),
  step(2, 'reconnect', greeting),
  step(1, 'disconnect'),
  step(1, 'restart', greeting),
  step(2, 'reset', fc.boolean()),
  step(1, 'flipSwitch'),
  step(1, 'fall'),
  step(1, 'failCommit'),
);

test(`in ${HISTORIES} faulty histories, only the newest choice is sent, the watch ends on it, and confirmed is what it holds`, async () => {
  let confirmationsAmidFaults = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.record({ scale: fc.constantFrom(6, 8), on: fc.boolean() }),
      greeting,
      fc.array(steps, { maxLength: 200, size: 'max' }),
      fc.boolean(),
      async (watch, firstGreeting, script, isSilentFirst) => {
        const history = new History(watch);
        history.reconnect(firstGreeting);
        for (const [name, argument] of script) {
          await history[name](argument);
          history.check();
        }
        confirmationsAmidFaults += history.confirmations.size;

        const { lastChoice } = history;
        if (isSilentFirst) {
          await history.stopFaults(OBEYS_IN_SILENCE);
          expect(history.watch.holds, 'a watch that obeys in silence').toBe(lastChoice);
        }
        await history.stopFaults(FAULTLESS);
        expect(history.watch.holds, 'a watch that answers').toBe(lastChoice);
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
