import type { Push } from '@family-sos/contract';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { toast } from './toast';

/** Whether the system lets an emergency be seen and heard. */
export type NotificationAccess = 'allowed' | 'denied' | 'muted';

// Android freezes a channel's sound when it is created. To change the sound, change the id.
const URGENT_CHANNEL = 'urgent-v1';
const UPDATES_CHANNEL = 'updates-v1';
const ALARM_SOUND = 'alarm.wav';

// Without this, a notification that arrives while the app is on screen is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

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
  // The system will show nothing, so someone who has the app open is told here.
  if (!permission.granted) toast(push.title);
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

function pushIn({ request }: Notifications.Notification): Push {
  return request.content.data as unknown as Push;
}

export async function dismissNotifications(alertId: string): Promise<void> {
  for (const shown of await Notifications.getPresentedNotificationsAsync()) {
    if (pushIn(shown)?.alertId !== alertId) continue;
    await Notifications.dismissNotificationAsync(shown.request.identifier);
  }
}

/** Reports each tap once, starting with the tap that launched the app, if one did. */
export function onNotificationTap(handler: (push: Push) => void): () => void {
  let lastTapped: string | undefined;
  function report(response: Notifications.NotificationResponse | null) {
    if (!response || response.notification.request.identifier === lastTapped) return;
    lastTapped = response.notification.request.identifier;
    Notifications.clearLastNotificationResponse();
    handler(pushIn(response.notification));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
