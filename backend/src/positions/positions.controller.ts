import type { LatestPosition } from '@family-sos/contract';
import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Allow } from '../http/access.js';
import { jsonList } from '../http/json-list.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { readWatch } from '../watches/watches.js';
import { HistoryDto } from './dto/history.dto.js';
import { History } from './history.js';
import { Positions } from './positions.js';

@Controller('watches/:watchId/positions')
@Allow('member')
export class PositionsController {
  constructor(
    private readonly database: Database,
    private readonly positions: Positions,
    private readonly history: History,
    private readonly clock: Clock,
  ) {}

  @Get()
  ofDay(
    @CurrentCaller() { watchId }: Caller,
    @Query() { day, changedSince }: HistoryDto,
  ): Promise<StreamableFile> {
    return jsonList(this.history.ofDay(watchId, day, changedSince ? Date.parse(changedSince) : 0));
  }

  @Get('latest')
  async latest(@CurrentCaller() { watchId }: Caller): Promise<LatestPosition> {
    const { sql } = this.database;
    const watch = await readWatch(sql, watchId);
    return { position: await this.positions.latest(sql, watch, this.clock.now()) };
  }
}
