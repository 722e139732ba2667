import { SECOND } from '@family-sos/contract';
import { Platform } from 'react-native';
import { deviceToken, keepDeviceToken } from './device-token';
import { notificationAccess } from './notification-access';
import { onSystemToken } from './notifications';
import type { PushGateway } from './push-gateway';

const RETRY_MS = 3 * SECOND;

/**
 * Registers this phone at once with the token that it has, and again whenever the system gives
 * another or notifications are turned on or off. Nothing waits for the system, which may never
 * answer. Requests go one at a time, so the newest state is the last to arrive.
 */
export function stayRegistered(gateway: PushGateway): () => void {
  let stopped = false;
  let inTurn = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let systemToken: string | undefined;
  let registered: string | undefined;

  async function register() {
    clearTimeout(retry);
    const token = systemToken ?? (await deviceToken());
    const access = notificationAccess.get();
    const state = `${token} ${access}`;
    if (stopped || state === registered) return;
    registered = undefined;
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    await gateway.register(token, platform, access && access === 'denied');
    await keepDeviceToken(token);
    registered = state;
  }

  function update() {
    inTurn = inTurn.then(register).catch(() => {
      if (!stopped) retry = setTimeout(update, RETRY_MS);
    });
  }

  update();
  const stopWatchingAccess = notificationAccess.subscribe(update);
  const stopWatchingToken = onSystemToken(token => {
    systemToken = token;
    update();
  });
  return () => {
    stopped = true;
    clearTimeout(retry);
    stopWatchingAccess();
    stopWatchingToken();
  };
}
