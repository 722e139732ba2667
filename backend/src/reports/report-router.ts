import { Injectable } from '@nestjs/common';
import { Alarms } from '../alerts/alarms.js';
import { Database, type Tx } from '../database/database.js';
import { transactWithLesser, type Lesser } from '../database/lesser-work.js';
import type { Topic } from '../database/signals.js';
import { FallCouriers } from '../fall-sensitivity/couriers.js';
import { FallSettings } from '../fall-sensitivity/fall-settings.js';
import { Log } from '../log/log.js';
import { BookCouriers } from '../phone-book/couriers.js';
import { reviseSlots } from '../phone-book/slots.js';
import { Positions } from '../positions/positions.js';
import { WatchHealth } from '../watch-health/watch-health.js';
import type { WatchReport } from '../watch-link/report.js';
import type { WatchHandler, WatchSession } from '../watch-link/session.js';
import { WatchLink } from '../watch-link/watch-link.js';
import { isOnline, Presence } from '../watches/presence.js';
import { Registry } from '../watches/registry.js';
import { lockWatch, type WatchRow } from '../watches/watches.js';

/** A newer connection has taken over, perhaps in another process than the one with this session. */
const SESSION_REPLACED: Topic<{ imei: string; sessionId: string }> = { name: 'session-replaced' };

type Work = (tx: Tx, watch: WatchRow) => Promise<void>;

/**
 * Takes what a watch says to the features, in one transaction for each report. Its sign of life and
 * its alarm are stored even if a lesser feature fails.
 */
@Injectable()
export class ReportRouter implements WatchHandler {
  constructor(
    private readonly database: Database,
    private readonly registry: Registry,
    private readonly presence: Presence,
    private readonly positions: Positions,
    private readonly alarms: Alarms,
    private readonly fallSettings: FallSettings,
    private readonly health: WatchHealth,
    private readonly fallCouriers: FallCouriers,
    private readonly bookCouriers: BookCouriers,
    private readonly log: Log,
    link: WatchLink,
  ) {
    link.handOver(this);
    database.signals.on(SESSION_REPLACED, ({ imei, sessionId }) => link.drop(imei, sessionId));
  }

  lookUp(wireId: string): Promise<string | undefined> {
    return this.registry.identify(wireId);
  }

  async report(session: WatchSession, report: WatchReport): Promise<void> {
    const fall = this.fallCouriers.of(session);
    const book = this.bookCouriers.of(session);
    const record = async (also?: Work): Promise<void> => {
      const arrival = await this.record(session, report, also);
      // After the reply, so that a first report which is an alarm waits for nothing.
      if (arrival === 'connected') setImmediate(() => void fall.wake());
      if (arrival) setImmediate(() => void book.startAfresh());
    };
    if (report.settings || report.fallAck) {
      return fall.hear(report, revision =>
        record((tx, watch) => this.fallSettings.revise(tx, watch, revision)),
      );
    }
    if (report.bookAck) {
      return book.hear(report.bookAck, revision =>
        record((tx, watch) => reviseSlots(tx, watch, revision)),
      );
    }
    await record();
    // The reply to a heartbeat then follows every command that was due before it.
    if (report.emergencies.length === 0) await Promise.all([fall.settled(), book.settled()]);
  }

  async disconnected(session: WatchSession): Promise<void> {
    await Promise.all([this.fallCouriers.dismiss(session), this.bookCouriers.dismiss(session)]);
    await this.database.transaction(async tx => {
      const watch = await lockWatch(tx, 'imei', session.imei);
      if (watch) await this.presence.disconnected(tx, watch, session.id);
    });
  }

  /** Resolves with whether the report made this the watch's connection, or ended a silence on it. */
  private record(
    session: WatchSession,
    report: WatchReport,
    also?: Work,
  ): Promise<'connected' | 'returned' | null> {
    const { imei } = session;
    const urgency = report.emergencies.length > 0 ? 'alarm' : 'routine';
    const work = async (tx: Tx, lesser: Lesser) => {
      const watch = await lockWatch(tx, 'imei', imei);
      if (!watch) throw new Error('The watch is no longer registered');
      const earlier = watch.connectionId;
      const wasOnline = isOnline(watch, tx.now);
      await this.route(tx, lesser, watch, session, report);
      await also?.(tx, watch);

      const tookOver = watch.connectionId !== earlier;
      if (tookOver && earlier !== null) tx.signal(SESSION_REPLACED, { imei, sessionId: earlier });
      if (tookOver) return 'connected';
      if (wasOnline) return null;
      await lesser(part => this.fallSettings.watchReturned(part, watch));
      return 'returned';
    };
    return transactWithLesser(this.database, this.log, work, urgency);
  }

  private async route(
    tx: Tx,
    lesser: Lesser,
    watch: WatchRow,
    session: WatchSession,
    report: WatchReport,
  ): Promise<void> {
    const before = { ...watch };
    const types = await this.presence.heard(tx, watch, session.isOpen ? session.id : null, report);
    if (watch.pairedAt === null) return;
    const { sighting } = report;
    const positionId =
      sighting && (await lesser(part => this.positions.record(part, watch, sighting)));
    if (types.length > 0) await this.alarms.raise(tx, watch, { types, report, positionId });
    if (types.includes('fall')) await lesser(part => this.fallSettings.fallReported(part, watch));
    await this.health.reported(tx, lesser, watch, before, report);
  }
}
