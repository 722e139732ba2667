import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database, type Tx } from '../database/database.js';
import { Log } from '../log/log.js';
import type { Revision } from '../watch-link/courier.js';
import { Couriers } from '../watches/couriers.js';
import type { WatchRow } from '../watches/watches.js';
import { FallCourier } from './courier.js';
import { FALL_SETTING_DUE, FallSettings } from './fall-settings.js';
import type { Setting } from './setting.js';

@Injectable()
export class FallCouriers extends Couriers<Setting, FallCourier> {
  constructor(
    private readonly settings: FallSettings,
    database: Database,
    clock: Clock,
    log: Log,
  ) {
    super(database, FALL_SETTING_DUE, (session, revise) => {
      return new FallCourier(session, revise, clock, log);
    });
  }

  protected revise(tx: Tx, watch: WatchRow, revision: Revision<Setting>): Promise<void> {
    return this.settings.revise(tx, watch, revision);
  }

  protected listWaiting(): Promise<Pick<WatchRow, 'connectionId'>[]> {
    return this.database.sql
      .selectFrom('watches')
      .select('connectionId')
      .where('connectionId', 'is not', null)
      .where('fallStatus', '=', 'pending')
      .execute();
  }
}
