import { Module } from '@nestjs/common';
import { TelephonyModule } from '../../2-links/telephony/telephony.module.js';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { WarningMessages } from './warning-messages.service.js';
import { Warnings } from './warnings.service.js';

@Module({
  imports: [NotificationsModule, TelephonyModule, WatchRecordsModule],
  providers: [WarningMessages, Warnings],
})
export class WarningsModule {}
