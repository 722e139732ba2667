import { Module } from '@nestjs/common';
import { FallSensitivityModule } from '../fall-sensitivity/fall-sensitivity.module.js';
import { PhonesModule } from '../phones/phones.module.js';
import { PositionsModule } from '../positions/positions.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { Alarms } from './alarms.js';
import { AlertLog } from './alert-log.service.js';
import { AlertPositions } from './alert-positions.service.js';
import { AlertPushes } from './alert-pushes.js';
import { AlertStates } from './alert-states.js';
import { AlertViews } from './alert-views.js';
import { AlertsController } from './alerts.controller.js';
import { EscalationPort } from './escalation-port.js';
import { FallOutcomes } from './fall-outcomes.service.js';
import { FallTestAlertsService } from './fall-test-alerts.service.js';
import { LiveTracking } from './live-tracking.js';
import { MissedAlarms } from './missed-alarms.service.js';
import { RecentEvents } from './recent-events.js';
import { Responses } from './responses.js';

@Module({
  imports: [WatchesModule, PhonesModule, PositionsModule, FallSensitivityModule],
  controllers: [AlertsController],
  providers: [
    AlertPositions,
    Alarms,
    AlertLog,
    AlertPushes,
    AlertStates,
    AlertViews,
    EscalationPort,
    FallOutcomes,
    FallTestAlertsService,
    LiveTracking,
    MissedAlarms,
    RecentEvents,
    Responses,
  ],
  exports: [
    AlertPositions,
    LiveTracking,
    Alarms,
    AlertPushes,
    AlertStates,
    AlertViews,
    EscalationPort,
    Responses,
  ],
})
export class AlertsModule {}
