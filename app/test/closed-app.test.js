import { randomUUID } from 'node:crypto';
import { newFamily, phoneOf, until, world } from './support';

const SOS = 'Margaret pressed SOS';
const ONLY_WHILE_OPEN = 'Alerts reach you only while this app is open';

/** An install that has no token yet. */
async function freshPhoneOf(person, notifications) {
  await person.delete('devices/current');
  const phone = await phoneOf({ ...person, pushToken: undefined }, { notifications });
  await until(async () => (await person.get('devices/current')).registered);
  return phone;
}

const deliveryTo = async (name, { latestAlert }) =>
  (await latestAlert()).timeline.find(({ text }) => text === `Alert to ${name}`).detail;

test.each([
  ['has no push token', undefined],
  ['never gives one', 'never'],
])(
  'where the system %s, the list says what that means until a number is saved',
  async (_, token) => {
    const { ben, watch } = await newFamily();
    const phone = await freshPhoneOf(ben, { token });
    await phone.sees(ONLY_WHILE_OPEN);
    await phone.tap('Add your number');
    await phone.fill({ 'Your mobile number (optional)': '+44 7700 900802' });
    await phone.tap('Save');
    await phone.sees('Saved.');
    await world.settle();
    await phone.tap('Back');
    await phone.sees('Pair a watch');
    await phone.stopsSeeing(ONLY_WHILE_OPEN);

    phone.kill();
    await watch.sos();
    await world.skip(30);
    await world.expectText('+447700900802', SOS);
  },
);

test('joining offers to save a number, and the list keeps offering if that is put off', async () => {
  const { anna, watchId } = await newFamily();
  const join = async name => {
    const person = await world.signIn(name);
    const phone = await freshPhoneOf(person);
    await until(() => phone.saved.includes('"wakeable":false'));
    const { code } = await anna.post(`watches/${watchId}/invites`);
    await phone.tap('Enter invite code');
    await phone.fill({ 'Invite code': ` ${code.slice(0, 4)}-${code.slice(4).toLowerCase()}` });
    await phone.tap('Join family');
    await phone.sees(ONLY_WHILE_OPEN, 'Your number');
    return { person, phone };
  };

  const cara = await join('Cara');
  await cara.phone.fill({ 'Your mobile number': '0044 7700 900803' });
  await cara.phone.tap('Save number');
  await cara.phone.sees('Pair a watch', 'Margaret');
  await cara.phone.stopsSeeing(ONLY_WHILE_OPEN);
  expect(await cara.person.get('me')).toMatchObject({ phone: '+447700900803' });

  const dev = await join('Dev');
  await dev.phone.tap('Not now');
  await dev.phone.sees('Pair a watch', ONLY_WHILE_OPEN, 'Add your number');
});

test("the system's token is registered, followed when it changes, and kept when the system fails", async () => {
  const { ben, watch } = await newFamily();
  const [first, second] = [randomUUID(), randomUUID()];
  const phone = await freshPhoneOf(ben, { token: first });
  await until(() => phone.keychain.get('device-token') === first);
  await phone.stopsSeeing(ONLY_WHILE_OPEN);
  phone.notifications.changeToken(second);
  await until(() => phone.keychain.get('device-token') === second);

  phone.kill();
  await ben.delete('devices/current');
  phone.notifications.settings.token = undefined;
  phone.open();
  await until(async () => (await ben.get('devices/current')).wakeable);
  await watch.sos();
  ben.pushToken = second;
  await ben.expectPush({ title: SOS });
});

describe('a push that comes by the socket and by a relay shows once', () => {
  const alarmsOn = phone => phone.notifications.history.filter(({ title }) => title === SOS);

  test('with the socket first', async () => {
    const { ben, watch } = await newFamily();
    const phone = await phoneOf(ben);
    await watch.sos();
    await phone.notification(SOS);
    await phone.notifications.receiveRelayed(await ben.expectPush({ title: SOS }));
    expect(alarmsOn(phone)).toHaveLength(1);
  });

  test.each([
    ['on screen', 'offline', phone => phone.goOnline()],
    ['closed, and opened later', 'closed', phone => phone.open()],
    ['closed, and opened by a tap', 'closed', phone => phone.tapNotification(SOS)],
  ])('with the relay first and the app %s, and is still confirmed', async (_, state, comeBack) => {
    const family = await newFamily();
    const { ben, watch } = family;
    const phone = await phoneOf(ben);
    await phone.waitFor(() => phone.notifications.permission().granted, 'permission');
    if (state === 'closed') phone.kill();
    else phone.goOffline();
    await watch.sos();
    const push = await ben.expectPush({ title: SOS });
    await phone.notifications.receiveRelayed(push, { onScreen: state !== 'closed' });

    await comeBack(phone);
    await until(async () => (await deliveryTo('Ben', family)) === 'delivered to the phone');
    expect(alarmsOn(phone)).toHaveLength(1);
  });
});

test('a push that a background app may not show is not confirmed, so the text goes out', async () => {
  const family = await newFamily();
  const { ben, watch } = family;
  await ben.patch('me', { phone: '+447700900802' });
  const phone = await phoneOf(ben, { notifications: { answer: 'denied' } });
  await phone.sees('Alerts cannot reach you');
  phone.appState = 'background';
  await watch.sos();
  await phone.sees('SOS · Nobody has responded');
  await world.skip(30);
  await world.expectText('+447700900802', SOS);
  expect(await deliveryTo('Ben', family)).toBe('sent, not confirmed');
});
