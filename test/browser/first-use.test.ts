import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@family-sos/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

test('a newcomer signs in, pairs a watch with a photo, adds a contact, saves the number and invites a relative', async () => {
  const { world, context, open } = await startPreview();
  const fetched = [];
  context.on('request', request => fetched.push(request.url()));
  const { imei, pairingCode } = await world.registerWatch();
  await world.pretendWatch(imei, { batteryPct: 84 });
  const anna = await open();

  await anna.type('Email', ' Anna@Example.com ');
  const code = await world.emailedCode('anna@example.com', () => anna.tap('Send code'));
  await anna.type('Sign-in code', code);
  await anna.type('Your name', 'Anna');
  await anna.tap('Continue');

  await anna.tap('Pair a watch');
  await anna.sees('This preview cannot scan');
  await anna.type('IMEI', imei);
  await anna.type('Pairing code', 'AAAA-AAAA');
  await anna.tap('Continue');
  await anna.sees(/do not match a watch/);
  await anna.type('Pairing code', pairingCode.toLowerCase());
  await anna.tap('Continue');
  await anna.type("Wearer's name", 'Margaret');
  await anna.type('Watch phone number', '+44 (0)7700 900-123');
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const create = { width: 4032, height: 3024, channels: 3, background: 'grey', noise };
  const buffer = await sharp({ create }).jpeg({ quality: 90 }).toBuffer();
  expect(buffer.length).toBeGreaterThan(MAX_PHOTO_BYTES);
  const [chooser] = await Promise.all([
    anna.page.waitForEvent('filechooser'),
    anna.tap('Add a photo'),
  ]);
  await chooser.setFiles({ name: 'mum.jpg', mimeType: 'image/jpeg', buffer });
  await anna.sees('Change photo');
  await anna.tap('Pair watch');

  await anna.type("Contact's name", 'Ruth');
  await anna.type("Contact's phone number", '0044 7700 900201');
  await anna.tap('Add contact');
  await anna.sees('+447700900201');
  await anna.tap('Finish');
  const [card] = await Promise.all([
    anna.page.waitForEvent('download'),
    anna.tap('Save to contacts'),
  ]);
  expect(await readFile(await card.path(), 'utf8')).toContain(
    "FN:Margaret's watch\r\nTEL;TYPE=CELL:+447700900123",
  );
  await anna.sees('Get a call in an emergency');
  await anna.tap('Not now');
  await anna.sees('Online');
  await anna.sees('84%');

  await anna.tap(/Margaret/);
  await anna.tap('Settings');
  await anna.tap(/^Family/);
  await anna.tap('Invite a relative');
  await anna.tap('Create invite code');
  const invite = await anna.text(/^[A-Z0-9]{8}$/).textContent();

  const person = await world.signIn('Ben');
  const ben = await open(person);
  await ben.tap('Enter invite code');
  await ben.type('Invite code', invite);
  await ben.tap('Join family');
  await ben.tap('Not now');
  await ben.sees('Margaret');
  const photo = ben.page.locator('img[src^="data:image/jpeg"]').first();
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBe(288);
  expect(await person.get('watches')).toMatchObject([{ imei, role: 'member', contactCount: 1 }]);

  await ben.tap('Account');
  await ben.tap('Sign out');
  await ben.tap('Sign out and stop alerts');
  await ben.sees('Send code');
  expect(await ben.text('You were signed out').count()).toBe(0);
  expect(await ben.page.evaluate(() => localStorage.getItem('family-sos/Ben/cache'))).toBeNull();
  expect(fetched.filter(url => !url.startsWith(world.url))).toEqual([]);
});
