import type { Invite, Member, Role, RoleChange } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { showInWatch, showWithout } from './cache';
import { useWatchPart } from './watches';

/** A new role, or null for out of the family. */
type MemberChange = { userId: string; role: Role | null };

export function useMembers(watchId: string) {
  return useWatchPart<Member[]>(watchId, 'members');
}

export function useCreateInvite(watchId: string) {
  const { server } = useSession();
  return useMutation({
    mutationFn: () => server.request<Invite>('POST', `watches/${watchId}/invites`),
  });
}

export function useChangeMember(watchId: string, myId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn({ userId, role }: MemberChange) {
      const path = `watches/${watchId}/members/${userId}`;
      if (!role) return server.request('DELETE', path);
      return server.request('PATCH', path, { role } satisfies RoleChange);
    },
    onSuccess(_, { userId, role }) {
      if (userId === myId && !role) return showWithout(cache, watchId);
      return showInWatch<Member[]>(cache, watchId, ['members'], (list = []) =>
        list.flatMap(member =>
          member.userId !== userId ? member : role ? { ...member, role } : [],
        ),
      );
    },
  });
}
