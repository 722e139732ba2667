import type { Alert, AlertDetail, FallOutcome, ResolveRequest } from '@family-sos/contract';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { sendCommand } from '../send-command';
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

/** Whether the alert leaves this command nothing to do, whoever brought that about. */
export function isSettled(action: AlertCommand['action'], alert: Alert, myId?: string): boolean {
  if (alert.state === 'resolved') return true;
  if (action === 'claim') return alert.state === 'claimed';
  return action === 'release' && alert.claimedBy !== myId;
}

export function useAlertCommand(watchId: string, alertId: string, myId: string | undefined) {
  const { server } = useSession();
  const cache = useQueryClient();
  const path = `alerts/${alertId}`;
  return useMutation({
    mutationFn: ({ action, body }: AlertCommand) =>
      sendCommand({
        send: () => server.request<AlertDetail>('POST', `${path}/${action}`, body),
        // A second hand back is refused once someone else has taken the alert.
        refusalsOfRepeat: action === 'release' ? ['not_allowed'] : [],
        async findResult() {
          const alert = await server.request<AlertDetail>('GET', path);
          return isSettled(action, alert, myId) ? alert : undefined;
        },
      }),
    onSuccess: alert => showInWatch(cache, watchId, ['alerts', alertId], () => alert),
  });
}

export function useMarkFall(watchId: string, alertId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (fallOutcome: FallOutcome) =>
      server.request<AlertDetail>('PUT', `alerts/${alertId}/fall-outcome`, { fallOutcome }),
    onSuccess: alert => showInWatch(cache, watchId, ['alerts', alertId], () => alert),
  });
}
