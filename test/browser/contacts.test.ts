import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

test('dragging a contact by its handle changes who is called first', async () => {
  const { world, open } = await startPreview();
  const { anna, watchId } = await world.family({ contacts: 3 });
  const stored = async () => (await anna.get(`watches/${watchId}/contacts`)).map(it => it.name);
  const phone = await open(anna);
  await phone.tap(/Margaret.*Last seen/);
  await phone.tap(/^Emergency contacts/);

  async function drag(name, onto) {
    const { mouse } = phone.page;
    await phone.button(`Move ${name}`).click({ trial: true });
    const { x, y, width, height } = await phone.button(`Move ${onto}`).boundingBox();
    await phone.button(`Move ${name}`).hover();
    await mouse.down();
    await mouse.move(x + width / 2 - 10, y + height / 2, { steps: 20 });
    await mouse.up();
  }

  await drag('Priya', 'Ruth');
  await phone.hears('Priya is now called first.');
  expect(await stored()).toEqual(['Priya', 'Ruth', 'David']);

  await drag('Ruth', 'David');
  await phone.hears('Ruth is now called third.');
  await phone.sees('3. Ruth');
  expect(await stored()).toEqual(['Priya', 'David', 'Ruth']);
  expect(await phone.option('Call first').count()).toBe(0);

  await phone.button('Move Ruth').press('Enter');
  await phone.option('Call first').click();
  await phone.hears('Ruth is now called first.');
  expect(await stored()).toEqual(['Ruth', 'Priya', 'David']);
});
