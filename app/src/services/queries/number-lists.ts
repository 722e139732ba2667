import { plainText, readName, type NamedNumber } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../contexts/session';
import { sendCommand, sendRemoval } from '../send-command';
import type { Server } from '../server';
import { showInWatch } from './cache';
import { keys } from './keys';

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

/** The server rewrites how a number begins, and leaves its last digits as they were typed. */
const LAST_DIGITS = 6;

function isAsTyped(item: Listed, typed: NamedNumber): boolean {
  const name = readName(typed.name);
  const ending = plainText(typed.phone).replace(/\D/g, '').slice(-LAST_DIGITS);
  return 'value' in name && item.name === name.value && item.phone.endsWith(ending);
}

/** An item that was listed `before` the form opened is a real duplicate, and not an earlier try. */
function addListed(server: Server, path: string, typed: NamedNumber, before: Listed[]) {
  const isOurs = (item: Listed) =>
    isAsTyped(item, typed) && !before.some(({ id }) => id === item.id);
  return sendCommand({
    send: () => server.request<Listed>('POST', path, typed),
    refusalsOfRepeat: ['duplicate'],
    findResult: async () => (await server.request<Listed[]>('GET', path)).find(isOurs),
  });
}

/** Edits the item with this id, or adds one. */
export function useSaveListed(watchId: string, part: ListPart, id?: string) {
  const cache = useQueryClient();
  const [before] = useState(() => cache.getQueryData<Listed[]>(keys.watch(watchId, part)) ?? []);
  return useListChange<{ changes: Partial<NamedNumber>; typed: NamedNumber }, Listed>(
    watchId,
    part,
    (server, path, { changes, typed }) =>
      id
        ? server.request('PATCH', `${path}/${id}`, changes)
        : addListed(server, path, typed, before),
    (list, saved) =>
      list.some(item => item.id === saved.id)
        ? list.map(item => (item.id === saved.id ? saved : item))
        : [...list, saved],
  );
}

export function deleteListed(server: Server, path: string, id: string): Promise<void> {
  return sendRemoval(server, `${path}/${id}`, async () => {
    // A phone book entry stays listed until the watch has dropped it.
    const list = await server.request<(Listed & { deleting?: boolean })[]>('GET', path);
    return !list.some(item => item.id === id && !item.deleting);
  });
}
