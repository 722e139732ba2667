import type { Server, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';

const DRAIN_MS = 2 * SECOND;

/** Drops clients that send their request too slowly. Call it before listening. */
export function setTimeLimits(server: Server): void {
  Object.assign(server, {
    headersTimeout: 10 * SECOND,
    requestTimeout: 30 * SECOND,
    connectionsCheckingInterval: 2 * SECOND,
    // Longer than a proxy keeps an idle connection, or it would send on one that is closing.
    keepAliveTimeout: 125 * SECOND,
  });
}

/** Returns a wait for the requests in flight, so that a shutdown does not cut a claim short. */
export function trackRequests(server: Server): () => Promise<void> {
  const open = new Set<ServerResponse>();
  server.on('request', (_, response) => {
    open.add(response.once('close', () => open.delete(response)));
  });
  return async () => {
    const ends = [...open].map(response => new Promise(ended => response.once('close', ended)));
    await Promise.race([Promise.all(ends), sleep(DRAIN_MS, undefined, { ref: false })]);
  };
}
