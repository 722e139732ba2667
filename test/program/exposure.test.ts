import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { AddressRanges } from '../../program/src/settings/address-ranges.js';
import { SERVER } from '../../program/src/settings/catalogue.js';
import { send, startServedWorld } from '../support/index.js';

describe('address ranges', () => {
  test.each([
    ['192.0.2.0/24', '192.0.2.200', true],
    ['192.0.2.0/24', '::ffff:192.0.2.200', true],
    ['192.0.2.0/24', '192.0.3.1', false],
    ['192.0.2.7', '192.0.2.8', false],
    ['::ffff:192.0.2.0/120', '192.0.2.200', true],
    ['2001:db8::/32', '2001:db8:1::9', true],
    ['2001:db8::/32', '2001:db9::9', false],
    ['::/0', '::ffff:192.0.2.1', false],
    ['0.0.0.0/0', '', false],
  ])('%s holds %j: %s', (range, address, held) => {
    expect(AddressRanges.read([range]).includes(address)).toBe(held);
  });

  test.each(['10/8', '010.0.0.1', '192.0.2.0/', '192.0.2.0/33', '192.0.2.0/8/8', 'example.com'])(
    '%s is no range',
    text => expect(AddressRanges.read(['loopback', text])).toBeUndefined(),
  );

  test('watches may connect from loopback alone, until ranges are listed', () => {
    const addresses = ['127.0.0.1', '::1', '::ffff:127.0.0.1', '10.0.0.1', '::ffff:192.0.2.1'];
    const allowed = addresses.filter(address => SERVER.WATCH_SOURCES.default.includes(address));
    expect(allowed).toEqual(addresses.slice(0, 3));
  });
});

test('the watch port has its own address, and answers only the listed sources', async () => {
  const world = await startServedWorld({ WATCH_HOST: '127.0.0.2', WATCH_SOURCES: '127.0.1.0/24' });
  const { imei } = await world.registerWatch();
  const heartbeatFrom = (localAddress: string) =>
    text(
      connect({ host: '127.0.0.2', port: world.watchPort, localAddress }).end(
        `[3G*${imei}*0002*LK]`,
      ),
    ).catch(() => '');

  expect(await heartbeatFrom('127.0.0.3')).toBe('');
  expect(await heartbeatFrom('127.0.0.3')).toBe('');
  expect(await heartbeatFrom('127.0.1.7')).toContain('*LK]');
  expect(new URL(world.url).hostname).toBe('127.0.0.1');
  await world.server.stop();
  expect(world.server.output().match(/127\.0\.0\.3.*outside WATCH_SOURCES/g)).toHaveLength(1);
});

describe('a rate limit by address', () => {
  const LIMIT = 200;

  /** Tries a wrong sign-in code, and says whether that was turned away for too many tries. */
  async function isLimited(world, forwardedFor: string) {
    const guess = { email: 'anna@example.com', code: '000000' };
    const headers = { 'x-forwarded-for': forwardedFor };
    return (
      (await world.stranger.request('POST', 'sign-in/sessions', guess, headers)).status === 429
    );
  }

  test('ignores X-Forwarded-For unless a trusted proxy sent it', async () => {
    const world = await startServedWorld();
    for (let n = 0; n < LIMIT; n++) expect(await isLimited(world, `192.0.2.${n}`)).toBe(false);
    expect(await isLimited(world, '198.51.100.1')).toBe(true);
  });

  test('follows the client that a trusted proxy names, with its whole IPv6 network', async () => {
    const world = await startServedWorld({ TRUSTED_PROXIES: 'loopback' });
    // The first entry is the client's own invention. The proxy adds the second.
    for (let n = 0; n < LIMIT; n++) await isLimited(world, `192.0.2.${n}, 2001:db8:0:1::${n}`);
    expect(await isLimited(world, '2001:db8:0:1::ffff')).toBe(true);
    expect(await isLimited(world, '2001:db8:0:2::1')).toBe(false);
    expect(await isLimited(world, '192.0.2.1')).toBe(false);
  });
});

test('the API sets security headers, refuses a large body and drops a stalled request', async () => {
  const world = await startServedWorld();
  const stalled = connect(Number(new URL(world.url).port), '127.0.0.1');
  await once(stalled, 'connect');
  stalled.write('GET /api/health HTTP/1.1\r\nHost: sos\r\n');

  const { headers } = await send('GET', `${world.url}/api/health`, {
    headers: { origin: 'https://elsewhere.example' },
  });
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  expect(Object.keys(headers).join()).not.toMatch(/x-powered-by|access-control/);
  const large = await world.stranger.request('POST', 'sign-in/codes', {
    email: 'a'.repeat(20_000),
  });
  expect(large.body.code).toBe('too_large');
  expect(await text(stalled)).toMatch(/^HTTP\/1.1 408/);
});
