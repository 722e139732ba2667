import { expect, test } from 'vitest';
import { startWorld, until } from '../support/index.js';

async function familyWithBareWatch() {
  const world = await startWorld();
  return { world, ...(await world.family({ watch: 'raw' })) };
}

test.each([
  ['no body', 'sos', id => `[3G*${id}*0002*AL]`],
  ['a lower-case word', 'fall', (id, body) => `[SG*${id}*0001*al_lte,${body}]`],
  ['an impossible date', 'fall', (id, body) => `[3G*${id}*ffff*AL,999999${body.slice(6)}]`],
  ['junk before it', 'fall', (id, body) => `\0][*\xff[ZJ*${id}*0007*0087*AL,${body},[x]`],
])('an alarm with %s is stored by the time it is answered', async (_, type, frame) => {
  const { watch, ben, latestAlert } = await familyWithBareWatch();
  watch.write(frame(watch.id, await watch.body({ status: 'fall' })));
  await watch.expect('AL');
  const alert = await latestAlert();
  expect(alert).toMatchObject({ type, state: 'open' });
  await ben.expectPush({ priority: 'high', alertId: alert.id });
});

test('an alarm from a watch that uses its IMEI and hangs up at once is not lost', async () => {
  const { watch, imei, latestAlert } = await familyWithBareWatch();
  watch.socket.end(`[SG*${imei}*0087*AL,${await watch.body({ status: 'sos' })}`);
  expect(await until(latestAlert)).toMatchObject({ type: 'sos', position: { lat: 51.14648 } });
});

test('an unknown id, garbage and an oversized frame cost only their own connections', async () => {
  const { world, watch, latestAlert } = await familyWithBareWatch();
  await watch.heartbeat();
  for (const bytes of [
    '[3G*5555500001*0002*AL]',
    '\xff['.repeat(100_000),
    `[3G*${watch.id}*ffff*TK,${'x'.repeat(200_000)}`,
  ]) {
    const other = await world.rawWatch('990055555000010');
    other.write(bytes);
    await other.closed;
    expect(other.heard).toEqual([]);
  }
  expect(await latestAlert()).toBeUndefined();
  await watch.sos();
  expect(await latestAlert()).toMatchObject({ type: 'sos' });
});

test('a registered watch that nobody has paired is answered, and is sent no setting', async () => {
  const world = await startWorld();
  const watch = await world.rawWatch((await world.registerWatch()).imei);
  await watch.sos();
  await watch.heartbeat();
  expect(watch.heard).toEqual(['AL', 'LK']);
});
