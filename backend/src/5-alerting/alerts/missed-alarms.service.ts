import { alertHeadline, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../../1-base/database/database.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { addWatchEvent } from '../../3-people/watch-records/watch-events.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { wearerTime } from '../../3-people/watch-records/wearer-time.js';
import type { AlarmReading } from './alarm-reading.js';
import { AlertLog } from './alert-log.service.js';

/** Presses this close together are one call for help, and make one push. */
const SAME_CALL_MS = 30 * SECOND;

/** An alarm on a lapsed plan opens no alert. It is listed among the events, and the family is warned. */
@Injectable()
export class MissedAlarms {
  constructor(
    private readonly notifier: Notifier,
    private readonly log: AlertLog,
  ) {}

  async record(tx: Tx, watch: WatchRow, { type, raisedAt }: AlarmReading): Promise<void> {
    const event = { watchId: watch.id, kind: 'missed_alarm' } as const;
    const justBefore = await tx.sql
      .selectFrom('watchEvents')
      .select('id')
      .where(eb => eb.and(event))
      .where(eb => eb.between('at', raisedAt - SAME_CALL_MS, raisedAt))
      .limit(1)
      .executeTakeFirst();
    const headline = alertHeadline(type, watch.wearerName);
    const text = `${headline}. Nobody was alerted: the plan had lapsed`;
    await addWatchEvent(tx, { ...event, at: raisedAt, text });
    this.log.recordMissedAlarm(tx, watch.id, type);
    if (justBefore) return;
    await this.notifier.tell(tx, {
      watchId: watch.id,
      subject: 'missed-alarm',
      title: `${headline} at ${wearerTime(watch, raisedAt)}`,
      body: 'The plan has lapsed, so no alert was opened and nobody is being called. Call the watch.',
      opens: 'watch',
      warning: 'missed_alarm',
    });
  }
}
