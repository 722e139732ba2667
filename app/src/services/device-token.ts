import { uuid } from 'expo-modules-core';
import { settings } from './storage';

/** Names this installation to the local gateway. No push vendor issues it, so it is made here. */
export async function deviceToken(): Promise<string> {
  const stored = await settings.read('device-token');
  if (stored) return stored;
  const token = `local-${uuid.v4()}`;
  await settings.write('device-token', token);
  return token;
}
