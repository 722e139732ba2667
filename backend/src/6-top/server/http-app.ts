import { SERVER_TIME_HEADER } from '@family-sos/contract';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Database } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import { inputPipe } from '../../1-base/http/input.js';
import { RefusalFilter } from '../../1-base/http/refusal.filter.js';
import type { Log } from '../../1-base/log/log.js';
import { apiDocsOnDemand } from '../api-docs/on-demand.js';
import { RootModule, type Dependencies } from './root.module.js';

const BODY_LIMIT = '16kb';

export interface HttpOptions extends Dependencies {
  /** Adds routes of the caller's own, ahead of the API's. */
  mount?: (server: Express) => void;
  /** Whether the X-Forwarded-For of a peer at this address is believed. None is, unless given. */
  trustsProxy?: (address: string) => boolean;
}

/** Nest catches what a timed task throws, such as the deletion of old positions, and only logs it. */
const errorsTo = (log: Log): LoggerService => ({
  log() {},
  warn() {},
  error(err: unknown) {
    if (err instanceof Error) log.error({ err }, 'Work in the background failed');
  },
});

export async function createHttpApp(
  database: Database,
  options: HttpOptions,
): Promise<NestExpressApplication> {
  const server = express().disable('x-powered-by').disable('etag');
  server.set('trust proxy', options.trustsProxy ?? false);
  options.mount?.(server);
  server.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  server.use('/api', (_, response, next) => {
    response.set({
      'cache-control': 'no-store',
      [SERVER_TIME_HEADER]: instant(options.clock.now()),
    });
    next();
  });
  server.use(apiDocsOnDemand());
  server.use(express.json({ limit: BODY_LIMIT }));

  const app = await NestFactory.create<NestExpressApplication>(
    RootModule.register(database, options),
    new ExpressAdapter(server),
    {
      logger: errorsTo(options.log),
      bodyParser: false,
      abortOnError: false,
      forceCloseConnections: true,
    },
  );
  app.setGlobalPrefix('api');
  app.useGlobalPipes(inputPipe());
  app.useGlobalFilters(new RefusalFilter(options.log));
  return app.init();
}
