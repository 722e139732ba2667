import { isIPv6 } from 'node:net';
import { Router } from 'express';
import { createLog, startBackend, type Backend, type Log, type LookUps } from '@family-sos/backend';
import { SkippingClock } from './clock/skipping-clock.js';
import { Timekeeper } from './clock/timekeeper.js';
import { controls } from './controls/controls.js';
import { previewFiles } from './controls/files.js';
import { SavedState } from './saved-state.js';
import { apiFaults } from './outsiders/api-faults.js';
import { Faults } from './outsiders/faults.js';
import { Outbox } from './outsiders/outbox.js';
import { townLookUps } from './outsiders/town.js';
import { PretendWatches } from './pretend-watch/pretend-watches.js';
import type { StandInParts } from './parts.js';

export interface StandInOptions {
  /** In memory unless given. */
  databaseUrl?: string;
  /** Loopback unless given. The controls answer on loopback alone, whatever this is. */
  host?: string;
  /** Any free port unless given. */
  port?: number;
  watchPort?: number;
  /** A folder with the app's web export, to serve at `/`. */
  previewDir?: string;
  /** The link in a text, with `{lat}` and `{lng}`. Null leaves it out. */
  mapLink?: string | null;
  /** How many calls the trunk carries at once. */
  callLines?: number;
  /** The pretend town's, unless given. */
  lookUps?: LookUps;
  log?: Log;
}

/** Only ever printed in pretend texts. Nothing requests it. */
const USUAL_MAP_LINK = 'https://www.openstreetmap.org/?mlat={lat}&mlon={lng}';

export interface StandIn {
  url: string;
  port: number;
  watchHost: string;
  watchPort: number;
  backend: Backend;
  close(): Promise<void>;
}

/** Starts the real backend with pretend outsiders around it. */
export async function startStandIn({
  databaseUrl = ':memory:',
  host = '127.0.0.1',
  port = 0,
  watchPort = 0,
  previewDir,
  mapLink = USUAL_MAP_LINK,
  callLines,
  lookUps = townLookUps,
  log = createLog('warn'),
}: StandInOptions = {}): Promise<StandIn> {
  const onError = (err: unknown) => log.error({ err }, 'The stand-in failed');
  const clock = new SkippingClock(onError);
  const faults = new Faults(clock);
  const outbox = new Outbox(clock, faults);
  // Filled in below, since the routes need the backend that they are mounted on.
  const routes = Router();

  const backend = await startBackend({
    mode: 'demo',
    databaseUrl,
    host,
    port,
    watchPort,
    clock,
    channels: outbox.channels,
    lookUps,
    mapLink,
    callLines,
    log,
    prepare: async storedValues => {
      clock.offsetMs = (await new SavedState(storedValues).read('clock-offset')) ?? 0;
    },
    mount: app => void app.use(routes),
  });

  const ownHost = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  const url = `http://${isIPv6(ownHost) ? `[${ownHost}]` : ownHost}:${backend.port}`;
  const savedState = new SavedState(backend.storedValues);
  const server = { host: ownHost, port: backend.watchPort };
  const watches = new PretendWatches(server, clock, savedState, onError);
  const timekeeper = new Timekeeper(clock, backend, watches, savedState);
  const standIn: StandInParts = {
    url,
    backend,
    clock,
    timekeeper,
    faults,
    outbox,
    watches,
    savedState,
    onError,
  };

  routes.use('/stand-in', controls(standIn, previewDir !== undefined));
  routes.use('/api', apiFaults(standIn));
  if (previewDir) routes.use(previewFiles(previewDir));
  else routes.get('/', (_request, response) => response.redirect('/stand-in'));
  await watches.restore();

  return {
    url,
    port: backend.port,
    watchHost: ownHost,
    watchPort: backend.watchPort,
    backend,
    async close() {
      await watches.stop();
      await backend.close();
      clock.stop();
    },
  };
}
