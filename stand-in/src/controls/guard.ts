import type { Request, RequestHandler } from 'express';
import { isLoopback, Refusal } from '@family-sos/backend';

function isLocal({ socket, headers }: Request): boolean {
  const { host = '', origin } = headers;
  const [, ipv6, name] = /^(?:\[([\d:a-f]+)\]|([\w.]+))(?::\d+)?$/.exec(host.toLowerCase()) ?? [];
  return (
    isLoopback(socket.remoteAddress ?? '') &&
    isLoopback(ipv6 ?? name ?? '') &&
    (origin === undefined || origin === `http://${host}`)
  );
}

/** The outbox holds sign-in codes, so neither another machine nor another site may get in. */
export const guard: RequestHandler = (request, response, next) => {
  response.set('cache-control', 'no-store');
  if (!isLocal(request)) {
    throw new Refusal('not_allowed', 'The stand-in answers only its own page, on this machine.');
  }
  const reads = request.method === 'GET' || request.method === 'HEAD';
  if (!reads && !/^application\/json\s*(;|$)/i.test(request.get('content-type') ?? '')) {
    throw new Refusal('invalid_input', 'Send JSON, with "Content-Type: application/json".');
  }
  next();
};
