import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import { refTo } from './alert-jobs.js';
import type { AlertRow } from './alert-rows.js';

/** The operator's record of alarms and responses: ids and kinds, never a name or a place. */
@Injectable()
export class AlertLog {
  constructor(private readonly log: Log) {}

  record(tx: Tx, alert: AlertRow, message: string, more: Record<string, string | null> = {}): void {
    tx.afterCommit(() => this.log.info({ ...refTo(alert), ...more }, message));
  }

  recordMissedAlarm(tx: Tx, watchId: string, alarm: string): void {
    tx.afterCommit(() => this.log.warn({ watchId, alarm }, 'An alarm came on a lapsed plan'));
  }
}
