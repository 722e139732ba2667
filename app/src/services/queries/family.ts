import type { Member, Role, UnusedInvite } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { sendCommand, sendRemoval } from '../send-command';
import { showInWatch, showWithout } from './cache';
import { isOutOfFamily, useWatchPart } from './watches';

/** A new role, or null for out of the family. */
type MemberChange = { userId: string; role: Role | null };

export function useMembers(watchId: string) {
  return useWatchPart(watchId, 'members');
}

export function useUnusedInvites(watchId: string) {
  return useWatchPart(watchId, 'invites');
}

export function useCreateInvite(watchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: () => server.request('POST watches/:watchId/invites', { watchId }),
    onSuccess: ({ id, createdBy, creatorName, createdAt, expiresAt }) =>
      showInWatch<UnusedInvite[]>(cache, watchId, ['invites'], (list = []) => [
        ...list.filter(invite => invite.id !== id),
        { id, watchId, createdBy, creatorName, createdAt, expiresAt },
      ]),
  });
}

export function useCancelInvite(watchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      sendRemoval(
        () =>
          server.request('DELETE watches/:watchId/invites/:inviteId', { watchId, inviteId: id }),
        async () =>
          (await server.request('GET watches/:watchId/invites', { watchId })).every(
            invite => invite.id !== id,
          ),
      ),
    onSuccess: (_, id) =>
      showInWatch<UnusedInvite[]>(cache, watchId, ['invites'], (list = []) =>
        list.filter(invite => invite.id !== id),
      ),
  });
}

export function useChangeMember(watchId: string, myId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    async mutationFn({ userId, role }: MemberChange) {
      const readMember = async () =>
        (await server.request('GET watches/:watchId/members', { watchId })).find(
          member => member.userId === userId,
        );
      if (!role) {
        return sendRemoval(
          () => server.request('DELETE watches/:watchId/members/:userId', { watchId, userId }),
          async () => (userId === myId ? isOutOfFamily(server, watchId) : !(await readMember())),
        );
      }
      await sendCommand<unknown>({
        send: () =>
          server.request('PATCH watches/:watchId/members/:userId', {
            watchId,
            userId,
            body: { role },
          }),
        // An owner who has stepped down may no longer change roles.
        refusalsOfRepeat: ['not_allowed'],
        findResult: async () => (await readMember())?.role === role || undefined,
      });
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
