import { LOCAL_TOKEN_PREFIX } from '@family-sos/contract';
import { uuid } from 'expo-modules-core';
import { settings } from './storage';

/** The last token that the system gave. Until it gives one, a local token that is made here. */
export async function deviceToken(): Promise<string> {
  const stored = await settings.read('device-token');
  if (stored) return stored;
  const token = LOCAL_TOKEN_PREFIX + uuid.v4();
  await keepDeviceToken(token);
  return token;
}

export function keepDeviceToken(token: string): Promise<void> {
  return settings.write('device-token', token);
}
