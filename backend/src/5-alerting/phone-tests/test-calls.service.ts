import type { PhoneTestStatus } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { PLACE_TEST_CALL } from '../../1-base/catalogue/job-kinds.js';
import type { TestCall, TestRun } from '../../1-base/catalogue/payloads.js';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { CallPlacer } from '../../2-links/telephony/call-placer.service.js';
import {
  endTest,
  scopeOf,
  TEST_LIMIT_MS,
} from '../../3-people/phone-test-results/phone-test-rows.js';
import { watchIdsOf } from '../../3-people/watch-records/any-family.js';
import { roleOf } from '../../3-people/watch-records/membership.js';
import { anyHasEmergency } from './no-emergency.js';

const PASSED_WORDS = 'Thank you. The test has passed. Goodbye.';

/** The call that ends the test of a member's phone or a contact's. It passes when they press 1. */
@Injectable()
export class TestCalls {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly calls: CallPlacer,
    runner: JobRunner,
  ) {
    runner.handle(PLACE_TEST_CALL, job => this.place(job));
  }

  schedule(tx: Tx, call: TestCall): Promise<void> {
    return this.jobs.schedule(tx, PLACE_TEST_CALL, call, { scope: scopeOf(call.testeeId) });
  }

  /** Whether the test may still disturb its number. If it may not, it is ended. */
  mayGoOn(call: TestCall): Promise<boolean> {
    return this.database.transaction(async tx => {
      const ending = await this.reasonToEnd(tx, call);
      if (ending) await this.end(tx, call, ending);
      return !ending;
    });
  }

  async end(tx: Tx, run: TestRun & { watchId: string }, status: PhoneTestStatus): Promise<void> {
    await endTest(tx, run, status);
    tx.signal(WATCH_CHANGED, run.watchId);
  }

  private async reasonToEnd(tx: Tx, call: TestCall): Promise<PhoneTestStatus | undefined> {
    const { testeeId, askerId, watchId, phone, startedAt } = call;
    const isOwnPhone = testeeId === askerId;
    const watchIds = isOwnPhone ? await watchIdsOf(tx.sql, askerId) : [watchId];
    if (await anyHasEmergency(tx, watchIds)) return 'stopped';
    const sameNumber = await tx.sql
      .selectFrom(isOwnPhone ? 'users' : 'contacts')
      .select('id')
      .where('id', '=', testeeId)
      .where('phone', '=', phone)
      .executeTakeFirst();
    const isWanted =
      sameNumber && tx.now - startedAt < TEST_LIMIT_MS && (await roleOf(tx.sql, watchId, askerId));
    return isWanted ? undefined : 'failed';
  }

  /** A call that fails is not tried again: that it failed is the result that the test is for. */
  private async place(job: RunningJob<TestCall>): Promise<void> {
    const call = job.payload;
    const end = (status: PhoneTestStatus) =>
      this.database.transaction(tx => this.end(tx, call, status));
    const outcome = await this.calls.place(job, {
      to: call.phone,
      purpose: 'routine',
      about: { watchId: call.watchId, testeeId: call.testeeId },
      prepare: async () => ((await this.mayGoOn(call)) ? call.speech : undefined),
      onPressOne: () => end('passed').then(() => PASSED_WORDS),
    });
    if (outcome?.status === 'no_answer') await job.storeOutcome(() => end('no_answer'));
    if (outcome?.status !== 'failed') return;
    const status = outcome.note === 'cut_short' && !job.isAborted ? 'stopped' : 'failed';
    await job.storeOutcome(() => end(status));
  }
}
