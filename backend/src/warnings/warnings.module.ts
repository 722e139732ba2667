import { Module } from '@nestjs/common';
import { PhonesModule } from '../phones/phones.module.js';
import { TelephonyModule } from '../telephony/telephony.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { WarningMessages } from './warning-messages.service.js';
import { Warnings } from './warnings.service.js';

@Module({
  imports: [PhonesModule, TelephonyModule, WatchesModule],
  providers: [WarningMessages, Warnings],
})
export class WarningsModule {}
