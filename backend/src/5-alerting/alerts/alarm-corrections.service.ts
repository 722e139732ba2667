import { describeSpan } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { redate } from '../../3-people/watch-records/watch-clock.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { AlertPushes } from './alert-pushes.service.js';
import { findUnresolved, updateAlert, type AlertRow } from './alert-rows.js';
import { addLine } from './timeline.js';

/** When each of an alert's alarms was raised, and when it arrived. */
const TIMES = [
  ['raisedAt', 'startedAt'],
  ['sosRaisedAt', 'sosHeardAt'],
  ['fallRaisedAt', 'fallHeardAt'],
] as const;

/** An alarm from a slow clock looks old, until the reports after it show that it was not. */
@Injectable()
export class AlarmCorrections {
  constructor(private readonly pushes: AlertPushes) {}

  async clockFoundSlow(tx: Tx, watch: WatchRow, slowByMs: number): Promise<void> {
    const alert = await findUnresolved(tx, watch.id, 'emergency');
    if (!alert) return;
    const times: Partial<AlertRow> = {};
    for (const [raised, heard] of TIMES) {
      const [raisedAt, heardAt] = [alert[raised], alert[heard]];
      if (raisedAt === null || heardAt === null) continue;
      const corrected = redate(raisedAt, heardAt, slowByMs);
      if (corrected !== raisedAt) times[raised] = corrected;
    }
    if (Object.keys(times).length === 0) return;
    await updateAlert(tx, alert, times);
    await addLine(tx, alert.id, {
      kind: 'alarm',
      tone: 'neutral',
      text: `The watch's clock is ${describeSpan(slowByMs)} slow`,
      detail: 'the time of the alarm has been corrected',
    });
    await this.pushes.updateWaitingAlarms(tx, watch, alert);
  }
}
