import { MINUTE, OWN_TEST_DELAY_MS, type PhoneTest } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { RING_OWN_PHONE } from '../../1-base/catalogue/job-kinds.js';
import type { OwnTest } from '../../1-base/catalogue/payloads.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { numberToCall } from '../../3-people/notifications/reach.js';
import { beginTest, readTest, scopeOf } from '../../3-people/phone-test-results/phone-test-rows.js';
import { RateLimits } from '../../3-people/sign-in/rate-limits.service.js';
import { requireAnyFamily, watchIdsOf } from '../../3-people/watch-records/any-family.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { anyHasEmergency, requireNoEmergency } from './no-emergency.js';
import { TestCalls } from './test-calls.service.js';

const TEST_PUSH = {
  subject: 'test',
  priority: 'high',
  title: 'Test of Family SOS',
  body: 'This is only a test of your phone.',
  opens: 'watch-list',
  /** An app that is opened later has no reason to sound it. */
  lifeMs: 2 * MINUTE,
} as const;

const SPEECH =
  'This is a test of Family SOS. Press 1 if you can hear it. This call is not an emergency. ' +
  'A real emergency will ring you in the same way.';

const readNumber = (sql: Sql, userId: string) =>
  sql
    .selectFrom('users')
    .select(['phone', 'phoneVerifiedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** "Test my phone": the urgent push and the call of an emergency, to one member and with no alert. */
@Injectable()
export class OwnPhoneTests {
  constructor(
    private readonly database: Database,
    private readonly limits: RateLimits,
    private readonly channels: Channels,
    private readonly notifier: Notifier,
    private readonly testCalls: TestCalls,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    watches: WatchRecords,
  ) {
    watches.onDue(RING_OWN_PHONE, (tx, _watch, test) => this.ring(tx, test));
  }

  read(userId: string): Promise<PhoneTest | null> {
    return readTest(this.database.sql, userId, this.clock.now());
  }

  start(userId: string): Promise<PhoneTest> {
    return this.database.transaction(async tx => {
      const watchIds = await requireAnyFamily(tx.sql, userId);
      await requireNoEmergency(tx, watchIds);
      const user = await readNumber(tx.sql, userId);
      const phone = numberToCall(this.channels, user);
      await this.limits.spendIn(tx, {
        'tests-by-user': userId,
        ...(phone && { 'tests-to-number': phone }),
      });
      const scope = scopeOf(userId);
      await this.jobs.cancel(tx, scope);
      const test = { testeeId: userId, startedAt: tx.now, watchId: watchIds[0], phone };
      const dueAt = tx.now + OWN_TEST_DELAY_MS;
      await this.jobs.schedule(tx, RING_OWN_PHONE, test, { dueAt, scope });
      return beginTest(tx, 'userId', userId);
    });
  }

  private async ring(tx: Tx, test: OwnTest): Promise<void> {
    const { testeeId, watchId, phone } = test;
    if (await anyHasEmergency(tx, await watchIdsOf(tx.sql, testeeId))) {
      return this.testCalls.end(tx, test, 'stopped');
    }
    await this.notifier.tell(tx, { ...TEST_PUSH, watchId }, { only: testeeId });
    if (!phone) return this.testCalls.end(tx, test, 'not_called');
    return this.testCalls.schedule(tx, { ...test, askerId: testeeId, phone, speech: SPEECH });
  }
}
