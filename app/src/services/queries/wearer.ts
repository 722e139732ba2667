import type { Watch, WatchChange } from '@family-sos/contract';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useSession } from '../../contexts/session';
import { bytesOfPhoto, photoFromBytes, type Photo } from '../../utils/photo';
import { sendRemoval } from '../send-command';
import { showInList, showWithout } from './cache';
import { keys } from './keys';
import { isOutOfFamily } from './watches';

interface KeptPhoto {
  url: string | null;
  photo: Photo | null;
}

function showChange(cache: QueryClient, watchId: string, change: Partial<Watch>): Promise<void> {
  return showInList(cache, list =>
    list.map(watch => (watch.id === watchId ? { ...watch, ...change } : watch)),
  );
}

/** Kept with the watch's other data and not in the system's image cache, so it is wiped with them. */
export function useWearerPhoto({ id, wearerPhotoUrl: url }: Watch): Photo | null {
  const { server } = useSession();
  const { data } = useQuery<KeptPhoto>({
    queryKey: keys.watch(id, 'photo'),
    // The address changes with the photo, so no other change to the watch fetches it again.
    enabled: ({ state }) => (state.data?.url ?? null) !== url,
    queryFn: async () => ({
      url,
      photo:
        url && photoFromBytes(await server.request('GET watches/:watchId/photo', { watchId: id })),
    }),
  });
  return data?.url === url ? data.photo : null;
}

/** Null removes the photo. */
export function useSavePhoto() {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    async mutationFn({ watchId, photo }: { watchId: string; photo: Photo | null }) {
      if (photo)
        return server.request('PUT watches/:watchId/photo', { watchId, body: bytesOfPhoto(photo) });
      await server.request('DELETE watches/:watchId/photo', { watchId });
      return { wearerPhotoUrl: null };
    },
    onSuccess: ({ wearerPhotoUrl }, { watchId }) => showChange(cache, watchId, { wearerPhotoUrl }),
  });
}

export function useChangeWatch(watchId: string) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: (change: WatchChange) =>
      server.request('PATCH watches/:watchId', { watchId, body: change }),
    onSuccess: watch => showChange(cache, watchId, watch),
  });
}

/** Calls back before the watch leaves the list, and with it the screens about it. */
export function useUnpair(watchId: string, onUnpaired: () => void) {
  const { server } = useSession();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: () =>
      sendRemoval(
        () => server.request('DELETE watches/:watchId', { watchId }),
        () => isOutOfFamily(server, watchId),
      ),
    onSuccess() {
      onUnpaired();
      return showWithout(cache, watchId);
    },
  });
}
