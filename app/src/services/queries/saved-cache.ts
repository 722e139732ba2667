import { DAY, HISTORY_DAYS, type LatestPosition } from '@family-sos/contract';
import {
  dehydrate,
  hashKey,
  hydrate,
  type DehydratedState,
  type QueryClient,
  type QueryKey,
  type QueryState,
} from '@tanstack/react-query';
import type { Server } from '../server';
import { cacheFile } from '../storage';
import { keys } from './keys';

/** Change this when the shape of a cached answer changes, so that older files are ignored. */
const FORMAT = 2;
const SAVE_DELAY_MS = 200;

interface SavedCache {
  format: number;
  clockOffsetMs: number;
  state: DehydratedState;
}

/** Only these answers are saved to the phone. These stay, so that the watch can always be called. */
const SAVED_KEYS = [keys.me, keys.channels, keys.watchList];
/** These parts of a watch stay for as long as the server keeps positions. */
const SAVED_PARTS: unknown[] = [
  'positions/latest',
  'events',
  'alerts',
  'contacts',
  'phone-book',
  'members',
  'fall-sensitivity',
  'photo',
];

function worthKeeping(
  { queryKey, state: { data, dataUpdatedAt } }: { queryKey: QueryKey; state: QueryState },
  server: Server,
): boolean {
  if (data === undefined) return false;
  if (SAVED_KEYS.some(key => hashKey(key) === hashKey(queryKey))) return true;
  if (queryKey[0] !== keys.everyWatch[0] || !SAVED_PARTS.includes(queryKey[2])) return false;
  const { position } = data as Partial<LatestPosition>;
  const age = position
    ? server.now() - Date.parse(position.recordedAt)
    : Date.now() - dataUpdatedAt;
  return age < HISTORY_DAYS * DAY;
}

export async function restoreCache(cache: QueryClient, server: Server): Promise<void> {
  try {
    const saved: SavedCache | null = JSON.parse((await cacheFile.read()) ?? 'null');
    if (saved?.format !== FORMAT) return;
    server.clockOffsetMs = saved.clockOffsetMs;
    const queries = saved.state.queries.filter(query => worthKeeping(query, server));
    hydrate(cache, { queries, mutations: [] });
  } catch {
    // A file cut short is no loss: the server has everything.
  }
}

/** Saves the cache after each change, until the returned function is called. */
export function keepCacheSaved(cache: QueryClient, server: Server): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save() {
    timer = undefined;
    const state = dehydrate(cache, {
      shouldDehydrateQuery: query => worthKeeping(query, server),
      shouldDehydrateMutation: () => false,
    });
    // The last answer is saved, without any failure that came after it.
    for (const query of state.queries) {
      query.state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    }
    const saved: SavedCache = { format: FORMAT, clockOffsetMs: server.clockOffsetMs, state };
    try {
      cacheFile.write(JSON.stringify(saved));
    } catch {
      // A full disk must not stop the app from showing alerts.
    }
  }

  const unsubscribe = cache.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
