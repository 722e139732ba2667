import type { Alert, AlertDetail, WatchEvent } from '@family-sos/contract';
import { Body, Controller, Param, Query } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { PushReceipts } from '../../3-people/notifications/push-receipts.service.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { AlertActions } from './alert-actions.service.js';
import { AlertViews } from './alert-views.service.js';
import { AlertPageDto, FallOutcomeDto, ReceiptDto, ResolveDto } from './dto/alert.dto.js';
import { FallOutcomes } from './fall-outcomes.service.js';
import { RecentEvents } from './recent-events.service.js';

@Controller()
export class AlertsController {
  constructor(
    private readonly views: AlertViews,
    private readonly fallOutcomes: FallOutcomes,
    private readonly events: RecentEvents,
    private readonly alertActions: AlertActions,
    private readonly receipts: PushReceipts,
  ) {}

  @Route('GET watches/:watchId/alerts')
  list(@CurrentCaller() { watchId }: Caller, @Query() { before }: AlertPageDto): Promise<Alert[]> {
    return this.views.page(watchId, before);
  }

  @Route('GET watches/:watchId/events')
  listEvents(@CurrentCaller() { watchId }: Caller): Promise<WatchEvent[]> {
    return this.events.of(watchId);
  }

  @Route('GET alerts/:alertId')
  read(@CurrentCaller() caller: Caller, @Param('alertId') id: string): Promise<AlertDetail> {
    return this.views.detail(caller, id);
  }

  @Route('POST alerts/:alertId/claim')
  async claim(@CurrentCaller() caller: Caller, @Param('alertId') id: string): Promise<AlertDetail> {
    await this.alertActions.claim(caller, id);
    return this.views.detail(caller, id);
  }

  @Route('POST alerts/:alertId/release')
  async release(
    @CurrentCaller() caller: Caller,
    @Param('alertId') id: string,
  ): Promise<AlertDetail> {
    await this.alertActions.release(caller, id);
    return this.views.detail(caller, id);
  }

  @Route('POST alerts/:alertId/resolve')
  async resolve(
    @CurrentCaller() caller: Caller,
    @Param('alertId') id: string,
    @Body() request: ResolveDto,
  ): Promise<AlertDetail> {
    await this.alertActions.resolve(caller, id, request);
    return this.views.detail(caller, id);
  }

  @Route('PUT alerts/:alertId/fall-outcome')
  async markFall(
    @CurrentCaller() caller: Caller,
    @Param('alertId') id: string,
    @Body() { fallOutcome }: FallOutcomeDto,
  ): Promise<AlertDetail> {
    await this.fallOutcomes.mark(caller, id, fallOutcome);
    return this.views.detail(caller, id);
  }

  @Route('POST alerts/:alertId/receipt')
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
