import { expect, test } from 'vitest';
import { startPreview } from './preview.js';

test('a newcomer signs in, pairs a watch, adds a contact and invites a relative', async () => {
  const { world, open } = await startPreview();
  const { imei, pairingCode } = await world.registerWatch();
  await world.pretendWatch(imei, { batteryPct: 84 });
  const anna = await open();

  await anna.type('Email', ' Anna@Example.com ');
  const code = await world.emailedCode('anna@example.com', () => anna.tap('Send code'));
  await anna.type('Sign-in code', code);
  await anna.type('Your name', 'Anna');
  await anna.tap('Continue');

  await anna.tap('Pair a watch');
  await anna.type('IMEI', imei);
  await anna.type('Pairing code', 'AAAA-AAAA');
  await anna.tap('Continue');
  await anna.type("Wearer's name", 'Margaret');
  await anna.type('Watch phone number', '+44 (0)7700 900-123');
  await anna.tap('Pair watch');
  // The wrong code leads back to its field, and the wearer's details are kept.
  await anna.type('Pairing code', pairingCode.toLowerCase());
  await anna.tap('Continue');
  await anna.tap('Pair watch');

  await anna.type("Contact's name", 'Ruth');
  await anna.type("Contact's phone number", '0044 7700 900201');
  await anna.tap('Add contact');
  await anna.sees('+447700900201');
  await anna.tap('Finish');
  await anna.sees('Online');
  await anna.sees('84%');

  await anna.tap(/Margaret/);
  await anna.tap('Invite a relative');
  await anna.tap('Create invite code');
  const invite = await anna.text(/^[A-Z0-9]{8}$/).textContent();

  const person = await world.signIn('Ben');
  const ben = await open(person);
  await ben.tap('Enter invite code');
  await ben.type('Invite code', invite);
  await ben.tap('Join family');
  await ben.sees('Margaret');
  expect(await person.get('watches')).toMatchObject([{ imei, role: 'member', contactCount: 1 }]);

  await ben.tap('Sign out');
  await ben.tap('Sign out and stop alerts');
  await ben.sees('Send code');
  expect(await ben.text('You were signed out').count()).toBe(0);
  expect(await ben.page.evaluate(() => localStorage.getItem('family-sos/Ben/cache'))).toBeNull();
});
