import type { Position, PositionRequest } from '@family-sos/contract';
import { Controller, Query } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { HistoryDto } from './dto/history.dto.js';
import { History } from './history.service.js';
import { PositionRequests } from './position-requests.service.js';

@Controller()
export class PositionsController {
  constructor(
    private readonly history: History,
    private readonly requests: PositionRequests,
  ) {}

  @Route('GET watches/:watchId/positions')
  ofDay(
    @CurrentCaller() { watchId }: Caller,
    @Query() { day, changedSince }: HistoryDto,
  ): Promise<Position[]> {
    return this.history.ofDay(watchId, day, changedSince ? Date.parse(changedSince) : 0);
  }

  @Route('POST watches/:watchId/locate')
  locate(@CurrentCaller() caller: Caller): Promise<PositionRequest> {
    return this.requests.askForMember(caller);
  }
}
