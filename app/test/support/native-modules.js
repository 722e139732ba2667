import { randomUUID } from 'node:crypto';
import { maps } from './maps';

const ReactNative = require('react-native');

function fileSystem(files) {
  class File {
    constructor(...parts) {
      this.path = parts.join('/');
    }
    get exists() {
      return files.has(this.path);
    }
    text = async () => files.get(this.path);
    write = text => void files.set(this.path, text);
    delete = () => void files.delete(this.path);
  }
  return { File, Paths: { cache: 'cache', document: 'document' } };
}

function reactNative(phone) {
  const own = {
    AccessibilityInfo: { announceForAccessibility: text => phone.announced.push(text) },
    AppState: {
      get currentState() {
        return phone.appState;
      },
      addEventListener(_event, listener) {
        phone.appStateListeners.add(listener);
        return { remove: () => phone.appStateListeners.delete(listener) };
      },
    },
    Linking: {
      openSettings: async () => phone.opened.push('app-settings:'),
      sendIntent: async action => phone.opened.push(action),
    },
    Share: { share: async ({ message }) => phone.shared.push(message) },
    // Read now, since reading them while the app loads would load them afresh each time.
    Platform: ReactNative.Platform,
    StyleSheet: ReactNative.StyleSheet,
  };
  return Object.setPrototypeOf(own, ReactNative);
}

/** Everything that is faked, by module name: the edges where the app meets this phone's system. */
export function nativeModules(phone) {
  const { keychain } = phone;
  return {
    'react-native': reactNative(phone),
    '@sentry/react-native': { setUser: user => phone.crashReportUsers.push(user) },
    'expo-camera': phone.camera.module(),
    'expo-contacts': phone.addressBook.module(),
    'expo-constants': { expoConfig: { extra: phone.build } },
    'expo-file-system': fileSystem(phone.files),
    'expo-haptics': {
      ImpactFeedbackStyle: { Heavy: 'heavy' },
      NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
      impactAsync: async style => phone.felt.push(style),
      notificationAsync: async type => phone.felt.push(type),
    },
    'expo-linking': { openURL: async url => phone.opened.push(url) },
    'expo-notifications': phone.notifications.module(),
    'expo-secure-store': {
      getItemAsync: async key => keychain.get(key) ?? null,
      setItemAsync: async (key, value) => void keychain.set(key, value),
      deleteItemAsync: async key => void keychain.delete(key),
    },
    'react-native-maps': maps,
  };
}

jest.spyOn(require('expo-modules-core').uuid, 'v4').mockImplementation(randomUUID);
