import type { PushPriority } from '@family-sos/contract';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationAccess } from './notification-access';
import { settings } from './storage';

const { AndroidImportance } = Notifications;

export const ALARM_SOUND = 'alarm.wav';
// Android freezes a channel's sound when it is created. To change the sound, change the id.
export const CHANNEL_IDS: Record<PushPriority, string> = {
  high: 'urgent-v1',
  normal: 'updates-v1',
};
const DO_NOT_DISTURB_ACCESS = 'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS';

/** Makes Android's channels, and returns them as the system holds them. Each is null on iOS. */
async function ensureChannels() {
  return {
    normal: await Notifications.setNotificationChannelAsync(CHANNEL_IDS.normal, {
      name: 'Battery, connection and family updates',
      importance: AndroidImportance.DEFAULT,
    }),
    high: await Notifications.setNotificationChannelAsync(CHANNEL_IDS.high, {
      name: 'SOS and fall alerts',
      importance: AndroidImportance.MAX,
      sound: ALARM_SOUND,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      bypassDnd: true,
      enableVibrate: true,
      vibrationPattern: [0, 600, 200, 600, 200, 600],
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    }),
  };
}

/** What the system would do now with a push of this priority. */
export async function readNotificationSettings(priority: PushPriority) {
  const channel = (await ensureChannels())[priority];
  const permission = await Notifications.getPermissionsAsync();
  // On Android, `granted` can be true while the app's notifications are switched off.
  const isShown = permission.status === 'granted' && channel?.importance !== AndroidImportance.NONE;
  return { ...permission, channel, isShown };
}

async function askPermission(): Promise<void> {
  await settings.write('asked-for-notifications', 'yes');
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: true },
  });
}

/** Android 13 says `denied` both before the first prompt and after it, so the app must remember. */
async function hasNeverAsked(): Promise<boolean> {
  const { status, granted, canAskAgain } = await readNotificationSettings('high');
  if (status === 'undetermined') return true;
  return !granted && canAskAgain && !(await settings.read('asked-for-notifications'));
}

/** Reads the system's settings, first asking for permission if this install never has. */
export async function checkNotificationAccess(): Promise<NotificationAccess> {
  if (await hasNeverAsked()) await askPermission();
  const { isShown, channel, ios } = await readNotificationSettings('high');
  if (!isShown) return 'denied';
  const isSilent = channel
    ? channel.importance < AndroidImportance.DEFAULT || channel.sound === null
    : ios?.allowsSound === false && !ios.allowsCriticalAlerts;
  if (isSilent) return 'muted';
  return channel && !channel.bypassDnd ? 'held-by-do-not-disturb' : 'allowed';
}

/** Asks again where the system still permits that, and otherwise opens the setting at fault. */
export async function repairNotificationAccess(access: NotificationAccess): Promise<void> {
  if (access === 'held-by-do-not-disturb') return Linking.sendIntent(DO_NOT_DISTURB_ACCESS);
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain ? askPermission() : Linking.openSettings();
}
