import { plainText, readName, type AnswerOf, type NamedNumber } from '@family-sos/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../contexts/session';
import { sendCommand, sendRemoval } from '../send-command';
import type { Server } from '../server';
import { showInWatch } from './cache';
import { keys } from './keys';

/** The lists of names and numbers that a watch has, by their part of its address. */
export type ListPart = 'contacts' | 'phone-book';

type ItemOf<Part extends ListPart> = AnswerOf<`POST watches/:watchId/${Part}`>;

const ITEM_PATHS = {
  contacts: 'watches/:watchId/contacts/:contactId',
  'phone-book': 'watches/:watchId/phone-book/:entryId',
} as const;

/** The ids that either of those paths needs. */
const itemIds = (watchId: string, id: string) => ({ watchId, contactId: id, entryId: id });

export interface Listed extends NamedNumber {
  id: string;
}

/** A command whose answer changes the list on screen at once. The list is then read again. */
export function useListChange<Part extends ListPart, Answer, Change = void>(
  watchId: string,
  part: Part,
  send: (change: Change) => Promise<Answer>,
  show: (list: ItemOf<Part>[], answer: Answer, change: Change) => ItemOf<Part>[],
) {
  const cache = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: (answer, change) =>
      showInWatch<ItemOf<Part>[]>(cache, watchId, [part], (list = []) =>
        show(list, answer, change),
      ),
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
function addListed(
  server: Server,
  watchId: string,
  part: ListPart,
  typed: NamedNumber,
  before: Listed[],
) {
  const isOurs = (item: Listed) =>
    isAsTyped(item, typed) && !before.some(({ id }) => id === item.id);
  return sendCommand({
    send: () => server.request(`POST watches/:watchId/${part}`, { watchId, body: typed }),
    refusalsOfRepeat: ['duplicate'],
    findResult: async () =>
      (await server.request(`GET watches/:watchId/${part}`, { watchId })).find(isOurs),
  });
}

/** Edits the item with this id, or adds one. */
export function useSaveListed(watchId: string, part: ListPart, id?: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  const [before] = useState(() => cache.getQueryData<Listed[]>(keys.watch(watchId, part)) ?? []);
  return useListChange(
    watchId,
    part,
    ({ changes, typed }: { changes: Partial<NamedNumber>; typed: NamedNumber }) =>
      id
        ? server.request(`PATCH ${ITEM_PATHS[part]}`, { ...itemIds(watchId, id), body: changes })
        : addListed(server, watchId, part, typed, before),
    (list, saved) =>
      list.some(item => item.id === saved.id)
        ? list.map(item => (item.id === saved.id ? saved : item))
        : [...list, saved],
  );
}

export function deleteListed(
  server: Server,
  watchId: string,
  part: ListPart,
  id: string,
): Promise<void> {
  const send = () => server.request(`DELETE ${ITEM_PATHS[part]}`, itemIds(watchId, id));
  return sendRemoval(send, async () => {
    // A phone book entry stays listed until the watch has dropped it.
    const list = await server.request(`GET watches/:watchId/${part}`, { watchId });
    return !list.some(item => item.id === id && !('deleting' in item && item.deleting));
  });
}
