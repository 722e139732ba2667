import { Module } from '@nestjs/common';
import { PositionsController } from './positions.controller.js';
import { Positions } from './positions.js';
import { Retention } from './retention.js';

@Module({
  controllers: [PositionsController],
  providers: [Positions, Retention],
  exports: [Positions],
})
export class PositionsModule {}
