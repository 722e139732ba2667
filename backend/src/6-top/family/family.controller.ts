import type { Invite, Member, UnusedInvite, Watch } from '@family-sos/contract';
import { Body, Controller, Param } from '@nestjs/common';
import { Network } from '../../1-base/http/network.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { RateLimits } from '../../3-people/sign-in/rate-limits.service.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchViews } from '../watches/watch-views.service.js';
import { RedeemDto, RoleDto } from './dto/family.dto.js';
import { Invites } from './invites.service.js';
import { Members } from './members.service.js';

@Controller()
export class FamilyController {
  constructor(
    private readonly members: Members,
    private readonly invites: Invites,
    private readonly views: WatchViews,
    private readonly limits: RateLimits,
  ) {}

  @Route('GET watches/:watchId/members')
  list(@CurrentCaller() { watchId }: Caller): Promise<Member[]> {
    return this.members.list(watchId);
  }

  @Route('PATCH watches/:watchId/members/:userId')
  changeRole(
    @CurrentCaller() caller: Caller,
    @Param('userId') userId: string,
    @Body() { role }: RoleDto,
  ): Promise<Member> {
    return this.members.changeRole(caller, userId, role);
  }

  @Route('DELETE watches/:watchId/members/:userId')
  remove(@CurrentCaller() caller: Caller, @Param('userId') userId: string): Promise<void> {
    return this.members.remove(caller, userId);
  }

  @Route('POST watches/:watchId/invites')
  async invite(@CurrentCaller() caller: Caller): Promise<Invite> {
    await this.limits.spend({ 'invites-by-user': caller.userId });
    return this.invites.create(caller);
  }

  @Route('GET watches/:watchId/invites')
  listInvites(@CurrentCaller() { watchId }: Caller): Promise<UnusedInvite[]> {
    return this.invites.listUnused(watchId);
  }

  @Route('DELETE watches/:watchId/invites/:inviteId')
  cancelInvite(@CurrentCaller() caller: Caller, @Param('inviteId') id: string): Promise<void> {
    return this.invites.cancel(caller, id);
  }

  @Route('POST invites/redeem')
  async redeem(
    @CurrentSession() { userId }: Session,
    @Body() { code }: RedeemDto,
    @Network() network: string,
  ): Promise<Watch> {
    const watchId = await this.limits.limitFailures(
      { 'redemptions-by-user': userId, 'redemptions-from-network': network },
      () => this.invites.redeem(userId, code),
    );
    return this.views.read(userId, watchId);
  }
}
