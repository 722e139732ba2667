import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { SkippingClock } from '../../stand-in/src/clock/skipping-clock.js';
import { factorySensor } from '../../stand-in/src/pretend-watch/fall-sensor.js';
import { USUAL_SETTINGS } from '../../stand-in/src/pretend-watch/memory.js';
import { PretendWatch } from '../../stand-in/src/pretend-watch/pretend-watch.js';
import { until } from '../support/index.js';

test('the pretend watch repeats an alarm, unchanged, until it is answered', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const clock = new SkippingClock(error => expect.unreachable(error));
  const skip = ms => clock.skip(ms, { settle: async () => undefined, nextDueAt: async () => null });
  const watch = new PretendWatch(
    {
      ...USUAL_SETTINGS,
      imei: '990012345000019',
      fall: factorySensor(6),
      phoneBook: {},
      unansweredAlarms: [],
    },
    {
      server: { host: '127.0.0.1', port: server.address().port },
      clock,
      save: async () => undefined,
    },
  );
  onTestFinished(() => watch.stop().then(() => server.close()));

  watch.resume();
  const [socket] = await once(server, 'connection');
  let wire = '';
  socket.on('data', data => (wire += data)).on('error', () => undefined);
  const alarms = () => wire.match(/AL_LTE[^\]]*\]/g) ?? [];

  await watch.pressSos();
  await skip(65_000);
  await until(() => alarms().length >= 3);
  expect(new Set(alarms()).size).toBe(1);

  socket.write('[3G*1234500001*0002*AL]');
  await until(() => watch.view().unansweredAlarms.length === 0);
  await watch.change({ batteryPct: 11 });
  await skip(120_000);
  await watch.change({ batteryPct: 12 });
  await until(() => wire.includes('LK,1200,0,12'));
  expect(wire.slice(wire.indexOf('LK,1200,0,11'))).not.toContain('AL_LTE');
});
