import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { SignInModule } from '../../3-people/sign-in/sign-in.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { FallSensitivityModule } from '../../4-features/fall-sensitivity/fall-sensitivity.module.js';
import { PositionsModule } from '../../4-features/positions/positions.module.js';
import { TimeZonesModule } from '../../4-features/time-zones/time-zones.module.js';
import { AlertsModule } from '../../5-alerting/alerts/alerts.module.js';
import { WatchHealthModule } from '../../5-alerting/watch-health/watch-health.module.js';
import { LatestPositionController } from './latest-position.controller.js';
import { PairingController } from './pairing.controller.js';
import { Pairing } from './pairing.service.js';
import { PhotosController } from './photos.controller.js';
import { Photos } from './photos.service.js';
import { Unpairing } from './unpairing.service.js';
import { WatchDetails } from './watch-details.service.js';
import { WatchViews } from './watch-views.service.js';
import { WatchesController } from './watches.controller.js';

@Module({
  imports: [
    FallSensitivityModule,
    AlertsModule,
    NotificationsModule,
    PositionsModule,
    SignInModule,
    TimeZonesModule,
    WatchRecordsModule,
    WatchHealthModule,
  ],
  controllers: [LatestPositionController, WatchesController, PairingController, PhotosController],
  providers: [Pairing, Photos, Unpairing, WatchDetails, WatchViews],
  exports: [WatchViews],
})
export class WatchesModule {}
