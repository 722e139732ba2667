import { Global, Module } from '@nestjs/common';
import { JobRunner } from './job-runner.js';
import { Jobs } from './jobs.js';
import { Worker } from './worker.js';

@Global()
@Module({ providers: [Jobs, JobRunner, Worker], exports: [Jobs, JobRunner, Worker] })
export class JobsModule {}
