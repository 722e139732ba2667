import { DAY, type Watch } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import { notAMember } from '../../3-people/watch-records/membership.js';
import { photoUrlOf } from '../../3-people/watch-records/photo-url.js';
import { isOnline } from '../../3-people/watch-records/presence.service.js';
import { AlertViews } from '../../5-alerting/alerts/alert-views.service.js';

const MISSED_ALARM_SHOWN_MS = { lapsed: 7 * DAY, active: DAY };

/** A watch at a glance, gathered from the features before this one. */
@Injectable()
export class WatchViews {
  constructor(
    private readonly database: Database,
    private readonly alerts: AlertViews,
    private readonly clock: Clock,
  ) {}

  async list(userId: string, onlyId?: string): Promise<Watch[]> {
    const rows = await this.database.sql
      .selectFrom('memberships')
      .innerJoin('watches', 'watches.id', 'memberships.watchId')
      .leftJoin('watchEvents as missed', join =>
        join.on(({ eb, selectFrom }) =>
          eb(
            'missed.id',
            '=',
            selectFrom('watchEvents')
              .select('watchEvents.id')
              .whereRef('watchEvents.watchId', '=', 'watches.id')
              .where('watchEvents.kind', '=', 'missed_alarm')
              .orderBy('watchEvents.at', 'desc')
              .limit(1),
          ),
        ),
      )
      .selectAll('watches')
      .select(eb => [
        'role',
        'missed.at as missedAt',
        'missed.text as missedText',
        // A process that died has left its connections recorded, but has no row here.
        eb
          .selectFrom('workers')
          .select('workers.id')
          .whereRef('workers.id', '=', 'watches.connectionWorkerId')
          .as('connectionHolder'),
        eb
          .selectFrom('contacts')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('contacts.watchId', '=', 'watches.id')
          .as('contactCount'),
      ])
      .where(eb => eb.and({ userId, ...(onlyId && { 'memberships.watchId': onlyId }) }))
      .orderBy('joinedAt')
      .execute();
    const alerts = await this.alerts.unresolved(rows.map(row => row.id));
    const now = this.clock.now();
    return rows.map(row => ({
      id: row.id,
      imei: row.imei,
      wearerName: row.wearerName,
      wearerPhotoUrl: photoUrlOf(row),
      phoneNumber: row.phoneNumber,
      timeZone: row.timeZone,
      homeAddress: row.homeAddress,
      planStatus: row.planStatus,
      fallSensitivity: row.fallRequested,
      fallStatus: row.fallStatus,
      fallDetection: row.fallDetection,
      lowBatteryPct: row.lowBatteryPct,
      batteryPct: row.batteryPct,
      online: isOnline(row, now),
      connected: isOnline(row, now) && row.connectionHolder !== null,
      lastSeenAt: instant(row.lastSeenAt),
      role: row.role,
      contactCount: row.contactCount ?? 0,
      openAlerts: alerts.filter(alert => alert.watchId === row.id),
      missedAlarm:
        row.missedAt && row.missedText && now - row.missedAt < MISSED_ALARM_SHOWN_MS[row.planStatus]
          ? { at: instant(row.missedAt), text: row.missedText }
          : null,
    }));
  }

  async read(userId: string, watchId: string): Promise<Watch> {
    const [watch] = await this.list(userId, watchId);
    if (!watch) throw notAMember();
    return watch;
  }
}
