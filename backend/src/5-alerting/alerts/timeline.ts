import type { TimelineLine } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import type { Query } from '../../1-base/database/query.js';

type Line = Pick<TimelineLine, 'kind' | 'tone' | 'text'> & { detail?: string | null };

const ADD_LINE: Query<Line & { alertId: string; at: number }> = ({ sql }, line) => {
  const next = sql
    .selectFrom('timelineLines')
    .select(eb => eb(eb.fn.coalesce(eb.fn.max('number'), eb.lit(0)), '+', 1).as('next'))
    .where('alertId', '=', line.alertId);
  return sql.insertInto('timelineLines').values({ ...line, number: next });
};

export async function addLine(tx: Tx, alertId: string, line: Line): Promise<void> {
  await tx.run(ADD_LINE, { alertId, at: tx.now, ...line });
}
