import type { Backend } from '@family-sos/backend';
import type { SkippingClock } from './clock/skipping-clock.js';
import type { Timekeeper } from './clock/timekeeper.js';
import type { SavedState } from './saved-state.js';
import type { Faults } from './outsiders/faults.js';
import type { Outbox } from './outsiders/outbox.js';
import type { PretendWatches } from './pretend-watch/pretend-watches.js';

/** The running backend and the pretend outsiders around it. */
export interface StandInParts {
  /** Where this machine reaches the backend. */
  url: string;
  backend: Backend;
  clock: SkippingClock;
  timekeeper: Timekeeper;
  faults: Faults;
  outbox: Outbox;
  watches: PretendWatches;
  savedState: SavedState;
  onError(error: unknown): void;
}
