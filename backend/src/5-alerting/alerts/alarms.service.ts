import { randomUUID } from 'node:crypto';
import { alertHeadline, describeAlarmTime, describeLateness, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { HELD_PUSH } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { wearerTime } from '../../3-people/watch-records/wearer-time.js';
import { readAlarm, type AlarmReading, type Raised } from './alarm-reading.js';
import { refTo, untilResolved } from './alert-jobs.js';
import { AlertLog } from './alert-log.service.js';
import { AlertPushes, callToAction, describeTest } from './alert-pushes.service.js';
import {
  findUnresolved,
  insertAlert,
  readAlert,
  toAlarm,
  updateAlert,
  type AlertRow,
} from './alert-rows.js';
import { AlertStates, deadlinesOf, RESPONSE_WINDOW_MS } from './alert-states.service.js';
import { EscalationPort } from './escalation-port.service.js';
import { FallTestAlerts } from './fall-test-alerts.service.js';
import { trackingOf } from './live-tracking.service.js';
import { MissedAlarms } from './missed-alarms.service.js';
import { addLine } from './timeline.js';

const PUSH_GAP_MS = 30 * SECOND;
/** The same alarm this soon after a claim is the wearer still pressing, not something new. */
const CLAIM_GRACE_MS = 60 * SECOND;

/** The alert's columns for this alarm, unless it already has a later one of the kind. */
function timesOf(alarm: AlarmReading, heardAt: number, alert?: AlertRow): Partial<AlertRow> {
  const times: Partial<AlertRow> = {};
  for (const type of alarm.types) {
    if (alarm.raisedAt < (alert?.[`${type}RaisedAt`] ?? 0)) continue;
    times[`${type}RaisedAt`] = alarm.raisedAt;
    times[`${type}HeardAt`] = heardAt;
  }
  return times;
}

/** For the timeline, whose line stands at the alarm's arrival. */
function latenessOf({ type, raisedAt }: AlarmReading, now: number): string | null {
  const lateness = describeLateness(toAlarm(type, raisedAt, now));
  return lateness && `raised ${lateness}, by the watch's clock`;
}

/** A held alarm from before the latest one does not lead the push, so it gets its own sentence. */
function describeIfOlder(
  watch: WatchRow,
  alert: AlertRow,
  { type, raisedAt }: AlarmReading,
  now: number,
): string | undefined {
  if (raisedAt >= (alert[`${type}RaisedAt`] ?? 0)) return undefined;
  const time = (at: number) => wearerTime(watch, at);
  return `Another alarm was raised ${describeAlarmTime(toAlarm(type, raisedAt, now), { time })}.`;
}

/** Turns what a watch raises into its one unresolved emergency. */
@Injectable()
export class Alarms {
  constructor(
    private readonly jobs: Jobs,
    private readonly states: AlertStates,
    private readonly pushes: AlertPushes,
    private readonly log: AlertLog,
    private readonly fallTests: FallTestAlerts,
    private readonly escalation: EscalationPort,
    private readonly missed: MissedAlarms,
    watches: WatchRecords,
  ) {
    watches.onDue(HELD_PUSH, async (tx, watch, { alertId, olderAlarm }) => {
      await this.pushAgain(tx, watch, await readAlert(tx.sql, alertId), olderAlarm);
    });
  }

  async raise(tx: Tx, watch: WatchRow, raised: Raised): Promise<void> {
    const alarm = readAlarm(tx.now, watch, raised);
    const alert = await findUnresolved(tx, watch.id, 'emergency');
    if (alert) await this.join(tx, watch, alert, alarm);
    else if (watch.planStatus === 'active') await this.open(tx, watch, alarm);
    else await this.missed.record(tx, watch, alarm);
  }

  private async open(tx: Tx, watch: WatchRow, alarm: AlarmReading): Promise<void> {
    const { type, raisedAt, positionId, fallLevel } = alarm;
    const id = randomUUID();
    const alert = await insertAlert(tx, watch.id, type, {
      id,
      raisedAt,
      positionId,
      escalatesAt: tx.now + RESPONSE_WINDOW_MS,
      fallLevel,
      fallTesterId: await this.fallTests.opens(tx, watch, alarm, id),
      ...timesOf(alarm, tx.now),
    });
    const text = alertHeadline(type, watch.wearerName);
    const detail = (await describeTest(tx, alert)) ?? latenessOf(alarm, tx.now);
    await addLine(tx, alert.id, { kind: 'alarm', tone: 'bad', text, detail });
    await this.pushes.send(tx, watch, alert, {
      subject: 'alarm',
      body: await callToAction(tx, alert),
    });
    this.log.record(tx, alert, 'An alarm opened an alert', { alarm: type });
    await this.jobs.scheduleAll(tx, [...deadlinesOf(alert, tx.now), trackingOf(alert, tx.now)]);
  }

  private async join(tx: Tx, watch: WatchRow, alert: AlertRow, alarm: AlarmReading): Promise<void> {
    const isWorse = alarm.type === 'sos' && alert.type === 'fall';
    const reopens =
      alert.claimedAt !== null &&
      (alarm.type !== alert.type || tx.now - alert.claimedAt > CLAIM_GRACE_MS);
    await updateAlert(tx, alert, {
      type: isWorse ? 'sos' : alert.type,
      // Always later than the last, so that a resolve can tell whether it has seen this alarm.
      lastAlarmAt: Math.max(tx.now, alert.lastAlarmAt + 1),
      positionId: alarm.positionId ?? alert.positionId,
      fallLevel: alert.fallLevel ?? alarm.fallLevel,
      ...timesOf(alarm, tx.now, alert),
    });
    await addLine(tx, alert.id, {
      kind: 'alarm',
      tone: 'bad',
      text: `Another alarm: ${alertHeadline(alarm.type, watch.wearerName)}`,
      detail:
        [latenessOf(alarm, tx.now), reopens && 'the alert is open again']
          .filter(Boolean)
          .join(', ') || null,
    });
    this.log.record(tx, alert, 'An alarm joined an alert', { alarm: alarm.type });
    await this.fallTests.joins(tx, alert, alarm);
    if (reopens) await this.states.reopen(tx, alert);
    await this.jobs.scheduleAll(tx, [trackingOf(alert, tx.now)]);

    const olderAlarm = describeIfOlder(watch, alert, alarm, tx.now);
    const pushAt = alert.lastAlarmPushAt + PUSH_GAP_MS;
    if (isWorse || reopens || pushAt <= tx.now) {
      await this.pushAgain(tx, watch, alert, olderAlarm);
    } else {
      const timing = { dueAt: pushAt, scope: untilResolved(alert.id), key: alert.id };
      await this.jobs.schedule(tx, HELD_PUSH, { ...refTo(alert), olderAlarm }, timing);
    }

    await this.escalation.handler.alarmJoined(tx, alert);
  }

  private async pushAgain(
    tx: Tx,
    watch: WatchRow,
    alert: AlertRow,
    olderAlarm: string | undefined,
  ): Promise<void> {
    await updateAlert(tx, alert, { lastAlarmPushAt: tx.now });
    const body = `${olderAlarm ?? 'Another alarm.'} ${await callToAction(tx, alert)}`;
    await this.pushes.send(tx, watch, alert, { subject: 'alarm', body });
  }
}
