import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { PhonesModule } from '../phones/phones.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { Downtime } from './downtime.js';
import { HealthAlerts } from './health-alerts.js';
import { LowBattery } from './low-battery.js';
import { Offline } from './offline.js';
import { PlanChanges } from './plan-changes.js';
import { RollCall } from './roll-call.js';
import { WatchHealth } from './watch-health.js';

@Module({
  imports: [AlertsModule, PhonesModule, WatchesModule],
  providers: [Downtime, HealthAlerts, LowBattery, Offline, PlanChanges, RollCall, WatchHealth],
  exports: [WatchHealth],
})
export class WatchHealthModule {}
