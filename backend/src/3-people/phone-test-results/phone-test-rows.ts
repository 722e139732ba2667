import { MINUTE, type PhoneTest, type PhoneTestStatus } from '@family-sos/contract';
import type { TestRun } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import type { Row } from '../../1-base/database/tables/index.js';

/** A test that has not ended by then has failed: nobody is waiting for its call any more. */
export const TEST_LIMIT_MS = 5 * MINUTE;

/** A new test of the same person cancels the jobs of the last. */
export const scopeOf = (testeeId: string): string => `phone-test:${testeeId}`;

function toPhoneTest(row: Row<'phoneTests'>, now: number): PhoneTest {
  const isOverdue = row.status === 'running' && now - row.startedAt > TEST_LIMIT_MS;
  return {
    status: isOverdue ? 'failed' : row.status,
    startedAt: instant(row.startedAt),
    passedAt: instant(row.passedAt),
  };
}

/** For a member or an emergency contact. Null if the number that they have now was never tested. */
export async function readTest(sql: Sql, testeeId: string, now: number): Promise<PhoneTest | null> {
  const row = await sql
    .selectFrom('phoneTests')
    .selectAll()
    .where('id', '=', testeeId)
    .executeTakeFirst();
  return row ? toPhoneTest(row, now) : null;
}

export async function beginTest(
  { sql, now }: Tx,
  idColumn: 'userId' | 'contactId',
  testeeId: string,
): Promise<PhoneTest> {
  const run = { status: 'running', startedAt: now } as const;
  const row = await sql
    .insertInto('phoneTests')
    .values({ id: testeeId, [idColumn]: testeeId, ...run })
    .onConflict(conflict => conflict.column('id').doUpdateSet(run))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toPhoneTest(row, now);
}

/** Changes nothing if this run has ended already, or a newer one has taken its place. */
export async function endTest(tx: Tx, run: TestRun, status: PhoneTestStatus): Promise<void> {
  await tx.sql
    .updateTable('phoneTests')
    .set({ status, ...(status === 'passed' && { passedAt: tx.now }) })
    .where('id', '=', run.testeeId)
    .where('startedAt', '=', run.startedAt)
    .where('status', '=', 'running')
    .execute();
}

/** For a number that is changing, since a result says nothing about any other. */
export async function forgetTest(sql: Sql, testeeId: string): Promise<void> {
  await sql.deleteFrom('phoneTests').where('id', '=', testeeId).execute();
}
