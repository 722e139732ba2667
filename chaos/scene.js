import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const TICK_MS = 100;

/** A broken guarantee. `check` names it. */
export class Violation extends Error {
  constructor(check, detail) {
    super(`${check}: ${detail}`);
  }
}

/**
 * What the actors of one run share. It emits the moments at which a kill would hurt most, each
 * with the name of the server concerned.
 */
export class Scene extends EventEmitter {
  counts = {};
  violations = [];
  slowestHangUpMs = 0;
  /** How long some server has been running. Waits count this, since a start can be slow. */
  servedMs = 0;
  ending = new AbortController();

  constructor(fleet) {
    super();
    this.fleet = fleet;
    setInterval(() => {
      if (fleet.servers?.some(server => server.isUp)) this.servedMs += TICK_MS;
    }, TICK_MS).unref();
  }

  get isOver() {
    return this.ending.signal.aborted;
  }

  count(name, more = 1) {
    this.counts[name] = this.total(name) + more;
  }

  total(name) {
    return this.counts[name] ?? 0;
  }

  /** The first failure ends the run. */
  fail(error) {
    if (!this.isOver) this.violations.push(error);
    this.ending.abort();
  }

  /** Rejects once the run is over, which unwinds the actor that was waiting. */
  async pause(ms) {
    await sleep(ms);
    this.ending.signal.throwIfAborted();
  }

  /** Asks `look` until it returns something truthy. `violation` makes the error for a timeout. */
  async within(ms, look, violation) {
    const giveUpAt = this.servedMs + ms;
    for (;;) {
      const found = await look();
      if (found) return found;
      if (this.servedMs > giveUpAt) throw violation();
      await this.pause(25);
    }
  }

  /** Any server that is running, as a load balancer would choose. */
  anyServer(dice) {
    const choose = () => {
      const running = this.fleet.servers.filter(server => server.isUp);
      return running.length > 0 && dice.pick(running);
    };
    return this.within(Infinity, choose);
  }
}
