import { randomUUID } from 'node:crypto';
import { newFamily, phoneOf, until, world } from './support';

const SOS = 'Margaret pressed SOS';
const NOT_WOKEN = 'An emergency would not wake you';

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
])('where the system %s, the list says that nothing would wake you', async (_, token) => {
  const { ben, watch } = await newFamily();
  const phone = await freshPhoneOf(ben, { token });
  await phone.sees(NOT_WOKEN, 'only an email', 'Add your number');
  await phone.tap('Account');
  await phone.fill({ 'Your mobile number (optional)': '+44 7700 900802' });
  await phone.tap('Save');
  await phone.sees('Saved.');
  await world.settle();
  await phone.tap('Back');
  await phone.sees(NOT_WOKEN, 'only a text', 'Verify your number');

  phone.kill();
  await watch.sos();
  await world.skip(30);
  await world.expectText('+447700900802', SOS);
});

test("the system's token is registered, followed when it changes, and kept when the system fails", async () => {
  const { ben, watch } = await newFamily();
  const [first, second] = [randomUUID(), randomUUID()];
  const phone = await freshPhoneOf(ben, { token: first });
  await until(() => phone.keychain.get('device-token') === first);
  await phone.sees('Only the app would wake you');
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
