import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { Controller, Get } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { JobRunner } from '../jobs/job-runner.js';
import { UnstoredAlarms } from '../watch-link/unstored-alarms.js';

const ANSWER_WITHIN_MS = 3 * SECOND;

@Controller('health')
export class HealthController {
  constructor(
    private readonly jobs: JobRunner,
    private readonly unstored: UnstoredAlarms,
  ) {}

  @Get()
  @Allow('public')
  async check(): Promise<{ status: 'ok' }> {
    const isKeepingUp = await Promise.race([
      this.jobs.isKeepingUp().catch(() => false),
      sleep(ANSWER_WITHIN_MS, false, { ref: false }),
    ]);
    // Nearly full storage can take a heartbeat and still refuse an alarm.
    if (isKeepingUp && this.unstored.isEmpty) return { status: 'ok' };
    throw new Refusal('unavailable', 'The database is down or full, or emergency work is overdue.');
  }
}
