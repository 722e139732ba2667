import type { AnswerOf, InviteRedemption, QueryOf, RouteName, Watch } from '@family-sos/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useSession } from '../../contexts/session';
import { failedWith, outcomeIsUnknown, type Server } from '../server';
import { showInList } from './cache';
import { keys } from './keys';

export function watchListQuery(server: Server) {
  return queryOptions({
    queryKey: keys.watchList,
    queryFn: () => server.request('GET watches'),
  });
}

export async function isOutOfFamily(server: Server, watchId: string): Promise<boolean> {
  return !(await server.request('GET watches')).some(({ id }) => id === watchId);
}

export function useWatchList() {
  return useQuery(watchListQuery(useSession().server));
}

/** The list as it stands, for the small parts of a screen, which should not each read it again. */
export function useKnownWatchList() {
  return useQuery({ ...watchListQuery(useSession().server), refetchOnMount: false });
}

/** Its data is null when the person is no longer in this watch's family. */
export function useWatch(watchId: string) {
  return useQuery({
    ...watchListQuery(useSession().server),
    select: list => list.find(watch => watch.id === watchId) ?? null,
  });
}

/** What follows `watches/:watchId/` in each route that reads with no query. */
type WatchPart = {
  [Name in RouteName]: Name extends `GET watches/:watchId/${infer Part}`
    ? QueryOf<Name> extends undefined
      ? Part
      : never
    : never;
}[RouteName];

function watchPartQuery<Part extends WatchPart>(server: Server, watchId: string, part: Part) {
  const route: `GET watches/:watchId/${WatchPart}` = `GET watches/:watchId/${part}`;
  return queryOptions({
    queryKey: keys.watch(watchId, part),
    // The compiler checks the request for every part, but cannot follow one part to its answer.
    queryFn: () =>
      server.request(route, { watchId }) as Promise<AnswerOf<`GET watches/:watchId/${Part}`>>,
  });
}

export function useWatchPart<Part extends WatchPart>(watchId: string, part: Part) {
  return useQuery(watchPartQuery(useSession().server, watchId, part));
}

export function latestPositionQuery(server: Server, watchId: string) {
  return watchPartQuery(server, watchId, 'positions/latest');
}

export function useLatestPosition(watchId: string) {
  return useQuery(latestPositionQuery(useSession().server, watchId));
}

export function useWatchEvents(watchId: string) {
  return useWatchPart(watchId, 'events');
}

export function useFindWatch(watchId: string) {
  const { server } = useSession();
  const lastWasLost = useRef(false);
  return useMutation({
    mutationFn: () =>
      server.request('POST watches/:watchId/find', { watchId }).catch((error: unknown) => {
        // The cooldown shows that the try before this one went through.
        if (!lastWasLost.current || !failedWith(error, 'cooldown')) throw error;
      }),
    onSettled(_, error) {
      lastWasLost.current = outcomeIsUnknown(error);
    },
  });
}

/** For a watch that the person has paired or joined. */
export function showAdded(cache: QueryClient, added: Watch): Promise<void> {
  return showInList(cache, list => [...list.filter(watch => watch.id !== added.id), added]);
}

export function useRedeemInvite() {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (invite: InviteRedemption) =>
      server.request('POST invites/redeem', { body: invite }),
    onSuccess: watch => showAdded(cache, watch),
  });
}
