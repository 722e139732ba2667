import { Injectable } from '@nestjs/common';
import { PHONE_BOOK_DUE } from '../../1-base/catalogue/topics.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import { SyncRunners } from '../../3-people/watch-records/sync-runners.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { reviseSlots } from './slots.js';
import type { Slot } from './sync-machine.js';
import { BookSyncRunner } from './sync-runner.js';

@Injectable()
export class BookSyncRunners extends SyncRunners<Slot[], BookSyncRunner> {
  protected readonly revise = reviseSlots;

  constructor(database: Database, clock: Clock, log: Log) {
    super(database, PHONE_BOOK_DUE, (session, revise) => {
      return new BookSyncRunner(session, revise, clock, log);
    });
  }

  protected listWaiting(): Promise<Pick<WatchRow, 'connectionId'>[]> {
    return this.database.sql
      .selectFrom('phoneBookSlots')
      .innerJoin('watches', 'watches.imei', 'phoneBookSlots.imei')
      .select('connectionId')
      .distinct()
      .where('status', '=', 'due')
      .execute();
  }
}
