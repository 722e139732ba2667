import { RealTime } from './real-time.js';

export type Cancel = () => void;

/** The one source of the product's time, in epoch milliseconds. */
export abstract class Clock {
  /** What the product's time is built on. A clock that skips ahead leaves this as it is. */
  readonly real = new RealTime();

  abstract now(): number;
  /** Runs `task` once after `ms`. A clock that skips ahead waits for the promise it returns. */
  abstract after(ms: number, task: () => unknown): Cancel;
}

export class SystemClock extends Clock {
  now(): number {
    return this.real.now();
  }

  after(ms: number, task: () => unknown): Cancel {
    const timer = setTimeout(task, ms).unref();
    return () => clearTimeout(timer);
  }
}
