import type { PhoneBookEntry } from '@family-sos/contract';
import { deleteListed, useListChange } from './number-lists';
import { useWatchPart } from './watches';

export function usePhoneBook(watchId: string) {
  return useWatchPart<PhoneBookEntry[]>(watchId, 'phone-book');
}

/** The entry stays listed until the server says that the watch no longer has it. */
export function useDeleteEntry(watchId: string) {
  return useListChange<string, void, PhoneBookEntry>(
    watchId,
    'phone-book',
    deleteListed,
    (list, _, id) =>
      list.map(entry =>
        entry.id === id ? { ...entry, deleting: true, syncState: 'pending' } : entry,
      ),
  );
}

export function useResendPhoneBook(watchId: string) {
  return useListChange<void, void, PhoneBookEntry>(
    watchId,
    'phone-book',
    (server, path) => server.request('POST', `${path}/retry`),
    list => list.map(entry => ({ ...entry, syncState: 'pending' })),
  );
}

/** Adds the member's own number and the emergency contacts. */
export function useAddCallers(watchId: string) {
  return useListChange<void, PhoneBookEntry[]>(
    watchId,
    'phone-book',
    (server, path) => server.request('POST', `${path}/callers`),
    (_, entries) => entries,
  );
}
