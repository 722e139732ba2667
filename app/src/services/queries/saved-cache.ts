import { DAY, HISTORY_DAYS, type LatestPosition } from '@family-sos/contract';
import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type QueryClient,
  type QueryState,
} from '@tanstack/react-query';
import type { Server } from '../server';
import { cacheFile } from '../storage';

/** Change this when the shape of a cached answer changes, so that older files are ignored. */
const FORMAT = 2;
const SAVE_DELAY_MS = 200;

interface SavedCache {
  format: number;
  clockOffsetMs: number;
  state: DehydratedState;
}

/** The limit on keeping positions holds for the phone's copies too. */
function worthKeeping({ data, dataUpdatedAt }: QueryState, server: Server): boolean {
  if (data === undefined) return false;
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
    const queries = saved.state.queries.filter(query => worthKeeping(query.state, server));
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
      shouldDehydrateQuery: query =>
        query.meta?.saved !== false && worthKeeping(query.state, server),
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
