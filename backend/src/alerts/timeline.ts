import type { TimelineLine } from '@family-sos/contract';
import type { Tx } from '../database/database.js';

export type Line = Pick<TimelineLine, 'kind' | 'tone' | 'text'> & { detail?: string | null };

export async function addLine(tx: Tx, alertId: string, line: Line): Promise<void> {
  const next = tx.sql
    .selectFrom('timelineLines')
    .select(eb => eb(eb.fn.coalesce(eb.fn.max('number'), eb.lit(0)), '+', 1).as('next'))
    .where('alertId', '=', alertId);
  await tx.sql
    .insertInto('timelineLines')
    .values({ alertId, number: next, at: tx.now, detail: null, ...line })
    .execute();
}
