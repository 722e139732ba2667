import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useOnReturn } from '../hooks/useOnReturn';
import { LiveSocket } from '../services/live-socket';
import { LocalPushGateway } from '../services/local-push-gateway';
import { showNotification } from '../services/notifications';
import type { PushGateway } from '../services/push-gateway';
import { catchUp, stayCurrent } from '../services/stay-current';
import { stayRegistered } from '../services/stay-registered';
import { useSession } from './session';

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

  useEffect(() => stayRegistered(gateway), [gateway]);

  // A socket that slept with the app can look open and be dead.
  useOnReturn(() => {
    socket.open();
    catchUp(cache, server);
  });

  return <GatewayContext value={gateway}>{children}</GatewayContext>;
}

export function usePushGateway(): PushGateway {
  const gateway = use(GatewayContext);
  if (!gateway) throw new Error('usePushGateway needs a LiveProvider above it');
  return gateway;
}
