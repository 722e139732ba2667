export interface PhotoTables {
  /** New for each photo, and null without one. */
  watches: { photoId: string | null };
  photos: { watchId: string; jpeg: Buffer };
}
