import { SECOND } from '@family-sos/contract';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useOnReturn } from '../hooks/useOnReturn';
import { deviceToken } from '../services/device-token';
import { LiveSocket } from '../services/live-socket';
import { LocalPushGateway } from '../services/local-push-gateway';
import { showNotification } from '../services/notifications';
import type { PushGateway } from '../services/push-gateway';
import { readAgain } from '../services/queries/cache';
import { stayCurrent } from '../services/stay-current';
import { useSession } from './session';

const REGISTER_RETRY_MS = 3 * SECOND;

const GatewayContext = createContext<PushGateway | null>(null);

/** Keeps a signed-in phone registered for pushes, showing them, and up to date. */
export function LiveProvider({ token, children }: { token: string; children: ReactNode }) {
  const { server, cache } = useSession();
  const socket = useMemo(() => new LiveSocket(server, token), [server, token]);
  const gateway = useMemo(() => new LocalPushGateway(server, socket), [server, socket]);

  useEffect(() => {
    const stopShowing = gateway.onAlert(showNotification);
    const stopUpdating = stayCurrent(cache, server, socket);
    socket.open();
    return () => {
      stopShowing();
      stopUpdating();
      socket.close();
    };
  }, [cache, gateway, server, socket]);

  useEffect(() => {
    let stopped = false;
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function register() {
      try {
        await gateway.register(await deviceToken(), Platform.OS === 'ios' ? 'ios' : 'android');
      } catch {
        if (!stopped) retry = setTimeout(register, REGISTER_RETRY_MS);
      }
    }
    void register();
    return () => {
      stopped = true;
      clearTimeout(retry);
    };
  }, [gateway]);

  // A socket that slept with the app can look open and be dead.
  useOnReturn(() => {
    socket.open();
    readAgain(cache);
  });

  return <GatewayContext value={gateway}>{children}</GatewayContext>;
}

export function usePushGateway(): PushGateway {
  const gateway = use(GatewayContext);
  if (!gateway) throw new Error('usePushGateway needs a LiveProvider above it');
  return gateway;
}
