import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

test('the places that match come into sight on a screen that a keyboard has halved', async () => {
  const height = 380;
  const { world, open } = await startPreview({ viewport: { width: 375, height } });
  const { anna } = await world.family();
  const phone = await open(anna);
  await phone.tap(/Margaret.*Last seen/);
  await phone.tap('Settings');
  await phone.tap(/^Wearer details/);

  const field = phone.page.getByLabel('Time zone', { exact: true });
  await field.fill('San Juan');

  const second = phone.button(/^San Juan.*Argentina/).first();
  const bottomOf = ({ y, height }) => y + height;
  await expect.poll(async () => bottomOf(await second.boundingBox())).toBeLessThan(height);
  expect((await field.boundingBox()).y).toBeGreaterThan(60);
});
