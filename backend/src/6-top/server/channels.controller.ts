import type { ChannelStatus } from '@family-sos/contract';
import { Controller } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { ChannelHealth } from '../../2-links/channels/channel-health.service.js';
import { Channels } from '../../2-links/channels/channels.js';

@Controller()
export class ChannelsController {
  constructor(
    private readonly channels: Channels,
    private readonly health: ChannelHealth,
  ) {}

  @Route('GET channels')
  async read(): Promise<ChannelStatus> {
    const { push, sms, voice } = this.channels;
    return {
      push: push !== null,
      sms: sms !== null,
      voice: voice !== null,
      failing: await this.health.readFailing(),
      callerNumber: voice?.callerNumber ?? null,
    };
  }
}
