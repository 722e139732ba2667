import { DAY, wouldWake, type ChannelKind } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { reachedBy } from '../../3-people/notifications/reach.js';
import { isOnline, OFFLINE_AFTER_MS } from '../../3-people/watch-records/presence.service.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';

/** A refusal or an unheard SOS is listed this long, unless it is put right sooner. */
const LISTED_MS = 7 * DAY;

export type WatchTrouble =
  | { kind: 'offline'; lastSeenAt: number | null }
  | { kind: 'refused'; at: number; from: string }
  | { kind: 'unpaired_alarm'; at: number }
  | { kind: 'nobody_woken' };

export interface TroubledWatch {
  imei: string;
  troubles: WatchTrouble[];
}

async function wakeableWatchIds(sql: Sql, working: ChannelKind[]): Promise<Set<string>> {
  const way = (kind: ChannelKind) => (working.includes(kind) ? {} : null);
  const ways = { mail: way('mail'), push: way('push'), sms: way('sms'), voice: way('voice') };
  const rows = await sql
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['watchId', 'userId', 'phone', 'phoneVerifiedAt'])
    .execute();
  const devices = await sql.selectFrom('devices').selectAll().execute();
  const devicesOf = new Map<string, typeof devices>();
  for (const device of devices) {
    devicesOf.set(device.userId, [...(devicesOf.get(device.userId) ?? []), device]);
  }
  const woken = rows.filter(row =>
    wouldWake(reachedBy(ways, row, devicesOf.get(row.userId) ?? [])),
  );
  return new Set(woken.map(({ watchId }) => watchId));
}

function* troublesOf(watch: WatchRow, isWakeable: boolean, now: number): Generator<WatchTrouble> {
  const { pairedAt, lastSeenAt, refusedAt, refusedFrom, unpairedAlarmAt } = watch;
  if (refusedAt !== null && refusedAt > Math.max(lastSeenAt ?? 0, now - LISTED_MS)) {
    yield { kind: 'refused', at: refusedAt, from: refusedFrom ?? '' };
  }
  if (pairedAt === null) {
    if (unpairedAlarmAt !== null && unpairedAlarmAt > now - LISTED_MS) {
      yield { kind: 'unpaired_alarm', at: unpairedAlarmAt };
    }
    return;
  }
  const hasTimeToConnect = lastSeenAt === null && now - pairedAt < OFFLINE_AFTER_MS;
  if (!isOnline(watch, now) && !hasTimeToConnect) yield { kind: 'offline', lastSeenAt };
  if (!isWakeable) yield { kind: 'nobody_woken' };
}

/** The watches whose alarms would not wake anybody now, given the channels that are working. */
export async function findTroubledWatches(
  sql: Sql,
  working: ChannelKind[],
  now: number,
): Promise<TroubledWatch[]> {
  const wakeable = await wakeableWatchIds(sql, working);
  const watches = await sql.selectFrom('watches').selectAll().orderBy('imei').execute();
  return watches
    .map(watch => ({
      imei: watch.imei,
      troubles: [...troublesOf(watch, wakeable.has(watch.id), now)],
    }))
    .filter(({ troubles }) => troubles.length > 0);
}
