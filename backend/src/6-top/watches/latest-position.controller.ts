import type { LatestPosition } from '@family-sos/contract';
import { Controller, Get } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Allow } from '../../1-base/http/access.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { readWatch } from '../../3-people/watch-records/watch-records.service.js';
import { AlertPositions } from '../../5-alerting/alerts/alert-positions.service.js';

@Controller('watches/:watchId/positions/latest')
@Allow('member')
export class LatestPositionController {
  constructor(
    private readonly database: Database,
    private readonly positions: AlertPositions,
    private readonly clock: Clock,
  ) {}

  @Get()
  async latest(@CurrentCaller() { watchId }: Caller): Promise<LatestPosition> {
    const { sql } = this.database;
    const watch = await readWatch(sql, watchId);
    return { position: await this.positions.latest(sql, watch, this.clock.now()) };
  }
}
