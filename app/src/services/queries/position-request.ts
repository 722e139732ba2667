import type { PositionRequest } from '@family-sos/contract';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';

export function useAskForPosition(watchId: string) {
  const { server } = useSession();
  return useMutation({
    mutationFn: () => server.request<PositionRequest>('POST', `watches/${watchId}/locate`),
  });
}
