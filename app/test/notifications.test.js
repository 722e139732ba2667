import {
  AndroidAudioUsage,
  AndroidImportance,
} from 'expo-notifications/build/NotificationChannelManager.types';
import { Platform, StyleSheet } from 'react-native';
import { SOLID } from '../src/styles/tokens';
import { newFamily, phoneOf, world } from './support';

const SOS = 'Margaret pressed SOS';

function colourBehind(element) {
  return StyleSheet.flatten(element.props.style)?.backgroundColor ?? colourBehind(element.parent);
}

test('acceptance check 3: with the app killed, every device is sent the SOS within 10 s; the local gateway shows it only once the app runs, and a tap opens Alert detail', async () => {
  const { anna, ben, watch } = await newFamily();
  const devices = [anna, ben, await world.signIn('Ben')];
  const phone = await phoneOf(ben);
  phone.kill();

  const pressedAt = await world.now();
  await watch.sos();
  for (const device of devices) {
    const { at } = await device.expectPush({ priority: 'high', title: SOS });
    expect(Date.parse(at) - pressedAt).toBeLessThan(10_000);
  }
  expect(phone.notifications.history).toEqual([]);

  phone.open();
  await phone.waitFor(() => phone.notifications.history.some(({ title }) => title === SOS), SOS);
  await phone.sees(SOS, "I'm on it");
  await phone.tap('Back');
  await phone.sees('Pair a watch');
  await watch.sos();
  await world.skip(30);
  await phone.notification('Another alarm');
  phone.kill();
  await phone.tapNotification('Another alarm');
  await phone.sees(SOS, "I'm on it");
});

test('a tap that cold-starts the app opens its alert, even one that has been resolved since', async () => {
  const { anna, ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  await watch.sos();
  const { data } = await phone.notification(SOS);
  phone.kill();
  await anna.post(`alerts/${data.alertId}/resolve`);

  await phone.tapNotification(SOS);
  await phone.sees(SOS, 'Resolved by Anna', 'Timeline');
});

test('coming back to the app during an emergency shows it, and clears its notification', async () => {
  const { ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  await watch.sos();
  await phone.notification(SOS);
  await phone.sees('SOS · Nobody has responded');

  phone.open();
  await phone.sees(SOS, "I'm on it");
  await phone.waitFor(() => phone.notifications.shade.length === 0, 'an empty shade');
});

test('a fall frame raises a pushed alert', async () => {
  const { ben, watch } = await newFamily({ watch: 'raw' });
  const phone = await phoneOf(ben);
  await watch.fall();

  await ben.expectPush({ priority: 'high', alertType: 'fall' });
  await phone.tapNotification('Margaret may have fallen');
  await phone.sees('Margaret may have fallen', 'Fall sensitivity was not known', "I'm on it");
});

test('the timeline shows whose phone has confirmed the push, and whose has not yet', async () => {
  const { anna, ben, watch } = await newFamily();
  const annas = await phoneOf(anna);
  const receipt = (name, state) =>
    annas.waitFor(() => new RegExp(`Alert to ${name}\n.*${state}`).test(annas.text), state);
  await watch.sos();
  await annas.tapNotification(SOS);
  await receipt('Anna', 'delivered to the phone');
  await receipt('Ben', 'sent, not confirmed');

  await phoneOf(ben);
  await receipt('Ben', 'delivered to the phone');
});

test('an SOS rings on the urgent channel or as time-sensitive, and news of a claim does not', async () => {
  const { anna, ben, watch } = await newFamily();
  const phone = await phoneOf(ben);
  await watch.sos();
  const alarm = await phone.notification(SOS);
  await anna.post(`alerts/${alarm.data.alertId}/claim`);
  const news = await phone.notification('Anna is on it');

  const urgentChannel = {
    importance: AndroidImportance.MAX,
    sound: 'alarm.wav',
    bypassDnd: true,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  };
  expect(alarm).toMatchObject(
    Platform.select({
      ios: { interruptionLevel: 'timeSensitive', sound: 'alarm.wav' },
      android: { channel: urgentChannel },
    }),
  );
  expect(news).toMatchObject(
    Platform.select({
      ios: { sound: true },
      android: { channel: { importance: AndroidImportance.DEFAULT, sound: 'default' } },
    }),
  );
  expect(news.interruptionLevel).toBeUndefined();
});

if (Platform.OS === 'ios') {
  test('an SOS has the critical sound where iOS allows critical alerts', async () => {
    const { ben, watch } = await newFamily();
    const phone = await phoneOf(ben, { notifications: { criticalAlerts: true } });
    await watch.sos();
    expect(await phone.notification(SOS)).toMatchObject({
      interruptionLevel: 'critical',
      sound: 'defaultCritical',
    });
  });
}

test('denying notifications shows the red banner until they are allowed, and an open app still tells of an SOS', async () => {
  const { ben, watch } = await newFamily();
  const phone = await phoneOf(ben, { notifications: { answer: 'denied' } });
  await phone.sees('Alerts cannot reach you');
  expect(colourBehind(phone.front.getByText('Alerts cannot reach you'))).toBe(SOLID.red);
  phone.kill();
  phone.open();
  await phone.sees('Alerts cannot reach you');
  expect(phone.notifications.prompts).toBe(1);
  if (Platform.OS === 'android') {
    await phone.tap('Turn on notifications');
    await phone.waitFor(() => phone.notifications.prompts === 2, "Android's second prompt");
  }
  await phone.tap('Turn on notifications');
  await phone.waitFor(() => phone.opened.includes('app-settings:'), "the system's settings");

  await watch.sos();
  await phone.sees(SOS, "I'm on it");
  await phone.tap('Back');
  await phone.sees('SOS · Nobody has responded', 'Alerts cannot reach you');
  expect(phone.notifications.history).toEqual([]);

  phone.notifications.settings.status = 'granted';
  phone.open();
  await phone.sees("I'm on it");
  await phone.tap('Back');
  await phone.sees('Pair a watch');
  await phone.stopsSeeing('Alerts cannot reach you');
});

test("a wearer's name stays text in the push and on the alert", async () => {
  const wearerName = '<b>Bà</b> & {name} $& %s "祖母"';
  const { anna, watch } = await newFamily({ wearerName, people: ['Anna'] });
  const phone = await phoneOf(anna);
  await watch.sos();
  const title = `${wearerName} pressed SOS`;
  expect(await phone.notification('pressed SOS')).toMatchObject({ title });
  await phone.tapNotification(title);
  await phone.sees(title, "I'm on it");
});

test('muting the alerts shows the red banner until the sound is back', async () => {
  const phone = await phoneOf(await world.signIn('Anna'));
  phone.notifications.settings.sound = false;
  phone.open();
  await phone.sees('Alerts are muted', 'Turn on the sound');
  expect(colourBehind(phone.front.getByText('Alerts are muted'))).toBe(SOLID.red);

  phone.notifications.settings.sound = true;
  phone.open();
  await phone.stopsSeeing('Alerts are muted');
});
