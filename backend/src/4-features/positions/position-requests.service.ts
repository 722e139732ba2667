import { HOUR, POSITION_REQUEST_GAP_MS, type PositionRequest } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { hasLowBattery, isReachable } from '../../3-people/watch-records/presence.service.js';
import { WatchCommands } from '../../3-people/watch-records/watch-commands.service.js';
import {
  updateWatch,
  WatchRecords,
  type WatchRow,
} from '../../3-people/watch-records/watch-records.service.js';

const OVERDUE_AFTER_MS = HOUR;

/** Judged by the watch's row alone, so that its positions are read only about once an hour. */
export function mayBeOverdue(watch: WatchRow, now: number): boolean {
  const marks = [watch.pairedAt, watch.positionAskedAt, watch.positionSeenAt];
  const isRecent = marks.some(time => time !== null && now - time < OVERDUE_AFTER_MS);
  return !isRecent && watch.planStatus === 'active' && !hasLowBattery(watch);
}

/** Asks a watch where it is, since some send nothing but heartbeats until they are asked. */
@Injectable()
export class PositionRequests {
  constructor(
    private readonly watches: WatchRecords,
    private readonly commands: WatchCommands,
  ) {}

  /** A request that was made a moment ago, by anyone, stands for this one too. */
  askForMember(caller: Caller): Promise<PositionRequest> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      const { positionAskedAt, planStatus } = watch;
      if (planStatus !== 'active') return { askedAt: null };
      if (positionAskedAt !== null && tx.now - positionAskedAt < POSITION_REQUEST_GAP_MS) {
        return { askedAt: instant(positionAskedAt) };
      }
      if (!(await isReachable(tx.sql, watch, tx.now))) return { askedAt: null };
      await this.ask(tx, watch);
      return { askedAt: instant(tx.now) };
    });
  }

  /** For a paired watch that has just spoken, and `mayBeOverdue`. */
  async askIfOverdue(tx: Tx, watch: WatchRow): Promise<void> {
    const recent = await tx.sql
      .selectFrom('positions')
      .select('recordedAt')
      .where('watchId', '=', watch.id)
      .where('recordedAt', '>', tx.now - OVERDUE_AFTER_MS)
      .orderBy('recordedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (recent) await updateWatch(tx, watch, { positionSeenAt: recent.recordedAt });
    else await this.ask(tx, watch);
  }

  private async ask(tx: Tx, watch: WatchRow): Promise<void> {
    await updateWatch(tx, watch, { positionAskedAt: tx.now });
    this.commands.sendNow(tx, watch.imei, 'locate');
  }
}
