import { CHANNEL_KINDS, MINUTE, type ChannelKind } from '@family-sos/contract';
import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { CHANNEL_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import { ChannelMonitor } from './channel-monitor.js';
import { failingChannels } from './channel-states.js';
import type { Channels } from './channels.js';

/** The channels as the server was handed them. Features get `Channels`, which are monitored. */
export const ADAPTERS = Symbol('ADAPTERS');

const PROBE_EVERY_MS = 2 * MINUTE;

/** Whether each channel works. The state is in the database, so every process gives one answer. */
@Injectable()
export class ChannelHealth implements OnApplicationBootstrap, OnModuleDestroy {
  readonly monitors: Record<ChannelKind, ChannelMonitor>;
  /** A copy, for views that are built without waiting. */
  private failing = new Set<ChannelKind>();

  constructor(
    @Inject(ADAPTERS) adapters: Channels,
    private readonly database: Database,
    log: Log,
  ) {
    const of = (kind: ChannelKind) => new ChannelMonitor(kind, adapters, database, log);
    this.monitors = { mail: of('mail'), sms: of('sms'), voice: of('voice'), push: of('push') };
    database.signals.onResume(() => this.readFailing());
    database.signals.on(CHANNEL_CHANGED, 'ChannelHealth', ({ channel, isFailing }) =>
      isFailing ? this.failing.add(channel) : this.failing.delete(channel),
    );
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.readFailing();
    for (const kind of CHANNEL_KINDS) void this.monitors[kind].probe();
  }

  onModuleDestroy(): void {
    for (const kind of CHANNEL_KINDS) this.monitors[kind].stop();
  }

  isFailing(channel: ChannelKind): boolean {
    return this.failing.has(channel);
  }

  async readFailing(): Promise<ChannelKind[]> {
    const failing = await failingChannels(this.database.sql);
    this.failing = new Set(failing);
    return failing;
  }

  @Interval(PROBE_EVERY_MS)
  async probeAll(): Promise<void> {
    await Promise.all(CHANNEL_KINDS.map(kind => this.monitors[kind].probe()));
    await this.readFailing();
  }
}
