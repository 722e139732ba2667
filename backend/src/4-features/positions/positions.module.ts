import { Module } from '@nestjs/common';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { Erasure } from './erasure.service.js';
import { History } from './history.service.js';
import { LookUpJobs } from './look-up-jobs.service.js';
import { PositionRequests } from './position-requests.service.js';
import { PositionsController } from './positions.controller.js';
import { Positions } from './positions.service.js';
import { Retention } from './retention.service.js';

@Module({
  imports: [WatchRecordsModule],
  controllers: [PositionsController],
  providers: [Positions, PositionRequests, History, LookUpJobs, Retention, Erasure],
  exports: [Positions, PositionRequests, LookUpJobs, Erasure],
})
export class PositionsModule {}
