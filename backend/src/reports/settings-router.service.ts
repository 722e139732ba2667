import { Injectable } from '@nestjs/common';
import { FallCouriers } from '../fall-sensitivity/couriers.js';
import { FallSettings } from '../fall-sensitivity/fall-settings.js';
import { BookCouriers } from '../phone-book/couriers.js';
import { resendPhoneBook, reviseSlots } from '../phone-book/slots.js';
import type { WatchReport } from '../watch-link/report.js';
import type { WatchSession } from '../watch-link/session.js';
import type { Arrival, WatchWork } from './report-recorder.service.js';

export const isAboutSettings = ({ settings, fallAck, bookAck }: WatchReport): boolean =>
  Boolean(settings ?? fallAck ?? bookAck);

/** The path of the settings: it takes a watch's answers to the couriers that wait for them. */
@Injectable()
export class SettingsRouter {
  constructor(
    private readonly fallSettings: FallSettings,
    private readonly fallCouriers: FallCouriers,
    private readonly bookCouriers: BookCouriers,
  ) {}

  /** `record` stores the report, together with what it changes of the settings. */
  hear(
    session: WatchSession,
    report: WatchReport,
    record: (also: WatchWork) => Promise<void>,
  ): Promise<void> {
    if (report.bookAck) {
      return this.bookCouriers
        .of(session)
        .hear(report.bookAck, revision => record((tx, watch) => reviseSlots(tx, watch, revision)));
    }
    return this.fallCouriers.of(session).hear(report, revision =>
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
    const fall = this.fallCouriers.of(session);
    const book = this.bookCouriers.of(session);
    if (arrival === 'connected') setImmediate(() => void fall.wake());
    setImmediate(() => void book.startAfresh());
  }

  /** Resolves when every command that is due by now has been sent. */
  async settled(session: WatchSession): Promise<void> {
    const couriers = [this.fallCouriers.of(session), this.bookCouriers.of(session)];
    await Promise.all(couriers.map(courier => courier.settled()));
  }

  async dismiss(session: WatchSession): Promise<void> {
    await Promise.all([this.fallCouriers.dismiss(session), this.bookCouriers.dismiss(session)]);
  }
}
