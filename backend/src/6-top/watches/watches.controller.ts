import type { Watch } from '@family-sos/contract';
import { Controller } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import { FindMyWatch } from '../../3-people/watch-records/find-my-watch.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchViews } from './watch-views.service.js';

@Controller()
export class WatchesController {
  constructor(
    private readonly views: WatchViews,
    private readonly findMyWatch: FindMyWatch,
  ) {}

  @Route('GET watches')
  list(@CurrentSession() { userId }: Session): Promise<Watch[]> {
    return this.views.list(userId);
  }

  @Route('GET watches/:watchId')
  read(@CurrentCaller() { userId, watchId }: Caller): Promise<Watch> {
    return this.views.read(userId, watchId);
  }

  @Route('POST watches/:watchId/find')
  find(@CurrentCaller() caller: Caller): Promise<void> {
    return this.findMyWatch.ring(caller);
  }

  @Route('POST watches/:watchId/call')
  async numberToCall(@CurrentCaller() caller: Caller): Promise<Pick<Watch, 'phoneNumber'>> {
    return { phoneNumber: (await this.read(caller)).phoneNumber };
  }
}
