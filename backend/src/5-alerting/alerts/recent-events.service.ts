import {
  describeAlertEvent,
  describeZone,
  leadingType,
  type Alert,
  type WatchEvent,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { downtimesSince } from '../../1-base/jobs/downtimes.js';
import { readWatch, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { wearerTime } from '../../3-people/watch-records/wearer-time.js';
import { readAlert } from './alert-rows.js';
import { AlertViews, PAGE_SIZE } from './alert-views.service.js';
import { EscalationPort } from './escalation-port.service.js';

function downtimeEvent(watch: WatchRow, { id, startedAt, endedAt }: Row<'downtimes'>): WatchEvent {
  const { timeZone } = watch;
  const days = new Intl.DateTimeFormat('en-GB', { timeZone, day: 'numeric', month: 'short' });
  const isOneDay = days.format(startedAt) === days.format(endedAt);
  const moment = (at: number) => wearerTime(watch, at) + (isOneDay ? '' : ` on ${days.format(at)}`);
  const span = `from ${moment(startedAt)} to ${moment(endedAt)} (${describeZone(timeZone)})`;
  const text = `Alerts did not work ${span}: the server was down`;
  return { id, at: instant(endedAt), kind: 'downtime', text, alertId: null };
}

/** A watch's newest alerts and other happenings, as one list. */
@Injectable()
export class RecentEvents {
  constructor(
    private readonly database: Database,
    private readonly alerts: AlertViews,
    private readonly escalation: EscalationPort,
  ) {}

  async of(watchId: string): Promise<WatchEvent[]> {
    const { sql } = this.database;
    const watch = await readWatch(sql, watchId);
    const others = await sql
      .selectFrom('watchEvents')
      .select(['id', 'at', 'kind', 'text'])
      .where('watchId', '=', watchId)
      .orderBy('at', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    const downtimes = await downtimesSince(sql, watch.pairedAt ?? 0, PAGE_SIZE);
    const alerts = await this.alerts.page(watchId);
    return [
      ...others.map(event => ({ ...event, at: instant(event.at), alertId: null })),
      ...downtimes.map(downtime => downtimeEvent(watch, downtime)),
      ...(await Promise.all(alerts.map(alert => this.alertEvent(alert)))),
    ]
      .sort((a, b) => b.at.localeCompare(a.at))
      .slice(0, PAGE_SIZE);
  }

  /** It stands at the time of its latest alarm. */
  private async alertEvent(alert: Alert): Promise<WatchEvent> {
    const helper = alert.state === 'escalating' ? await this.whoPressedOne(alert.id) : undefined;
    return {
      id: alert.id,
      at: alert.alarms[0]?.raisedAt ?? alert.startedAt,
      kind: leadingType(alert),
      text: describeAlertEvent(alert, helper),
      alertId: alert.id,
    };
  }

  private async whoPressedOne(alertId: string): Promise<string | undefined> {
    const { sql } = this.database;
    const alert = await readAlert(sql, alertId);
    const { contactsOutcome } = await this.escalation.handler.report(sql, alert);
    return contactsOutcome?.state === 'answered' ? contactsOutcome.contactName : undefined;
  }
}
