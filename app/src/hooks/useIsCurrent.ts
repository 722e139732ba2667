import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useSession } from '../contexts/session';
import { useOffline } from './useOffline';

/** Whether a query's answer can be taken for the present: no news can have been missed since. */
export function useIsCurrent({ dataUpdatedAt, isError }: UseQueryResult): boolean {
  const { lostTouchAt } = useSession().server;
  const since = useSyncExternalStore(lostTouchAt.subscribe, lostTouchAt.get);
  return !useOffline() && !isError && dataUpdatedAt > since;
}
