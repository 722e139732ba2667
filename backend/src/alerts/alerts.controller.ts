import type { Alert, AlertDetail, WatchEvent } from '@family-sos/contract';
import { Body, Controller, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { ReceiptsService } from '../phones/receipts.service.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.js';
import { CurrentCaller } from '../watches/membership.guard.js';
import type { Caller } from '../watches/membership.js';
import { AlertViews } from './alert-views.js';
import { AlertPageDto, FallOutcomeDto, ReceiptDto, ResolveDto } from './dto/alert.dto.js';
import { FallOutcomes } from './fall-outcomes.service.js';
import { RecentEvents } from './recent-events.js';
import { Responses } from './responses.js';

@Controller()
@Allow('member')
export class AlertsController {
  constructor(
    private readonly views: AlertViews,
    private readonly fallOutcomes: FallOutcomes,
    private readonly events: RecentEvents,
    private readonly responses: Responses,
    private readonly receipts: ReceiptsService,
  ) {}

  @Get('watches/:watchId/alerts')
  list(@CurrentCaller() { watchId }: Caller, @Query() { before }: AlertPageDto): Promise<Alert[]> {
    return this.views.page(watchId, before);
  }

  @Get('watches/:watchId/events')
  listEvents(@CurrentCaller() { watchId }: Caller): Promise<WatchEvent[]> {
    return this.events.of(watchId);
  }

  @Get('alerts/:alertId')
  read(@CurrentCaller() caller: Caller, @Param('alertId') id: string): Promise<AlertDetail> {
    return this.views.detail(caller, id);
  }

  @Post('alerts/:alertId/claim')
  @HttpCode(200)
  async claim(@CurrentCaller() caller: Caller, @Param('alertId') id: string): Promise<AlertDetail> {
    await this.responses.claim(caller, id);
    return this.views.detail(caller, id);
  }

  @Post('alerts/:alertId/release')
  @HttpCode(200)
  async release(
    @CurrentCaller() caller: Caller,
    @Param('alertId') id: string,
  ): Promise<AlertDetail> {
    await this.responses.release(caller, id);
    return this.views.detail(caller, id);
  }

  @Post('alerts/:alertId/resolve')
  @HttpCode(200)
  async resolve(
    @CurrentCaller() caller: Caller,
    @Param('alertId') id: string,
    @Body() request: ResolveDto,
  ): Promise<AlertDetail> {
    await this.responses.resolve(caller, id, request);
    return this.views.detail(caller, id);
  }

  @Put('alerts/:alertId/fall-outcome')
  async markFall(
    @CurrentCaller() caller: Caller,
    @Param('alertId') id: string,
    @Body() { fallOutcome }: FallOutcomeDto,
  ): Promise<AlertDetail> {
    await this.fallOutcomes.mark(caller, id, fallOutcome);
    return this.views.detail(caller, id);
  }

  @Post('alerts/:alertId/receipt')
  @HttpCode(204)
  confirmReceipt(
    @CurrentSession() { sessionId }: Session,
    @Param('alertId') alertId: string,
    @Body() { pushId }: ReceiptDto,
  ): Promise<void> {
    return pushId
      ? this.receipts.confirmPush({ id: pushId, sessionId, alertId })
      : this.receipts.confirmAll({ sessionId, alertId });
  }
}
