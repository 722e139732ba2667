import type { Watch } from '@family-sos/contract';
import type { QueryClient } from '@tanstack/react-query';
import { dismissPushes, pushesInShade } from './notifications';
import { keys } from './queries/keys';

/**
 * Takes a watch's notifications out of the shade when it leaves the person's list. Only a watch that
 * was known before that list counts, since a push for a new one can outrun the list.
 */
export function keepShadeToListedWatches(cache: QueryClient): () => void {
  const listedIds = () => (cache.getQueryData<Watch[]>(keys.watchList) ?? []).map(({ id }) => id);
  let known = listedIds();
  void pushesInShade().then(pushes => known.push(...pushes.map(({ watchId }) => watchId)));

  return cache.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || event.query.queryKey[0] !== keys.watchList[0]) return;
    const listed = listedIds();
    const gone = known.filter(id => !listed.includes(id));
    known = listed;
    if (gone.length === 0) return;
    // The news that a watch was unpaired stays.
    void dismissPushes(push => gone.includes(push.watchId) && push.opens !== 'watch-list');
  });
}
