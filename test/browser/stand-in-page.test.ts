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

  world.allowTextsAndCalls();
  await press('Skip 2 minutes');
  const { contacts } = (await world.controls.get('overview')).family;
  await world.expectTexts(contacts);
  await page.getByText('Text to David (brother)').waitFor();
  const call = await world.expectCall(contacts[0]);
  await page.locator('#contacts').getByRole('button', { name: 'Answer and press 1' }).click();
  expect(await call.ended()).toBe('answered');

  await ben.getByRole('button', { name: "I'm on it" }).click();
  await anna.getByText('Ben is on it', { exact: true }).last().waitFor();

  const { calls } = await world.outbox();
  expect(calls.map(({ to }) => to)).not.toContain(contacts[1].phone);

  await page.getByLabel('Its clock').selectOption('5 h slow');
  await page.getByLabel('Sends').selectOption('Heartbeats only');
  for (const chip of ['Wrong clock', 'Heartbeats only, until asked']) {
    await page.locator('#watch-chips').getByText(chip).waitFor();
  }
  await page.getByLabel('Connection').selectOption('disconnected');
  await page.locator('#watch-chips').getByText('Disconnected').waitFor();
});

test('with both apps closed the phones ring, and whoever presses 1 is on it', async () => {
  const { world, page, press } = await openPage();
  const handset = name => page.getByRole('figure', { name, exact: true });
  await press('Set up the sample family');
  await press("Close Anna's app");
  await press("Close Ben's app");
  for (const name of ['Anna', 'Ben']) await handset(name).getByText('The app is closed.').waitFor();

  await press('Press SOS');
  for (const name of ['Anna', 'Ben']) await handset(name).getByText('Incoming call').waitFor();
  const { people } = (await world.controls.get('overview')).family;
  await world.expectTexts(people, 'Margaret pressed SOS');
  const [annasCall] = await Promise.all(people.map(person => world.expectCall(person)));
  await handset('Ben').getByRole('button', { name: 'Answer and press 1' }).click();

  expect(await annasCall.ended()).toBe('cancelled');
  await world.expectText(people[1], 'Mill Lane');
  await handset('Ben').getByText('Mill Lane').waitFor();
  await press("Open Anna's app");
  const annasApp = page.frameLocator(`[title="Anna's phone"]`);
  await annasApp.getByText('Ben is on it', { exact: true }).last().waitFor();
  await annasApp.getByText('Timeline', { exact: true }).waitFor();
});

test("the stand-in's page shows a name as text", async () => {
  const { world, page } = await openPage();
  const wearerName = '<img src=x id=markup>';
  const { watch } = await world.family({ wearerName });
  await watch.sos();
  await page.getByText(`${wearerName} pressed SOS`).first().waitFor();
  expect(await page.locator('#markup').count()).toBe(0);
});
