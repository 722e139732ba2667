import type { PositionRequest } from '@family-sos/contract';
import { Controller, Get, HttpCode, Post, Query, type StreamableFile } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { jsonList } from '../../1-base/http/json-list.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { HistoryDto } from './dto/history.dto.js';
import { History } from './history.service.js';
import { PositionRequests } from './position-requests.service.js';

@Controller('watches/:watchId')
@Allow('member')
export class PositionsController {
  constructor(
    private readonly history: History,
    private readonly requests: PositionRequests,
  ) {}

  @Get('positions')
  ofDay(
    @CurrentCaller() { watchId }: Caller,
    @Query() { day, changedSince }: HistoryDto,
  ): Promise<StreamableFile> {
    return jsonList(this.history.ofDay(watchId, day, changedSince ? Date.parse(changedSince) : 0));
  }

  @Post('locate')
  @HttpCode(200)
  locate(@CurrentCaller() caller: Caller): Promise<PositionRequest> {
    return this.requests.askForMember(caller);
  }
}
