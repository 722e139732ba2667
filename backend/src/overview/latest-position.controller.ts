import type { LatestPosition } from '@family-sos/contract';
import { Controller, Get } from '@nestjs/common';
import { AlertPositions } from '../alerts/alert-positions.service.js';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Allow } from '../http/access.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { readWatch } from '../watches/watches.js';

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
