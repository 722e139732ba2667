import type { FallPendingReason, FallSensitivity } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import { notAMember } from '../../3-people/watch-records/membership.js';
import { isReachable } from '../../3-people/watch-records/presence.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { listChanges } from '../../4-features/fall-sensitivity/history.js';
import { tallyFalls } from './tally.js';
import { listTests } from './test-results.js';

async function whyPending(
  sql: Sql,
  watch: WatchRow & { unansweredOn: string | null },
  now: number,
): Promise<FallPendingReason | null> {
  if (watch.fallStatus === 'confirmed') return null;
  if (!(await isReachable(sql, watch, now))) return 'watch_offline';
  return watch.unansweredOn === watch.connectionId ? 'no_reply' : 'awaiting_reply';
}

export async function viewSensitivity(
  sql: Sql,
  watchId: string,
  now: number,
): Promise<FallSensitivity> {
  // One statement, so that the status and its times belong together.
  const watch = await sql
    .selectFrom('watches')
    .innerJoin('fallSettings', 'fallSettings.watchId', 'watches.id')
    .selectAll('watches')
    .select(['unansweredOn', 'pendingSince', 'confirmedAt'])
    .where('id', '=', watchId)
    .executeTakeFirstOrThrow(notAMember);
  return {
    requested: watch.fallRequested,
    confirmed: watch.fallConfirmed,
    detection: watch.fallDetection,
    status: watch.fallStatus,
    pendingReason: await whyPending(sql, watch, now),
    pendingSince: instant(watch.pendingSince),
    confirmedAt: watch.fallStatus === 'confirmed' ? instant(watch.confirmedAt) : null,
    changes: await listChanges(sql, watchId),
    tests: await listTests(sql, watchId, now),
    ...(await tallyFalls(sql, watchId, watch.fallRequested, now)),
  };
}
