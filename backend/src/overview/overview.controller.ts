import type { Watch } from '@family-sos/contract';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.js';
import { Finder } from '../watches/finder.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { WatchViews } from './watch-views.js';

@Controller('watches')
@Allow('member')
export class OverviewController {
  constructor(
    private readonly views: WatchViews,
    private readonly finder: Finder,
  ) {}

  @Get()
  @Allow('signed-in')
  list(@CurrentSession() { userId }: Session): Promise<Watch[]> {
    return this.views.list(userId);
  }

  @Get(':watchId')
  read(@CurrentCaller() { userId, watchId }: Caller): Promise<Watch> {
    return this.views.read(userId, watchId);
  }

  @Post(':watchId/find')
  @HttpCode(204)
  find(@CurrentCaller() caller: Caller): Promise<void> {
    return this.finder.ring(caller);
  }

  @Post(':watchId/call')
  @HttpCode(200)
  async numberToCall(@CurrentCaller() caller: Caller): Promise<Pick<Watch, 'phoneNumber'>> {
    return { phoneNumber: (await this.read(caller)).phoneNumber };
  }
}
