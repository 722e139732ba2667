import { Controller, Get, Param, Query } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { HANDED_OVER, type TextState } from './text-progress.js';
import { TextReceipts } from './text-receipts.js';

const UNDELIVERABLE: TextState = { status: 'failed', note: 'undeliverable' };

/** Kannel's statuses. 4, waiting at the carrier, is left out. */
const STATES = new Map<string, TextState>([
  ['8', HANDED_OVER.sent],
  ['1', { status: 'sent', note: 'delivered' }],
  ['2', UNDELIVERABLE],
  ['16', UNDELIVERABLE], // The carrier refused it.
  ['34', UNDELIVERABLE], // It expired.
]);

@Controller('text-receipts')
export class TextReceiptsController {
  constructor(private readonly receipts: TextReceipts) {}

  /** Kannel can only GET. The id is the credential. */
  @Get(':id')
  @Allow('public')
  async receive(@Param('id') id: string, @Query('status') status: string): Promise<void> {
    const isOurs = await this.receipts.receive(id, STATES.get(status));
    if (!isOurs) throw new Refusal('not_found', 'No text has that id.');
  }
}
