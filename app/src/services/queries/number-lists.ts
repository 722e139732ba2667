import type { NamedNumber } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import type { Server } from '../server';
import { showInWatch } from './cache';

/** The lists of names and numbers that a watch has, by their part of its address. */
export type ListPart = 'contacts' | 'phone-book';

export interface Listed extends NamedNumber {
  id: string;
}

/** A command whose answer changes the list on screen at once. The list is then read again. */
export function useListChange<Change, Answer, Item extends Listed = Listed>(
  watchId: string,
  part: ListPart,
  send: (server: Server, path: string, change: Change) => Promise<Answer>,
  show: (list: Item[], answer: Answer, change: Change) => Item[],
) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: Change) => send(server, `watches/${watchId}/${part}`, change),
    onSuccess: (answer, change) =>
      showInWatch<Item[]>(cache, watchId, [part], (list = []) => show(list, answer, change)),
  });
}

/** Edits the item with this id, or adds one. */
export function useSaveListed(watchId: string, part: ListPart, id?: string) {
  return useListChange<NamedNumber, Listed>(
    watchId,
    part,
    (server, path, typed) =>
      id ? server.request('PATCH', `${path}/${id}`, typed) : server.request('POST', path, typed),
    (list, saved) =>
      list.some(item => item.id === saved.id)
        ? list.map(item => (item.id === saved.id ? saved : item))
        : [...list, saved],
  );
}

export function deleteListed(server: Server, path: string, id: string): Promise<void> {
  return server.request('DELETE', `${path}/${id}`);
}
