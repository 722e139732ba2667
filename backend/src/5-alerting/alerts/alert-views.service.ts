import type { Alert, AlertDetail } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import { Log } from '../../1-base/log/log.js';
import { SocketSends } from '../../3-people/notifications/socket-sends.service.js';
import { shownName } from '../../3-people/sign-in/accounts.service.js';
import { notAMember, requireRole, type Caller } from '../../3-people/watch-records/membership.js';
import { readWatch } from '../../3-people/watch-records/watch-records.service.js';
import { listContacts } from '../../4-features/contacts/contacts.service.js';
import { mayResolve } from './alert-actions.service.js';
import { AlertPositions } from './alert-positions.service.js';
import { alarmsOf, type AlertRow } from './alert-rows.js';
import { EscalationPort } from './escalation-port.service.js';
import { readTimeline } from './timeline-view.js';

export const PAGE_SIZE = 30;

type NamedRow = AlertRow & {
  claimerName: string | null;
  resolverName: string | null;
  testerName: string | null;
};

function toAlert(row: NamedRow): Alert {
  const { id, watchId, type, state, claimedBy, resolvedBy, positionId, fallLevel, fallOutcome } =
    row;
  return {
    ...{ id, watchId, type, state, claimedBy, resolvedBy, positionId, fallLevel, fallOutcome },
    startedAt: instant(row.startedAt),
    raisedAt: instant(row.raisedAt),
    lastAlarmAt: instant(row.lastAlarmAt),
    alarms: alarmsOf(row),
    escalatesAt: instant(row.escalatesAt),
    claimedAt: instant(row.claimedAt),
    claimerName: claimedBy && shownName(row.claimerName),
    resolvedAt: instant(row.resolvedAt),
    resolverName: resolvedBy && shownName(row.resolverName),
    fallTesterId: row.fallTesterId,
    fallTesterName: row.fallTesterId && shownName(row.testerName),
  };
}

/** Alerts as the app reads them. */
@Injectable()
export class AlertViews {
  constructor(
    private readonly database: Database,
    private readonly positions: AlertPositions,
    private readonly escalation: EscalationPort,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly sends: SocketSends,
  ) {}

  /** Newest first, beginning after the alert `before`. */
  async page(watchId: string, before?: string): Promise<Alert[]> {
    const rows = await this.named()
      .where('alerts.watchId', '=', watchId)
      .$if(before !== undefined, query =>
        query.where(({ eb, refTuple, selectFrom }) =>
          eb(
            refTuple('alerts.startedAt', 'alerts.id'),
            '<',
            selectFrom('alerts as last')
              .select(['last.startedAt', 'last.id'])
              .where('last.id', '=', before ?? '')
              .where('last.watchId', '=', watchId)
              .$asTuple('startedAt', 'id'),
          ),
        ),
      )
      .orderBy('alerts.startedAt', 'desc')
      .orderBy('alerts.id', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    return rows.map(toAlert);
  }

  /** Emergencies first. */
  async unresolved(watchIds: string[]): Promise<Alert[]> {
    if (watchIds.length === 0) return [];
    const rows = await this.named()
      .where('alerts.watchId', 'in', watchIds)
      .where('slot', 'in', ['emergency', 'low_battery', 'offline'])
      .orderBy('slot')
      .execute();
    return rows.map(toAlert);
  }

  async detail(caller: Caller, alertId: string): Promise<AlertDetail> {
    const { sql } = this.database;
    const alert = await this.named()
      .where('alerts.id', '=', alertId)
      .executeTakeFirstOrThrow(notAMember);
    const [watch, role, contacts, { lines, ...escalation }] = await Promise.all([
      readWatch(sql, alert.watchId),
      requireRole(sql, caller),
      listContacts(sql, alert.watchId),
      this.escalation.handler.report(sql, alert),
    ]);
    const now = this.clock.now();
    const position = await this.positions
      .latest(sql, watch, now, alert.resolvedAt ?? now)
      .catch((err: unknown) => {
        this.log.error({ err, alertId }, 'An alert is shown without its position');
        return null;
      });
    return {
      ...toAlert(alert),
      wearerName: watch.wearerName,
      watchPhoneNumber: watch.phoneNumber,
      timeZone: watch.timeZone,
      position,
      contacts,
      ...escalation,
      timeline: await readTimeline(sql, this.sends, alert, lines),
      canResolve: mayResolve(alert, caller.userId, role),
    };
  }

  private named() {
    return this.database.sql
      .selectFrom('alerts')
      .leftJoin('users as claimer', 'claimer.id', 'claimedBy')
      .leftJoin('users as resolver', 'resolver.id', 'resolvedBy')
      .leftJoin('users as tester', 'tester.id', 'fallTesterId')
      .selectAll('alerts')
      .select('tester.displayName as testerName')
      .select(['claimer.displayName as claimerName', 'resolver.displayName as resolverName']);
  }
}
