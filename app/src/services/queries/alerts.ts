import type { Alert, FallOutcome, ResolveRequest } from '@family-sos/contract';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { sendCommand } from '../send-command';
import type { Server } from '../server';
import { showInWatch } from './cache';
import { keys } from './keys';

export type AlertCommand =
  { action: 'claim' | 'release' } | { action: 'resolve'; body: ResolveRequest };

export function alertQuery(server: Server, watchId: string, alertId: string) {
  return queryOptions({
    queryKey: keys.watch(watchId, 'alerts', alertId),
    queryFn: () => server.request('GET alerts/:alertId', { alertId }),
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
  return useMutation({
    mutationFn: (command: AlertCommand) =>
      sendCommand({
        send: () =>
          command.action === 'resolve'
            ? server.request('POST alerts/:alertId/resolve', { alertId, body: command.body })
            : server.request(`POST alerts/:alertId/${command.action}`, { alertId }),
        // A second hand back is refused once someone else has taken the alert.
        refusalsOfRepeat: command.action === 'release' ? ['not_allowed'] : [],
        async findResult() {
          const alert = await server.request('GET alerts/:alertId', { alertId });
          return isSettled(command.action, alert, myId) ? alert : undefined;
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
      server.request('PUT alerts/:alertId/fall-outcome', { alertId, body: { fallOutcome } }),
    onSuccess: alert => showInWatch(cache, watchId, ['alerts', alertId], () => alert),
  });
}
