import {
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import passport from 'passport';
import { Strategy } from 'passport-http-bearer';
import { accessOf } from '../../1-base/http/route.decorator.js';
import { Sessions, signedOut, type Session } from './sessions.service.js';

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(private readonly sessions: Sessions) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (accessOf(context) === 'public') return true;
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    // Passport would also take a token from the URL, which proxies log.
    const session = request.headers.authorization && (await this.find(request, http.getResponse()));
    if (!session) throw signedOut();
    request.user = session;
    return true;
  }

  private find(request: Request, response: Response): Promise<Session | false> {
    // One for each request: passport hangs that request's callbacks on the strategy it is given.
    const strategy = new Strategy((token, done) => {
      this.sessions.find(token).then(session => done(null, session ?? false), done);
    });
    return new Promise((resolve, reject) => {
      const check = passport.authenticate(strategy, (error: unknown, found: Session | false) =>
        error ? reject(error) : resolve(found),
      ) as RequestHandler;
      check(request, response, reject);
    });
  }
}

export const sessionOf = (context: ExecutionContext): Session =>
  context.switchToHttp().getRequest<{ user: Session }>().user;

export const CurrentSession = createParamDecorator((_, context) => sessionOf(context));
