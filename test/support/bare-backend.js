import { createLog, startBackend, SystemClock } from '@family-sos/backend';

/** A production backend on loopback with no outsiders, but for those that `options` gives it. */
export function startBareBackend(options) {
  return startBackend({
    mode: 'production',
    databaseUrl: ':memory:',
    host: '127.0.0.1',
    port: 0,
    watchPort: 0,
    clock: new SystemClock(),
    log: createLog('silent'),
    channels: { mail: null, push: null, sms: null, voice: null },
    lookUps: { locator: null, geocoder: null },
    mapLink: null,
    ...options,
  });
}
