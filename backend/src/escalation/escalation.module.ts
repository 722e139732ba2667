import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { TextReceiptsModule } from '../channels/text-receipts.module.js';
import { PositionsModule } from '../positions/positions.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { BackupTexts } from './backup-texts.js';
import { Calls } from './calls.js';
import { Escalation } from './escalation.js';
import { Messages } from './messages.js';
import { TextSender } from './text-sender.js';
import { Texts } from './texts.js';

@Module({
  imports: [WatchesModule, PositionsModule, AlertsModule, TextReceiptsModule],
  providers: [BackupTexts, Calls, Escalation, Messages, Texts, TextSender],
})
export class EscalationModule {}
