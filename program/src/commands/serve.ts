import { setTimeout as sleep } from 'node:timers/promises';
import { createLog, isLoopback, startBackend, SystemClock, type Log } from '@family-sos/backend';
import { Operator } from '@family-sos/backend/operator';
import { SECOND } from '@family-sos/contract';
import { LRUCache } from 'lru-cache';
import { blameDatabase, EXIT } from '../failure.js';
import type { AddressRanges } from '../settings/address-ranges.js';
import type { ChannelName } from '../settings/catalogue.js';
import { readProduction } from '../settings/production.js';
import type { Settings } from '../settings/settings.js';
import { aborted, stopSignal } from '../terminal.js';

/** A database that hangs must not keep the process alive. Its jobs are taken over without it. */
const STOP_LIMIT_MS = 15 * SECOND;

const WITHOUT: Record<ChannelName, string> = {
  email: 'Email is off: nobody can sign in',
  text: 'Texts are off: no emergency contact is texted',
  call: 'Calls are off: no emergency contact is called',
};

/** Logs a refused address once, since a public port is scanned all day. */
function watchGate(sources: AddressRanges, log: Log): (address: string) => boolean {
  const refused = new LRUCache<string, true>({ max: 1000 });
  return from => {
    if (sources.includes(from)) return true;
    if (!refused.has(from)) log.warn({ from }, 'Refused a connection from outside WATCH_SOURCES');
    refused.set(from, true);
    return false;
  };
}

export async function serve(settings: Settings): Promise<void> {
  const { server, off, mapLink, lookUps, ...channels } = await readProduction(settings);
  const watchHost = server.WATCH_HOST ?? server.HOST;
  const log = createLog(server.LOG_LEVEL);
  const stop = stopSignal();
  // Node's own report would print all that the error holds, a row's values included.
  process.on('uncaughtException', err => {
    log.error({ err }, 'The server crashed');
    process.exit(EXIT.failed);
  });

  const backend = await startBackend({
    mode: 'production',
    databaseUrl: server.DATABASE_URL,
    host: server.HOST,
    port: server.PORT,
    watchHost,
    watchPort: server.WATCH_PORT,
    allowsWatch: watchGate(server.WATCH_SOURCES, log),
    trustsProxy: address => server.TRUSTED_PROXIES.includes(address),
    clock: new SystemClock(),
    channels,
    lookUps,
    mapLink,
    callLines: server.CALL_LINES,
    log,
  }).catch(blameDatabase);

  for (const name of off) log.warn({}, WITHOUT[name]);
  if (!channels.push) log.warn({}, 'No PUSH_RELAY_URL: a push reaches only an app that is open');
  if (!isLoopback(watchHost) && !server.WATCH_SOURCES.reachesBeyondLoopback) {
    log.warn({}, 'Only loopback may connect as a watch until WATCH_SOURCES lists more');
  }
  if (!(await new Operator(backend.database).hasWatches())) {
    log.warn({}, 'No watch is registered. If some should be, check DATABASE_URL');
  }
  log.info({ url: backend.url, watchHost, watchPort: backend.watchPort }, 'Serving');

  await aborted(stop);
  log.info({}, 'Stopping');
  await Promise.race([
    backend.close(),
    sleep(STOP_LIMIT_MS).then(() => Promise.reject(new Error('The server did not stop in time.'))),
  ]);
  log.info({}, 'Stopped');
}
