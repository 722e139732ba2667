import type { FallChange, FallLevel } from '@family-sos/contract';
import type { Time } from './time.js';

export interface FallTables {
  /** The rest of a watch's fall setting. The levels and the status are in its `watches` row. */
  fallSettings: {
    watchId: string;
    scale: number;
    askedAt: Time | null;
    confirmedAt: Time | null;
    unansweredOn: string | null;
    pendingSince: Time | null;
    /** When the owners were told that it has been pending for long. */
    ownersToldAt: Time | null;
  };
  fallChanges: {
    watchId: string;
    /** Counts up within the watch. */
    number: number;
    level: FallLevel;
    cause: FallChange['cause'];
    userId: string | null;
    at: Time;
    confirmedAt: Time | null;
    supersededAt: Time | null;
  };
  fallTests: {
    id: string;
    watchId: string;
    userId: string;
    level: FallLevel | null;
    startedAt: Time;
    endsAt: Time;
    /** The alert that its fall opened. */
    alertId: string | null;
  };
}
