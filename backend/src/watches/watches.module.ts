import { Module } from '@nestjs/common';
import { WatchLinkModule } from '../watch-link/watch-link.module.js';
import { Finder } from './finder.js';
import { Presence } from './presence.js';
import { Registry } from './registry.js';
import { WatchCommands } from './watch-commands.js';
import { Watches } from './watches.js';

const services = [Finder, Presence, Registry, WatchCommands, Watches];

@Module({ imports: [WatchLinkModule], providers: services, exports: services })
export class WatchesModule {}
