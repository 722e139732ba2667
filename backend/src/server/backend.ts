import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Responses } from '../alerts/responses.js';
import { ChannelHealth } from '../channels/channel-health.service.js';
import { Database, type DatabaseOptions } from '../database/database.js';
import type { Notes } from '../database/notes.js';
import { JobRunner } from '../jobs/job-runner.js';
import { ChangeHints } from '../phones/change-hints.js';
import { LiveGateway } from '../phones/live-gateway.js';
import { LISTEN_BACKLOG, WatchLink } from '../watch-link/watch-link.js';
import { Registry } from '../watches/registry.js';
import { createHttpApp, type HttpOptions } from './http-app.js';
import { setTimeLimits, trackRequests } from './http-server.js';

export interface BackendOptions extends DatabaseOptions, HttpOptions {
  host: string;
  port: number;
  /** As `host`, unless given. */
  watchHost?: string;
  watchPort: number;
  /** Decides by its source address whether a watch may connect. All may, unless given. */
  allowsWatch?: (address: string) => boolean;
  /** Runs once the database is open, before anything reads the clock. */
  prepare?: (notes: Notes) => Promise<void>;
}

export interface Backend {
  url: string;
  port: number;
  watchPort: number;
  database: Database;
  notes: Notes;
  registry: Registry;
  responses: Responses;
  jobs: JobRunner;
  live: ChangeHints;
  channelHealth: ChannelHealth;
  close(): Promise<void>;
}

/** Starts the API, the watch listener and the jobs. If one cannot start, the rest are stopped. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { host, watchHost = host, allowsWatch: allows } = options;
  const database = await Database.open(options, 'server');
  const stops: (() => unknown)[] = [() => database.close()];
  const close = async (): Promise<void> => {
    for (const stop of stops.splice(0).reverse()) await stop();
  };
  try {
    await options.prepare?.(database.notes);
    const app = await createHttpApp(database, options);
    const [jobs, link, gateway] = [app.get(JobRunner), app.get(WatchLink), app.get(LiveGateway)];
    const server = app.getHttpServer();
    setTimeLimits(server);
    stops.push(
      () => app.close(),
      trackRequests(server),
      () => gateway.close(),
      () => jobs.stop(),
      () => link.close(),
    );
    await jobs.start();
    const watchPort = await link.listen({ host: watchHost, port: options.watchPort, allows });
    gateway.attach(server);
    // Phones that are reconnecting go ahead of heartbeats too, since an alarm must reach them.
    server.on('connection', () => link.routine.noteArrival());
    await once(server.listen({ host, port: options.port, backlog: LISTEN_BACKLOG }), 'listening');
    const { port } = server.address() as AddressInfo;
    return {
      url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`,
      port,
      watchPort,
      database,
      notes: database.notes,
      registry: app.get(Registry),
      responses: app.get(Responses),
      jobs,
      channelHealth: app.get(ChannelHealth),
      live: app.get(ChangeHints),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
