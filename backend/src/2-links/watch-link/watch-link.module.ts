import { Global, Module } from '@nestjs/common';
import { UnstoredAlarms } from './unstored-alarms.service.js';
import { WatchLink } from './watch-link.service.js';

@Global()
@Module({ providers: [WatchLink, UnstoredAlarms], exports: [WatchLink, UnstoredAlarms] })
export class WatchLinkModule {}
