// A pretend town that covers the globe. Its routers and masts have their place in their ids.
import type { Geocoder, Locator, LookUps } from '@family-sos/backend';
import type { Point } from '@family-sos/contract';

/** The sides of a house's plot and of a mast's cell, in degrees. */
const PLOT = 0.0005;
const CELL = 0.02;
const WIFI_ACCURACY_M = 50;
const CELL_ACCURACY_M = 1600;

/** Each plot has a router of each of these makes. */
const MAKES = ['a6', 'b6', 'c6'];
/** The country code that is kept for test networks, and an area that no real one has. */
const NETWORK = { countryCode: 1, networkCode: 1, areaCode: 65_000 };

const TOWN = 'Sampleford';
const STREETS = ['Mill Lane', 'Church Road', 'Orchard Way', 'Station Road', 'High Street'];

/** A row and a column fit in five hex digits each. */
const COLUMNS = 0x10_0000;
const CELL_COLUMNS = 0x8000;

function squareAt({ lat, lng }: Point, side: number) {
  return { row: Math.round((lat + 90) / side), column: Math.round((lng + 180) / side) };
}

function middleOf(square: number, columns: number, side: number): Point {
  return { lat: Math.floor(square / columns) * side - 90, lng: (square % columns) * side - 180 };
}

export function routersAt(point: Point): { mac: string; signalDbm: number }[] {
  const { row, column } = squareAt(point, PLOT);
  const plot = (row * COLUMNS + column).toString(16).padStart(10, '0').replace(/../g, ':$&');
  return MAKES.map((make, index) => ({ mac: make + plot, signalDbm: -55 - 10 * index }));
}

export function cellAt(point: Point) {
  const { row, column } = squareAt(point, CELL);
  return { ...NETWORK, cellId: row * CELL_COLUMNS + column };
}

const locator: Locator = {
  async locate({ accessPoints, cells }) {
    const [router, another] = accessPoints.filter(({ mac }) => MAKES.includes(mac.slice(0, 2)));
    if (router && another) {
      const plot = parseInt(router.mac.slice(2).replaceAll(':', ''), 16);
      return { ...middleOf(plot, COLUMNS, PLOT), accuracyM: WIFI_ACCURACY_M };
    }
    const cell = cells.find(({ areaCode }) => areaCode === NETWORK.areaCode);
    if (!cell) return null;
    return { ...middleOf(cell.cellId, CELL_COLUMNS, CELL), accuracyM: CELL_ACCURACY_M };
  },
};

const geocoder: Geocoder = {
  async addressOf(place) {
    if (place.accuracyM >= CELL_ACCURACY_M) return TOWN;
    const { row, column } = squareAt(place, PLOT);
    return `${(column % 37) + 1} ${STREETS[(row + 2) % STREETS.length]}, ${TOWN}`;
  },
};

/** Like real servers, they know nothing of other routers and masts. */
export const townLookUps: LookUps = { locator, geocoder };
