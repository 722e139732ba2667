import { randomUUID } from 'node:crypto';
import type { Log } from '../log/log.js';
import type { Receiver } from './engine.js';

/** A kind of message between processes. Keep payloads small: PostgreSQL takes 8,000 bytes. */
export interface Topic<Payload> {
  readonly name: string;
  /** Never set. It carries the type. */
  readonly payload?: Payload;
}

export type Signal = [topic: string, payload: unknown];

/** Signals are hints, and can be lost while a connection is down: see `onResume`. */
export class Signals implements Receiver {
  private readonly origin = randomUUID();
  private readonly handlers = new Map<string, ((payload: never) => unknown)[]>();
  private readonly resumeHandlers: (() => unknown)[] = [];
  private running = 0;

  constructor(private readonly log: Log) {}

  /** Whether a handler has yet to finish. */
  get isBusy(): boolean {
    return this.running > 0;
  }

  on<Payload>(topic: Topic<Payload>, handler: (payload: Payload) => unknown): void {
    this.handlers.set(topic.name, [...(this.handlers.get(topic.name) ?? []), handler]);
  }

  /** Runs when signals from other processes may have been missed. */
  onResume(handler: () => unknown): void {
    this.resumeHandlers.push(handler);
  }

  deliver([topic, payload]: Signal): void {
    for (const handler of this.handlers.get(topic) ?? []) {
      void this.run(() => handler(payload as never));
    }
  }

  encode(signal: Signal): string {
    return JSON.stringify([this.origin, signal]);
  }

  message(text: string): void {
    void this.run(() => {
      const [origin, signal] = JSON.parse(text) as [string, Signal];
      if (origin !== this.origin) this.deliver(signal);
    });
  }

  resumed(): void {
    for (const handler of this.resumeHandlers) void this.run(handler);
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
