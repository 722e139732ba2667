import type { ContactOrder } from '@family-sos/contract';
import { useSession } from '../../contexts/session';
import { deleteListed, useListChange } from './number-lists';
import { useWatchPart } from './watches';

export function useContacts(watchId: string) {
  return useWatchPart(watchId, 'contacts');
}

export function useDeleteContact(watchId: string) {
  const { server } = useSession();
  return useListChange(
    watchId,
    'contacts',
    (id: string) => deleteListed(server, watchId, 'contacts', id),
    (list, _, id) => list.filter(contact => contact.id !== id),
  );
}

export function useReorderContacts(watchId: string) {
  const { server } = useSession();
  return useListChange(
    watchId,
    'contacts',
    (body: ContactOrder) =>
      server.request('PUT watches/:watchId/contacts/order', { watchId, body }),
    (_, ordered) => ordered,
  );
}
