import * as channelEnums from 'expo-notifications/build/NotificationChannelManager.types';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

/** The system's side of notifications: the permission, Android's channels, the shade and taps. */
export class NotificationCentre {
  /**
   * The phone's settings for the app. `answer` is what the person says to the prompt. `token` is
   * the system's push token: none unless given, or 'never' for a system that does not answer.
   */
  settings = { status: 'undetermined', answer: 'granted', sound: true, criticalAlerts: false };
  channels = new Map();
  /** What is in the shade now, and all that was ever shown. Oldest first. */
  shade = [];
  history = [];
  tapListeners = new Set();
  tokenListeners = new Set();
  lastTap = null;

  constructor(settings) {
    Object.assign(this.settings, settings);
  }

  permission() {
    const { status, sound, criticalAlerts } = this.settings;
    const granted = status === 'granted';
    return {
      status,
      granted,
      canAskAgain: status === 'undetermined',
      ...(isIos && {
        ios: { allowsSound: granted && sound, allowsCriticalAlerts: granted && criticalAlerts },
      }),
    };
  }

  /** Android keeps a channel as it was first made, apart from what the person changes. */
  channel(id, wanted) {
    if (isIos) return null;
    if (!this.channels.has(id)) this.channels.set(id, { id, sound: 'default', ...wanted });
    const channel = this.channels.get(id);
    if (this.settings.sound) return channel;
    return { ...channel, importance: channelEnums.AndroidImportance.LOW };
  }

  show(request) {
    const channel = this.channels.get(request.trigger?.channelId);
    const notification = { ...request.content, channel, request };
    this.dismiss(request.identifier);
    this.shade.push(notification);
    this.history.push(notification);
  }

  dismiss(identifier) {
    this.shade = this.shade.filter(({ request }) => request.identifier !== identifier);
  }

  tap({ request }) {
    this.dismiss(request.identifier);
    this.lastTap = { notification: { request } };
    this.tapListeners.forEach(listener => listener(this.lastTap));
  }

  changeToken(token) {
    this.settings.token = token;
    this.tokenListeners.forEach(listener => listener({ type: Platform.OS, data: token }));
  }

  /** While the app is on screen, the system shows only what the app's handler lets through. */
  async offer(request, { onScreen = true } = {}) {
    const behaviour = onScreen && (await this.handler?.handleNotification({ request }));
    const allowed = !onScreen || behaviour?.shouldShowBanner;
    if (allowed && this.permission().granted) this.show(request);
  }

  /** A push that a relay has handed to the system, under an identifier of the system's own. */
  receiveRelayed(push, options) {
    const content = { title: push.title, body: push.body, data: push };
    return this.offer({ identifier: `system-${push.id}`, content }, options);
  }

  /** What one run of the app gets as expo-notifications. */
  module() {
    this.handler = undefined;
    return {
      ...channelEnums,
      setNotificationHandler: given => (this.handler = given),
      getDevicePushTokenAsync: async () => {
        const { token } = this.settings;
        if (!token) throw new Error('This build is not set up for remote notifications');
        if (token === 'never') return new Promise(() => {});
        this.changeToken(token);
        return { type: Platform.OS, data: token };
      },
      addPushTokenListener: listener => {
        this.tokenListeners.add(listener);
        return { remove: () => this.tokenListeners.delete(listener) };
      },
      setNotificationChannelAsync: async (id, wanted) => this.channel(id, wanted),
      getPermissionsAsync: async () => this.permission(),
      requestPermissionsAsync: async ({ ios }) => {
        const { settings } = this;
        // Android shows no prompt until the app has a channel.
        if (settings.status === 'undetermined' && (isIos || this.channels.size > 0)) {
          settings.status = settings.answer;
          settings.criticalAlerts &&= ios.allowCriticalAlerts;
        }
        return this.permission();
      },
      scheduleNotificationAsync: async request => {
        await this.offer(request);
        return request.identifier;
      },
      getPresentedNotificationsAsync: async () => this.shade.map(({ request }) => ({ request })),
      dismissNotificationAsync: async identifier => this.dismiss(identifier),
      getLastNotificationResponse: () => this.lastTap,
      clearLastNotificationResponse: () => (this.lastTap = null),
      addNotificationResponseReceivedListener: listener => {
        this.tapListeners.add(listener);
        return { remove: () => this.tapListeners.delete(listener) };
      },
    };
  }
}
