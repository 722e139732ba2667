import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { FallNotices } from './fall-notices.service.js';
import { FallSettings } from './fall-settings.service.js';
import { FallTests } from './fall-tests.service.js';
import { FallSyncRunners } from './sync-runners.service.js';

@Module({
  imports: [NotificationsModule, WatchRecordsModule],
  providers: [FallSyncRunners, FallNotices, FallSettings, FallTests],
  exports: [FallSyncRunners, FallSettings, FallTests],
})
export class FallSensitivityModule {}
