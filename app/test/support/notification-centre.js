import * as channelEnums from 'expo-notifications/build/NotificationChannelManager.types';
import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

/** The system's side of notifications: the permission, Android's channels, the shade and taps. */
export class NotificationCentre {
  /**
   * The phone's settings for the app. `answer` is what the person says to the prompt. `token` is
   * the system's push token: none unless given, or 'never' for a system that does not answer.
   * `channelsOff` and `doNotDisturbAccess` are Android's.
   */
  settings = {
    status: 'undetermined',
    answer: 'granted',
    sound: true,
    criticalAlerts: false,
    channelsOff: [],
    doNotDisturbAccess: true,
  };
  prompts = 0;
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

  /** iOS asks once. Android asks again after a first refusal. */
  get canPrompt() {
    const { status } = this.settings;
    return status === 'undetermined' || (!isIos && status === 'denied' && this.prompts === 1);
  }

  permission() {
    const { status, sound, criticalAlerts } = this.settings;
    const granted = status === 'granted';
    return {
      // Android 13 has notifications off until they are granted, which the library calls denied.
      status: isIos || granted ? status : 'denied',
      granted,
      canAskAgain: this.canPrompt,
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
    const { sound, channelsOff, doNotDisturbAccess } = this.settings;
    const { LOW, NONE } = channelEnums.AndroidImportance;
    const importance = channelsOff.includes(id) ? NONE : sound ? channel.importance : LOW;
    return { ...channel, importance, bypassDnd: Boolean(channel.bypassDnd && doNotDisturbAccess) };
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
    const isOff = this.settings.channelsOff.includes(request.trigger?.channelId);
    if (allowed && !isOff && this.permission().granted) this.show(request);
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
        if (this.canPrompt && (isIos || this.channels.size > 0)) {
          this.prompts++;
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
      dismissAllNotificationsAsync: async () => void (this.shade = []),
      getLastNotificationResponse: () => this.lastTap,
      clearLastNotificationResponse: () => (this.lastTap = null),
      addNotificationResponseReceivedListener: listener => {
        this.tapListeners.add(listener);
        return { remove: () => this.tapListeners.delete(listener) };
      },
    };
  }
}
