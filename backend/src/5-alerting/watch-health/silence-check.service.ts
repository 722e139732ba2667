import { MINUTE, SECOND } from '@family-sos/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { FIND_QUIET_WATCHES } from '../../1-base/catalogue/job-kinds.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { stopAwaiting } from '../../3-people/watch-records/presence.service.js';
import { Offline } from './offline.service.js';

const QUIET_MS = 10 * MINUTE;
/** At most one check falls in each stretch of this length, however many watches fall quiet. */
const STRETCH_MS = 5 * SECOND;
/** Few enough that an alarm does not wait long behind one transaction. */
const WATCHES_AT_ONCE = 200;

const endOfStretch = (time: number): number => time - (time % STRETCH_MS) + STRETCH_MS;

/**
 * Finds the watches that have been quiet for 10 minutes. One job serves them all, due when the
 * quietest would get there, so a report moves no deadline and a talking watch has no job.
 */
@Injectable()
export class SilenceCheck implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly offline: Offline,
    runner: JobRunner,
  ) {
    runner.handle(FIND_QUIET_WATCHES, job =>
      database.transaction(async tx => {
        if (await job.finish(tx)) await this.findQuiet(tx);
      }),
    );
  }

  onApplicationBootstrap(): Promise<void> {
    return this.database.transaction(tx => this.findQuiet(tx));
  }

  /** The checks stop while no watch is awaited, so each newly awaited watch schedules one. */
  schedule(tx: Tx, awaitedSince = tx.now): Promise<void> {
    const dueAt = endOfStretch(awaitedSince + QUIET_MS);
    return this.jobs.schedule(tx, FIND_QUIET_WATCHES, null, {
      dueAt,
      key: `${dueAt}`,
      keepExisting: true,
    });
  }

  private async findQuiet(tx: Tx): Promise<void> {
    const paired = tx.sql.selectFrom('watches').where('pairedAt', 'is not', null);
    const { earliest } = await paired
      .select(eb => eb.fn.min<number | null>('awaitedSince').as('earliest'))
      .executeTakeFirstOrThrow();
    if (earliest === null) return;
    const quietBefore = tx.now - QUIET_MS;
    if (earliest >= quietBefore) return this.schedule(tx, earliest);

    const quiet = await tx
      .lockOrSkip(
        paired.select('id').where('awaitedSince', '<', quietBefore).limit(WATCHES_AT_ONCE),
      )
      .execute();
    const ids = quiet.map(({ id }) => id);
    // The quiet ones are all in the middle of another change.
    if (ids.length === 0) return this.schedule(tx, quietBefore);
    await stopAwaiting(tx, ids);
    await this.offline.follow(tx, ids);
    await this.jobs.schedule(tx, FIND_QUIET_WATCHES, null);
  }
}
