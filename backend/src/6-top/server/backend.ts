import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Database, type DatabaseOptions } from '../../1-base/database/database.js';
import type { StoredValues } from '../../1-base/database/stored-values.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { ChannelHealth } from '../../2-links/channels/channel-health.service.js';
import { LISTEN_BACKLOG, WatchLink } from '../../2-links/watch-link/watch-link.service.js';
import { ChangeHints } from '../../3-people/notifications/change-hints.service.js';
import { LiveGateway } from '../../3-people/notifications/live.gateway.js';
import { Registry } from '../../3-people/watch-records/registry.service.js';
import { AlertActions } from '../../5-alerting/alerts/alert-actions.service.js';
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
  prepare?: (storedValues: StoredValues) => Promise<void>;
}

export interface Backend {
  url: string;
  port: number;
  watchPort: number;
  database: Database;
  storedValues: StoredValues;
  registry: Registry;
  alertActions: AlertActions;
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
    await options.prepare?.(database.storedValues);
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
    jobs.checkHandlers();
    database.signals.checkHandlers();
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
      storedValues: database.storedValues,
      registry: app.get(Registry),
      alertActions: app.get(AlertActions),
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
