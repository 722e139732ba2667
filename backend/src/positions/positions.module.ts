import { Module } from '@nestjs/common';
import { PositionsController } from './positions.controller.js';
import { Positions } from './positions.js';

@Module({ controllers: [PositionsController], providers: [Positions], exports: [Positions] })
export class PositionsModule {}
