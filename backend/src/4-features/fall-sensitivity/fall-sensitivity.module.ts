import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { FallNotices } from './fall-notices.service.js';
import { FallSensitivityController } from './fall-sensitivity.controller.js';
import { FallSettings } from './fall-settings.service.js';
import { FallTestsService } from './fall-tests.service.js';
import { FallSyncRunners } from './sync-runners.service.js';

@Module({
  imports: [NotificationsModule, WatchRecordsModule],
  controllers: [FallSensitivityController],
  providers: [FallSyncRunners, FallNotices, FallSettings, FallTestsService],
  exports: [FallSyncRunners, FallSettings, FallTestsService],
})
export class FallSensitivityModule {}
