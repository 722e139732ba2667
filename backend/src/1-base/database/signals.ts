import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { requireOneHandlerEach } from '../catalogue/handler-check.js';
import { TOPICS, type Topic } from '../catalogue/topics.js';
import type { Log } from '../log/log.js';
import type { Receiver } from './engine.js';

export type Signal = [topic: string, payload: unknown];

const RESUME_TRIES = 5;

const describe = (topic: Topic<unknown>, listener: string): string =>
  `${topic.name} in ${listener}`;

/** Just after an outage, a handler may well be given a connection that died in it. */
async function withRetries(handler: () => unknown, triesLeft = RESUME_TRIES): Promise<void> {
  try {
    await handler();
  } catch (error) {
    if (triesLeft === 1) throw error;
    await sleep(SECOND, undefined, { ref: false });
    await withRetries(handler, triesLeft - 1);
  }
}

/** Signals are hints, and can be lost while a connection is down: see `onResume`. */
export class Signals implements Receiver {
  private readonly origin = randomUUID();
  private readonly handlers = new Map<string, ((payload: never) => unknown)[]>();
  private readonly listening: string[] = [];
  private readonly resumeHandlers: (() => unknown)[] = [];
  /** Each signal that went to the database has a number, which comes back with it. */
  private readonly numbers = new WeakMap<Signal, number>();
  private readonly undelivered = new Set<number>();
  private sent = 0;
  private running = 0;

  constructor(private readonly log: Log) {}

  /** Whether a handler has yet to finish. */
  get isBusy(): boolean {
    return this.running > 0;
  }

  /** `listener` is one of the names that the catalogue gives for this topic. */
  on<Payload>(
    topic: Topic<Payload>,
    listener: string,
    handler: (payload: Payload) => unknown,
  ): void {
    this.listening.push(describe(topic, listener));
    this.handlers.set(topic.name, [...(this.handlers.get(topic.name) ?? []), handler]);
  }

  /** Throws unless each listener in the catalogue listens exactly once, and no other does. */
  checkHandlers(): void {
    const listed = TOPICS.flatMap(topic => topic.listeners.map(name => describe(topic, name)));
    requireOneHandlerEach('signals', listed, this.listening);
  }

  /** Runs when signals from other processes may have been missed. */
  onResume(handler: () => unknown): void {
    this.resumeHandlers.push(handler);
  }

  /** For a signal of this process, once its commit is confirmed. */
  deliver(signal: Signal): void {
    const number = this.numbers.get(signal);
    if (number === undefined || this.undelivered.delete(number)) this.dispatch(signal);
  }

  encode(signal: Signal): string {
    const number = ++this.sent;
    this.numbers.set(signal, number);
    this.undelivered.add(number);
    return JSON.stringify([this.origin, signal, number]);
  }

  message(text: string): void {
    void this.run(() => {
      const [origin, signal, number] = JSON.parse(text) as [string, Signal, number];
      // The echo of our own signal proves its commit, even if the reply to that was lost.
      if (origin !== this.origin || this.undelivered.delete(number)) this.dispatch(signal);
    });
  }

  resumed(): void {
    for (const handler of this.resumeHandlers) void this.run(() => withRetries(handler));
  }

  private dispatch([topic, payload]: Signal): void {
    for (const handler of this.handlers.get(topic) ?? []) {
      void this.run(() => handler(payload as never));
    }
  }

  private async run(handler: () => unknown): Promise<void> {
    this.running++;
    try {
      await handler();
    } catch (err) {
      this.log.error({ err }, 'A signal was not handled');
    } finally {
      this.running--;
    }
  }
}
