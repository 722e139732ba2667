import { Module } from '@nestjs/common';
import { FallSensitivityModule } from '../fall-sensitivity/fall-sensitivity.module.js';
import { OverviewModule } from '../overview/overview.module.js';
import { PhonesModule } from '../phones/phones.module.js';
import { PositionsModule } from '../positions/positions.module.js';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { TimeZonesModule } from '../time-zones/time-zones.module.js';
import { WatchHealthModule } from '../watch-health/watch-health.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { PairingController } from './pairing.controller.js';
import { Pairing } from './pairing.js';
import { PhotosController } from './photos.controller.js';
import { Photos } from './photos.js';
import { Unpairing } from './unpairing.js';
import { WatchDetails } from './watch-details.js';

@Module({
  imports: [
    FallSensitivityModule,
    OverviewModule,
    PhonesModule,
    PositionsModule,
    SignInModule,
    TimeZonesModule,
    WatchesModule,
    WatchHealthModule,
  ],
  controllers: [PairingController, PhotosController],
  providers: [Pairing, Photos, Unpairing, WatchDetails],
})
export class PairingModule {}
