import { Module } from '@nestjs/common';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { FallSensitivityModule } from '../../4-features/fall-sensitivity/fall-sensitivity.module.js';
import { FallDetectionController } from './fall-detection.controller.js';

/** Serves the fall sensitivity together with the fall alerts that each level has raised. */
@Module({
  imports: [FallSensitivityModule, WatchRecordsModule],
  controllers: [FallDetectionController],
})
export class FallDetectionModule {}
