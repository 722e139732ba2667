import { describeSpan, FALL_LEVEL_NAMES, OFFLINE_ADVICE } from '@family-sos/contract';
import type { WarningKind } from '../../1-base/catalogue/payloads.js';
import type { Sql } from '../../1-base/database/engine.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';

export interface WarningWords {
  headline: string;
  advice: string;
}

type Wording = (watch: WatchRow, now: number, sql: Sql) => MaybeWords | Promise<MaybeWords>;
type MaybeWords = WarningWords | null;

function lowBattery(watch: WatchRow): MaybeWords {
  if (watch.planStatus !== 'active' || watch.lowBatteryAlertedAt === null) return null;
  return {
    headline: `${watch.wearerName}'s watch battery is down to ${watch.batteryPct}%`,
    advice: 'It needs charging, or it will not be able to raise an alarm.',
  };
}

export function offlineWords(watch: WatchRow, now: number): MaybeWords {
  if (watch.planStatus !== 'active' || watch.offlineAlertedAt === null) return null;
  const span = describeSpan(now - Math.max(watch.lastSeenAt ?? 0, watch.pairedAt ?? 0));
  const state = watch.poweredOffAt === null ? 'offline' : 'switched off';
  return {
    headline: `${watch.wearerName}'s watch has been ${state} for ${span}`,
    advice: OFFLINE_ADVICE,
  };
}

function planLapsed(watch: WatchRow): MaybeWords {
  if (watch.planStatus === 'active') return null;
  return {
    headline: `${watch.wearerName}'s watch plan has lapsed`,
    advice: 'SOS and fall alerts are paused until it is renewed.',
  };
}

async function missedAlarm(watch: WatchRow, now: number, sql: Sql): Promise<MaybeWords> {
  if (watch.planStatus === 'active') return null;
  const newest = await sql
    .selectFrom('watchEvents')
    .select('at')
    .where('watchId', '=', watch.id)
    .where('kind', '=', 'missed_alarm')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!newest) return null;
  return {
    headline: `${watch.wearerName}'s watch raised an alarm ${describeSpan(now - newest.at)} ago`,
    advice: `Nobody was alerted, because its plan has lapsed. Call the watch: ${watch.phoneNumber}`,
  };
}

function fallOff(watch: WatchRow): MaybeWords {
  if (watch.fallRequested !== 'off') return null;
  return {
    headline: `${watch.wearerName}'s fall detection was turned off`,
    advice: 'A fall will not alert anyone. The SOS button still works.',
  };
}

function fallPending(watch: WatchRow): MaybeWords {
  if (watch.fallStatus !== 'pending') return null;
  const level = FALL_LEVEL_NAMES[watch.fallRequested];
  return {
    headline: `${watch.wearerName}'s watch has not confirmed fall sensitivity ${level}`,
    advice: 'The change is still pending, so it may not detect falls as you chose.',
  };
}

/** Each words its warning as things stand now, or gives null if it no longer holds. */
export const WARNING_WORDS: Record<WarningKind, Wording> = {
  low_battery: lowBattery,
  offline: offlineWords,
  plan_lapsed: planLapsed,
  missed_alarm: missedAlarm,
  fall_off: fallOff,
  fall_pending: fallPending,
};
