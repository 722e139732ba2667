import type { FallLevel } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { showInWatch } from './cache';
import { useWatchPart } from './watches';

const PART = 'fall-sensitivity';

export function useFallSensitivity(watchId: string) {
  return useWatchPart(watchId, PART);
}

/** Nothing is shown ahead of the server's answer: only the server knows what the watch holds. */
export function useChooseFallLevel(watchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (level: FallLevel) =>
      server.request('PUT watches/:watchId/fall-sensitivity', { watchId, body: { level } }),
    onSuccess: sensitivity => showInWatch(cache, watchId, [PART], () => sensitivity),
  });
}

/** The server takes a repeat of either as done. */
export function useFallTestCommand(watchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (action: 'start' | 'stop') =>
      server.request(
        `${action === 'start' ? 'POST' : 'DELETE'} watches/:watchId/fall-sensitivity/test`,
        { watchId },
      ),
    onSuccess: sensitivity => showInWatch(cache, watchId, [PART], () => sensitivity),
  });
}
