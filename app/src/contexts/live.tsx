import type { Push } from '@family-sos/contract';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useOnReturn } from '../hooks/useOnReturn';
import { LiveSocket } from '../services/live-socket';
import { LocalPushGateway } from '../services/local-push-gateway';
import { clearShade, showNotification } from '../services/notifications';
import type { PushGateway } from '../services/push-gateway';
import { useKeepAtHand } from '../services/queries/keep-at-hand';
import { catchUp, stayCurrent } from '../services/stay-current';
import { stayRegistered } from '../services/stay-registered';
import { keepShadeToListedWatches } from '../services/tidy-shade';
import { Observable } from '../utils/observable';
import { useSession } from './session';

interface Live {
  gateway: PushGateway;
  /** The newest push about an emergency that needs someone, since the app came to the front. */
  urgentPush: Observable<Push | null>;
}

const LiveContext = createContext<Live | null>(null);

/** Keeps a signed-in phone registered for pushes, showing them, and up to date. */
export function LiveProvider({ children }: { children: ReactNode }) {
  const { token } = useSession().server;

  // A relay may still push to a phone that signed out offline, so it is cleared at sign-in too.
  useEffect(() => {
    if (token) return;
    void clearShade();
    return () => void clearShade();
  }, [token]);

  return token ? <Connected token={token}>{children}</Connected> : children;
}

function Connected({ token, children }: { token: string; children: ReactNode }) {
  const { server, cache } = useSession();
  const socket = useMemo(() => new LiveSocket(server, token), [server, token]);
  const gateway = useMemo(() => new LocalPushGateway(server, socket), [server, socket]);
  const live = useMemo<Live>(
    () => ({ gateway, urgentPush: new Observable<Push | null>(null) }),
    [gateway],
  );
  useKeepAtHand();

  useEffect(
    () =>
      socket.listen(message => {
        if (message.type !== 'push') return;
        const { push } = message;
        if (push.priority === 'high' && push.alertId) live.urgentPush.set(push);
      }),
    [live, socket],
  );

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

  useEffect(() => keepShadeToListedWatches(cache), [cache]);

  // A socket that slept with the app can look open and be dead.
  useOnReturn(() => {
    live.urgentPush.set(null);
    socket.open();
    catchUp(cache, server);
  });

  return <LiveContext value={live}>{children}</LiveContext>;
}

function useLive(): Live {
  const live = use(LiveContext);
  if (!live) throw new Error('This needs a signed-in LiveProvider above it');
  return live;
}

export const usePushGateway = () => useLive().gateway;
export const useUrgentPush = () => useLive().urgentPush;
