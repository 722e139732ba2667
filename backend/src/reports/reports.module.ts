import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { FallSensitivityModule } from '../fall-sensitivity/fall-sensitivity.module.js';
import { PhoneBookModule } from '../phone-book/phone-book.module.js';
import { PositionsModule } from '../positions/positions.module.js';
import { WatchHealthModule } from '../watch-health/watch-health.module.js';
import { WatchLinkModule } from '../watch-link/watch-link.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { ReportRecorder } from './report-recorder.service.js';
import { ReportRouter } from './report-router.js';
import { SettingsRouter } from './settings-router.service.js';

@Module({
  imports: [
    AlertsModule,
    FallSensitivityModule,
    PhoneBookModule,
    PositionsModule,
    WatchesModule,
    WatchHealthModule,
    WatchLinkModule,
  ],
  providers: [ReportRecorder, ReportRouter, SettingsRouter],
})
export class ReportsModule {}
