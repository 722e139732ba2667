import { MINUTE, type Instant } from './time.js';

export type PositionSource = 'gps' | 'wifi' | 'cell';

/** An older position is "last known", not current. */
export const POSITION_FRESH_MS = 5 * MINUTE;
export const HISTORY_DAYS = 7;

export interface Point {
  lat: number;
  lng: number;
}

export interface DayOfPositions {
  /**
   * In the wearer's time zone.
   * @format date
   */
  day: string;
  /** Leaves out the positions that were stored, and given their address, before this instant. */
  changedSince?: Instant;
}

export interface Position extends Point {
  id: string;
  watchId: string;
  accuracyM: number;
  source: PositionSource;
  recordedAt: Instant;
  address: string | null;
}

export interface LatestPosition {
  position: Position | null;
}

/** The family can have the watch asked for a position this often. */
export const POSITION_REQUEST_GAP_MS = 5 * MINUTE;

export interface PositionRequest {
  /** Now, or when somebody else asked a moment ago. Null if the watch cannot be asked. */
  askedAt: Instant | null;
}

export function describeCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export const METRES_PER_DEGREE = 111_320;

/** The length of a degree of longitude, which shrinks towards the poles. */
export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** In metres. */
export interface Offset {
  east: number;
  north: number;
}

/** Where a point lies from `origin`, as if the ground were flat. */
export function offsetFrom(origin: Point, point: Point): Offset {
  const degreesEast = ((point.lng - origin.lng + 540) % 360) - 180;
  return {
    east: degreesEast * metresPerDegreeEast(origin.lat),
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function metresBetween(one: Point, other: Point): number {
  const { east, north } = offsetFrom(one, other);
  return Math.hypot(east, north);
}

/** The point that lies at this offset from `origin`. */
export function pointAt(origin: Point, { east, north }: Offset): Point {
  const lng = origin.lng + east / metresPerDegreeEast(origin.lat);
  return {
    lat: origin.lat + north / METRES_PER_DEGREE,
    lng: Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng,
  };
}
