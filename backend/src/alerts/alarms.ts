import { randomUUID } from 'node:crypto';
import { alertHeadline, MINUTE, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import type { JobKind } from '../jobs/job-kind.js';
import { Jobs } from '../jobs/jobs.js';
import { Watches, type WatchRow } from '../watches/watches.js';
import { wearerTime } from '../watches/wearer-time.js';
import { readAlarm, whenOf, type Alarm, type Raised } from './alarm-reading.js';
import {
  ESCALATE_AGAIN,
  refTo,
  untilResolved,
  untilResponse,
  type AlertRef,
} from './alert-jobs.js';
import { AlertPushes } from './alert-pushes.js';
import {
  findUnresolved,
  insertAlert,
  readAlert,
  updateAlert,
  type AlertRow,
} from './alert-rows.js';
import { AlertStates, deadlinesOf, RESPONSE_WINDOW_MS } from './alert-states.js';
import { trackingOf } from './live-tracking.js';
import { addLine } from './timeline.js';

const PUSH_GAP_MS = 30 * SECOND;
/** The same alarm this soon after a claim is the wearer still pressing, not something new. */
const CLAIM_GRACE_MS = 60 * SECOND;
const REST_BETWEEN_ROUNDS_MS = 5 * MINUTE;

const HELD_PUSH: JobKind<AlertRef & { when?: string }> = {
  name: 'held-alarm-push',
  lane: 'deadlines',
};

/** Turns what a watch raises into its one unresolved emergency. */
@Injectable()
export class Alarms {
  constructor(
    private readonly jobs: Jobs,
    private readonly states: AlertStates,
    private readonly pushes: AlertPushes,
    watches: Watches,
  ) {
    watches.onDue(HELD_PUSH, async (tx, watch, { alertId, when }) => {
      await this.pushAgain(tx, watch, await readAlert(tx.sql, alertId), when);
    });
  }

  async raise(tx: Tx, watch: WatchRow, raised: Raised): Promise<void> {
    const alarm = readAlarm(tx.now, watch, raised);
    const alert = await findUnresolved(tx, watch.id, 'emergency');
    if (alert) await this.join(tx, watch, alert, alarm);
    else if (watch.planStatus === 'active') await this.open(tx, watch, alarm);
    else await this.listAsMissed(tx, watch, alarm);
  }

  private async open(tx: Tx, watch: WatchRow, alarm: Alarm): Promise<void> {
    const { type, raisedAt, positionId, fallLevel, lateness } = alarm;
    const alert = await insertAlert(tx, watch.id, type, {
      raisedAt,
      positionId,
      escalatesAt: tx.now + RESPONSE_WINDOW_MS,
      fallLevel,
    });
    const text = alertHeadline(type, watch.wearerName);
    await addLine(tx, alert.id, { kind: 'alarm', tone: 'bad', text, detail: lateness });
    await this.pushes.send(tx, watch, alert, {
      subject: 'alarm',
      body: `At ${whenOf(watch, alarm)}. Tap to respond.`,
    });
    await this.jobs.scheduleAll(tx, [...deadlinesOf(alert, tx.now), trackingOf(alert, tx.now)]);
  }

  private async join(tx: Tx, watch: WatchRow, alert: AlertRow, alarm: Alarm): Promise<void> {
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
    });
    await addLine(tx, alert.id, {
      kind: 'alarm',
      tone: 'bad',
      text: `Another alarm: ${alertHeadline(alarm.type, watch.wearerName)}`,
      detail:
        [alarm.lateness, reopens && 'the alert is open again'].filter(Boolean).join(', ') || null,
    });
    if (reopens) await this.states.reopen(tx, alert);
    await this.jobs.scheduleAll(tx, [trackingOf(alert, tx.now)]);

    const when = whenOf(watch, alarm);
    const pushAt = alert.lastAlarmPushAt + PUSH_GAP_MS;
    if (isWorse || reopens || pushAt <= tx.now) {
      await this.pushAgain(tx, watch, alert, when);
    } else {
      const timing = { dueAt: pushAt, scope: untilResolved(alert.id), key: alert.id };
      await this.jobs.schedule(tx, HELD_PUSH, { ...refTo(alert), when }, timing);
    }

    if (alert.state === 'escalating' && alert.callsEndedAt !== null) {
      await this.jobs.schedule(tx, ESCALATE_AGAIN, refTo(alert), {
        dueAt: alert.callsEndedAt + REST_BETWEEN_ROUNDS_MS,
        scope: untilResponse(alert.id),
        key: alert.id,
        keepExisting: true,
      });
    }
  }

  private async pushAgain(
    tx: Tx,
    watch: WatchRow,
    alert: AlertRow,
    when = wearerTime(watch, alert.lastAlarmAt),
  ): Promise<void> {
    await updateAlert(tx, alert, { lastAlarmPushAt: tx.now });
    const body = `Another alarm at ${when}. Tap to respond.`;
    await this.pushes.send(tx, watch, alert, { subject: 'alarm', body });
  }

  private async listAsMissed(tx: Tx, watch: WatchRow, { type, raisedAt }: Alarm): Promise<void> {
    const text = `${alertHeadline(type, watch.wearerName)}. Nobody was alerted: the plan had lapsed`;
    await tx.sql
      .insertInto('watchEvents')
      .values({ id: randomUUID(), watchId: watch.id, at: raisedAt, kind: 'missed_alarm', text })
      .execute();
  }
}
