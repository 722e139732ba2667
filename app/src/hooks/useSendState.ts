import { useOffline } from './useOffline';

export const OFFLINE_PROBLEM = 'You are offline, so this cannot be sent.';

/** The props of a Question whose confirming button sends this command. */
export function useSendState({ isPending, error }: { isPending: boolean; error: Error | null }) {
  const offline = useOffline();
  return {
    busy: isPending,
    disabled: offline,
    problem: error?.message ?? (offline ? OFFLINE_PROBLEM : null),
  };
}
