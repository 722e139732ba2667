import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { AlertsModule } from '../alerts/alerts.module.js';
import { ServerBreaks } from './server-breaks.service.js';
import { HealthAlerts } from './health-alerts.service.js';
import { LowBattery } from './low-battery.service.js';
import { Offline } from './offline.service.js';
import { PlanChanges } from './plan-changes.service.js';
import { SilenceCheck } from './silence-check.service.js';
import { WatchHealth } from './watch-health.service.js';

@Module({
  imports: [AlertsModule, NotificationsModule, WatchRecordsModule],
  providers: [
    ServerBreaks,
    HealthAlerts,
    LowBattery,
    Offline,
    PlanChanges,
    SilenceCheck,
    WatchHealth,
  ],
  exports: [WatchHealth],
})
export class WatchHealthModule {}
