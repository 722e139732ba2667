import { expect, test } from 'vitest';
import { fullDayBefore, storeWalk } from '../support/history.js';
import { startPreview } from './preview.js';

test('a day of 8,640 positions is drawn a few rows at a time, and read whole only once', async () => {
  const { world, open } = await startPreview();
  const { anna, watch, watchId } = await world.family({ watch: 'raw', timeZone: 'UTC' });
  const { day, times } = fullDayBefore(await world.now());
  await storeWalk(world, watchId, times);
  const phone = await open(anna);
  const { page } = phone;
  const sizes = [];
  page.on('response', async response => {
    if (response.url().includes(`day=${day}`)) sizes.push((await response.json()).length);
  });

  await page.getByRole('button', { name: /^Margaret/ }).click();
  await phone.tap('History');
  await phone.sees('No positions recorded');
  await phone.option('Yesterday').click();
  await phone.sees(/^8,640 positions/);
  await page.getByRole('img', { name: "Map of the watch's track" }).waitFor();
  await phone.sees('23:59:50');

  const list = page.getByLabel('Positions', { exact: true });
  await list.evaluate(element => (element.scrollTop = element.scrollHeight));
  await phone.sees('Near 1 Mill Lane, Sampleford');
  expect(await list.getByRole('button').count()).toBeLessThan(150);

  await watch.position({ at: times[0] + 5000, word: 'UD2' });
  await phone.sees('00:00:05');
  await expect.poll(() => sizes.at(-1)).toBe(1);
  expect(sizes.filter(size => size > 1)).toEqual([8640]);
  const saved = await page.evaluate(() => localStorage.getItem('family-sos/Anna/cache'));
  expect(saved.length).toBeLessThan(20_000);
});
