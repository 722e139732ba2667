import type { TimelineLine } from '@family-sos/contract';
import type { Tx } from '../../1-base/database/database.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';

type Line = Pick<TimelineLine, 'kind' | 'tone' | 'text'> & { detail?: string | null };

const ADD_LINE = PreparedQuery.of<Required<Line> & { alertId: string; at: number }>(
  ({ sql, value }) => {
    const next = sql
      .selectFrom('timelineLines')
      .select(eb => eb(eb.fn.coalesce(eb.fn.max('number'), eb.lit(0)), '+', 1).as('next'))
      .where('alertId', '=', value('alertId'));
    return sql.insertInto('timelineLines').values({
      alertId: value('alertId'),
      number: next,
      at: value('at'),
      kind: value('kind'),
      tone: value('tone'),
      text: value('text'),
      detail: value('detail'),
    });
  },
);

export async function addLine(tx: Tx, alertId: string, line: Line): Promise<void> {
  await tx.run(ADD_LINE, { alertId, at: tx.now, detail: null, ...line });
}
