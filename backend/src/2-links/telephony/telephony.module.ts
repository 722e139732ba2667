import { Module } from '@nestjs/common';
import { TextReceiptsModule } from '../channels/text-receipts.module.js';
import { CallPlacer } from './call-placer.service.js';
import { PhoneLines } from './phone-lines.service.js';
import { TextSender } from './text-sender.service.js';

@Module({
  imports: [TextReceiptsModule],
  providers: [CallPlacer, PhoneLines, TextSender],
  exports: [CallPlacer, TextSender],
})
export class TelephonyModule {}
