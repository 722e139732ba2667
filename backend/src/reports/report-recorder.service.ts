import { Injectable } from '@nestjs/common';
import { Alarms } from '../alerts/alarms.js';
import { AlertPositions } from '../alerts/alert-positions.service.js';
import { LiveTracking } from '../alerts/live-tracking.js';
import { Database, type Tx } from '../database/database.js';
import { lesserOf, type Lesser } from '../database/lesser-work.js';
import type { Topic } from '../database/signals.js';
import { FallSettings } from '../fall-sensitivity/fall-settings.js';
import { Log } from '../log/log.js';
import { mayBeOverdue, PositionRequests } from '../positions/position-requests.service.js';
import { WatchHealth } from '../watch-health/watch-health.js';
import type { WatchReport } from '../watch-link/report.js';
import type { WatchSession } from '../watch-link/session.js';
import { isOnline, Presence } from '../watches/presence.js';
import { lockWatch, type WatchRow } from '../watches/watches.js';

/** A newer connection has taken over, perhaps in another process than the one with this session. */
export const SESSION_REPLACED: Topic<{ imei: string; sessionId: string }> = {
  name: 'session-replaced',
};

/** Whether a report made its connection the watch's own, or ended a silence on it. */
export type Arrival = 'connected' | 'returned' | null;

export type WatchWork = (tx: Tx, watch: WatchRow) => Promise<void>;

/**
 * The path of an alarm. Each report is stored in one transaction, and its sign of life and its
 * alarm are kept even if a lesser feature fails.
 */
@Injectable()
export class ReportRecorder {
  constructor(
    private readonly database: Database,
    private readonly presence: Presence,
    private readonly positions: AlertPositions,
    private readonly positionRequests: PositionRequests,
    private readonly alarms: Alarms,
    private readonly tracking: LiveTracking,
    private readonly fallSettings: FallSettings,
    private readonly health: WatchHealth,
    private readonly log: Log,
  ) {}

  /** `also` is done in the same transaction. */
  record(session: WatchSession, report: WatchReport, also?: WatchWork): Promise<Arrival> {
    const { imei } = session;
    const isAlarm = report.isAlarm && report.emergencies.length > 0;
    const work = async (tx: Tx): Promise<Arrival> => {
      const lesser = lesserOf(tx, this.log);
      const watch = await lockWatch(tx, 'imei', imei);
      if (!watch) throw new Error('The watch is no longer registered');
      const before = { ...watch };
      await this.store(tx, lesser, watch, before, session, report);
      await also?.(tx, watch);

      const earlier = before.connectionId;
      const tookOver = watch.connectionId !== earlier;
      if (!tookOver && isOnline(before, tx.now)) return null;
      if (tookOver && earlier !== null) tx.signal(SESSION_REPLACED, { imei, sessionId: earlier });
      if (!tookOver) await lesser(part => this.fallSettings.watchReturned(part, watch));
      // An alarm has just started the tracking itself.
      if (!isAlarm) await lesser(part => this.tracking.watchReturned(part, watch));
      return tookOver ? 'connected' : 'returned';
    };
    const urgency = report.emergencies.length > 0 ? { alarmOf: imei } : 'routine';
    return this.database.transaction(work, urgency);
  }

  recordDisconnection({ id, imei }: WatchSession): Promise<void> {
    return this.database.transaction(async tx => {
      const watch = await lockWatch(tx, 'imei', imei);
      if (watch) await this.presence.disconnected(tx, watch, id);
    });
  }

  private async store(
    tx: Tx,
    lesser: Lesser,
    watch: WatchRow,
    before: WatchRow,
    session: WatchSession,
    report: WatchReport,
  ): Promise<void> {
    const { types, sighting, sentAt } = await this.presence.heard(tx, watch, session, report);
    if (watch.pairedAt === null) return;
    const positionId =
      sighting && (await lesser(part => this.positions.record(part, watch, sighting)));
    if (types.length > 0) await this.alarms.raise(tx, watch, { types, report, sentAt, positionId });
    if (types.includes('fall')) await lesser(part => this.fallSettings.fallReported(part, watch));
    await this.health.reported(tx, lesser, watch, before, report);
    if (report.emergencies.length === 0 && session.isOpen && mayBeOverdue(watch, tx.now)) {
      await lesser(part => this.positionRequests.askIfOverdue(part, watch));
    }
  }
}
