import { Module } from '@nestjs/common';
import { WatchLink } from './watch-link.js';

@Module({ providers: [WatchLink], exports: [WatchLink] })
export class WatchLinkModule {}
