import type { FallTest } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import { shownName } from '../../3-people/sign-in/accounts.service.js';

/** The newest test of each level, newest first. */
export async function listTests(sql: Sql, watchId: string, now: number): Promise<FallTest[]> {
  const rows = await sql
    .selectFrom('fallTests')
    .leftJoin('users', 'users.id', 'fallTests.userId')
    .leftJoin('alerts', 'alerts.id', 'fallTests.alertId')
    .selectAll('fallTests')
    .select(['displayName', 'fallOutcome', 'alerts.startedAt as noticedAt'])
    .where('fallTests.watchId', '=', watchId)
    .orderBy('fallTests.startedAt', 'desc')
    .execute();
  // A fall that the family marked as something else was not the dropped watch.
  const tests = rows.filter(
    ({ fallOutcome }) => fallOutcome !== 'real' && fallOutcome !== 'false_alarm',
  );
  return tests
    .filter(row => row === tests.find(({ level }) => level === row.level))
    .map(row => ({
      id: row.id,
      level: row.level,
      result: row.alertId ? 'noticed' : now < row.endsAt ? 'waiting' : 'missed',
      byName: shownName(row.displayName),
      startedAt: instant(row.startedAt),
      endsAt: instant(row.endsAt),
      noticedAt: instant(row.noticedAt),
      alertId: row.alertId,
    }));
}
