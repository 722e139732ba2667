import type { LatestPosition } from '@family-sos/contract';
import { Controller } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { readWatch } from '../../3-people/watch-records/watch-records.service.js';
import { AlertPositions } from '../../5-alerting/alerts/alert-positions.service.js';

@Controller()
export class LatestPositionController {
  constructor(
    private readonly database: Database,
    private readonly positions: AlertPositions,
    private readonly clock: Clock,
  ) {}

  @Route('GET watches/:watchId/positions/latest')
  async latest(@CurrentCaller() { watchId }: Caller): Promise<LatestPosition> {
    const { sql } = this.database;
    const watch = await readWatch(sql, watchId);
    return { position: await this.positions.latest(sql, watch, this.clock.now()) };
  }
}
