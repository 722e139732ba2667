import type { Point } from '@family-sos/contract';
import type { Scan } from '../../1-base/catalogue/payloads.js';

export interface Place extends Point {
  accuracyM: number;
}

/** A place that was found by masts is no more accurate than this, and one found by wifi is. */
export const BEST_CELL_ACCURACY_M = 1000;

/** One router alone may be anybody's phone. */
export const canBeLocated = ({ accessPoints, cells }: Scan): boolean =>
  accessPoints.length >= 2 || cells.length > 0;

/** Null means that the server does not know. A failure is a rejection. */
export interface Locator {
  locate(scan: Scan, signal: AbortSignal): Promise<Place | null>;
}

/** The address is no more exact than the place is. Null means that there is none. */
export interface Geocoder {
  addressOf(place: Place, signal: AbortSignal): Promise<string | null>;
}

/** The operator's own location servers. Null is one that is not set. */
export abstract class LookUps {
  abstract readonly locator: Locator | null;
  abstract readonly geocoder: Geocoder | null;
}
