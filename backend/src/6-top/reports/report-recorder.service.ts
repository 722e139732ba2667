import { Injectable } from '@nestjs/common';
import { SESSION_REPLACED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { WatchReport } from '../../2-links/watch-link/report.js';
import type { WatchSession } from '../../2-links/watch-link/session.js';
import { isOnline, Presence } from '../../3-people/watch-records/presence.service.js';
import { lockWatch, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { FallSettings } from '../../4-features/fall-sensitivity/fall-settings.service.js';
import {
  mayBeOverdue,
  PositionRequests,
} from '../../4-features/positions/position-requests.service.js';
import { AlarmCorrections } from '../../5-alerting/alerts/alarm-corrections.service.js';
import { Alarms } from '../../5-alerting/alerts/alarms.service.js';
import { AlertPositions } from '../../5-alerting/alerts/alert-positions.service.js';
import { LiveTracking } from '../../5-alerting/alerts/live-tracking.service.js';
import { WatchHealth } from '../../5-alerting/watch-health/watch-health.service.js';

/** Whether a report made its connection the watch's own, or ended a silence on it. */
export type Arrival = 'connected' | 'returned' | null;

export type WatchWork = (tx: Tx, watch: WatchRow) => Promise<void>;

/**
 * The path of an alarm. Each report is stored in one transaction, and its sign of life and its
 * alarm are kept even if another feature fails.
 */
@Injectable()
export class ReportRecorder {
  constructor(
    private readonly database: Database,
    private readonly presence: Presence,
    private readonly positions: AlertPositions,
    private readonly positionRequests: PositionRequests,
    private readonly alarms: Alarms,
    private readonly corrections: AlarmCorrections,
    private readonly tracking: LiveTracking,
    private readonly fallSettings: FallSettings,
    private readonly health: WatchHealth,
  ) {}

  /** `also` is done in the same transaction. */
  record(session: WatchSession, report: WatchReport, also?: WatchWork): Promise<Arrival> {
    const { imei } = session;
    const isAlarm = report.isAlarm && report.emergencies.length > 0;
    const work = async (tx: Tx): Promise<Arrival> => {
      const watch = await lockWatch(tx, 'imei', imei);
      if (!watch) throw new Error('The watch is no longer registered');
      const before = { ...watch };
      await this.store(tx, watch, before, session, report);
      await also?.(tx, watch);

      const earlier = before.connectionId;
      const tookOver = watch.connectionId !== earlier;
      if (!tookOver && isOnline(before, tx.now)) return null;
      if (tookOver && earlier !== null) tx.signal(SESSION_REPLACED, { imei, sessionId: earlier });
      if (!tookOver) await tx.optional(() => this.fallSettings.watchReturned(tx, watch));
      // An alarm has just started the tracking itself.
      if (!isAlarm) await tx.optional(() => this.tracking.watchReturned(tx, watch));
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
    watch: WatchRow,
    before: WatchRow,
    session: WatchSession,
    report: WatchReport,
  ): Promise<void> {
    const heard = await this.presence.heard(tx, watch, session, report);
    const { types, sighting, sentAt, foundSlowByMs } = heard;
    if (watch.pairedAt === null) return;
    if (foundSlowByMs) {
      await tx.optional(() => this.corrections.clockFoundSlow(tx, watch, foundSlowByMs));
    }
    const positionId =
      sighting && (await tx.optional(() => this.positions.record(tx, watch, sighting)));
    if (types.length > 0) await this.alarms.raise(tx, watch, { types, report, sentAt, positionId });
    if (types.includes('fall')) await tx.optional(() => this.fallSettings.fallReported(tx, watch));
    await this.health.reported(tx, watch, before, report);
    if (report.emergencies.length === 0 && session.isOpen && mayBeOverdue(watch, tx.now)) {
      await tx.optional(() => this.positionRequests.askIfOverdue(tx, watch));
    }
  }
}
