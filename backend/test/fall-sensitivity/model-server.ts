import { FallSyncRunner } from '../../src/4-features/fall-sensitivity/sync-runner.js';
import { ASSUMED_SCALE } from '../../src/4-features/fall-sensitivity/levels.js';
import { afterFall, choose } from '../../src/4-features/fall-sensitivity/setting.js';
import { decode } from '../../src/2-links/watch-link/decoder.js';
import { commandContent, toReport } from '../../src/2-links/watch-link/translation.js';
import { ManualClock } from '../manual-clock.js';

/** The real sync runners, rules, timers and wire format, with memory in place of the database. */
export class ModelServer {
  clock = new ManualClock();
  /** By wire. */
  sessions = new Map();
  connectionId = null;
  sessionsBegun = 0;
  failNextTransaction = false;
  setting = {
    requested: 'medium',
    confirmed: null,
    detection: 'unknown',
    status: 'pending',
    scale: ASSUMED_SCALE,
    askedAt: this.clock.now(),
    confirmedAt: null,
    unansweredOn: null,
  };

  revise = async revision => {
    const { clock, connectionId } = this;
    const revised = revision(this.setting, { now: clock.now(), connectionId });
    if (this.failNextTransaction) {
      this.failNextTransaction = false;
      throw new Error('The commit failed');
    }
    this.setting = revised;
  };

  /** `onSend` sees each command as it leaves. */
  constructor(onSend) {
    this.onSend = onSend;
  }

  accept(wire) {
    const { onSend } = this;
    const session = {
      id: `session ${++this.sessionsBegun}`,
      isOpen: true,
      messagesReceived: 0,
      messageInHand: 0,
      send(command) {
        if (!this.isOpen) return false;
        onSend(commandContent(command), wire);
        wire.toWatch.push(commandContent(command));
        return true;
      },
    };
    session.syncRunner = new FallSyncRunner(session, this.revise, this.clock, { error() {} });
    this.sessions.set(wire, session);
  }

  /** Resolves with whether the report was stored. */
  async read(wire, content) {
    const session = this.sessions.get(wire);
    session.messageInHand = ++session.messagesReceived;
    const tookOver = session.isOpen && this.connectionId !== session.id;
    if (tookOver) {
      for (const other of this.sessions.values()) other.isOpen &&= other === session;
      this.connectionId = session.id;
    }

    const report = toReport(decode(content));
    let stored = true;
    if (report.settings || report.fallAck) {
      await session.syncRunner.hear(report, this.revise).catch(() => (stored = false));
    }
    const before = this.setting;
    if (report.emergencies.includes('fall')) this.setting = afterFall(before);
    if (tookOver || this.setting !== before) await this.signal();
    return stored;
  }

  choose(level) {
    this.setting = choose(this.setting, level, this.clock.now());
  }

  async signal() {
    const sessions = [...this.sessions.values()];
    await sessions.find(({ id }) => id === this.connectionId)?.syncRunner.wake();
  }

  async noticeClose(wire) {
    const session = this.sessions.get(wire);
    this.sessions.delete(wire);
    session.isOpen = false;
    await session.syncRunner.stop();
    if (this.connectionId === session.id) this.connectionId = null;
  }

  /** Only what was committed is left. */
  crash() {
    this.sessions.clear();
    this.clock.timers.clear();
  }
}
