import { MINUTE, type Instant } from './time.js';

export type PositionSource = 'gps' | 'wifi' | 'cell';

/** An older position is "last known", not current. */
export const POSITION_FRESH_MS = 5 * MINUTE;
export const HISTORY_DAYS = 7;

export interface Position {
  id: string;
  watchId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  source: PositionSource;
  recordedAt: Instant;
  address: string | null;
}

/** `GET watches/:id/positions/latest` */
export interface LatestPosition {
  position: Position | null;
}

export function describeCoordinates({ lat, lng }: Pick<Position, 'lat' | 'lng'>): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
