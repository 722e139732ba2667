import { offsetFrom, pointAt, type Offset, type Point, type Position } from '@family-sos/contract';

export interface MapProps {
  position: Position;
  /** Where the watch was before, oldest first. */
  track?: Point[];
  /** Where else it was, known only from a mast. */
  areas?: Position[];
  colour: string;
  /** The position is old, and must not look like a current one. */
  lastKnown?: boolean;
}

const LEAST_REACH_M = 60;
/** The room that is left around a track. */
const MARGIN = 1.25;
/** More corners than this cannot be told apart on a map the width of a phone. */
const MOST_CORNERS = 250;
const MOST_AREAS = 40;
/** An area's least radius, as a share of the map's reach. A smaller one would pass for an exact point. */
const LEAST_AREA = 0.15;

export const mapLabel = ({ track }: MapProps): string =>
  track ? "Map of the watch's track" : "Map of the watch's position";

/** The middle of a map that shows the circles and the track, and the way to its nearest edge. */
export function frameOf({ position, track = [], areas = [] }: MapProps): {
  centre: Point;
  reachM: number;
} {
  const circles = [position, ...areas, ...track.map(point => ({ ...point, accuracyM: 0 }))].map(
    circle => ({ ...offsetFrom(position, circle), radiusM: circle.accuracyM }),
  );
  const extent = (way: keyof Offset) => {
    const least = Math.min(...circles.map(circle => circle[way] - circle.radiusM));
    const most = Math.max(...circles.map(circle => circle[way] + circle.radiusM));
    return { middle: (least + most) / 2, reach: (most - least) / 2 };
  };
  const [east, north] = [extent('east'), extent('north')];
  return {
    centre: pointAt(position, { east: east.middle, north: north.middle }),
    reachM: Math.max(
      LEAST_REACH_M,
      2 * position.accuracyM,
      MARGIN * east.reach,
      MARGIN * north.reach,
    ),
  };
}

export const radiusOf = ({ accuracyM }: Position, reachM: number): number =>
  Math.max(accuracyM, LEAST_AREA * reachM);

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

/** One position for each square of a grid, which is made coarser until few enough remain to draw. */
function distinctAreas(positions: Position[]): Position[] {
  const [origin] = positions;
  if (!origin) return [];
  for (let squareM = 200; ; squareM *= 2) {
    const bySquare = new Map(
      positions.map(position => {
        const { east, north } = offsetFrom(origin, position);
        return [`${Math.round(east / squareM)} ${Math.round(north / squareM)}`, position];
      }),
    );
    if (bySquare.size <= MOST_AREAS) return [...bySquare.values()];
  }
}

/** A mast's positions become areas: a line through them would show journeys that were never made. */
export function trackOf(
  positions: Position[],
): Required<Pick<MapProps, 'position' | 'track' | 'areas'>> | null {
  const exact = positions.filter(({ source }) => source !== 'cell');
  const position = exact.at(-1) ?? positions.at(-1);
  if (!position) return null;
  const areas = distinctAreas(positions.filter(({ source }) => source === 'cell'));
  return {
    position,
    track: thinned(exact.slice(0, -1)),
    areas: areas.filter(area => area !== position),
  };
}
