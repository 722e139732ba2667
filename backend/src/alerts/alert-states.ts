import { BACKUP_TEXT_AFTER_MS, isEmergency, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import { Jobs, type Planned } from '../jobs/jobs.js';
import {
  CHECK_RECEIPTS,
  ESCALATE,
  refTo,
  untilResolved,
  untilResponse,
  untilTextStops,
} from './alert-jobs.js';
import { AlertPushes } from './alert-pushes.js';
import { dropWaitingCalls, updateAlert, type AlertRow } from './alert-rows.js';

export const RESPONSE_WINDOW_MS = 120 * SECOND;

/** What falls due for an alert that is open from `now`, unless somebody responds. */
export function deadlinesOf(alert: AlertRow, now: number): Planned[] {
  if (alert.escalatesAt === null) return [];
  const [ref, scope] = [refTo(alert), untilResponse(alert.id)];
  const check = { since: now, ...ref } satisfies typeof CHECK_RECEIPTS.payload;
  return [
    { kind: ESCALATE, payload: ref, dueAt: alert.escalatesAt, scope },
    { kind: CHECK_RECEIPTS, payload: check, dueAt: now + BACKUP_TEXT_AFTER_MS, scope },
  ];
}

/** The moves between states, each with the jobs, steps and pushes that it ends or begins. */
@Injectable()
export class AlertStates {
  constructor(
    private readonly jobs: Jobs,
    private readonly pushes: AlertPushes,
  ) {}

  async claim(tx: Tx, alert: AlertRow, claimedBy: string): Promise<void> {
    await this.jobs.cancel(tx, untilResponse(alert.id));
    await this.closeSteps(tx, alert);
    await this.stopBackupTexts(tx, alert);
    await this.pushes.withdraw(tx, alert, 'nudge');
    await updateAlert(tx, alert, {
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
    await updateAlert(tx, alert, { state: 'open', claimedBy: null, claimedAt: null, escalatesAt });
    await this.jobs.scheduleAll(tx, deadlinesOf(alert, tx.now));
  }

  /** With no `resolvedBy`, the alert cleared itself. */
  async resolve(tx: Tx, alert: AlertRow, resolvedBy: string | null): Promise<void> {
    await this.jobs.cancel(tx, untilResponse(alert.id), untilResolved(alert.id));
    await this.closeSteps(tx, alert);
    await this.stopBackupTexts(tx, alert);
    await this.pushes.withdraw(tx, alert);
    await updateAlert(tx, alert, {
      state: 'resolved',
      slot: null,
      resolvedBy,
      resolvedAt: tx.now,
      escalatesAt: null,
    });
  }

  /** Stops the backup texts that have not been handed over: everyone's, or one member's. */
  async stopBackupTexts(tx: Tx, alert: AlertRow, userId?: string): Promise<void> {
    const which = { alertId: alert.id, ...(userId && { userId }) };
    const texts = await tx.sql
      .selectFrom('backupTexts')
      .select('id')
      .where(eb => eb.and(which))
      .execute();
    if (texts.length === 0) return;
    await this.jobs.cancel(tx, ...texts.map(text => untilTextStops(text.id)));
    await tx.sql
      .updateTable('backupTexts')
      .set({ status: 'failed', note: 'cancelled' })
      .where(eb => eb.and(which))
      .where('status', '=', 'pending')
      .where('note', 'is', null)
      .execute();
  }

  /** Calls that never began are dropped. A text that a gateway has queued is out of our hands. */
  private async closeSteps({ sql }: Tx, alert: AlertRow): Promise<void> {
    if (alert.state !== 'escalating') return;
    const steps = sql
      .updateTable('escalationSteps')
      .where('alertId', '=', alert.id)
      .where('status', '=', 'pending');
    await steps
      .where('note', '=', 'ringing')
      .set({ status: 'no_answer', note: 'cancelled' })
      .execute();
    await steps
      .where('kind', '=', 'sms')
      .where('note', 'is', null)
      .set({ status: 'failed', note: 'cancelled' })
      .execute();
    await dropWaitingCalls(sql, alert.id);
  }
}
