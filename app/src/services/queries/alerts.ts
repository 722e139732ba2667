import type { AlertDetail, ResolveRequest } from '@family-sos/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { showInWatch } from './cache';
import { keys } from './keys';

export type AlertCommand =
  { action: 'claim' | 'release'; body?: undefined } | { action: 'resolve'; body: ResolveRequest };

export function useAlert(watchId: string, alertId: string) {
  const { server } = useSession();
  return useQuery({
    queryKey: keys.watch(watchId, 'alerts', alertId),
    queryFn: () => server.request<AlertDetail>('GET', `alerts/${alertId}`),
  });
}

export function useAlertCommand(watchId: string, alertId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: ({ action, body }: AlertCommand) =>
      server.request<AlertDetail>('POST', `alerts/${alertId}/${action}`, body),
    onSuccess: alert => showInWatch(cache, watchId, ['alerts', alertId], () => alert),
  });
}
