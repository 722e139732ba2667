import type { PositionSource } from '@family-sos/contract';
import type { Generated } from 'kysely';
import type { Time } from './time.js';

/** A copy of a location is dated by the sighting that it came from, and deleted with it. */
interface Sighted {
  watchId: string;
  recordedAt: Time;
}

interface SightedPlace extends Sighted {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface LocationTables {
  positions: SightedPlace & {
    id: string;
    source: PositionSource;
    /** Null until it is looked up, and empty if the place has none. */
    address: string | null;
    /** When it was stored or given its address. */
    changedAt: Generated<Time>;
  };
  /** Where the watch was when it heard the router. `accuracyM` bounds the router's distance. */
  routers: SightedPlace & {
    mac: string;
    /** The masts that were heard with it, comma-separated. */
    cells: string;
    /** When it was first heard at this place. */
    hereSince: Time;
    /** How often it has turned up somewhere else. */
    moves: number;
  };
  /** What the address server said of a place. */
  addresses: SightedPlace & { address: string };
  /** What the location server was asked and what it said, as JSON. */
  locatorAnswers: Sighted & { answer: string };
}
