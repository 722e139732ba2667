import { Module } from '@nestjs/common';
import { TextReceiptsController } from './text-receipts.controller.js';
import { TextReceipts } from './text-receipts.service.js';

@Module({
  controllers: [TextReceiptsController],
  providers: [TextReceipts],
  exports: [TextReceipts],
})
export class TextReceiptsModule {}
