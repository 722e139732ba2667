import type { AlertDetail } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import type { AlertRow } from './alert-rows.js';
import type { TimedLine } from './delivery-lines.js';

export interface EscalationReport extends Pick<
  AlertDetail,
  'steps' | 'ringing' | 'contactsOutcome'
> {
  /** A line for each text, call and email, newest first. */
  lines: TimedLine[];
}

/**
 * What alerts tell escalation, inside their own transaction, and what they ask it. An opening is
 * told by the jobs of `deadlinesOf`, which cost an alarm no statement of their own.
 */
export interface EscalationHandler {
  /** The alert has just been claimed, opened again or resolved. */
  stateChanged(tx: Tx, alert: AlertRow): Promise<void>;
  alarmJoined(tx: Tx, alert: AlertRow): Promise<void>;
  /** An unclaimed alert that began as a fall test is now a real one. */
  testTurnedReal(tx: Tx, alert: AlertRow): Promise<void>;
  memberLeft(tx: Tx, alert: AlertRow, userId: string): Promise<void>;
  report(sql: Sql, alert: AlertRow): Promise<EscalationReport>;
}

/** Escalation imports alerts, so it hands itself over here when the server starts. */
@Injectable()
export class EscalationPort {
  private connected: EscalationHandler | undefined;

  connect(handler: EscalationHandler): void {
    this.connected = handler;
  }

  get handler(): EscalationHandler {
    if (!this.connected) throw new Error('EscalationModule is not loaded');
    return this.connected;
  }
}
