import { Clock, type Cancel } from '@family-sos/backend';
import { DAY } from '@family-sos/contract';
import { withinPatience } from './patience.js';

interface Timer {
  dueAt: number;
  task: () => unknown;
}

/** The work that a skip must not leave behind. */
interface Workload {
  /** Resolves when all that is due has finished, or is waiting for later. */
  settle(): Promise<void>;
  nextDueAt(): Promise<number | null>;
}

/** Runs at the speed of real time, some way ahead of it. */
export class SkippingClock extends Clock {
  offsetMs = 0;
  private readonly timers = new Set<Timer>();
  private readonly running = new Set<Promise<void>>();
  private wakeUp: NodeJS.Timeout | undefined;

  constructor(private readonly onTaskError: (error: unknown) => void) {
    super();
  }

  now(): number {
    return this.real.now() + this.offsetMs;
  }

  after(ms: number, task: () => unknown): Cancel {
    const timer = { dueAt: this.now() + ms, task };
    this.timers.add(timer);
    this.arm();
    return () => void this.timers.delete(timer);
  }

  /** Resolves after `ms`, or rejects as soon as `signal` aborts. */
  wait(ms: number, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      const abort = () => {
        cancel();
        reject(signal?.reason as Error);
      };
      const cancel = this.after(ms, () => {
        signal?.removeEventListener('abort', abort);
        resolve();
      });
      signal?.addEventListener('abort', abort, { once: true });
    });
  }

  /** Moves on by `ms`, stopping at each timer and job on the way. One skip may run at a time. */
  async skip(ms: number, workload: Workload): Promise<void> {
    const finalOffsetMs = this.offsetMs + ms;
    for (;;) {
      await this.runDueTimers();
      await workload.settle();
      const jobAt = (await workload.nextDueAt()) ?? Infinity;
      const gapMs = Math.min(jobAt, this.earliest()?.dueAt ?? Infinity) - this.now();
      // Real time has passed meanwhile, and may have brought more due.
      if (gapMs <= 0 || this.running.size > 0) continue;
      if (this.offsetMs === finalOffsetMs) break;
      this.offsetMs = Math.min(this.offsetMs + gapMs, finalOffsetMs);
    }
    this.arm();
  }

  stop(): void {
    clearTimeout(this.wakeUp);
    this.timers.clear();
  }

  private earliest(): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of this.timers) if (!first || timer.dueAt < first.dueAt) first = timer;
    return first;
  }

  private arm(): void {
    clearTimeout(this.wakeUp);
    const next = this.earliest();
    if (!next) return;
    this.wakeUp = setTimeout(
      () => {
        this.startDueTimer();
        this.arm();
      },
      Math.max(0, Math.min(next.dueAt - this.now(), DAY)),
    ).unref();
  }

  private startDueTimer(): boolean {
    const timer = this.earliest();
    if (!timer || timer.dueAt > this.now()) return false;
    this.timers.delete(timer);
    const run: Promise<void> = this.attempt(timer).finally(() => this.running.delete(run));
    this.running.add(run);
    return true;
  }

  private async attempt({ task }: Timer): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.onTaskError(error);
    }
  }

  private async runDueTimers(): Promise<void> {
    do {
      const runs = [...this.running];
      this.running.clear();
      if (runs.length > 0) await withinPatience(Promise.all(runs));
    } while (this.startDueTimer());
  }
}
