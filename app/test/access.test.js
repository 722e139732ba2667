import { newFamily, passOnPhones, phoneOf, until, world } from './support';

async function opened(person, ...taps) {
  const phone = await phoneOf(person);
  await phone.tap(...taps);
  return phone;
}

const AT_FAMILY = ['Margaret', 'Settings', 'Family'];
const statusOf = async person => (await person.request('GET', 'me')).status;

async function createCode(phone, button) {
  const before = phone.shared.length;
  await phone.tap(button, 'Share code');
  return (await until(() => phone.shared[before])).slice(-8);
}

test('an owner cancels an invite, and a code on screen says when it has stopped working', async () => {
  const { anna, ben, watchId } = await newFamily();
  const setRole = (by, whom, role) => by.patch(`watches/${watchId}/members/${whom.id}`, { role });
  const cara = await world.signIn('Cara');
  const phone = await opened(anna, ...AT_FAMILY, 'Invite a relative');
  const code = await createCode(phone, 'Create invite code');
  await phone.tap('Back');
  await phone.sees(/Joined .*\d{4}/);
  await phone.tap(/^Invite from Anna/, 'Cancel invite');
  await phone.stopsSeeing('Unused invites');
  expect((await cara.request('POST', 'invites/redeem', { code })).status).toBe(400);

  await phone.tap('Invite a relative');
  await cara.post('invites/redeem', { code: await createCode(phone, 'Create invite code') });
  await phone.sees('That code no longer works');
  await createCode(phone, 'Create another code');
  await setRole(anna, ben, 'owner');
  await setRole(ben, anna, 'member');
  await phone.sees('You are no longer an owner');
  expect(phone.text).not.toContain('Works until');
});

test('a member who enters a code is never told that they joined', async () => {
  const { anna, ben, watchId } = await newFamily();
  const invite = () => anna.post(`watches/${watchId}/invites`);
  const [used, unused] = [await invite(), await invite()];
  await (await world.signIn('Cara')).post('invites/redeem', { code: used.code });
  const phone = await opened(ben, 'Enter invite code');

  await phone.fill({ 'Invite code': used.code });
  await phone.tap('Join family');
  await phone.seesBeside('Invite code', 'has been used, and you are already in');
  await phone.fill({ 'Invite code': unused.code });
  await phone.tap('Join family');
  await phone.sees("You are already in Margaret's family.", 'Pair a watch');
});

test('signing out offline says so, and is finished on a later launch with the network back', async () => {
  const { anna, ben, watchId } = await newFamily();
  const phone = await opened(ben, 'Account', 'Sign out');
  phone.goOffline();
  await phone.sees('the server is told when the network is back');
  await phone.tap('Sign out and stop alerts');
  await phone.sees('Signed out on this phone only', 'Send code');
  phone.kill();
  phone.open();
  await phone.sees('Signed out on this phone only');
  expect(await statusOf(ben)).toBe(200);

  phone.goOnline();
  await until(async () => {
    passOnPhones(5);
    return (await statusOf(ben)) === 401;
  });
  await phone.hears('Your sign-out has now reached the server.');
  await phone.stopsSeeing('Signed out on this phone only');
  expect((await anna.get(`watches/${watchId}/members`))[1]).toMatchObject({ deviceCount: 0 });
  expect([...phone.keychain.values()].join()).not.toContain(ben.token);
});

test.each([
  ['keep', '+447700900705'],
  ['stop', null],
])('signing out can %s texts and calls', async (choice, left) => {
  const ben = await world.signIn('Ben');
  await ben.patch('me', { phone: '+447700900705' });
  const phone = await opened(ben, 'Account');
  await phone.sees(ben.email);
  await phone.tap('Sign out');
  await phone.sees('Texts and calls to +447700900705 go on');
  await phone.tap(`Sign out, ${choice} texts and calls`);
  await phone.sees('Send code');
  expect(await statusOf(ben)).toBe(401);
  expect(await (await world.signIn('Ben')).get('me')).toMatchObject({ phone: left });
});

test('a lost phone is signed out from another, and forgets the family', async () => {
  const { ben } = await newFamily();
  const lost = await phoneOf(ben);
  await until(() => lost.saved.includes('Margaret'));
  const phone = await opened(await world.signIn('Ben'), 'Account', /^Sign out my other phones/);
  await phone.tap('Sign them out');
  await phone.sees('Your other phones are signed out.', ben.email);
  await lost.sees('You were signed out');
  expect(lost.saved).toBe('');
});

test('an account is deleted once its family has another owner, though the answer is lost', async () => {
  const { anna, ben, watchId } = await newFamily();
  const phone = await opened(anna, 'Account', 'Delete my account', 'Delete for good');
  await phone.sees("Margaret's family: You are the only owner.");
  await anna.patch(`watches/${watchId}/members/${ben.id}`, { role: 'owner' });
  await world.fault('command', 'lose_answer');
  await phone.tap('Delete for good');

  await phone.sees('Your account is deleted.', 'Send code');
  expect(phone.text).not.toContain('You were signed out');
  expect(phone.saved).toBe('');
  expect(await ben.get(`watches/${watchId}/members`)).toMatchObject([{ displayName: 'Ben' }]);
});
