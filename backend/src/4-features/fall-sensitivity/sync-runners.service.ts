import { Injectable } from '@nestjs/common';
import { FALL_SETTING_DUE } from '../../1-base/catalogue/topics.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import type { Revision } from '../../2-links/watch-link/sync-runner.js';
import { SyncRunners } from '../../3-people/watch-records/sync-runners.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { FallSettings } from './fall-settings.service.js';
import type { Setting } from './setting.js';
import { FallSyncRunner } from './sync-runner.js';

@Injectable()
export class FallSyncRunners extends SyncRunners<Setting, FallSyncRunner> {
  constructor(
    private readonly settings: FallSettings,
    database: Database,
    clock: Clock,
    log: Log,
  ) {
    super(database, FALL_SETTING_DUE, (session, revise) => {
      return new FallSyncRunner(session, revise, clock, log);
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
