import { describe, expect, test, vi } from 'vitest';
import { guard } from '../../stand-in/src/controls/guard.js';
import { send, startWorld } from '../support/index.js';

describe("the stand-in's guard", () => {
  test('refuses a foreign Host or Origin, on the page as on the controls', async () => {
    const world = await startWorld();
    const { port } = new URL(world.url);
    const foreign = [
      { host: `example.com:${port}` },
      { host: `127.0.0.1.example.com:${port}` },
      { host: `localhost.example.com` },
      { host: `example.com@127.0.0.1:${port}` },
      { origin: 'https://example.com' },
      { origin: 'null' },
      { origin: `http://127.0.0.1:${Number(port) + 1}` },
    ];
    for (const headers of foreign) {
      for (const path of ['', 'outbox', 'overview']) {
        const answer = await world.controls.request('GET', path, undefined, headers);
        expect([answer.status, answer.body.code], JSON.stringify(headers)).toEqual([
          403,
          'not_allowed',
        ]);
      }
    }
  });

  test('lets in its own page under each name for loopback', async () => {
    const world = await startWorld();
    for (const name of ['localhost', '127.0.0.1', '[::1]']) {
      const host = `${name}:${new URL(world.url).port}`;
      const answer = await world.controls.request(
        'POST',
        'watches',
        {},
        { host, origin: `http://${host}` },
      );
      expect(answer.status).toBe(201);
    }
  });

  test('sends no CORS headers, and lets nothing be cached', async () => {
    const world = await startWorld();
    for (const method of ['GET', 'OPTIONS']) {
      const { headers } = await world.controls.request(method, 'outbox', undefined, {
        origin: world.url,
      });
      expect(Object.keys(headers).filter(name => name.startsWith('access-control'))).toEqual([]);
      expect(headers['cache-control']).toBe('no-store');
    }
  });

  test('refuses a peer that is not on loopback, whatever its headers say', () => {
    const from = remoteAddress => () => {
      const request = { method: 'GET', socket: { remoteAddress }, headers: { host: 'localhost' } };
      guard(request, { set: vi.fn() }, vi.fn());
    };
    for (const address of ['192.0.2.7', '::ffff:192.0.2.7', '2001:db8::7', undefined]) {
      expect(from(address)).toThrow(/only its own page/);
    }
    expect(from('::ffff:127.0.0.1')).not.toThrow();
  });

  test('takes JSON alone, so that a form cannot work a control', async () => {
    const world = await startWorld();
    for (const type of [
      'text/plain',
      'application/x-www-form-urlencoded',
      'text/plain;application/json',
    ]) {
      const answer = await send('POST', `${world.url}/stand-in/clock`, {
        body: '{"advanceSeconds":60}',
        headers: { 'content-type': type },
      });
      expect([answer.status, answer.body.message]).toEqual([400, expect.stringContaining('JSON')]);
    }
    expect((await world.controls.get('clock')).aheadMs).toBe(0);
  });

  test('names what is wrong with a bad request', async () => {
    const world = await startWorld();
    const { imei } = await world.registerWatch();
    const cases = [
      ['POST', 'clock', '{"advanceSeconds":', 400, /valid JSON/],
      ['POST', 'clock', [], 400, /object/],
      ['POST', 'clock', {}, 400, /advanceSeconds/],
      ['POST', 'clock', { advanceSeconds: -1 }, 400, /advanceSeconds/],
      ['POST', 'clock', { advanceSeconds: 1e12 }, 400, /advanceSeconds/],
      ['POST', 'clock', { seconds: 5 }, 400, /Unknown field "seconds".*advanceSeconds/],
      ['POST', 'clock', { advanceSeconds: 'x'.repeat(20_000) }, 413, /too large/],
      ['POST', 'faults', { target: 'fax', mode: 'fail' }, 400, /api, command, push, sms/],
      ['POST', 'faults', { target: 'sms', mode: 'conflict' }, 400, /claim/],
      ['POST', 'calls/nothing', { action: 'press_1' }, 404, /No call/],
      ['POST', 'watches', { imei: '123' }, 400, /15 digits/],
      ['POST', 'watches', { imei }, 409, /./],
      ['PUT', `watches/${imei}/plan`, { planStatus: 'gold' }, 400, /active, lapsed/],
      ['PUT', 'watches/990012345000019/plan', { planStatus: 'lapsed' }, 404, /./],
      ['PUT', 'watches/990012345000019/pretend', {}, 404, /Register/],
      ['PUT', `watches/${imei}/pretend`, { batteryPct: 101 }, 400, /batteryPct/],
      ['POST', `watches/${imei}/pretend/sos`, {}, 404, /No pretend watch/],
      ['GET', 'nothing', undefined, 404, /no such control/],
    ];
    for (const [method, path, body, status, message] of cases) {
      expect(await world.controls.request(method, path, body), `${method} ${path}`).toMatchObject({
        status,
        body: { message: expect.stringMatching(message) },
      });
    }
  });
});
