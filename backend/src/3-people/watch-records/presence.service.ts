import { MINUTE, type EmergencyType } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { Worker } from '../../1-base/jobs/worker.service.js';
import type { WatchReport } from '../../2-links/watch-link/report.js';
import type { WatchSession } from '../../2-links/watch-link/session.js';
import { dateReport, type Dating } from './watch-clock.js';
import { updateWatch, type WatchRow } from './watch-records.service.js';

export const OFFLINE_AFTER_MS = 15 * MINUTE;

/** A flag seen again after a longer gap may well be a new alarm, so it counts as one. */
const FLAG_MEMORY_MS = 30 * MINUTE;

/** Judged by the last message, since a watch may hang up between reports or die with a socket open. */
export function isOnline({ lastSeenAt, poweredOffAt }: WatchRow, now: number): boolean {
  return lastSeenAt !== null && poweredOffAt === null && now - lastSeenAt < OFFLINE_AFTER_MS;
}

/** By the family's threshold. */
export function hasLowBattery({ batteryPct, lowBatteryPct }: WatchRow): boolean {
  return batteryPct !== null && batteryPct <= lowBatteryPct;
}

/** Whether a command sent now would go down an open connection of a living process. */
export async function isReachable(sql: Sql, watch: WatchRow, now: number): Promise<boolean> {
  if (watch.connectionWorkerId === null || !isOnline(watch, now)) return false;
  const holder = sql.selectFrom('workers').select('id').where('id', '=', watch.connectionWorkerId);
  return (await holder.executeTakeFirst()) !== undefined;
}

interface Heard extends Omit<Dating, 'clock'> {
  /** The emergencies that the report newly raises. */
  types: EmergencyType[];
}

/** For locked watches whose silence has been noticed, until they next speak. */
export async function stopAwaiting({ sql }: Tx, watchIds: string[]): Promise<void> {
  await sql
    .updateTable('watches')
    .set({ awaitedSince: null })
    .where('id', 'in', watchIds)
    .execute();
}

/** What the last messages say about the watch itself. */
@Injectable()
export class Presence {
  constructor(private readonly worker: Worker) {}

  /** Records a report in one statement. */
  async heard(tx: Tx, watch: WatchRow, session: WatchSession, report: WatchReport): Promise<Heard> {
    const { sighting, emergencies } = report;
    const { clock, ...dated } = dateReport(watch, session.id, report, tx.now);
    const sightedAt = sighting?.buffered ? dated.sentAt : tx.now;
    session.commandPrefix ??= watch.commandPrefix;
    const remembered = Math.abs(sightedAt - (watch.flagsAt ?? 0)) < FLAG_MEMORY_MS;
    const sticky = remembered && !report.isAlarm ? watch.flags.split(',') : [];
    await updateWatch(tx, watch, {
      lastSeenAt: tx.now,
      awaitedSince: tx.now,
      poweredOffAt: report.poweredOff ? tx.now : null,
      batteryPct: sighting?.buffered ? watch.batteryPct : (report.batteryPct ?? watch.batteryPct),
      clock,
      commandPrefix: session.commandPrefix,
      ...(watch.pairedAt === null && emergencies.length > 0 && { unpairedAlarmAt: tx.now }),
      ...(session.isOpen && { connectionId: session.id, connectionWorkerId: this.worker.id }),
      ...((sighting || report.isAlarm) && { flags: emergencies.join(','), flagsAt: sightedAt }),
    });
    tx.signal(WATCH_CHANGED, watch.id);
    return { ...dated, types: emergencies.filter(type => !sticky.includes(type)) };
  }

  /** Does nothing if a newer connection has taken over. */
  async disconnected(tx: Tx, watch: WatchRow, connectionId: string): Promise<void> {
    if (watch.connectionId !== connectionId) return;
    await updateWatch(tx, watch, { connectionId: null, connectionWorkerId: null });
    tx.signal(WATCH_CHANGED, watch.id);
  }
}
