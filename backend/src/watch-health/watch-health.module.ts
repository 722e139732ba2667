import { Module } from '@nestjs/common';
import { WatchHealth } from './watch-health.js';

@Module({ providers: [WatchHealth], exports: [WatchHealth] })
export class WatchHealthModule {}
