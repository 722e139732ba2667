import type { Watch } from '@family-sos/contract';
import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { WatchViews } from '../overview/watch-views.js';
import { RateLimits } from '../sign-in/rate-limits.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.js';
import { PairingDto } from './dto/pairing.dto.js';
import { Pairing } from './pairing.js';

@Controller('watches')
export class PairingController {
  constructor(
    private readonly pairing: Pairing,
    private readonly views: WatchViews,
    private readonly limits: RateLimits,
  ) {}

  @Post()
  @Allow('signed-in')
  async pair(
    @CurrentSession() { userId }: Session,
    @Body() request: PairingDto,
    @Ip() address: string,
  ): Promise<Watch> {
    const watchId = await this.limits.limitFailures(
      { 'pairings-by-user': userId, 'pairings-from-address': address },
      () => this.pairing.pair(userId, request),
    );
    return this.views.read(userId, watchId);
  }
}
