import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

export type SettingKey =
  | 'asked-for-notifications'
  | 'session-token'
  | 'device-token'
  | 'server-address'
  | 'awaited-code'
  | 'unfinished-sign-outs';

/** The address that the build was made with, and whether a person can enter another. */
export const builtInServer: { address: string; changeable: boolean } = {
  address: Constants.expoConfig?.extra?.serverAddress ?? '',
  changeable: true,
};

// Readable while the phone is locked, and never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const settings = {
  read: (key: SettingKey) => SecureStore.getItemAsync(key, options),
  write: (key: SettingKey, value: string) => SecureStore.setItemAsync(key, value, options),
  erase: (key: SettingKey) => SecureStore.deleteItemAsync(key, options),
};

// The cache folder is left out of backups, which a copy of the wearer's position must be.
const file = () => new File(Paths.cache, 'last-known.json');

export const cacheFile = {
  read: async (): Promise<string | null> => (file().exists ? file().text() : null),
  write: (text: string): void => file().write(text),
  erase(): void {
    if (file().exists) file().delete();
  },
};
