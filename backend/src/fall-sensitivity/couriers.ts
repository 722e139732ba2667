import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Worker } from '../jobs/worker.js';
import { Log } from '../log/log.js';
import type { WatchSession } from '../watch-link/session.js';
import { lockWatch } from '../watches/watches.js';
import { Courier, type Revision } from './courier.js';
import { FALL_SETTING_DUE, FallSettings } from './fall-settings.js';

/** The couriers of the connections that this process holds. */
@Injectable()
export class Couriers {
  private readonly bySessionId = new Map<string, Courier>();

  constructor(
    private readonly database: Database,
    private readonly settings: FallSettings,
    private readonly worker: Worker,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    database.signals.on(FALL_SETTING_DUE, sessionId => this.wake(sessionId));
    database.signals.onResume(() => this.wakePending());
  }

  of(session: WatchSession): Courier {
    let courier = this.bySessionId.get(session.id);
    if (!courier) {
      const revise = (revision: Revision): Promise<void> => this.revise(session.imei, revision);
      courier = new Courier(session, revise, this.clock, this.log);
      this.bySessionId.set(session.id, courier);
    }
    return courier;
  }

  async dismiss(session: WatchSession): Promise<void> {
    const courier = this.bySessionId.get(session.id);
    this.bySessionId.delete(session.id);
    await courier?.stop();
  }

  private async wake(sessionId: string | null): Promise<void> {
    if (sessionId !== null) await this.bySessionId.get(sessionId)?.wake();
  }

  private async wakePending(): Promise<void> {
    const watches = await this.database.sql
      .selectFrom('watches')
      .select('connectionId')
      .where('connectionWorkerId', '=', this.worker.id)
      .where('fallStatus', '=', 'pending')
      .execute();
    for (const { connectionId } of watches) await this.wake(connectionId);
  }

  private revise(imei: string, revision: Revision): Promise<void> {
    return this.database.transaction(async tx => {
      const watch = await lockWatch(tx, 'imei', imei);
      if (watch) await this.settings.revise(tx, watch, revision);
    });
  }
}
