import type { Push } from '@family-sos/contract';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { Observable } from '../utils/observable';
import type { NotificationAccess } from './notification-access';
import { toast } from './toast';

// Android freezes a channel's sound when it is created. To change the sound, change the id.
const URGENT_CHANNEL = 'urgent-v1';
const UPDATES_CHANNEL = 'updates-v1';
const ALARM_SOUND = 'alarm.wav';

/** The pushes that this run has shown or seen tapped. One can come by the socket and by a relay. */
const seen = new Set<string>();
/** The latest emergency that the system would not show. It is opened as if it had been tapped. */
const blocked = new Observable<Push | null>(null);

function pushIn({ request }: Notifications.Notification): Push {
  return request.content.data as unknown as Push;
}

const idOf = (notification: Notifications.Notification): string =>
  pushIn(notification)?.id ?? notification.request.identifier;

// Without this, a notification that arrives while the app is on screen is dropped.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isNew = !seen.has(idOf(notification));
    seen.add(idOf(notification));
    return {
      shouldShowBanner: isNew,
      shouldShowList: isNew,
      shouldPlaySound: isNew,
      shouldSetBadge: false,
    };
  },
});

/** Whether the system has shown this push already, perhaps while the app was closed. */
async function wasShown({ id }: Push): Promise<boolean> {
  const tapped = Notifications.getLastNotificationResponse()?.notification;
  const inShade = await Notifications.getPresentedNotificationsAsync().catch(() => []);
  return seen.has(id) || [tapped, ...inShade].some(shown => shown && idOf(shown) === id);
}

/** Reports the system's push token and each change of it. A build without one reports nothing. */
export function onSystemToken(handler: (token: string) => void): () => void {
  const report = ({ data }: Notifications.DevicePushToken) => handler(String(data));
  const subscription = Notifications.addPushTokenListener(report);
  Notifications.getDevicePushTokenAsync().then(report, () => {});
  return () => subscription.remove();
}

/** Returns the urgent channel as the person has left it in Android's settings, or null on iOS. */
async function ensureChannels() {
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL, {
    name: 'Battery, connection and family updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return Notifications.setNotificationChannelAsync(URGENT_CHANNEL, {
    name: 'SOS and fall alerts',
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

async function askPermission() {
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
  });
}

/** Reads the system's settings, first asking for permission if that has never been done. */
export async function checkNotificationAccess(): Promise<NotificationAccess> {
  // Android shows its permission prompt only once a channel exists.
  const channel = await ensureChannels();
  if ((await Notifications.getPermissionsAsync()).status === 'undetermined') await askPermission();
  const { granted, ios } = await Notifications.getPermissionsAsync();

  if (!granted || channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  const silent = channel
    ? channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null
    : ios?.allowsSound === false && !ios.allowsCriticalAlerts;
  return silent ? 'muted' : 'allowed';
}

/** Asks again where the system still permits that, and otherwise opens its settings. */
export async function repairNotificationAccess(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  await (!granted && canAskAgain ? askPermission() : Linking.openSettings());
}

function urgency({
  ios,
}: Notifications.NotificationPermissionsStatus): Notifications.NotificationContentInput {
  // The only critical sound, which passes the mute switch, that the library offers is the system's.
  return ios?.allowsCriticalAlerts
    ? { interruptionLevel: 'critical', sound: 'defaultCritical' }
    : { interruptionLevel: 'timeSensitive', sound: ALARM_SOUND, priority: 'max' };
}

export async function showNotification(push: Push): Promise<void> {
  const urgent = push.priority === 'high';
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted) {
    // The system will show nothing. A push that nobody can see must stay unconfirmed.
    if (AppState.currentState === 'background') throw new Error('Notifications are off');
    toast(push.title);
    if (urgent) blocked.set(push);
  }
  if (await wasShown(push)) return;
  await ensureChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: push.id,
    content: {
      title: push.title,
      body: push.body,
      data: { ...push },
      ...(urgent ? urgency(permission) : { sound: true }),
    },
    trigger: { channelId: urgent ? URGENT_CHANNEL : UPDATES_CHANNEL },
  });
}

export async function dismissNotifications(alertId: string): Promise<void> {
  for (const shown of await Notifications.getPresentedNotificationsAsync()) {
    if (pushIn(shown)?.alertId !== alertId) continue;
    seen.add(idOf(shown));
    await Notifications.dismissNotificationAsync(shown.request.identifier);
  }
}

/** Reports each tap once, starting with the tap that launched the app, if one did. */
export function onNotificationTap(handler: (push: Push) => void): () => void {
  let lastTapped: string | undefined;
  function report(response: Notifications.NotificationResponse | null) {
    if (!response || response.notification.request.identifier === lastTapped) return;
    lastTapped = response.notification.request.identifier;
    seen.add(idOf(response.notification));
    Notifications.clearLastNotificationResponse();
    handler(pushIn(response.notification));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const stopWatching = blocked.subscribe(() => {
    const push = blocked.get();
    if (push) handler(push);
  });
  report(Notifications.getLastNotificationResponse());
  return () => {
    subscription.remove();
    stopWatching();
  };
}
