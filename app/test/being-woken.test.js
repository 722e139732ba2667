import { newFamily, phoneOf, until, world } from './support';
import { answerInstead } from './support/answers';

const NUMBER = 'Your mobile number';
const ASKS_FOR_NUMBER = 'Get a call in an emergency';

const codeTextedBy = (phone, button, number) => world.textedCode(number, () => phone.tap(button));

test('someone who joins verifies a number, saves the caller and tests their phone', async () => {
  const { anna, watchId } = await newFamily({ people: ['Anna'] });
  const cara = await world.signIn('Cara');
  const phone = await phoneOf(cara);
  const invite = await anna.post(`watches/${watchId}/invites`);
  await phone.tap('Enter invite code');
  await until(() => phone.saved.includes('"voice":true'));
  await phone.fill({
    'Invite code': ` ${invite.code.slice(0, 4)}-${invite.code.slice(4).toLowerCase()}`,
  });
  await phone.tap('Join family');
  await phone.sees(ASKS_FOR_NUMBER);

  await phone.fill({ [NUMBER]: '07700 900803' });
  await phone.tap('Text me a code');
  await phone.seesBeside(NUMBER, 'Start with the country code');
  await phone.fill({ [NUMBER]: '0044 7700 900803' });
  await world.fault('sms', 'fail');
  await phone.tap('Text me a code');
  await phone.sees('The text could not be sent');
  await world.fault('sms', 'none');
  const code = await codeTextedBy(phone, 'Text me a code', '+447700900803');
  await phone.fill({ Code: code === '000000' ? '111111' : '000000' });
  await phone.sees('That code is not right');
  await world.fault('command', 'lose_answer');
  await phone.fill({ Code: code });
  await phone.sees(
    'An emergency would reach you',
    '+447700900803',
    /Emergency Bypass|Star the contact/,
  );
  await world.fault('command', 'none');

  await phone.tap('1. Save the calling number');
  await phone.sees('Saved to your contacts.');
  expect(phone.addressBook.contacts).toMatchObject([
    { givenName: 'Family SOS', phones: [{ number: '+442079460999' }] },
  ]);

  await phone.sees('Not tested yet');
  await phone.tap('Test my phone');
  await phone.sees('Lock and silence your phone now');
  await world.skip(15);
  await phone.notification('This is only a test');
  await (await world.expectCall('+447700900803')).pressOne();
  await phone.sees('Passed just now');

  await phone.tap('Done');
  await phone.sees('Pair a watch', 'Margaret');
  expect(phone.text).not.toMatch(/wake you|your number/);
});

test('the list names who would not be woken, and asks for an old number to be verified', async () => {
  const { anna, ben, cara } = await newFamily({
    people: ['Anna', 'Ben', 'Cara'],
    numbers: 'saved',
  });
  for (const person of [ben, cara]) await person.delete('devices/current');
  const phone = await phoneOf(anna);
  await phone.sees('Ben and Cara would not be woken', 'Only the app would wake you');
  await world.verifyNumber(ben);
  await phone.sees(/^Cara would not be woken$/);

  await phone.tap('Verify your number', 'Not now', 'Verify your number');
  expect(await phone.field(NUMBER)).toHaveDisplayValue(anna.phone);
  await phone.tap('Call me with a code');
  const call = await world.expectCall(anna);
  await phone.sees('Answer the call');
  await phone.fill({ Code: call.speech.replace(/\D/g, '').slice(0, 6) });
  await phone.sees('An emergency would reach you');
  await call.voicemail();
});

test('a server that cannot call only saves the number', async () => {
  const { anna } = await newFamily({ people: ['Anna'] });
  answerInstead('channels', 200, { push: false, sms: true, voice: false, callerNumber: null });
  const phone = await phoneOf(anna);
  await phone.tap('Add your number');
  await phone.sees('This server cannot call you, but it can text you');
  await phone.fill({ [NUMBER]: '+44 7700 900805' });
  await phone.tap('Save number');
  await phone.sees('Your number is saved.', 'Pair a watch');
  await phone.stopsSeeing('Add your number');
  expect(await anna.get('me')).toMatchObject({ phone: '+447700900805', phoneVerified: false });
});

test("a contact's row tests their phone, and shows when it last passed", async () => {
  const { anna, watchId, contacts } = await newFamily({ people: ['Anna'], contacts: 1 });
  const [ruth] = contacts;
  const phone = await phoneOf(anna);
  const runTest = async () => {
    await phone.tap('Test Ruth', 'Start the test');
    await world.expectText(ruth, 'Anna added you as an emergency contact for Margaret');
    await phone.sees('Testing…');
    expect(phone.control('Test Ruth')).toBeDisabled();
    return world.expectCall(ruth);
  };
  await phone.tap('Margaret', 'Emergency contacts');
  await phone.sees('Not tested yet');

  await (await runTest()).pressOne();
  await phone.sees('Passed just now');
  await world.skip({ hours: 3 });
  await (await runTest()).voicemail();
  await phone.sees('Nobody pressed 1 in the test just now. Last passed 3 h ago.');

  await anna.patch(`watches/${watchId}/contacts/${ruth.id}`, { phone: '+447700900806' });
  await phone.sees('Not tested yet');
});
