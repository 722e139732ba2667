import { Global, Module } from '@nestjs/common';
import { UnstoredAlarms } from './unstored-alarms.js';
import { WatchLink } from './watch-link.js';

@Global()
@Module({ providers: [WatchLink, UnstoredAlarms], exports: [WatchLink, UnstoredAlarms] })
export class WatchLinkModule {}
