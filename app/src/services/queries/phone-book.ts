import { useSession } from '../../contexts/session';
import { deleteListed, useListChange } from './number-lists';
import { useWatchPart } from './watches';

export function usePhoneBook(watchId: string) {
  return useWatchPart(watchId, 'phone-book');
}

/** The entry stays listed until the server says that the watch no longer has it. */
export function useDeleteEntry(watchId: string) {
  const { server } = useSession();
  return useListChange(
    watchId,
    'phone-book',
    (id: string) => deleteListed(server, watchId, 'phone-book', id),
    (list, _, id) =>
      list.map(entry =>
        entry.id === id ? { ...entry, deleting: true, syncState: 'pending' } : entry,
      ),
  );
}

export function useResendPhoneBook(watchId: string) {
  const { server } = useSession();
  return useListChange(
    watchId,
    'phone-book',
    () => server.request('POST watches/:watchId/phone-book/retry', { watchId }),
    list => list.map(entry => ({ ...entry, syncState: 'pending' })),
  );
}

/** Adds the member's own number and the emergency contacts. */
export function useAddCallers(watchId: string) {
  const { server } = useSession();
  return useListChange(
    watchId,
    'phone-book',
    () => server.request('POST watches/:watchId/phone-book/callers', { watchId }),
    (_, entries) => entries,
  );
}
