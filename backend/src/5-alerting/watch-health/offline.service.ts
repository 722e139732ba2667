import { describeSpan, HOUR, MINUTE, OFFLINE_ADVICE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CHECK_SILENCE, CHECK_STEADY } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { isOnline, OFFLINE_AFTER_MS } from '../../3-people/watch-records/presence.service.js';
import { WatchCommands } from '../../3-people/watch-records/watch-commands.service.js';
import {
  updateWatch,
  WatchRecords,
  type WatchRow,
} from '../../3-people/watch-records/watch-records.service.js';
import { findUnresolved } from '../alerts/alert-rows.js';
import { ServerBreaks } from './server-breaks.service.js';
import { HealthAlerts, isArmed } from './health-alerts.service.js';

const TIME_TO_RECONNECT_MS = 10 * MINUTE;
/** Once an alert has been held this long in all, further restarts no longer hold it. */
const MOST_HELD_MS = 30 * MINUTE;

/** A power-off after this many offline alerts within an hour is taken as power cycling. */
const ALERTS_BEFORE_CYCLING = 2;
/** The alert of a watch that is power cycling stays open until it has been on for this long. */
const STEADY_MS = 5 * MINUTE;

const isBack = (watch: WatchRow, now: number): boolean =>
  watch.offlineAlertedAt !== null && watch.powerCyclingSince === null && isOnline(watch, now);

const hasPoweredOff = (watch: WatchRow): boolean =>
  isArmed(watch, 'offline') && watch.poweredOffAt !== null;

async function isPowerCycling({ sql, now }: Tx, watchId: string): Promise<boolean> {
  const recent = await sql
    .selectFrom('alerts')
    .select('id')
    .where('watchId', '=', watchId)
    .where('type', '=', 'offline')
    .where('startedAt', '>', now - HOUR)
    .limit(ALERTS_BEFORE_CYCLING)
    .execute();
  return recent.length === ALERTS_BEFORE_CYCLING;
}

/**
 * One alert for each silence or power-off, which lasts until the watch is heard again. A watch that
 * keeps switching off and on has one alert for all of that.
 */
@Injectable()
export class Offline {
  constructor(
    private readonly jobs: Jobs,
    private readonly alerts: HealthAlerts,
    private readonly commands: WatchCommands,
    private readonly serverBreaks: ServerBreaks,
    watches: WatchRecords,
  ) {
    watches.onDue(CHECK_SILENCE, (tx, watch, { heldMs }) => this.checkSilence(tx, watch, heldMs));
    watches.onDue(CHECK_STEADY, (tx, watch) => this.checkSteady(tx, watch));
  }

  needsReview(watch: WatchRow, now: number): boolean {
    return isBack(watch, now) || hasPoweredOff(watch);
  }

  async review(tx: Tx, watch: WatchRow): Promise<void> {
    if (isBack(watch, tx.now)) {
      await this.alerts.clear(tx, watch, 'offline', {
        cause: 'The watch has connected',
        news: `${watch.wearerName}'s watch is online`,
      });
    } else if (hasPoweredOff(watch)) {
      await this.alertPowerOff(tx, watch);
    }
  }

  /** For a watch that is power cycling, and has just switched off or on again. */
  async cycled(tx: Tx, watch: WatchRow): Promise<void> {
    if (watch.poweredOffAt === null) {
      const timing = { dueAt: tx.now + STEADY_MS, key: watch.id };
      await this.jobs.schedule(tx, CHECK_STEADY, { watchId: watch.id }, timing);
    } else if (!(await findUnresolved(tx, watch.id, 'offline'))) {
      // Whoever resolved the alert saw the watch on, and must hear that it is off.
      await updateWatch(tx, watch, { offlineAlertedAt: null });
    }
  }

  /** Follows each of these silences until the watch is heard or the family is alerted. */
  follow(tx: Tx, watchIds: string[]): Promise<void> {
    const checks = watchIds.map(watchId => ({ watchId, heldMs: 0 }));
    return this.jobs.scheduleEach(tx, CHECK_SILENCE, checks);
  }

  private async alertPowerOff(tx: Tx, watch: WatchRow): Promise<void> {
    const isCycling = await isPowerCycling(tx, watch.id);
    await updateWatch(tx, watch, { powerCyclingSince: isCycling ? tx.now : null });
    const cause = isCycling ? 'The watch keeps switching off and on' : 'The watch was switched off';
    await this.alerts.open(tx, watch, 'offline', { cause, advice: OFFLINE_ADVICE });
  }

  private async checkSteady(tx: Tx, watch: WatchRow): Promise<void> {
    if (watch.poweredOffAt !== null) return;
    await updateWatch(tx, watch, { powerCyclingSince: null });
    await this.review(tx, watch);
  }

  private async checkSilence(tx: Tx, watch: WatchRow, heldMs: number): Promise<void> {
    if (watch.awaitedSince !== null) return;
    const since = Math.max(watch.lastSeenAt ?? 0, watch.pairedAt ?? 0);
    const offlineAt = since + OFFLINE_AFTER_MS;
    if (tx.now < offlineAt) {
      this.commands.sendNow(tx, watch.imei, 'probe');
      return this.checkAgain(tx, watch, offlineAt, heldMs);
    }
    if (!isArmed(watch, 'offline')) return;

    const holdMs = (await this.serverBreaks.lastEndedAt(tx.sql)) + TIME_TO_RECONNECT_MS - tx.now;
    if (holdMs > 0 && heldMs < MOST_HELD_MS) {
      return this.checkAgain(tx, watch, tx.now + holdMs, heldMs + holdMs);
    }
    const cause =
      watch.lastSeenAt === since
        ? `The watch has been silent for ${describeSpan(tx.now - since)}`
        : 'The watch has not connected since it was paired';
    await this.alerts.open(tx, watch, 'offline', { cause, advice: OFFLINE_ADVICE });
  }

  private checkAgain(tx: Tx, { id }: WatchRow, dueAt: number, heldMs: number): Promise<void> {
    return this.jobs.schedule(tx, CHECK_SILENCE, { watchId: id, heldMs }, { dueAt, key: id });
  }
}
