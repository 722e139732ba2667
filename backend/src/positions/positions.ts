import { metresBetween, MINUTE, POSITION_FRESH_MS, type Position } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { canBeLocated, LookUps } from '../channels/look-ups.js';
import type { Tx } from '../database/database.js';
import type { Sql } from '../database/engine.js';
import type { Fix, Sighting } from '../watch-link/report.js';
import type { WatchRow } from '../watches/watches.js';
import { learnRouters, recognise } from './learned-routers.js';
import { earlierAnswer } from './locator-answers.js';
import { LookUpJobs, type Need, type Wanted } from './look-up-jobs.js';
import {
  hasEmergency,
  isLocating,
  KEPT_MS,
  storePosition,
  toPosition,
  type SourcedPlace,
} from './position-rows.js';

/** How far a watch's clock may run ahead before its dates are not believed. */
const CLOCK_SLACK_MS = MINUTE;
/** For a satellite fix that comes without an accuracy. */
const USUAL_GPS_ACCURACY_M = 30;
/** A fix that claims to be worse than this is noise. */
const WORST_GPS_ACCURACY_M = 20_000;

/** When a sighting was made, or null if its date is impossible, in the future or too old to keep. */
export function believedTime({ recordedAt, buffered }: Sighting, now: number): number | null {
  if (recordedAt === null || recordedAt > now + (buffered ? 0 : CLOCK_SLACK_MS)) return null;
  return recordedAt > now - KEPT_MS ? Math.min(recordedAt, now) : null;
}

function placeOfFix(fix: Fix | null): SourcedPlace | null {
  const accuracyM = Math.ceil(fix?.accuracyM ?? USUAL_GPS_ACCURACY_M);
  if (!fix || accuracyM > WORST_GPS_ACCURACY_M) return null;
  return { lat: fix.lat, lng: fix.lng, accuracyM, source: 'gps' };
}

/** The watch's flags are those of the report in hand. */
const carriesAlarm = (watch: WatchRow): boolean => watch.flags !== '';

@Injectable()
export class Positions {
  constructor(
    private readonly lookUps: LookUps,
    private readonly lookUpJobs: LookUpJobs,
  ) {}

  /** Files a paired watch's sighting by its own time. Returns the position's id if it made one. */
  async record(tx: Tx, watch: WatchRow, sighting: Sighting): Promise<string | null> {
    const recordedAt = believedTime(sighting, tx.now);
    if (recordedAt === null || !(await isLocating(tx.sql, watch))) return null;
    const moment = { watchId: watch.id, recordedAt };
    const place = placeOfFix(sighting.fix) ?? (await this.placeOfScan(tx, watch, sighting, moment));
    if (!place) return null;

    const isLiveFix = place.source === 'gps' && !sighting.buffered;
    const position = await storePosition(tx, moment, place, isLiveFix ? 'replace' : 'keep');
    if (!position) return null;
    // An alarm has no time to spare for learning.
    if (isLiveFix && !carriesAlarm(watch)) await learnRouters(tx, position, sighting);
    if (position.address === null && this.lookUps.geocoder) {
      await this.lookUpJobs.request(tx, moment, await needOf(tx, watch, sighting));
    }
    return position.id;
  }

  /** The position to show, as of `until`: the newest, unless it only blurs one from just before. */
  async latest(sql: Sql, watch: WatchRow, now: number, until = now): Promise<Position | null> {
    if (!(await isLocating(sql, watch))) return null;
    const newestFirst = sql
      .selectFrom('positions')
      .selectAll()
      .where('watchId', '=', watch.id)
      .where('recordedAt', '<=', until)
      .orderBy('recordedAt', 'desc')
      .limit(1);
    const newest = await newestFirst.where('recordedAt', '>', now - KEPT_MS).executeTakeFirst();
    if (newest?.source !== 'cell') return newest ? toPosition(watch.id, newest) : null;

    const finer = await newestFirst
      .where('recordedAt', '>', Math.max(newest.recordedAt - POSITION_FRESH_MS, now - KEPT_MS))
      .where('source', '!=', 'cell')
      .executeTakeFirst();
    const agrees = finer && metresBetween(newest, finer) <= newest.accuracyM;
    return toPosition(watch.id, agrees ? finer : newest);
  }

  /** What is known without asking anyone. Failing that, the location server is asked later. */
  private async placeOfScan(
    tx: Tx,
    watch: WatchRow,
    sighting: Sighting,
    moment: Wanted,
  ): Promise<SourcedPlace | null> {
    const { scan, place } = await recognise(tx, watch.id, sighting);
    if (place) return { ...place, source: 'wifi' };
    if (!this.lookUps.locator || !canBeLocated(scan)) return null;
    const heard = { ...moment, scan };
    const earlier = carriesAlarm(watch) ? undefined : await earlierAnswer(tx.sql, heard);
    if (earlier) return earlier.place;
    await this.lookUpJobs.request(tx, heard, await needOf(tx, watch, sighting));
    return null;
  }
}

async function needOf(tx: Tx, watch: WatchRow, { buffered }: Sighting): Promise<Need> {
  if (carriesAlarm(watch)) return 'alarm';
  return !buffered && (await hasEmergency(tx.sql, watch.id)) ? 'emergency' : 'routine';
}
