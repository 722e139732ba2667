import { emailOf, newFamily, newPhone, phoneOf, until, world } from './support';

async function askForCode(phone, typed, email = typed) {
  await phone.fill({ Email: typed });
  const code = await world.emailedCode(email, () => phone.tap('Send code'));
  await phone.sees('Check your email');
  return code;
}

test('acceptance check 1: a fresh install, signed in with no watch, shows the empty list with both buttons', async () => {
  const phone = await newPhone();
  phone.open();
  await phone.fill({ 'Sign-in code': await askForCode(phone, emailOf('Anna')) });
  await phone.fill({ 'Your name': 'Anna' });
  await phone.tap('Continue');

  await phone.sees('Anna', 'No watch yet');
  expect(phone.control('Pair a watch')).toBeEnabled();
  expect(phone.control('Enter invite code')).toBeEnabled();

  phone.kill();
  phone.open();
  await phone.sees('Anna', 'No watch yet');
});

test('sign-in takes what people really type, names what is wrong, and registers the phone for alerts', async () => {
  const { anna, watch, watchId } = await newFamily();
  const phone = await newPhone();
  phone.open();
  await phone.fill({ Email: 'ben@example' });
  await phone.tap('Send code');
  await phone.sees('Enter one email address');

  const code = await askForCode(phone, ` \u200E${emailOf('Ben').toUpperCase()} `, emailOf('Ben'));
  await phone.fill({ 'Sign-in code': code === '000000' ? '111111' : '000000' });
  await phone.hears(/That code/);
  await phone.fill({ 'Sign-in code': ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
  await phone.sees('Ben', 'Margaret');

  await until(async () => {
    const members = await anna.get(`watches/${watchId}/members`);
    return members.find(({ displayName }) => displayName === 'Ben').deviceCount === 2;
  });
  await watch.sos();
  await phone.notification('Margaret pressed SOS');
});

test('pairing by hand takes a messy label and numbers, and the watch appears with its status', async () => {
  const anna = await world.signIn('Anna');
  const { imei, pairingCode } = await world.registerWatch();
  const phone = await phoneOf(anna);
  await phone.tap('Pair a watch');
  await phone.fill({ IMEI: imei.replace(/(\d{5})/g, '$1 '), 'Pairing code': 'zzzz-zzzz' });
  await phone.tap('Continue');
  await phone.fill({ "Wearer's name": '  Bà  Nguyễn ', 'Watch phone number': '07700 900123' });
  await phone.tap('Pair watch');
  await phone.sees('Start with the country code');

  await phone.fill({ 'Watch phone number': '+44 (0)7700 900-123' });
  await phone.tap('Pair watch');
  await phone.sees("Find the watch's label");
  await phone.fill({ 'Pairing code': ` ${pairingCode.toLowerCase()} ` });
  await phone.tap('Continue', 'Pair watch');

  await phone.tap('Skip for now');
  await phone.sees('nobody else will be texted or called');
  await phone.tap('Add a contact');
  await phone.fill({ "Contact's name": 'Ruth', "Contact's phone number": '0044 7700 900456' });
  await phone.tap('Add contact');
  await phone.sees('1. Ruth', '+447700900456');
  await phone.tap('Finish');
  await phone.sees('Bà Nguyễn', 'Has not connected yet', 'Falls: Medium, pending');

  await world.pretendWatch(imei, { batteryPct: 73 });
  await phone.sees('Online', '73%');
  expect(await anna.get('watches')).toMatchObject([{ imei, phoneNumber: '+447700900123' }]);
});

test('an owner shares an invite, and a relative redeems it and gets the alerts', async () => {
  const { anna, watch } = await newFamily({ people: ['Anna'] });
  const annas = await phoneOf(anna);
  await annas.tap('Margaret', 'Invite a relative', 'Create invite code', 'Share code');
  const code = (await until(() => annas.shared[0])).slice(-8);

  const bens = await phoneOf(await world.signIn('Ben'));
  await bens.tap('Enter invite code');
  await bens.fill({ 'Invite code': 'ZZZZZZZZ' });
  await bens.tap('Join family');
  await bens.sees('That invite code is not valid');
  await bens.fill({ 'Invite code': ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase() });
  await bens.tap('Join family');
  await bens.sees("You joined Margaret's family.", 'Online');
  await annas.notification("Ben joined Margaret's family");

  await watch.sos();
  await bens.notification('Margaret pressed SOS');
});
