export type Cancel = () => void;

/** The one source of the product's time, in epoch milliseconds. */
export abstract class Clock {
  abstract now(): number;
  /** Runs `task` once after `ms`. A clock that skips ahead waits for the promise it returns. */
  abstract after(ms: number, task: () => unknown): Cancel;
}

export class SystemClock extends Clock {
  now(): number {
    return Date.now();
  }

  after(ms: number, task: () => unknown): Cancel {
    const timer = setTimeout(task, ms).unref();
    return () => clearTimeout(timer);
  }
}
