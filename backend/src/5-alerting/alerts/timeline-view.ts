import type { TimelineLine } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import type { SocketSends } from '../../3-people/notifications/socket-sends.service.js';
import type { AlertRow } from './alert-rows.js';
import { withDeliveries, type TimedLine } from './delivery-lines.js';

/** An alert that runs for days shows its newest lines and steps. */
export const MAX_LINES = 200;

/** Newest first. `stepLines` are those of its texts, calls and emails. */
export async function readTimeline(
  sql: Sql,
  sends: SocketSends,
  alert: AlertRow,
  stepLines: TimedLine[],
): Promise<TimelineLine[]> {
  const stored = await sql
    .selectFrom('timelineLines')
    .select(['number', 'at', 'kind', 'tone', 'text', 'detail'])
    .where('alertId', '=', alert.id)
    .orderBy('number', 'desc')
    .limit(MAX_LINES)
    .execute();
  return [
    ...stepLines,
    ...(await withDeliveries(
      sql,
      sends,
      alert,
      stored.map(({ number, ...line }) => ({ id: `line-${number}`, ...line })),
    )),
  ]
    .sort((a, b) => b.at - a.at)
    .map(line => ({ ...line, at: instant(line.at) }));
}
