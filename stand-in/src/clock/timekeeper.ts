import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Backend } from '@family-sos/backend';
import { Mutex } from 'async-mutex';
import type { SavedState } from '../saved-state.js';
import type { PretendWatches } from '../pretend-watch/pretend-watches.js';
import type { SkippingClock } from './skipping-clock.js';

/** Two turns of the event loop hold one poll, which reads what is waiting on loopback sockets. */
async function readSockets(): Promise<void> {
  await nextTurn();
  await nextTurn();
}

/** Skips the clock ahead with the backend's jobs and the pretend watches keeping up. */
export class Timekeeper {
  private readonly skipping = new Mutex();

  constructor(
    private readonly clock: SkippingClock,
    private readonly backend: Backend,
    private readonly watches: PretendWatches,
    private readonly savedState: SavedState,
  ) {}

  /** Resolves when the backend and the pretend watches have nothing more to say to each other. */
  async settle(): Promise<void> {
    do {
      await readSockets();
      await this.backend.jobs.settle();
      await readSockets();
    } while (await this.watches.catchUp());
  }

  skip(ms: number): Promise<void> {
    return this.skipping.runExclusive(async () => {
      // Saved first, so that time cannot run backwards after a crash in the middle of a skip.
      if (ms > 0) await this.savedState.write('clock-offset', this.clock.offsetMs + ms);
      await this.clock.skip(ms, {
        settle: () => this.settle(),
        nextDueAt: () => this.backend.jobs.nextDueAt(),
      });
      if (ms > 0) this.backend.live.refreshAll();
    });
  }
}
