import type { Watch } from '@family-sos/contract';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { Finder } from '../../3-people/watch-records/finder.service.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchViews } from './watch-views.service.js';

@Controller('watches')
@Allow('member')
export class WatchesController {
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
