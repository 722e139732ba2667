import type { WatchRow } from './watch-records.service.js';

export function photoUrlOf({ id, photoId }: Pick<WatchRow, 'id' | 'photoId'>): string | null {
  return photoId && `/api/watches/${id}/photo?v=${photoId}`;
}
