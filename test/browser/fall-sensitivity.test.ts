import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

const FALL = 'Margaret may have fallen';

test('High is pending on two phones until the watch is back, and the level decides which falls alert', async () => {
  const { world, open } = await startPreview();
  const family = await world.family();
  const { watch } = family;
  const anna = await open(family.anna);
  const ben = await open(family.ben);
  const bothSee = text => Promise.all([anna.sees(text), ben.sees(text)]);
  const alertCount = async () => (await family.anna.get(`watches/${family.watchId}/alerts`)).length;

  for (const phone of [anna, ben]) {
    await phone.tap(/Margaret.*Last seen/);
    await phone.tap('Settings');
    await phone.tap(/^Fall detection/);
  }
  await bothSee('Medium is confirmed');
  expect(await ben.option('High').isDisabled()).toBe(true);

  await watch.disconnect();
  await anna.option('High').click();
  await bothSee('High is pending');
  await bothSee(/The watch is offline.*it still uses Medium/);
  await ben.hears('High is pending');

  await watch.connect();
  await bothSee('High is confirmed');
  await ben.hears('High is confirmed');

  await watch.fall('soft');
  await ben.notification(FALL).waitFor();
  await anna.notification(FALL).click();
  await anna.sees('Fall sensitivity was High');
  await anna.tap('Resolve');
  await anna.option('False alarm').click();
  await anna.tap('Resolve alert');
  await anna.sees('Resolved by you');
  await anna.tap('Back');
  await bothSee('1 fall alert on High');
  await bothSee('1 false alarm');

  await anna.option('Low').click();
  await bothSee('Low is confirmed');
  await watch.fall('soft');
  expect(await alertCount()).toBe(1);

  await anna.tap('Test fall detection');
  await anna.tap('Start the test');
  await bothSee(/^Waiting for a test fall/);
  await watch.fall('hard');
  await anna.notification(FALL).click();
  await anna.tap('That was the test');
  await anna.sees('Resolved by you');
  await anna.tap('Back');
  await bothSee(/^Low noticed a test fall on/);

  await anna.option('Off').click();
  await anna.tap('Turn off');
  await bothSee(/Nobody is alerted if Margaret falls/);
  await watch.fall('hard');
  expect(await alertCount()).toBe(2);
});
