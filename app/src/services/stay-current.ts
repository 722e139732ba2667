import { SECOND } from '@family-sos/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { LiveSocket } from './live-socket';
import { readAfresh, readAgain, readWatchAgain } from './queries/cache';
import { isTemporaryFailure, type Server } from './server';

const POLL_MS = 3 * SECOND;

/** For when news may have been missed. Nothing counts as current until it has been read again. */
export function catchUp(cache: QueryClient, server: Server): void {
  server.lostTouchAt.set(Date.now());
  readAfresh(cache);
}

/** Follows the socket's hints, and polls while it is down or a read has failed. */
export function stayCurrent(cache: QueryClient, server: Server, socket: LiveSocket): () => void {
  const stopListening = socket.listen(message => {
    if (message.type === 'changed' && message.watchId) readWatchAgain(cache, message.watchId);
    else if (message.type === 'changed' || message.type === 'ready') readAgain(cache);
  });

  // A lost socket is the first sign of being offline, and a read settles whether it is so.
  const stopWatching = socket.connected.subscribe(() => {
    if (!socket.connected.get()) catchUp(cache, server);
  });

  const poll = setInterval(() => {
    const healthy = socket.connected.get() && server.reachable.get();
    void cache.refetchQueries(
      { type: 'active', predicate: query => !healthy || isTemporaryFailure(query.state.error) },
      { cancelRefetch: false },
    );
  }, POLL_MS);

  return () => {
    stopListening();
    stopWatching();
    clearInterval(poll);
  };
}
