import { setTimeout as sleep } from 'node:timers/promises';
import {
  SECOND,
  type ChannelKind,
  type ChannelState,
  type ChannelStates,
  type ErrorBody,
  type Health,
} from '@family-sos/contract';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Refusal } from '../../1-base/http/refusal.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { ChannelHealth } from '../../2-links/channels/channel-health.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { UnstoredAlarms } from '../../2-links/watch-link/unstored-alarms.service.js';

const ANSWER_WITHIN_MS = 3 * SECOND;

@Controller()
export class HealthController {
  constructor(
    private readonly jobs: JobRunner,
    private readonly unstored: UnstoredAlarms,
    private readonly channels: Channels,
    private readonly channelHealth: ChannelHealth,
  ) {}

  @Route('GET health')
  async check(): Promise<Health> {
    const isKeepingUp = await Promise.race([
      this.jobs.isKeepingUp().catch(() => false),
      sleep(ANSWER_WITHIN_MS, false, { ref: false }),
    ]);
    // Nearly full storage can take a heartbeat and still refuse an alarm.
    if (isKeepingUp && this.unstored.isEmpty) return { status: 'ok' };
    throw new Refusal('unavailable', 'The database is down or full, or emergency work is overdue.');
  }

  /** Apart from `check`, so that no load balancer drops a working API because a trunk is down. */
  @Route('GET health/channels')
  async checkChannels(
    @Res({ passthrough: true }) response: Response,
  ): Promise<ChannelStates & Partial<ErrorBody>> {
    const failing = await this.channelHealth.readFailing();
    const of = (kind: ChannelKind): ChannelState => {
      if (!this.channels[kind]) return 'off';
      return failing.includes(kind) ? 'failing' : 'working';
    };
    const states = { mail: of('mail'), sms: of('sms'), voice: of('voice'), push: of('push') };
    if (!Object.values(states).includes('failing')) return states;
    const { status, body } = new Refusal('unavailable', 'A channel is failing.');
    response.status(status);
    return { ...body, ...states };
  }
}
