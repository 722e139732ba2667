import { HOUR, type Push } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Semaphore } from 'async-mutex';
import { Clock } from '../clock/clock.js';
import { Database, type Tx } from '../database/database.js';
import { instant } from '../database/instant.js';
import type { Query } from '../database/query.js';
import type { Row } from '../database/tables/index.js';
import { WATCH_CHANGED } from '../watches/watches.js';

export function toPush(row: Pick<Row<'pushes'>, keyof Push>): Push {
  const { id, priority, title, body, watchId, alertId, alertType, opens, createdAt } = row;
  return {
    id,
    priority,
    title,
    body,
    watchId,
    alertId,
    alertType,
    opens,
    createdAt: instant(createdAt),
  };
}

/** The rest wait here and not in the database's queue, where they would hold up a claim. */
const RECEIPTS_AT_ONCE = 32;

type PushFilter = Partial<Pick<Row<'pushes'>, 'id' | 'sessionId' | 'alertId' | 'subject'>>;

const CONFIRM: Query<
  { which: PushFilter; now: number },
  Pick<Row<'pushes'>, 'watchId' | 'priority'>
> = ({ sql }, { which, now }) =>
  sql
    .updateTable('pushes')
    .set({ confirmedAt: now })
    .where('confirmedAt', 'is', null)
    .where(eb => eb.and(which))
    .returning(['watchId', 'priority']);

/** The stored pushes: what a closed app has yet to get, and what each phone has confirmed. */
@Injectable()
export class KeptPushes {
  private readonly receiptTurns = new Semaphore(RECEIPTS_AT_ONCE);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Oldest first. Of several on one subject only the newest counts, so a phone rings once. */
  async waitingFor(sessionId: string): Promise<Push[]> {
    const rows = await this.database.sql
      .selectFrom('pushes')
      .selectAll()
      .where('sessionId', '=', sessionId)
      .where('expiresAt', '>', this.clock.now())
      .orderBy('createdAt')
      .execute();
    const newest = new Map(rows.map(row => [`${row.watchId} ${row.alertId} ${row.subject}`, row]));
    return [...newest.values()]
      .filter(row => row.confirmedAt === null)
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(toPush);
  }

  /** Records that a phone has these pushes. */
  async confirm(sessionId: string, which: Pick<PushFilter, 'id' | 'alertId'>): Promise<void> {
    const record = async (tx: Tx): Promise<void> => {
      const confirmed = await tx.run(CONFIRM, { which: { sessionId, ...which }, now: tx.now });
      const shownInTimeline = confirmed.find(push => push.priority === 'high');
      if (shownInTimeline) tx.signal(WATCH_CHANGED, shownInTimeline.watchId);
    };
    await this.receiptTurns.runExclusive(() => this.database.transaction(record));
  }

  /** Stops pushes that have not gone out from going out. */
  async withdraw(tx: Tx, watchId: string, which: PushFilter): Promise<void> {
    await tx.sql
      .updateTable('pushes')
      .set({ expiresAt: tx.now })
      .where('watchId', '=', watchId)
      .where('expiresAt', '>', tx.now)
      .where(eb => eb.and(which))
      .execute();
  }

  /** An alert's urgent pushes stay, since its timeline shows who was reached. */
  @Interval(HOUR)
  async forgetOld(): Promise<void> {
    await this.database.sql
      .deleteFrom('pushes')
      .where('expiresAt', '<=', this.clock.now())
      .where('priority', '=', 'normal')
      .execute();
  }
}
