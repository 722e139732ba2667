import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { FallSensitivityModule } from '../../4-features/fall-sensitivity/fall-sensitivity.module.js';
import { PositionsModule } from '../../4-features/positions/positions.module.js';
import { AlarmCorrections } from './alarm-corrections.service.js';
import { Alarms } from './alarms.service.js';
import { AlertActions } from './alert-actions.service.js';
import { AlertLog } from './alert-log.service.js';
import { AlertPositions } from './alert-positions.service.js';
import { AlertPushes } from './alert-pushes.service.js';
import { AlertStates } from './alert-states.service.js';
import { AlertViews } from './alert-views.service.js';
import { AlertsController } from './alerts.controller.js';
import { EscalationPort } from './escalation-port.service.js';
import { FallOutcomes } from './fall-outcomes.service.js';
import { FallTestAlerts } from './fall-test-alerts.service.js';
import { LiveTracking } from './live-tracking.service.js';
import { MissedAlarms } from './missed-alarms.service.js';
import { RecentEvents } from './recent-events.service.js';

@Module({
  imports: [WatchRecordsModule, NotificationsModule, PositionsModule, FallSensitivityModule],
  controllers: [AlertsController],
  providers: [
    AlertPositions,
    AlarmCorrections,
    Alarms,
    AlertLog,
    AlertPushes,
    AlertStates,
    AlertViews,
    EscalationPort,
    FallOutcomes,
    FallTestAlerts,
    LiveTracking,
    MissedAlarms,
    RecentEvents,
    AlertActions,
  ],
  exports: [
    AlertPositions,
    LiveTracking,
    AlarmCorrections,
    Alarms,
    AlertPushes,
    AlertStates,
    AlertViews,
    EscalationPort,
    AlertActions,
  ],
})
export class AlertsModule {}
