import { FALL_TEST_GRACE_MS, isEmergency, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { CHECK_RECEIPTS, ESCALATE } from '../../1-base/catalogue/job-kinds.js';
import type { Tx } from '../../1-base/database/database.js';
import { Jobs, planJob, type Planned } from '../../1-base/jobs/jobs.service.js';
import { refTo, untilResolved, untilResponse } from './alert-jobs.js';
import { AlertPushes } from './alert-pushes.service.js';
import { updateAlert, type AlertRow } from './alert-rows.js';
import { EscalationPort } from './escalation-port.service.js';

export const RESPONSE_WINDOW_MS = 120 * SECOND;
/** How long a running app has to confirm the push, before its member is texted and called. */
const RECEIPT_WINDOW_MS = 3 * SECOND;

/**
 * The job from which all of the members' first texts and calls follow, for an alert that is open
 * from `now`. Scheduling it again replaces one that has not run.
 */
export function wakingOf(alert: AlertRow, now: number): Planned {
  const testerHasUntil = alert.fallTesterId ? alert.startedAt + FALL_TEST_GRACE_MS : 0;
  const check = { since: now, ...refTo(alert) };
  return planJob(CHECK_RECEIPTS, check, {
    dueAt: Math.max(now + RECEIPT_WINDOW_MS, testerHasUntil),
    scope: untilResponse(alert.id),
    key: alert.id,
  });
}

/** What falls due for an alert that is open from `now`, unless somebody responds. */
export function deadlinesOf(alert: AlertRow, now: number): Planned[] {
  if (alert.escalatesAt === null) return [];
  const scope = untilResponse(alert.id);
  return [
    planJob(ESCALATE, refTo(alert), { dueAt: alert.escalatesAt, scope }),
    wakingOf(alert, now),
  ];
}

/** The moves between states, each with the jobs and pushes that it ends or begins. */
@Injectable()
export class AlertStates {
  constructor(
    private readonly jobs: Jobs,
    private readonly pushes: AlertPushes,
    private readonly escalation: EscalationPort,
  ) {}

  async claim(tx: Tx, alert: AlertRow, claimedBy: string): Promise<void> {
    await this.jobs.cancel(tx, untilResponse(alert.id));
    await this.pushes.withdraw(tx, alert, 'nudge');
    await this.move(tx, alert, {
      state: 'claimed',
      claimedBy,
      claimedAt: tx.now,
      escalatesAt: null,
    });
  }

  /** From claimed back to open, with a fresh deadline. */
  async reopen(tx: Tx, alert: AlertRow): Promise<void> {
    await this.jobs.cancel(tx, untilResponse(alert.id));
    await this.pushes.withdraw(tx, alert, 'news');
    const escalatesAt = isEmergency(alert.type) ? tx.now + RESPONSE_WINDOW_MS : null;
    await this.move(tx, alert, { state: 'open', claimedBy: null, claimedAt: null, escalatesAt });
    await this.jobs.scheduleAll(tx, deadlinesOf(alert, tx.now));
  }

  /** With no `resolvedBy`, the alert cleared itself. */
  async resolve(tx: Tx, alert: AlertRow, resolvedBy: string | null): Promise<void> {
    await this.jobs.cancel(tx, untilResponse(alert.id), untilResolved(alert.id));
    await this.pushes.withdraw(tx, alert);
    await this.move(tx, alert, {
      state: 'resolved',
      slot: null,
      resolvedBy,
      resolvedAt: tx.now,
      escalatesAt: null,
    });
  }

  private async move(tx: Tx, alert: AlertRow, change: Partial<AlertRow>): Promise<void> {
    await updateAlert(tx, alert, change);
    if (isEmergency(alert.type)) await this.escalation.handler.stateChanged(tx, alert);
  }
}
