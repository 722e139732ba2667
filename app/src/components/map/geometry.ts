import type { Position } from '@family-sos/contract';

export interface MapProps {
  position: Position;
  /** Where the watch was before, oldest first. */
  track?: Position[];
  colour: string;
}

export const METRES_PER_DEGREE = 111_320;
const LEAST_REACH_M = 60;

/** How far east and north of `centre` a point lies, in metres. */
export function offsetFrom(centre: Position, point: Position) {
  const degreesEast = ((point.lng - centre.lng + 540) % 360) - 180;
  return {
    east: degreesEast * METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180),
    north: (point.lat - centre.lat) * METRES_PER_DEGREE,
  };
}

/** The distance from the position to the map's nearest edge that shows the circle and the track. */
export function reachOf(position: Position, track: Position[]): number {
  return track.reduce(
    (reach, point) => {
      const { east, north } = offsetFrom(position, point);
      return Math.max(reach, 1.2 * Math.abs(east), 1.2 * Math.abs(north));
    },
    Math.max(LEAST_REACH_M, 2 * position.accuracyM),
  );
}
