import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

/** Anna on Home, with more events than the sheet has room for. */
async function eventfulHome(options = {}) {
  const { world, open } = await startPreview(options);
  const { anna, watch } = await world.family();
  for (let discharge = 0; discharge < 8; discharge++) {
    for (const batteryPct of [10, 90]) await watch.set({ batteryPct });
  }
  const phone = await open(anna);
  await phone.clearNotifications();
  await phone.page.getByRole('button', { name: /Last seen/ }).click();
  const heading = phone.button('Recent events');
  const isRaised = async () => (await heading.getAttribute('aria-expanded')) === 'true';
  return { watch, phone, heading, isRaised };
}

async function drag({ page }, control, distance) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  await page.mouse.up();
}

test('the sheet of recent events follows a drag, which is not taken for a tap', async () => {
  const { phone, heading, isRaised } = await eventfulHome();
  const events = phone.page.getByRole('button', { name: /^Battery was low/ });
  await drag(phone, events, -24);
  await expect.poll(() => events.count()).toBe(1);
  await drag(phone, events, -300);
  await expect.poll(isRaised).toBe(true);
  expect(await events.count()).toBe(8);

  await drag(phone, heading, 300);
  await expect.poll(isRaised).toBe(false);
  await drag(phone, heading, -300);
  await expect.poll(isRaised).toBe(true);
  await events.last().click();
  await phone.sees('Cleared by itself');
});

test('the raised sheet leaves an emergency in reach on a small phone', async () => {
  const small = { viewport: { width: 320, height: 568 } };
  const { watch, phone, isRaised } = await eventfulHome(small);
  await phone.tap('Recent events');
  await watch.sos();
  await phone.notification('Margaret pressed SOS').waitFor();
  expect(await isRaised()).toBe(true);
  await phone.tap('SOS · Nobody has responded');
  await phone.button("I'm on it").waitFor();
});

test.each([
  { width: 320, height: 568 },
  { width: 390, height: 844 },
])('at %j, Call watch is in sight among warnings, and nothing scrolls sideways', async viewport => {
  const { world, open } = await startPreview({ viewport });
  const { anna, watch } = await world.family({ contacts: 0 });
  await watch.set({ batteryPct: 10 });
  await watch.powerOff();
  const phone = await open(anna);
  await phone.tap(/Last seen/);
  await phone.sees('Open in maps');

  const call = await phone.button('Call watch').boundingBox();
  const sheet = await phone.button('Recent events').boundingBox();
  expect(call.y + call.height).toBeLessThan(sheet.y);
  expect(await phone.page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    viewport.width,
  );
});

test.each([
  { width: 375, height: 667 },
  { width: 390, height: 844 },
])("at %j, the position's age is in sight beside a warning and a notice", async viewport => {
  const { world, open } = await startPreview({ viewport });
  const { anna, watch } = await world.family({ contacts: 0 });
  await watch.disconnect();
  await world.skip({ minutes: 16 });
  const phone = await open(anna);
  await phone.tap(/Last seen/);
  await phone.sees('Last known position');
  await world.fault('api', 'fail');
  await phone.tap('Find my watch');
  await phone.button('Retry').waitFor();

  const sheet = await phone.button('Recent events').boundingBox();
  for (const text of ['Watch offline', 'Last known position', /^updated 1\d min ago$/]) {
    const { y, height } = await phone.text(text).boundingBox();
    expect(y + height).toBeLessThan(sheet.y);
  }
});

test('an emergency push can be tapped while a sheet is open, and the sheet makes way', async () => {
  const { world, open } = await startPreview();
  const { anna, watch, latestAlert } = await world.family();
  const phone = await open(anna);
  for (const name of [/Last seen/, 'Settings', /^Unpair watch/]) await phone.tap(name);
  await watch.sos();
  await phone.notification('Margaret pressed SOS').click();
  await phone.tap("I'm on it");
  await phone.sees('You are on it');
  expect(await latestAlert()).toMatchObject({ claimerName: 'Anna' });
});
