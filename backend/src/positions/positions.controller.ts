import type { PositionRequest } from '@family-sos/contract';
import { Controller, Get, HttpCode, Post, Query, type StreamableFile } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { jsonList } from '../http/json-list.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { HistoryDto } from './dto/history.dto.js';
import { History } from './history.js';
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
