import type { AccessPoint, Cell } from '../watch-link/report.js';

export interface Locator {
  locate(
    heard: { accessPoints: AccessPoint[]; cells: Cell[] },
    signal: AbortSignal,
  ): Promise<{ lat: number; lng: number; accuracyM: number } | null>;
}

export interface Geocoder {
  addressOf(
    place: { lat: number; lng: number; accuracyM: number },
    signal: AbortSignal,
  ): Promise<string | null>;
}

/** The operator's own location servers. Null is one that is not set. */
export abstract class LookUps {
  abstract readonly locator: Locator | null;
  abstract readonly geocoder: Geocoder | null;
}
