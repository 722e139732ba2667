import { Injectable } from '@nestjs/common';
import { SESSION_REPLACED } from '../../1-base/catalogue/topics.js';
import { Database } from '../../1-base/database/database.js';
import type { WatchReport } from '../../2-links/watch-link/report.js';
import type { WatchHandler, WatchSession } from '../../2-links/watch-link/session.js';
import { WatchLink } from '../../2-links/watch-link/watch-link.service.js';
import { Registry } from '../../3-people/watch-records/registry.service.js';
import { ReportRecorder, type WatchWork } from './report-recorder.service.js';
import { isAboutSettings, SettingsRouter } from './settings-router.service.js';

/** Sends each report down the alarm's path or the settings', so that no alarm waits for a setting. */
@Injectable()
export class ReportRouter implements WatchHandler {
  constructor(
    private readonly registry: Registry,
    private readonly recorder: ReportRecorder,
    private readonly settings: SettingsRouter,
    database: Database,
    link: WatchLink,
  ) {
    link.handOver(this);
    database.signals.on(SESSION_REPLACED, 'ReportRouter', ({ imei, sessionId }) =>
      link.drop(imei, sessionId),
    );
  }

  lookUp(wireId: string): Promise<string | undefined> {
    return this.registry.identify(wireId);
  }

  refused(wireId: string, from: string): Promise<void> {
    return this.registry.noteRefusal(wireId, from);
  }

  async report(session: WatchSession, report: WatchReport): Promise<void> {
    const record = async (also?: WatchWork): Promise<void> => {
      const arrival = await this.recorder.record(session, report, also);
      if (arrival) this.settings.arrived(session, arrival);
    };
    if (isAboutSettings(report)) return this.settings.hear(session, report, record);
    await record();
    // The reply to a heartbeat then follows every command that was due before it.
    if (report.emergencies.length === 0) await this.settings.settled(session);
  }

  async disconnected(session: WatchSession): Promise<void> {
    await this.settings.dismiss(session);
    await this.recorder.recordDisconnection(session);
  }
}
