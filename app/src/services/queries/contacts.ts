import type { EmergencyContact, NamedNumber } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { readWatchAgain, showAnswer } from './cache';
import { keys } from './keys';
import { useWatchPart } from './watches';

export function useContacts(watchId: string) {
  return useWatchPart<EmergencyContact[]>(watchId, 'contacts');
}

export function useAddContact(watchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (contact: NamedNumber) =>
      server.request<EmergencyContact>('POST', `watches/${watchId}/contacts`, contact),
    async onSuccess(added) {
      await showAnswer<EmergencyContact[]>(cache, keys.watch(watchId, 'contacts'), (list = []) => [
        ...list.filter(contact => contact.id !== added.id),
        added,
      ]);
      readWatchAgain(cache, watchId);
    },
  });
}
