import { isEmergency, type Alert, type AlertType, type WatchEvent } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { instant } from '../database/instant.js';
import { AlertViews, PAGE_SIZE } from './alert-views.js';

const NAMES: Record<AlertType, string> = {
  sos: 'SOS',
  fall: 'Fall',
  low_battery: 'Battery low',
  offline: 'Watch offline',
};

const CLEARED: Partial<Record<AlertType, string>> = {
  low_battery: 'Battery was low',
  offline: 'Watch was offline',
};

function describe({ type, state, claimerName, resolverName }: Alert): string {
  const name = NAMES[type];
  if (state === 'resolved') {
    return resolverName ? `${name}, resolved by ${resolverName}` : (CLEARED[type] ?? name);
  }
  if (claimerName) return `${name}, ${claimerName} is on it`;
  return isEmergency(type) ? `${name}, nobody has responded` : name;
}

/** A watch's newest alerts and other happenings, as one list. */
@Injectable()
export class RecentEvents {
  constructor(
    private readonly database: Database,
    private readonly alerts: AlertViews,
  ) {}

  async of(watchId: string): Promise<WatchEvent[]> {
    const others = await this.database.sql
      .selectFrom('watchEvents')
      .select(['id', 'at', 'kind', 'text'])
      .where('watchId', '=', watchId)
      .orderBy('at', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    return [
      ...others.map(event => ({ ...event, at: instant(event.at), alertId: null })),
      ...(await this.alerts.page(watchId)).map(alert => ({
        id: alert.id,
        at: alert.startedAt,
        kind: alert.type,
        text: describe(alert),
        alertId: alert.id,
      })),
    ]
      .sort((a, b) => b.at.localeCompare(a.at))
      .slice(0, PAGE_SIZE);
  }
}
