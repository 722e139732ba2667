import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { LatestPositionController } from './latest-position.controller.js';
import { OverviewController } from './overview.controller.js';
import { WatchViews } from './watch-views.js';

@Module({
  imports: [AlertsModule, WatchesModule],
  controllers: [LatestPositionController, OverviewController],
  providers: [WatchViews],
  exports: [WatchViews],
})
export class OverviewModule {}
