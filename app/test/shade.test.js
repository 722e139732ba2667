import { Platform } from 'react-native';
import { newFamily, passOnPhones, phoneOf, until, world } from './support';

const SOS = 'Margaret pressed SOS';

const titlesOn = phone => phone.notifications.shade.map(({ title }) => title);
const emptyShade = phone => phone.waitFor(() => titlesOn(phone).length === 0, 'an empty shade');

async function deliveryTo(name, { latestAlert }) {
  const { timeline } = await latestAlert();
  return timeline.find(({ text }) => text === `Alert to ${name}`).detail;
}

test('removal clears that watch from the shade, whether the app is open or closed', async () => {
  const { anna, ben, cara, watch, watchId } = await newFamily({ people: ['Anna', 'Ben', 'Cara'] });
  const [bens, caras] = [await phoneOf(ben), await phoneOf(cara)];
  await watch.sos();
  for (const phone of [bens, caras]) await phone.notification(SOS);
  caras.kill();
  caras.files.clear();

  for (const { id } of [ben, cara]) await anna.delete(`watches/${watchId}/members/${id}`);
  caras.open();

  for (const phone of [bens, caras]) await emptyShade(phone);
  expect([...titlesOn(bens), ...titlesOn(caras)]).toEqual([]);
});

test('the end of a session clears the shade, and a later tap opens nothing for the next person', async () => {
  const { ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  await watch.sos();
  const { data } = await phone.notification(SOS);

  await ben.delete('sign-in/sessions/current');
  await emptyShade(phone);
  phone.kill();
  await phone.notifications.receiveRelayed({ ...data, id: 'late' }, { onScreen: false });
  await phone.tapNotification(SOS);

  await phone.waitFor(() => phone.notifications.lastTap === null, 'the tap to be forgotten');
  expect(phone.text).not.toContain('Margaret');
});

test('a resolve on one phone replaces "Tap to respond" on the same person\'s other', async () => {
  const { anna, watch } = await newFamily();
  const other = await phoneOf(await world.signIn('Anna'));
  await watch.sos();
  const { data } = await other.notification('Tap to respond');

  await anna.post(`alerts/${data.alertId}/resolve`);

  await other.notification('Resolved by');
  await other.waitFor(() => titlesOn(other).length === 1, 'the alarm to go');
  expect(titlesOn(other)).toEqual([expect.stringContaining('Resolved by')]);
});

test('a receipt that fails is sent again', async () => {
  const family = await newFamily();
  const phone = await phoneOf(family.ben);
  await phone.sees('Online');
  const { send } = WebSocket.prototype;
  const deadSocket = jest.spyOn(WebSocket.prototype, 'send').mockImplementation(function (text) {
    if (!text.includes('received')) send.call(this, text);
  });
  const { fetch } = globalThis;
  let receipts = 0;
  const patchy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) =>
      url.endsWith('/receipt') && ++receipts === 1 ? Promise.reject(new Error()) : fetch(url, init),
    );
  try {
    await family.watch.sos();
    await until(() => receipts > 0);
    passOnPhones(2);
    await until(async () => (await deliveryTo('Ben', family)).includes('delivered'));
    expect(receipts).toBe(2);
  } finally {
    for (const spy of [deadSocket, patchy]) spy.mockRestore();
  }
});

if (Platform.OS === 'android') {
  test('a push on a channel that is switched off is not confirmed until it has been seen', async () => {
    const family = await newFamily();
    const phone = await phoneOf(family.ben, { notifications: { channelsOff: ['urgent-v1'] } });
    await phone.sees('Alerts cannot reach you');
    phone.appState = 'background';

    await family.watch.sos();
    await phone.sees('Nobody has responded');
    await world.settle();
    expect(await deliveryTo('Ben', family)).not.toContain('delivered');

    phone.appState = 'active';
    phone.open();
    await phone.sees(SOS, "I'm on it");
    await until(async () => (await deliveryTo('Ben', family)).includes('delivered'));
    expect(phone.notifications.history.filter(({ title }) => title === SOS)).toEqual([]);
  });

  test('a notice stays until alerts may pass Do Not Disturb, and opens that setting', async () => {
    const notifications = { doNotDisturbAccess: false };
    const phone = await phoneOf(await world.signIn('Anna'), { notifications });
    await phone.sees('Do Not Disturb would silence alerts');
    await phone.tap('Open that setting');
    expect(phone.opened).toEqual(['android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS']);

    phone.notifications.settings.doNotDisturbAccess = true;
    phone.open();
    await phone.stopsSeeing('Do Not Disturb would silence alerts');
  });
}
