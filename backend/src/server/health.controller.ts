import { Controller, Get } from '@nestjs/common';
import { Allow } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { JobRunner } from '../jobs/job-runner.js';

@Controller('health')
export class HealthController {
  constructor(private readonly jobs: JobRunner) {}

  @Get()
  @Allow('public')
  async check(): Promise<{ status: 'ok' }> {
    if (await this.jobs.isKeepingUp().catch(() => false)) return { status: 'ok' };
    throw new Refusal('unavailable', 'The database is down, or emergency work is overdue.');
  }
}
