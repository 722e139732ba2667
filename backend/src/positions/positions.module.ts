import { Module } from '@nestjs/common';
import { WatchesModule } from '../watches/watches.module.js';
import { Erasure } from './erasure.js';
import { History } from './history.js';
import { LookUpJobs } from './look-up-jobs.js';
import { PositionRequests } from './position-requests.service.js';
import { PositionsController } from './positions.controller.js';
import { Positions } from './positions.js';
import { Retention } from './retention.js';

@Module({
  imports: [WatchesModule],
  controllers: [PositionsController],
  providers: [Positions, PositionRequests, History, LookUpJobs, Retention, Erasure],
  exports: [Positions, PositionRequests, LookUpJobs, Erasure],
})
export class PositionsModule {}
