import type { Watch } from '@family-sos/contract';
import { Body, Controller } from '@nestjs/common';
import { Network } from '../../1-base/http/network.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { RateLimits, type Subjects } from '../../3-people/sign-in/rate-limits.service.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { LabelDto, PairingDto, WatchChangeDto } from './dto/pairing.dto.js';
import { Pairing } from './pairing.service.js';
import { Unpairing } from './unpairing.service.js';
import { WatchDetails } from './watch-details.service.js';
import { WatchViews } from './watch-views.service.js';

const pairingLimits = (userId: string, network: string): Subjects => ({
  'pairings-by-user': userId,
  'pairings-from-network': network,
});

@Controller()
export class PairingController {
  constructor(
    private readonly pairing: Pairing,
    private readonly details: WatchDetails,
    private readonly unpairing: Unpairing,
    private readonly views: WatchViews,
    private readonly limits: RateLimits,
  ) {}

  @Route('POST watches')
  async pair(
    @CurrentSession() { userId }: Session,
    @Body() request: PairingDto,
    @Network() network: string,
  ): Promise<Watch> {
    const watchId = await this.limits.limitFailures(pairingLimits(userId, network), () =>
      this.pairing.pair(userId, request),
    );
    return this.views.read(userId, watchId);
  }

  @Route('POST watches/label-check')
  checkLabel(
    @CurrentSession() { userId }: Session,
    @Body() label: LabelDto,
    @Network() network: string,
  ): Promise<void> {
    return this.limits.limitFailures(pairingLimits(userId, network), () =>
      this.pairing.check(userId, label),
    );
  }

  @Route('PATCH watches/:watchId')
  async change(@CurrentCaller() caller: Caller, @Body() change: WatchChangeDto): Promise<Watch> {
    await this.details.change(caller, change);
    return this.views.read(caller.userId, caller.watchId);
  }

  @Route('DELETE watches/:watchId')
  unpair(@CurrentCaller() caller: Caller): Promise<void> {
    return this.unpairing.unpair(caller);
  }
}
