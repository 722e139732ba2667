import type { ContactOrder, EmergencyContact } from '@family-sos/contract';
import { deleteListed, useListChange } from './number-lists';
import { useWatchPart } from './watches';

export function useContacts(watchId: string) {
  return useWatchPart<EmergencyContact[]>(watchId, 'contacts');
}

export function useDeleteContact(watchId: string) {
  return useListChange(watchId, 'contacts', deleteListed, (list, _, id) =>
    list.filter(contact => contact.id !== id),
  );
}

export function useReorderContacts(watchId: string) {
  return useListChange<ContactOrder, EmergencyContact[]>(
    watchId,
    'contacts',
    (server, path, order) => server.request('PUT', `${path}/order`, order),
    (_, ordered) => ordered,
  );
}
