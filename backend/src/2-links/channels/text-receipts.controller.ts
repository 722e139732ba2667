import type { TextReceiptQuery } from '@family-sos/contract';
import { Controller, Param, Query } from '@nestjs/common';
import { Refusal } from '../../1-base/http/refusal.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { ChannelHealth } from './channel-health.service.js';
import { KANNEL_RECEIPTS } from './kannel.js';
import { HANDED_OVER } from './text-progress.js';
import { TextReceipts } from './text-receipts.service.js';

@Controller()
export class TextReceiptsController {
  constructor(
    private readonly receipts: TextReceipts,
    private readonly health: ChannelHealth,
  ) {}

  /** Kannel can only GET. The id is the credential. */
  @Route('GET text-receipts/:id')
  async receive(
    @Param('id') id: string,
    @Query() { status = '' }: TextReceiptQuery,
  ): Promise<void> {
    const state = KANNEL_RECEIPTS.get(status);
    const isOurs = await this.receipts.receive(id, state);
    if (!isOurs) throw new Refusal('not_found', 'No text has that id.');
    // This is how a link that was down shows that it is back.
    if (state === HANDED_OVER.sent) this.health.monitors.sms.worked();
  }
}
