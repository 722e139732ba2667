import { useSyncExternalStore } from 'react';
import { useSession } from '../contexts/session';

/** True while the server cannot be reached. Commands are then disabled, never queued. */
export function useOffline(): boolean {
  const { reachable } = useSession().server;
  return !useSyncExternalStore(reachable.subscribe, reachable.get);
}
