import type { AlertDetail, ResolveRequest } from '@family-sos/contract';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import type { Server } from '../server';
import { showInWatch } from './cache';
import { keys } from './keys';

export type AlertCommand =
  { action: 'claim' | 'release'; body?: undefined } | { action: 'resolve'; body: ResolveRequest };

export function alertQuery(server: Server, watchId: string, alertId: string) {
  return queryOptions({
    queryKey: keys.watch(watchId, 'alerts', alertId),
    queryFn: () => server.request<AlertDetail>('GET', `alerts/${alertId}`),
  });
}

export function useAlert(watchId: string, alertId: string) {
  return useQuery(alertQuery(useSession().server, watchId, alertId));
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
