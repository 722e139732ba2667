import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

async function openPage() {
  const { world, context } = await startPreview({ viewport: { width: 1440, height: 900 } });
  const page = await context.newPage();
  await page.goto(`${world.url}/stand-in`);
  const press = name => page.getByRole('button', { name, exact: true }).click();
  return { world, page, press };
}

test("one click on the stand-in's page gives two phones, and its buttons play the story", async () => {
  const { world, page, press } = await openPage();
  await press('Set up the sample family');
  const [anna, ben] = ['Anna', 'Ben'].map(name => page.frameLocator(`[title="${name}'s phone"]`));
  for (const phone of [anna, ben]) await phone.getByText('Margaret').first().waitFor();
  await page.getByText('Fall level 4 of 6').waitFor();

  await press('Soft fall');
  await page.getByText('The watch did not notice the soft fall').waitFor();
  await press('Press SOS');
  for (const phone of [anna, ben]) {
    await phone.getByRole('log').getByText('Margaret pressed SOS').first().click();
    await phone.getByText('Nobody has responded', { exact: true }).waitFor();
  }

  await press('Skip 2 minutes');
  const { contacts } = (await world.controls.get('overview')).family;
  await world.expectTexts(contacts);
  await page.getByText('Text to David (brother)').waitFor();
  const call = await world.expectCall(contacts[0]);
  await press('Answer and press 1');
  expect(await call.ended()).toBe('answered');

  await ben.getByRole('button', { name: "I'm on it" }).click();
  await anna.getByText('Ben is on it', { exact: true }).last().waitFor();

  await page.getByLabel('Connection').selectOption('disconnected');
  await page.locator('#watch-chips').getByText('Disconnected').waitFor();
});

test("the stand-in's page shows a name as text", async () => {
  const { world, page } = await openPage();
  const wearerName = '<img src=x id=markup>';
  const { watch } = await world.family({ wearerName });
  await watch.sos();
  await page.getByText(`${wearerName} pressed SOS`).first().waitFor();
  expect(await page.locator('#markup').count()).toBe(0);
});
