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
  await phone.seesBeside('Email', 'Enter one email address');

  const code = await askForCode(phone, ` \u200E${emailOf('Ben').toUpperCase()} `, emailOf('Ben'));
  await phone.fill({ 'Sign-in code': code === '000000' ? '111111' : '000000' });
  await phone.hears(/That code/);
  await until(async () => (await phone.field('Sign-in code')).props.value === '');
  await phone.sees('That code is not right');
  await phone.fill({ 'Sign-in code': ` ${code.slice(0, 3)} ${code.slice(3)}\n` });
  await phone.sees('Ben', 'Margaret');

  await until(async () => {
    const members = await anna.get(`watches/${watchId}/members`);
    return members.find(({ displayName }) => displayName === 'Ben').deviceCount === 2;
  });
  await watch.sos();
  await phone.notification('Margaret pressed SOS');
});

test('the code in the inbox still works after a restart and a failed resend', async () => {
  const phone = await newPhone();
  phone.open();
  const code = await askForCode(phone, emailOf('Anna'));
  phone.kill();
  phone.open();
  await phone.sees('Check your email', emailOf('Anna'));
  await world.fault('mail', 'fail');
  await phone.tap('Send a new code');
  await phone.sees('The email could not be sent');

  await phone.fill({ 'Sign-in code': code });
  await phone.sees('What is your name?');
  await phone.tap('Use another email');
  await phone.sees('Send code');
  expect(phone.keychain.has('awaited-code')).toBe(false);
});

test('an owner shares an invite, and a relative redeems it and gets the alerts', async () => {
  const { anna, watch } = await newFamily({ people: ['Anna'] });
  const annas = await phoneOf(anna);
  await annas.tap(
    'Margaret',
    'Settings',
    /^Family/,
    'Invite a relative',
    'Create invite code',
    'Share code',
  );
  const code = (await until(() => annas.shared[0])).slice(-8);

  const bens = await phoneOf(await world.signIn('Ben'));
  await bens.tap('Enter invite code');
  await bens.fill({ 'Invite code': 'ZZZZZZZZ' });
  await bens.tap('Join family');
  await bens.seesBeside('Invite code', 'That invite code is not valid');
  await bens.fill({ 'Invite code': ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase() });
  await bens.tap('Join family');
  await bens.sees("You joined Margaret's family.");
  await bens.tap('Not now');
  await bens.sees('Online');
  await annas.notification("Ben joined Margaret's family");

  await watch.sos();
  await bens.notification('Margaret pressed SOS');
});
