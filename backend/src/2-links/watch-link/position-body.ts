import type { AccessPoint, Cell } from '../../1-base/catalogue/payloads.js';

/** The fields that position and alarm frames share. Whatever cannot be read is null or empty. */
export interface PositionBody {
  recordedAt: number | null;
  /** As reported. Without `fixValid` they are an old fix or noise. */
  lat: number | null;
  lng: number | null;
  fixValid: boolean;
  accuracyM: number | null;
  batteryPct: number | null;
  status: number | null;
  /** The fields before the status are where they belong, so it is the status that was read. */
  wellFormed: boolean;
  cells: Cell[];
  accessPoints: AccessPoint[];
}

/** Field numbers, counted from the fix flag. */
const AT = { lat: 1, lng: 3, battery: 10, status: 13, cellCount: 14, country: 16, cells: 18 };
const USUAL_FLAG_FIELD = 2;
const MAX_CELLS = 8;
const MAX_GSM_CELL_ID = 0xffff;
const MAX_ACCESS_POINTS = 16;

const FIX_FLAG = /^[AV]$/;
const DECIMAL = /^[+-]?\d+(?:\.\d*)?$/;
const INTEGER = /^[+-]?\d{1,4}$/;
const DIGITS = /^\d{1,11}$/;
const HEX = /^[\dA-F]{1,8}$/;
const MAC = /^[\dA-F]{1,2}(?:[:-][\dA-F]{1,2}){5}$/;
const NO_ONES_MAC = /^[0:-]+$|^[F:-]+$/;
const DATE_AND_TIME = /^(\d\d)(\d\d)(\d\d),(\d\d)(\d\d)(\d\d)(?:\.\d+)?$/;

export function readPercent(field = ''): number | null {
  return DIGITS.test(field) && Number(field) <= 100 ? Number(field) : null;
}

function readInstant(dateAndTime: string): number | null {
  if (!DATE_AND_TIME.test(dateAndTime)) return null;
  const iso = dateAndTime.replace(DATE_AND_TIME, '20$3-$2-$1T$4:$5:$6.000Z');
  const instant = new Date(iso);
  // Date rolls 30 February over into March.
  return instant.toJSON() === iso ? instant.getTime() : null;
}

function readDegrees(field = '', hemisphere = '', limit: number): number | null {
  const degrees = Number(field);
  if (!DECIMAL.test(field) || Math.abs(degrees) > limit) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

function readStatus(fields: string[]): number | null {
  const status = fields[AT.status] ?? '';
  // An SOS that is cut off after "0001" must not read as a low battery.
  const mayBeCut = fields.length === AT.status + 1 && status.length < 8;
  return HEX.test(status) && !mayBeCut ? parseInt(status, 16) : null;
}

function readCells(fields: string[], count: number, radio: Cell['radio']): Cell[] {
  const [country = '', network = ''] = fields.slice(AT.country, AT.cells);
  if (!DIGITS.test(country) || !DIGITS.test(network)) return [];

  const cells: Cell[] = [];
  for (let n = 0; n < Math.min(count, MAX_CELLS); n++) {
    const area = fields[AT.cells + 3 * n] ?? '';
    const cell = fields[AT.cells + 3 * n + 1] ?? '';
    const isDecimal = DIGITS.test(area) && DIGITS.test(cell);
    if (!isDecimal && !(HEX.test(area) && HEX.test(cell))) continue;
    const cellId = parseInt(cell, isDecimal ? 10 : 16);
    cells.push({
      radio: radio === 'gsm' && cellId > MAX_GSM_CELL_ID ? 'lte-or-wcdma' : radio,
      countryCode: Number(country),
      networkCode: Number(network),
      areaCode: parseInt(area, isDecimal ? 10 : 16),
      cellId,
    });
  }
  return cells;
}

/**
 * Names may hold commas and the count may be wrong, so routers are found by their shape. One that
 * is hidden, or whose name ends in `_nomap`, asks not to be mapped.
 */
function readAccessPoints(fields: string[]): AccessPoint[] {
  const found = new Map<string, { name: string; signalDbm: number }>();
  for (let at = AT.cellCount; at < fields.length && found.size < MAX_ACCESS_POINTS; at++) {
    if (!MAC.test(fields[at] ?? '')) continue;
    const [name = '', address = '', signal = ''] = fields.slice(at - 1, at + 2);
    if (!INTEGER.test(signal) || NO_ONES_MAC.test(address)) continue;
    const octets = address.toLowerCase().split(/[:-]/);
    const mac = octets.map(octet => octet.padStart(2, '0')).join(':');
    found.set(mac, { name, signalDbm: -Math.abs(Number(signal)) });
  }
  // Some watches send no names at all.
  const sendsNames = [...found.values()].some(({ name }) => name !== '');
  return [...found]
    .filter(([, { name }]) => !name.endsWith('_NOMAP') && (name !== '' || !sendsNames))
    .map(([mac, { signalDbm }]) => ({ mac, signalDbm }));
}

/** A whole number at the end is an accuracy only right after the wifi list. */
function readAccuracy(fields: string[], cellCount: number): number | null {
  const lastAt = fields.length - 1;
  const last = fields[lastAt] ?? '';
  if (lastAt <= AT.cellCount || !DECIMAL.test(last) || Number(last) <= 0) return null;

  const wifiCountAt = cellCount > 0 ? AT.cells + 3 * cellCount : AT.cellCount + 1;
  const followsWifi =
    MAC.test(fields[lastAt - 2] ?? '') ||
    (lastAt === wifiCountAt + 1 && fields[wifiCountAt] === '0');
  return followsWifi || last.includes('.') ? Number(last) : null;
}

/** `args` are the frame's fields after its word, trimmed and in upper case. */
export function readPositionBody(args: string[], radio: Cell['radio']): PositionBody {
  const flagAt = args.slice(0, USUAL_FLAG_FIELD + 2).findIndex(field => FIX_FLAG.test(field));
  const fields = args.slice(flagAt < 0 ? USUAL_FLAG_FIELD : flagAt);
  const [flag, , northSouth = '', , eastWest = ''] = fields;
  const wellFormed = flagAt >= 0 && /^[NS]?,[EW]?$/.test(`${northSouth},${eastWest}`);

  const lat = readDegrees(fields[AT.lat], northSouth, 90);
  const lng = readDegrees(fields[AT.lng], eastWest, 180);
  const isPlace = wellFormed && lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  const cellCount = Number(fields[AT.cellCount]) || 0;

  return {
    recordedAt: readInstant(`${args[0]},${args[1]}`),
    lat: isPlace ? lat : null,
    lng: isPlace ? lng : null,
    fixValid: isPlace && flag === 'A',
    accuracyM: readAccuracy(fields, cellCount),
    batteryPct: wellFormed ? readPercent(fields[AT.battery]) : null,
    status: readStatus(fields),
    wellFormed,
    cells: readCells(fields, cellCount, radio),
    accessPoints: readAccessPoints(fields),
  };
}
