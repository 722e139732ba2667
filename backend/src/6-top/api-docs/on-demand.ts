import type { RequestHandler } from 'express';

const PATH = '/api-docs';

/** Swagger is slow to load and rarely wanted, so the server starts without it. */
export function apiDocsOnDemand(): RequestHandler {
  let pages: Promise<RequestHandler> | undefined;
  return async (request, response, next) => {
    if (!request.path.startsWith(PATH)) return next();
    pages ??= import('./swagger-pages.js').then(({ swaggerPages }) => swaggerPages(PATH));
    (await pages)(request, response, next);
  };
}
