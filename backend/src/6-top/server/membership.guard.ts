import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { Database } from '../../1-base/database/database.js';
import { accessOf } from '../../1-base/http/route.decorator.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { sessionOf } from '../../3-people/sign-in/session.guard.js';
import { notAMember, requireRole, type Caller } from '../../3-people/watch-records/membership.js';

interface FamilyRequest {
  /** Every route parameter is an id. */
  params: Record<string, string | undefined>;
  caller: Caller;
}

@Injectable()
export class MembershipGuard implements CanActivate {
  constructor(private readonly database: Database) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const needs = accessOf(context);
    if (!needs) throw new Refusal('not_allowed', 'Nobody is allowed to do that.');
    if (needs === 'public' || needs === 'signed-in') return true;
    const request = context.switchToHttp().getRequest<FamilyRequest>();
    if (!Object.values(request.params).every(id => isUUID(id))) throw notAMember();
    const watchId = request.params.watchId ?? (await this.watchOfAlert(request.params.alertId));
    if (!watchId) throw notAMember();
    const { userId, sessionId } = sessionOf(context);
    request.caller = { watchId, userId, needs, sessionId };
    await requireRole(this.database.sql, request.caller);
    return true;
  }

  private async watchOfAlert(alertId = ''): Promise<string | undefined> {
    const query = this.database.sql
      .selectFrom('alerts')
      .select('watchId')
      .where('id', '=', alertId);
    return (await query.executeTakeFirst())?.watchId;
  }
}
