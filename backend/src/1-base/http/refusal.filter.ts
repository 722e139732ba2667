import { finished } from 'node:stream';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import type { Log } from '../log/log.js';
import { Refusal } from './refusal.js';

/** The status that Nest, the router or the body parser gave its own error. */
function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

/** Closing on a client that is still sending would reset the connection, and lose the answer. */
function answerEarly(response: Response, json: string): void {
  response.type('json').set('content-length', String(Buffer.byteLength(json)));
  response.write(json);
  finished(response.req.resume(), () => response.end());
}

/** Gives every failure the API's one shape. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const refusal = error instanceof Refusal ? error : this.explain(error);
    const response = host.switchToHttp().getResponse<Response>().status(refusal.status);
    if (response.req.complete) response.json(refusal.body);
    else answerEarly(response, JSON.stringify(refusal.body));
  }

  private explain(err: unknown): Refusal {
    const status = statusOf(err);
    if (status === 404) return new Refusal('not_found', 'There is nothing at this address.');
    if (status === 413) return new Refusal('too_large', 'That is too large to send.');
    if (status < 500) return new Refusal('invalid_input', 'The request could not be read.');
    this.log.error({ err }, 'A request failed');
    return new Refusal('server_error', 'Something went wrong on the server. Try again.');
  }
}
