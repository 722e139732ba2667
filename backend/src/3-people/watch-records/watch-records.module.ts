import { Module } from '@nestjs/common';
import { WatchLinkModule } from '../../2-links/watch-link/watch-link.module.js';
import { FindMyWatch } from './find-my-watch.service.js';
import { Presence } from './presence.service.js';
import { Registry } from './registry.service.js';
import { WatchCommands } from './watch-commands.service.js';
import { WatchRecords } from './watch-records.service.js';

const services = [FindMyWatch, Presence, Registry, WatchCommands, WatchRecords];

@Module({ imports: [WatchLinkModule], providers: services, exports: services })
export class WatchRecordsModule {}
