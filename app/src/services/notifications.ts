import type { Push } from '@family-sos/contract';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { Observable } from '../utils/observable';
import { ALARM_SOUND, CHANNEL_IDS, readNotificationSettings } from './notification-settings';
import { toast } from './toast';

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

/** Leaves out what the system adds by itself, such as the summary of a group. */
async function readShade(): Promise<Notifications.Notification[]> {
  const shade = await Notifications.getPresentedNotificationsAsync().catch(() => []);
  return shade.filter(shown => pushIn(shown)?.id);
}

/** Whether the system has shown this push already, perhaps while the app was closed. */
async function wasShown({ id }: Push): Promise<boolean> {
  const tapped = Notifications.getLastNotificationResponse()?.notification;
  const inShade = await readShade();
  return seen.has(id) || [tapped, ...inShade].some(shown => shown && idOf(shown) === id);
}

/** Reports the system's push token and each change of it. A build without one reports nothing. */
export function onSystemToken(handler: (token: string) => void): () => void {
  const report = ({ data }: Notifications.DevicePushToken) => handler(String(data));
  const subscription = Notifications.addPushTokenListener(report);
  Notifications.getDevicePushTokenAsync().then(report, () => {});
  return () => subscription.remove();
}

function urgency({
  ios,
}: Notifications.NotificationPermissionsStatus): Notifications.NotificationContentInput {
  // The only critical sound, which passes the mute switch, that the library offers is the system's.
  return ios?.allowsCriticalAlerts
    ? { interruptionLevel: 'critical', sound: 'defaultCritical' }
    : { interruptionLevel: 'timeSensitive', sound: ALARM_SOUND, priority: 'max' };
}

/** Rejects if the person cannot have seen it, so that it stays unconfirmed. */
export async function showNotification(push: Push): Promise<void> {
  const urgent = push.priority === 'high';
  const allowed = await readNotificationSettings(push.priority);
  if (!allowed.isShown) {
    if (AppState.currentState !== 'active') throw new Error('Notifications are off');
    toast(push.title);
    if (urgent) blocked.set(push);
  }
  if (!(await wasShown(push))) {
    await Notifications.scheduleNotificationAsync({
      identifier: push.id,
      content: {
        title: push.title,
        body: push.body,
        data: { ...push },
        ...(urgent ? urgency(allowed) : { sound: true }),
      },
      trigger: { channelId: CHANNEL_IDS[push.priority] },
    });
  }
  // Newer news of an alert replaces the older, which may still say "Tap to respond".
  if (push.alertId === null) return;
  await dismissPushes(old => old.alertId === push.alertId && old.createdAt < push.createdAt);
}

export async function pushesInShade(): Promise<Push[]> {
  return (await readShade()).map(pushIn);
}

export async function dismissPushes(matches: (push: Push) => boolean): Promise<void> {
  for (const shown of await readShade()) {
    if (!matches(pushIn(shown))) continue;
    seen.add(idOf(shown));
    await Notifications.dismissNotificationAsync(shown.request.identifier);
  }
}

export function dismissNotifications(alertId: string): Promise<void> {
  return dismissPushes(push => push.alertId === alertId);
}

/** Leaves nothing of one account for the next, not even a tap that has yet to open something. */
export function clearShade(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  return Notifications.dismissAllNotificationsAsync();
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
