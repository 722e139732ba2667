import type { Watch } from '@family-sos/contract';
import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { Network } from '../../1-base/http/network.js';
import { RateLimits, type Subjects } from '../../3-people/sign-in/rate-limits.service.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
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

@Controller('watches')
export class PairingController {
  constructor(
    private readonly pairing: Pairing,
    private readonly details: WatchDetails,
    private readonly unpairing: Unpairing,
    private readonly views: WatchViews,
    private readonly limits: RateLimits,
  ) {}

  @Post()
  @Allow('signed-in')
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

  @Post('label-check')
  @Allow('signed-in')
  @HttpCode(204)
  checkLabel(
    @CurrentSession() { userId }: Session,
    @Body() label: LabelDto,
    @Network() network: string,
  ): Promise<void> {
    return this.limits.limitFailures(pairingLimits(userId, network), () =>
      this.pairing.check(userId, label),
    );
  }

  @Patch(':watchId')
  @Allow('owner')
  async change(@CurrentCaller() caller: Caller, @Body() change: WatchChangeDto): Promise<Watch> {
    await this.details.change(caller, change);
    return this.views.read(caller.userId, caller.watchId);
  }

  @Delete(':watchId')
  @Allow('owner')
  @HttpCode(204)
  unpair(@CurrentCaller() caller: Caller): Promise<void> {
    return this.unpairing.unpair(caller);
  }
}
