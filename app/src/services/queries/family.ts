import type { Invite } from '@family-sos/contract';
import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';

export function useCreateInvite(watchId: string) {
  const { server } = useSession();
  return useMutation({
    mutationFn: () => server.request<Invite>('POST', `watches/${watchId}/invites`),
  });
}
