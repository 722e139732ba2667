import { Injectable } from '@nestjs/common';
import { ERASE_POSITIONS } from '../../1-base/catalogue/job-kinds.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { deleteSome } from './deletion.js';

/** Erases the positions of a watch id that is no more. Nobody can read them meanwhile. */
@Injectable()
export class Erasure {
  constructor(
    private readonly jobs: Jobs,
    database: Database,
    runner: JobRunner,
  ) {
    runner.handle(ERASE_POSITIONS, job =>
      database.transaction(async tx => {
        if (await job.finish(tx)) await this.erase(tx, job.payload);
      }),
    );
  }

  /** Makes a start, and leaves the rest to a job. */
  async erase(tx: Tx, watchId: string): Promise<void> {
    if (await deleteSome(tx, 'positions', [watchId], Number.MAX_SAFE_INTEGER)) {
      await this.jobs.schedule(tx, ERASE_POSITIONS, watchId);
    }
  }
}
