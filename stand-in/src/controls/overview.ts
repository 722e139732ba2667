import type { Instant } from '@family-sos/contract';
import type { Fault } from '../outsiders/faults.js';
import type { Sent } from '../outsiders/outbox.js';
import type { WatchView } from '../pretend-watch/pretend-watch.js';
import type { SampleFamily } from '../sample-record.js';
import type { StandInParts } from '../parts.js';

const NEWEST = 20;

interface ClockReading {
  now: Instant;
  aheadMs: number;
}

/** All that the page shows. */
export interface Overview {
  clock: ClockReading;
  hasPreview: boolean;
  family: SampleFamily | null;
  watches: WatchView[];
  faults: Fault[];
  /** Only the newest of each list. */
  outbox: Sent;
}

export function readClock({ clock }: StandInParts): ClockReading {
  return { now: new Date(clock.now()).toISOString(), aheadMs: clock.offsetMs };
}

export async function readOverview(standIn: StandInParts, hasPreview: boolean): Promise<Overview> {
  const family = (await standIn.savedState.read('sample-family')) ?? null;
  const { emails, pushes, texts, calls } = standIn.outbox.sent;
  return {
    clock: readClock(standIn),
    hasPreview,
    family,
    watches: standIn.watches.all().map(watch => watch.view()),
    faults: standIn.faults.list(),
    outbox: {
      emails: emails.slice(-NEWEST),
      pushes: pushes.slice(-NEWEST),
      texts: texts.slice(-NEWEST),
      calls: calls.slice(-NEWEST),
    },
  };
}
