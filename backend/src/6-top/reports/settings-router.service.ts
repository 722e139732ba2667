import { Injectable } from '@nestjs/common';
import type { WatchReport } from '../../2-links/watch-link/report.js';
import type { WatchSession } from '../../2-links/watch-link/session.js';
import { FallSettings } from '../../4-features/fall-sensitivity/fall-settings.service.js';
import { FallSyncRunners } from '../../4-features/fall-sensitivity/sync-runners.service.js';
import { resendPhoneBook, reviseSlots } from '../../4-features/phone-book/slots.js';
import { BookSyncRunners } from '../../4-features/phone-book/sync-runners.service.js';
import type { Arrival, WatchWork } from './report-recorder.service.js';

export const isAboutSettings = ({ settings, fallAck, bookAck }: WatchReport): boolean =>
  Boolean(settings ?? fallAck ?? bookAck);

/** The path of the settings: it takes a watch's answers to the sync runners that wait for them. */
@Injectable()
export class SettingsRouter {
  constructor(
    private readonly fallSettings: FallSettings,
    private readonly fallSyncRunners: FallSyncRunners,
    private readonly bookSyncRunners: BookSyncRunners,
  ) {}

  /** `record` stores the report, together with what it changes of the settings. */
  hear(
    session: WatchSession,
    report: WatchReport,
    record: (also: WatchWork) => Promise<void>,
  ): Promise<void> {
    if (report.bookAck) {
      return this.bookSyncRunners
        .of(session)
        .hear(report.bookAck, revision => record((tx, watch) => reviseSlots(tx, watch, revision)));
    }
    return this.fallSyncRunners.of(session).hear(report, revision =>
      record(async (tx, watch) => {
        const held = watch.fallConfirmed;
        await this.fallSettings.revise(tx, watch, revision);
        // No command reads the phone book back, so a lost fall level is the only sign of a reset.
        const wasReset = report.settings && held !== null && watch.fallConfirmed === null;
        if (wasReset) await resendPhoneBook(tx, watch);
      }),
    );
  }

  /** Sends what is due, but only after the reply, so that an alarm waits for nothing. */
  arrived(session: WatchSession, arrival: NonNullable<Arrival>): void {
    const fall = this.fallSyncRunners.of(session);
    const book = this.bookSyncRunners.of(session);
    if (arrival === 'connected') setImmediate(() => void fall.wake());
    setImmediate(() => void book.startAfresh());
  }

  /** Resolves when every command that is due by now has been sent. */
  async settled(session: WatchSession): Promise<void> {
    const syncRunners = [this.fallSyncRunners.of(session), this.bookSyncRunners.of(session)];
    await Promise.all(syncRunners.map(syncRunner => syncRunner.settled()));
  }

  async dismiss(session: WatchSession): Promise<void> {
    await Promise.all([
      this.fallSyncRunners.dismiss(session),
      this.bookSyncRunners.dismiss(session),
    ]);
  }
}
