import { DAY, metresBetween, offsetFrom, pointAt } from '@family-sos/contract';
import type { Cell, Scan } from '../../1-base/catalogue/payloads.js';
import type { Row } from '../../1-base/database/tables/index.js';
import type { Place } from '../../2-links/channels/look-ups.js';

export type Router = Row<'routers'>;

/** Two places from which one fixed router can be heard are no farther apart than this. */
export const EARSHOT_M = 300;
/** A router that was heard at one place over this long belongs there. */
export const SETTLED_MS = DAY;

/** How far away a router with this signal may be. Walls only ever make it nearer. */
export function rangeM(signalDbm: number): number {
  return Math.min(Math.max(Math.ceil(10 ** ((-signalDbm - 35) / 25)), 20), 150);
}

export function cellKeys(cells: Cell[]): string[] {
  return cells.map(
    cell => `${cell.countryCode}-${cell.networkCode}-${cell.areaCode}/${cell.cellId}`,
  );
}

const areaOf = (cellKey: string): string => cellKey.slice(0, cellKey.indexOf('/'));

const isSettled = (router: Router): boolean => router.recordedAt - router.hereSince >= SETTLED_MS;

/** A phone's hotspot or a bus's router. One that has moved house settles again. */
export const travels = (router: Router): boolean => router.moves > 0 && !isSettled(router);

function compareMasts(routers: Router[], cells: Cell[]) {
  const then = routers.flatMap(router => router.cells.split(',')).filter(Boolean);
  const now = cellKeys(cells);
  if (then.length === 0 || now.length === 0) return 'unknown';
  if (now.some(cell => then.includes(cell))) return 'same';
  return now.some(cell => then.map(areaOf).includes(areaOf(cell))) ? 'same area' : 'elsewhere';
}

/** A router may travel without ever having been seen to, so few routers need more to back them. */
function isConvincing(witnesses: Router[], { accessPoints, cells }: Scan): boolean {
  const masts = compareMasts(witnesses, cells);
  const noStrangers = witnesses.length === accessPoints.length;
  if (witnesses.length >= 3) return masts !== 'elsewhere';
  if (witnesses.length === 2) return masts === 'same' || (masts === 'unknown' && noStrangers);
  const neverMoved = witnesses.every(router => router.moves === 0 && isSettled(router));
  return masts === 'same' && noStrangers && neverMoved;
}

/** Where a scan was made, by the fixed routers in it, or null if they leave any doubt. */
export function placeByRouters(scan: Scan, routers: Router[]): Place | null {
  const [witnesses = []] = routers
    .map(one => routers.filter(other => metresBetween(one, other) <= EARSHOT_M))
    .sort((a, b) => b.length - a.length);
  const [first] = witnesses;
  if (!first || 2 * witnesses.length <= routers.length || !isConvincing(witnesses, scan)) {
    return null;
  }

  const offsets = witnesses.map(router => offsetFrom(first, router));
  const mean = (way: 'east' | 'north') =>
    offsets.reduce((sum, offset) => sum + offset[way], 0) / offsets.length;
  const middle = pointAt(first, { east: mean('east'), north: mean('north') });
  // From the middle to where a router was heard, on to the router, and on to the watch.
  const bounds = scan.accessPoints.flatMap(({ mac, signalDbm }) =>
    witnesses
      .filter(router => router.mac === mac)
      .map(router => metresBetween(middle, router) + router.accuracyM + rangeM(signalDbm)),
  );
  // Each bound holds if its router is fixed. The second best holds even if one of them is carried.
  const [best = Infinity, secondBest = best] = bounds.sort((a, b) => a - b);
  return { ...middle, accuracyM: Math.ceil(secondBest) };
}
