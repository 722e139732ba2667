import type { ChannelStatus } from '@family-sos/contract';
import { Controller, Get } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { ChannelHealth } from '../../2-links/channels/channel-health.service.js';
import { Channels } from '../../2-links/channels/channels.js';

@Controller('channels')
export class ChannelsController {
  constructor(
    private readonly channels: Channels,
    private readonly health: ChannelHealth,
  ) {}

  @Get()
  @Allow('signed-in')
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
