import { Module } from '@nestjs/common';
import { WatchLinkModule } from '../../2-links/watch-link/watch-link.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { FallSensitivityModule } from '../../4-features/fall-sensitivity/fall-sensitivity.module.js';
import { PhoneBookModule } from '../../4-features/phone-book/phone-book.module.js';
import { PositionsModule } from '../../4-features/positions/positions.module.js';
import { AlertsModule } from '../../5-alerting/alerts/alerts.module.js';
import { WatchHealthModule } from '../../5-alerting/watch-health/watch-health.module.js';
import { ReportRecorder } from './report-recorder.service.js';
import { ReportRouter } from './report-router.service.js';
import { SettingsRouter } from './settings-router.service.js';

@Module({
  imports: [
    AlertsModule,
    FallSensitivityModule,
    PhoneBookModule,
    PositionsModule,
    WatchRecordsModule,
    WatchHealthModule,
    WatchLinkModule,
  ],
  providers: [ReportRecorder, ReportRouter, SettingsRouter],
})
export class ReportsModule {}
