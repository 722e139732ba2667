import { describe, expect, test } from 'vitest';
import { ichnaeaLocator, nominatimGeocoder } from '@family-sos/backend';
import { until } from '../support/index.js';
import { house, located, lookUpServer, never, NOT_FOUND } from '../support/look-up-servers.js';

const signal = new AbortController().signal;
const ROUTERS = [
  { mac: '3c:11:22:33:44:01', signalDbm: -58 },
  { mac: '3c:11:22:33:44:02', signalDbm: -74 },
];
const CELL = { radio: 'lte', countryCode: 234, networkCode: 15, areaCode: 410, cellId: 88001 };
const SCAN = { accessPoints: ROUTERS, cells: [CELL] };
const PLACE = { lat: 51.14648, lng: 0.87376, accuracyM: 12 };

const locate = async (answer, scan = SCAN) =>
  ichnaeaLocator((await lookUpServer(answer)).url).locate(scan, signal);
const addressOf = async (answer, place = PLACE) =>
  nominatimGeocoder((await lookUpServer(answer)).url).addressOf(place, signal);

describe('the location server', () => {
  test('is asked under its path, with its key, and with the IP fallback off', async () => {
    const server = await lookUpServer(located(51.1, 0.8, 24.2));
    const place = await ichnaeaLocator(`${server.url}/geo/?key=secret`).locate(SCAN, signal);

    expect(place).toEqual({ lat: 51.1, lng: 0.8, accuracyM: 25 });
    const [{ url, body }] = server.requests;
    expect(url.pathname + url.search).toBe('/geo/v1/geolocate?key=secret');
    expect(body).toEqual({
      considerIp: false,
      fallbacks: { ipf: false, lacf: false },
      wifiAccessPoints: [
        { macAddress: '3c:11:22:33:44:01', signalStrength: -58 },
        { macAddress: '3c:11:22:33:44:02', signalStrength: -74 },
      ],
      cellTowers: [
        {
          radioType: 'lte',
          mobileCountryCode: 234,
          mobileNetworkCode: 15,
          locationAreaCode: 410,
          cellId: 88001,
        },
      ],
    });
  });

  test('is never sent a lone router, and a place by masts is never called exact', async () => {
    const server = await lookUpServer(located(51.1, 0.8, 30));
    const locator = ichnaeaLocator(server.url);
    const accessPoints = ROUTERS.slice(0, 1);

    expect(await locator.locate({ accessPoints, cells: [] }, signal)).toBeNull();
    expect(await locator.locate({ accessPoints, cells: [CELL] }, signal)).toMatchObject({
      accuracyM: 1000,
    });
    expect(server.requests.map(({ body }) => body.wifiAccessPoints)).toEqual([[]]);
    expect(await locate({ ...located(51, 1, 50), fallback: 'lacf' })).toMatchObject({
      accuracyM: 1000,
    });
  });

  test.each([
    ['no match', NOT_FOUND],
    ['no match under a 200', NOT_FOUND[1]],
    ['a guess from our IP address', { ...located(50.1, 8.7, 600), fallback: 'ipf' }],
    ['a circle the size of a county', located(50.1, 8.7, 25_000)],
    ['0,0', located(0, 0, 30)],
    ['a circle of no size', located(51, 1, 0)],
  ])('gives no place for %s', async (_, answer) => {
    expect(await locate(answer)).toBeNull();
  });

  test.each([
    ['a refused key', [400, { error: { errors: [{ reason: 'keyInvalid' }] } }], /keyInvalid/],
    ['an error under a 200', { ...located(51, 1, 30), error: 'quota' }, /answered 200/],
    ['a place under a 500', [500, located(51, 1, 30)], /500/],
    ['a wrong path', [404, '<h1>Not found</h1>'], /404/],
    ['a page', '<html></html>', /no JSON/],
    ['null', 'null', /no JSON/],
    ['an empty object', {}, /no place/],
    ['coordinates as text', located('51', '1', 30), /no place/],
    ['a latitude past the pole', located(91, 1, 30), /no place/],
    ['no accuracy', located(51, 1), /no place/],
  ])('fails on %s', async (_, answer, message) => {
    await expect(locate(answer)).rejects.toThrow(message);
  });
});

describe('the address server', () => {
  test('is asked for JSON', async () => {
    const server = await lookUpServer(house);
    const address = await nominatimGeocoder(`${server.url}/nominatim`).addressOf(PLACE, signal);

    expect(address).toBe('12 Mill Lane, Ashford');
    const [{ url }] = server.requests;
    expect(url.pathname + url.search).toBe(
      '/nominatim/reverse?format=jsonv2&lat=51.146480&lon=0.873760&zoom=18&accept-language=en',
    );
  });

  test.each([
    [300, 'Mill Lane, Ashford'],
    [1200, 'Willesborough, Ashford'],
    [5000, 'Ashford'],
  ])('a place that is good to %i m is "%s"', async (accuracyM, line) => {
    expect(await addressOf(house, { ...PLACE, accuracyM })).toBe(line);
  });

  const at = { lat: '51.14648', lon: '0.87376' };
  test.each([
    ['no match under a 200', { error: 'Unable to geocode' }, null],
    ['only a country', { ...at, address: { country: 'United Kingdom' } }, null],
    ['a null address', { ...at, address: null }, null],
    ['no number', { ...at, address: { road: 'Mill Lane', village: 'Wye' } }, 'Mill Lane, Wye'],
    ['parts that are not text', { ...at, address: { road: {}, town: 'Wye' } }, 'Wye'],
    ['a far road', { ...at, lat: '51.2', address: { road: 'A28', county: 'Kent' } }, 'Kent'],
    ['control characters', { ...at, address: { road: 'Rue\r\n\u0000\u202Ede' } }, 'Rue de'],
    ['an essay', { ...at, address: { town: '東'.repeat(5000) } }, '東'.repeat(120)],
  ])('copes with %s', async (_, answer, line) => {
    expect(await addressOf(answer)).toBe(line);
  });

  test.each([
    ['XML', '<?xml version="1.0"?><reversegeocode/>'],
    ['an empty object', {}],
    ['a refusal', [400, { error: { code: 400, message: 'Need coordinates' } }]],
    ['an outage', [503, '']],
  ])('fails on %s', async (_, answer) => {
    await expect(addressOf(answer)).rejects.toThrow(/answered/);
  });
});

describe.each([
  ['location', (url, stop) => ichnaeaLocator(url).locate(SCAN, stop)],
  ['address', (url, stop) => nominatimGeocoder(url).addressOf(PLACE, stop)],
])('the %s server', (_, ask) => {
  test('is let go of when it hangs', async () => {
    const server = await lookUpServer(never);
    const stop = new AbortController();
    const asking = ask(server.url, stop.signal);
    await until(() => server.requests.length);
    stop.abort(new Error('No answer in time'));
    await expect(asking).rejects.toThrow('No answer in time');
  });

  test('cannot send a location on to another server', async () => {
    const other = await lookUpServer({});
    const server = await lookUpServer([307, '', { location: other.url }]);
    await expect(ask(server.url, signal)).rejects.toThrow();
    expect(other.requests).toEqual([]);
  });

  test('must have a usable address from the start', () => {
    expect(() => ask('localhost:8080')).toThrow('must look like');
    expect(() => ask('http://me:secret@127.0.0.1')).toThrow('no user or password');
  });
});
