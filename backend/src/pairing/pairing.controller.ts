import type { Watch } from '@family-sos/contract';
import { Body, Controller, Delete, HttpCode, Patch, Post } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { Network } from '../http/network.js';
import { WatchViews } from '../overview/watch-views.js';
import { RateLimits, type Subjects } from '../sign-in/rate-limits.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { LabelDto, PairingDto, WatchChangeDto } from './dto/pairing.dto.js';
import { Pairing } from './pairing.js';
import { Unpairing } from './unpairing.js';
import { WatchDetails } from './watch-details.js';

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
