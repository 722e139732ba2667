/** Everything about one watch is under its key, so it is read again and forgotten as a whole. */
export const keys = {
  me: ['me'],
  channels: ['channels'],
  watchList: ['watches'],
  everyWatch: ['watch'],
  watch: (watchId: string, ...part: string[]) => ['watch', watchId, ...part],
};
