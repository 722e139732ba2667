import type { Watch } from '@family-sos/contract';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { failedWith } from '../server';
import { keys } from './keys';

export function createCache(): QueryClient {
  const cache: QueryClient = new QueryClient({
    defaultOptions: {
      // By default a command made offline would be held and sent later, which must never happen.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
    queryCache: new QueryCache({
      onSuccess(data, { queryKey }) {
        if (queryKey[0] !== keys.watchList[0]) return;
        const listed = new Set<unknown>((data as Watch[]).map(watch => watch.id));
        forgetWatches(cache, watchId => !listed.has(watchId));
      },
      onError(error, { queryKey }) {
        if (!failedWith(error, 'not_a_member')) return;
        forgetWatches(cache, watchId => watchId === queryKey[1]);
        cache.setQueryData<Watch[]>(keys.watchList, list =>
          list?.filter(watch => watch.id !== queryKey[1]),
        );
        readAgain(cache, keys.watchList);
      },
    }),
    mutationCache: new MutationCache({
      // A refusal means that the screen was out of date, and an unanswered command may have landed.
      onError: () => readAgain(cache),
    }),
  });
  return cache;
}

/** Empties the entries in place: removing one that is on screen would only fetch it again. */
function forgetWatches(cache: QueryClient, isGone: (watchId: unknown) => boolean): void {
  for (const query of cache.getQueryCache().findAll({ queryKey: keys.everyWatch })) {
    if (isGone(query.queryKey[1])) query.setState({ data: undefined });
  }
}

/**
 * Reads what is on screen again. A read under way may be older than the change, so another follows
 * it. Cancelling it instead would starve a slow connection while changes keep coming.
 */
export function readAgain(cache: QueryClient, under: QueryKey = []): void {
  for (const { queryKey, state } of cache.getQueryCache().findAll({ queryKey: under })) {
    const read = () => cache.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    void (state.fetchStatus === 'fetching' ? read().then(read) : read());
  }
}

/** The same, for when the reads under way may have died with their connections. */
export function readAfresh(cache: QueryClient): void {
  void cache.invalidateQueries();
}

export function readWatchAgain(cache: QueryClient, watchId: string): void {
  readAgain(cache, keys.watchList);
  readAgain(cache, keys.watch(watchId));
}

/** Shows a command's answer at once, without letting an older read overwrite it. */
export async function showAnswer<T>(
  cache: QueryClient,
  queryKey: QueryKey,
  update: (shown: T | undefined) => T,
): Promise<void> {
  await cache.cancelQueries({ queryKey, exact: true });
  cache.setQueryData<T>(queryKey, update);
}

/** Shows a change in the watch list at once, and then reads the list again. */
export async function showInList(
  cache: QueryClient,
  update: (list: Watch[]) => Watch[],
): Promise<void> {
  await showAnswer<Watch[]>(cache, keys.watchList, (list = []) => update(list));
  readAgain(cache, keys.watchList);
}

/** For a watch that the person has left or unpaired. */
export function showWithout(cache: QueryClient, watchId: string): Promise<void> {
  return showInList(cache, list => list.filter(watch => watch.id !== watchId));
}

/** Shows a change in one part of a watch at once, and then reads all of that watch again. */
export async function showInWatch<T>(
  cache: QueryClient,
  watchId: string,
  part: string[],
  update: (shown: T | undefined) => T,
): Promise<void> {
  await showAnswer(cache, keys.watch(watchId, ...part), update);
  readWatchAgain(cache, watchId);
}
