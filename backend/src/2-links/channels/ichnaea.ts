import type { Scan } from '../../1-base/catalogue/payloads.js';
import { askForJson, endpointOf } from './look-up-server.js';
import { BEST_CELL_ACCURACY_M, canBeLocated, type Locator } from './look-ups.js';

const BEST_WIFI_ACCURACY_M = 10;
/** A wider circle helps nobody, and may be a guess from our own IP address that is not marked. */
const WORST_ACCURACY_M = 20_000;

interface Answer {
  location?: { lat?: unknown; lng?: unknown };
  accuracy?: unknown;
  fallback?: unknown;
  error?: { errors?: { reason?: unknown }[] };
}

const isWithin = (value: unknown, limit: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= limit;

function questionFor({ accessPoints, cells }: Scan) {
  return {
    // By default it falls back on the caller's IP address, which would locate this server.
    considerIp: false,
    fallbacks: { ipf: false, lacf: false },
    wifiAccessPoints: (accessPoints.length >= 2 ? accessPoints : []).map(({ mac, signalDbm }) => ({
      macAddress: mac,
      signalStrength: signalDbm,
    })),
    cellTowers: cells.flatMap(cell =>
      (cell.radio === 'lte-or-wcdma' ? ['lte', 'wcdma'] : [cell.radio]).map(radioType => ({
        radioType,
        mobileCountryCode: cell.countryCode,
        mobileNetworkCode: cell.networkCode,
        locationAreaCode: cell.areaCode,
        cellId: cell.cellId,
      })),
    ),
  };
}

/** `url` is the base address of a server that speaks Ichnaea's protocol, with its key if any. */
export function ichnaeaLocator(url: string): Locator {
  const endpoint = endpointOf(url, 'v1/geolocate', 'https://host/?key=KEY');
  return {
    async locate(scan, signal) {
      if (!canBeLocated(scan)) return null;
      const question = questionFor(scan);
      const { status, answer } = await askForJson(endpoint, signal, question);
      const { location, accuracy, fallback, error }: Answer = answer;
      const reason = error?.errors?.[0]?.reason;
      if (reason === 'notFound' || fallback === 'ipf') return null;
      if (status !== 200 || error) {
        throw new Error(`The location server answered ${status} ${String(reason ?? '')}`);
      }

      const { lat, lng } = location ?? {};
      if (!isWithin(lat, 90) || !isWithin(lng, 180) || !isWithin(accuracy, Infinity)) {
        throw new Error('The location server answered with no place');
      }
      if ((lat === 0 && lng === 0) || accuracy <= 0 || accuracy > WORST_ACCURACY_M) return null;
      const mayBeWifi = question.wifiAccessPoints.length > 0 && !fallback;
      const best = mayBeWifi ? BEST_WIFI_ACCURACY_M : BEST_CELL_ACCURACY_M;
      return { lat, lng, accuracyM: Math.max(Math.ceil(accuracy), best) };
    },
  };
}
