import { offsetFrom, pointAt, type Offset, type Point, type Position } from '@family-sos/contract';

export interface MapProps {
  position: Position;
  /** Where the watch was before, oldest first. */
  track?: Point[];
  colour: string;
}

const LEAST_REACH_M = 60;
/** The room that is left around a track. */
const MARGIN = 1.25;
/** More corners than this cannot be told apart on a map the width of a phone. */
const MOST_CORNERS = 250;

export const mapLabel = ({ track }: MapProps): string =>
  track ? "Map of the watch's track" : "Map of the watch's position";

/** The middle of a map that shows the circle and the track, and the way to its nearest edge. */
export function frameOf({ position, track = [] }: MapProps): { centre: Point; reachM: number } {
  const offsets = track.map(point => offsetFrom(position, point));
  const circleM = position.accuracyM;
  const extent = (way: keyof Offset) => {
    const least = Math.min(-circleM, ...offsets.map(offset => offset[way]));
    const most = Math.max(circleM, ...offsets.map(offset => offset[way]));
    return { middle: (least + most) / 2, reach: (most - least) / 2 };
  };
  const [east, north] = [extent('east'), extent('north')];
  return {
    centre: pointAt(position, { east: east.middle, north: north.middle }),
    reachM: Math.max(LEAST_REACH_M, 2 * circleM, MARGIN * east.reach, MARGIN * north.reach),
  };
}

/** Leaves out the smallest steps until few enough remain to draw. */
function thinned(points: Point[]): Point[] {
  const [origin] = points;
  let corners = origin ? points.map(point => ({ point, ...offsetFrom(origin, point) })) : [];
  for (let stepM = 2; corners.length > MOST_CORNERS; stepM *= 1.5) {
    let last = { east: Infinity, north: Infinity };
    corners = corners.filter(corner => {
      const isStep = Math.hypot(corner.east - last.east, corner.north - last.north) >= stepM;
      if (isStep) last = corner;
      return isStep;
    });
  }
  return corners.map(({ point }) => point);
}

/** A line through a mast's positions would show journeys that were never made. */
export function trackOf(positions: Position[]): Pick<MapProps, 'position' | 'track'> | null {
  const exact = positions.filter(({ source }) => source !== 'cell');
  const position = exact.at(-1) ?? positions.at(-1);
  return position ? { position, track: thinned(exact.slice(0, -1)) } : null;
}
