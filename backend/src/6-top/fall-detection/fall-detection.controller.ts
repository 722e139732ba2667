import type { FallSensitivity } from '@family-sos/contract';
import { Body, Controller } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { FallSettings } from '../../4-features/fall-sensitivity/fall-settings.service.js';
import { FallTests } from '../../4-features/fall-sensitivity/fall-tests.service.js';
import { hasEmergency } from '../../5-alerting/alerts/alert-rows.js';
import { FallLevelDto } from './dto/fall-level.dto.js';
import { viewSensitivity } from './view.js';

@Controller()
export class FallDetectionController {
  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
    private readonly settings: FallSettings,
    private readonly tests: FallTests,
    private readonly clock: Clock,
  ) {}

  @Route('GET watches/:watchId/fall-sensitivity')
  read(@CurrentCaller() { watchId }: Caller): Promise<FallSensitivity> {
    return viewSensitivity(this.database.sql, watchId, this.clock.now());
  }

  @Route('PUT watches/:watchId/fall-sensitivity')
  choose(
    @CurrentCaller() caller: Caller,
    @Body() { level }: FallLevelDto,
  ): Promise<FallSensitivity> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      await this.settings.choose(tx, watch, level, caller.userId);
      return viewSensitivity(tx.sql, watch.id, tx.now);
    });
  }

  @Route('POST watches/:watchId/fall-sensitivity/test')
  startTest(@CurrentCaller() caller: Caller): Promise<FallSensitivity> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      await this.tests.start(tx, watch, caller.userId, await hasEmergency(tx.sql, watch.id));
      return viewSensitivity(tx.sql, watch.id, tx.now);
    });
  }

  @Route('DELETE watches/:watchId/fall-sensitivity/test')
  stopTest(@CurrentCaller() caller: Caller): Promise<FallSensitivity> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      await this.tests.abandon(tx, watch);
      return viewSensitivity(tx.sql, watch.id, tx.now);
    });
  }
}
