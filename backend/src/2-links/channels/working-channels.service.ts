import type { ChannelKind } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { ChannelHealth } from './channel-health.service.js';
import { Channels } from './channels.js';

/**
 * The channels, with null for each that is failing, for saying whom an alert would reach. A sender
 * takes `Channels`, since a failing channel must still be tried.
 */
@Injectable()
export class WorkingChannels implements Channels {
  constructor(
    private readonly channels: Channels,
    private readonly health: ChannelHealth,
  ) {}

  get mail() {
    return this.ifWorking('mail');
  }

  get push() {
    return this.ifWorking('push');
  }

  get sms() {
    return this.ifWorking('sms');
  }

  get voice() {
    return this.ifWorking('voice');
  }

  private ifWorking<Kind extends ChannelKind>(kind: Kind): Channels[Kind] | null {
    return this.health.isFailing(kind) ? null : this.channels[kind];
  }
}
