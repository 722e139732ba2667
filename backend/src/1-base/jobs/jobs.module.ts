import { Global, Module } from '@nestjs/common';
import { JobRunner } from './job-runner.service.js';
import { Jobs } from './jobs.service.js';
import { Worker } from './worker.service.js';

@Global()
@Module({ providers: [Jobs, JobRunner, Worker], exports: [Jobs, JobRunner, Worker] })
export class JobsModule {}
