import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Log } from '../log/log.js';
import { Couriers } from '../watches/couriers.js';
import type { WatchRow } from '../watches/watches.js';
import type { Slot } from './conversation.js';
import { BookCourier } from './courier.js';
import { PHONE_BOOK_DUE, reviseSlots } from './slots.js';

@Injectable()
export class BookCouriers extends Couriers<Slot[], BookCourier> {
  protected readonly revise = reviseSlots;

  constructor(database: Database, clock: Clock, log: Log) {
    super(database, PHONE_BOOK_DUE, (session, revise) => {
      return new BookCourier(session, revise, clock, log);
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
