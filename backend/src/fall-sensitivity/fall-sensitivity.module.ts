import { Module } from '@nestjs/common';
import { PhonesModule } from '../phones/phones.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { FallCouriers } from './couriers.js';
import { FallNotices } from './fall-notices.js';
import { FallSensitivityController } from './fall-sensitivity.controller.js';
import { FallSettings } from './fall-settings.js';
import { FallTestsService } from './fall-tests.service.js';

@Module({
  imports: [PhonesModule, WatchesModule],
  controllers: [FallSensitivityController],
  providers: [FallCouriers, FallNotices, FallSettings, FallTestsService],
  exports: [FallCouriers, FallSettings, FallTestsService],
})
export class FallSensitivityModule {}
