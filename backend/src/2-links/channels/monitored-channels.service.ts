import type { ChannelKind } from '@family-sos/contract';
import { Inject, Injectable } from '@nestjs/common';
import { ADAPTERS, ChannelHealth } from './channel-health.service.js';
import {
  AddressRefused,
  CARRIER_LINK_DOWN,
  DeadToken,
  type Channels,
  type MailChannel,
  type PushChannel,
  type SmsChannel,
  type VoiceChannel,
} from './channels.js';

/** The adapters, with the result of each attempt passed on to `ChannelHealth`. */
@Injectable()
export class MonitoredChannels implements Channels {
  constructor(
    @Inject(ADAPTERS) private readonly adapters: Channels,
    private readonly health: ChannelHealth,
  ) {}

  get mail(): MailChannel | null {
    const { mail } = this.adapters;
    return mail && { send: email => this.follow('mail', email.to, mail.send(email)) };
  }

  get push(): PushChannel | null {
    const { push } = this.adapters;
    if (!push) return null;
    return {
      send: (sent, signal) => this.follow('push', sent.pushToken, push.send(sent, signal), signal),
    };
  }

  get sms(): SmsChannel | null {
    const { sms } = this.adapters;
    return (
      sms && { send: (text, signal) => this.follow('sms', text.to, sms.send(text, signal), signal) }
    );
  }

  get voice(): VoiceChannel | null {
    const { voice } = this.adapters;
    if (!voice) return null;
    return {
      callerNumber: voice.callerNumber,
      call: (call, signal) => this.follow('voice', call.to, voice.call(call, signal), signal),
    };
  }

  private follow<Result>(
    channel: ChannelKind,
    recipient: string,
    attempt: Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const monitor = this.health.monitors[channel];
    attempt.then(
      result => {
        if (result === 'queued') monitor.isDown(CARRIER_LINK_DOWN);
        else if (!signal?.aborted) monitor.worked();
      },
      (error: unknown) => {
        if (error instanceof AddressRefused || error instanceof DeadToken) return;
        monitor.failed(error, signal?.aborted ? undefined : recipient);
      },
    );
    return attempt;
  }
}
