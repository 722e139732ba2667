import { HOUR, type Push } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
import { instant } from '../../1-base/database/instant.js';
import type { Row } from '../../1-base/database/tables/index.js';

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

type PushFilter = Partial<Pick<Row<'pushes'>, 'id' | 'sessionId' | 'alertId' | 'subject'>>;

const UNEXPIRED = PreparedQuery.of<{ sessionId: string; now: number }, Row<'pushes'>>(
  ({ sql, value }) =>
    sql
      .selectFrom('pushes')
      .selectAll()
      .where('sessionId', '=', value('sessionId'))
      .where('expiresAt', '>', value('now'))
      .orderBy('createdAt'),
);

/** The stored pushes that a closed app has yet to get. */
@Injectable()
export class KeptPushes {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Oldest first. Of several on one subject only the newest counts, so a phone rings once. */
  async waitingFor(sessionId: string): Promise<Push[]> {
    const rows = await this.database.read(UNEXPIRED, { sessionId, now: this.clock.now() });
    const newest = new Map(rows.map(row => [`${row.watchId} ${row.alertId} ${row.subject}`, row]));
    return [...newest.values()]
      .filter(row => row.confirmedAt === null)
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(toPush);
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

  /** Changes the words of pushes that their phones have yet to confirm. */
  async reword(
    tx: Tx,
    watchId: string,
    which: PushFilter,
    words: Pick<Push, 'title' | 'body'>,
  ): Promise<void> {
    await tx.sql
      .updateTable('pushes')
      .set(words)
      .where('watchId', '=', watchId)
      .where('confirmedAt', 'is', null)
      .where(eb => eb.and(which))
      .execute();
  }

  /** An alert's urgent pushes stay, since its timeline shows who was reached. */
  @Interval(HOUR)
  async forgetOld(): Promise<void> {
    await this.database.sql
      .deleteFrom('pushes')
      .where('expiresAt', '<=', this.clock.now())
      .where(eb => eb('priority', '=', 'normal').or('alertId', 'is', null))
      .execute();
  }
}
