import type { ChannelStatus } from '@family-sos/contract';
import { Controller, Get } from '@nestjs/common';
import { Channels } from '../channels/channels.js';
import { Allow } from '../http/access.js';

@Controller('channels')
export class ChannelsController {
  constructor(private readonly channels: Channels) {}

  @Get()
  @Allow('signed-in')
  read(): ChannelStatus {
    const { push, sms, voice } = this.channels;
    return {
      push: push !== null,
      sms: sms !== null,
      voice: voice !== null,
      callerNumber: voice?.callerNumber ?? null,
    };
  }
}
