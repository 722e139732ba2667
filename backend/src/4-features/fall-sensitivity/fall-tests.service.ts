import { randomUUID } from 'node:crypto';
import { FALL_TEST_MS, type FallLevel } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { FALL_TEST_ENDS } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { isOnline } from '../../3-people/watch-records/presence.service.js';
import {
  updateWatch,
  WatchRecords,
  type WatchRow,
} from '../../3-people/watch-records/watch-records.service.js';

/** Read from the watch's row, so that an alarm outside a test costs no statement. */
const isTesting = ({ fallTestEndsAt }: WatchRow, now: number): boolean =>
  fallTestEndsAt !== null && now < fallTestEndsAt;

/** Of a watch's tests, only the running one ends when the watch's row says. */
const runningTest = ({ id, fallTestEndsAt }: WatchRow) => ({
  watchId: id,
  endsAt: fallTestEndsAt ?? 0,
});

function requireTestable(watch: WatchRow, now: number, hasEmergency: boolean): void {
  if (watch.planStatus === 'lapsed') {
    throw new Refusal('plan_lapsed', 'The plan has lapsed, so a fall would not raise an alert.');
  }
  if (watch.fallRequested === 'off' || watch.fallDetection === 'off') {
    throw new Refusal('fall_detection_off', 'Fall detection is off. Turn it on before a test.');
  }
  if (!isOnline(watch, now)) {
    throw new Refusal('watch_offline', 'The watch is offline, so it could not report the fall.');
  }
  if (hasEmergency) {
    const message = `${watch.wearerName} has an unresolved emergency. Resolve it before a test.`;
    throw new Refusal('emergency_unresolved', message);
  }
}

/** The minutes in which an owner drops a locked watch on purpose, and what came of them. */
@Injectable()
export class FallTests {
  constructor(
    private readonly jobs: Jobs,
    watches: WatchRecords,
  ) {
    watches.onDue(FALL_TEST_ENDS, () => Promise.resolve());
  }

  /** While a test is running this changes nothing, so a repeated request is harmless. */
  async start(tx: Tx, watch: WatchRow, userId: string, hasEmergency: boolean): Promise<void> {
    if (isTesting(watch, tx.now)) return;
    requireTestable(watch, tx.now, hasEmergency);
    const { id: watchId, fallConfirmed: level } = watch;
    const endsAt = tx.now + FALL_TEST_MS;
    await this.forgetOlder(tx, watchId, level);
    await tx.sql
      .insertInto('fallTests')
      .values({ id: randomUUID(), watchId, userId, level, startedAt: tx.now, endsAt })
      .execute();
    await updateWatch(tx, watch, { fallTestEndsAt: endsAt });
    await this.jobs.schedule(tx, FALL_TEST_ENDS, { watchId }, { dueAt: endsAt, key: watchId });
  }

  /** Ends a running test with no result, since "none arrived" would then mean nothing. */
  async abandon(tx: Tx, watch: WatchRow): Promise<void> {
    if (!isTesting(watch, tx.now)) return;
    await tx.sql
      .deleteFrom('fallTests')
      .where(eb => eb.and(runningTest(watch)))
      .where('alertId', 'is', null)
      .execute();
    await updateWatch(tx, watch, { fallTestEndsAt: null });
  }

  /** Who is testing, if a fall that was raised at this time belongs to a running test. */
  async testerOf(tx: Tx, watch: WatchRow, raisedAt: number): Promise<string | null> {
    if (!isTesting(watch, tx.now)) return null;
    const test = await tx.sql
      .selectFrom('fallTests')
      .select('userId')
      .where(eb => eb.and(runningTest(watch)))
      .where('startedAt', '<=', raisedAt)
      .executeTakeFirst();
    return test?.userId ?? null;
  }

  /** The test has its fall, so the next one to open an alert is real. */
  async noticed(
    tx: Tx,
    watch: WatchRow,
    alert: { id: string; fallLevel: FallLevel | null },
  ): Promise<void> {
    await tx.sql
      .updateTable('fallTests')
      .set({ alertId: alert.id, level: alert.fallLevel })
      .where(eb => eb.and(runningTest(watch)))
      .execute();
    await updateWatch(tx, watch, { fallTestEndsAt: null });
  }

  /** Whether a further fall, raised then and heard now, is within the test that opened this alert. */
  async covers({ sql, now }: Tx, alertId: string, raisedAt: number): Promise<boolean> {
    const test = await sql
      .selectFrom('fallTests')
      .select(['startedAt', 'endsAt'])
      .where('alertId', '=', alertId)
      .executeTakeFirst();
    return !!test && raisedAt >= test.startedAt && now < test.endsAt;
  }

  /** Keeps the level's last result, which stands if the new test is abandoned. */
  private async forgetOlder({ sql }: Tx, watchId: string, level: FallLevel | null): Promise<void> {
    const tests = await sql
      .selectFrom('fallTests')
      .select(['id', 'level'])
      .where('watchId', '=', watchId)
      .orderBy('startedAt', 'desc')
      .execute();
    const older = tests.filter(test => test.level === level).slice(1);
    for (const { id } of older) await sql.deleteFrom('fallTests').where('id', '=', id).execute();
  }
}
