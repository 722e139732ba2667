import { metresBetween, POSITION_FRESH_MS, type Position } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { LookUpRequest } from '../../1-base/catalogue/payloads.js';
import type { Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { canBeLocated, LookUps } from '../../2-links/channels/look-ups.js';
import type { Fix, Sighting } from '../../2-links/watch-link/report.js';
import type { DatedSighting } from '../../3-people/watch-records/watch-clock.js';
import type { WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { learnRouters, recognise } from './learned-routers.js';
import { earlierAnswer } from './locator-answers.js';
import { LookUpJobs, type Need } from './look-up-jobs.service.js';
import {
  isLocating,
  KEPT_MS,
  storePosition,
  toPosition,
  type InEmergency,
  type SourcedPlace,
} from './position-rows.js';

/** For a satellite fix that comes without an accuracy. */
const USUAL_GPS_ACCURACY_M = 30;
/** A fix that claims to be worse than this is noise. */
const WORST_GPS_ACCURACY_M = 20_000;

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
  async record(
    tx: Tx,
    watch: WatchRow,
    sighting: DatedSighting,
    inEmergency: InEmergency,
  ): Promise<string | null> {
    if (!(await isLocating(watch, inEmergency))) return null;
    const moment = { watchId: watch.id, recordedAt: sighting.recordedAt };
    const need = async (): Promise<Need> => {
      if (carriesAlarm(watch)) return 'alarm';
      return !sighting.buffered && (await inEmergency()) ? 'emergency' : 'routine';
    };
    const place =
      placeOfFix(sighting.fix) ?? (await this.placeOfScan(tx, watch, sighting, moment, need));
    if (!place) return null;

    const isLiveFix = place.source === 'gps' && !sighting.buffered;
    const position = await storePosition(tx, moment, place, isLiveFix ? 'replace' : 'keep');
    if (!position) return null;
    // An alarm has no time to spare for learning.
    if (isLiveFix && !carriesAlarm(watch)) await learnRouters(tx, position, sighting);
    if (position.address === null && this.lookUps.geocoder) {
      await this.lookUpJobs.request(tx, moment, await need());
    }
    return position.id;
  }

  /** The position to show, as of `until`: the newest, unless it only blurs one from just before. */
  async latest(
    sql: Sql,
    watch: WatchRow,
    now: number,
    inEmergency: InEmergency,
    until = now,
  ): Promise<Position | null> {
    if (!(await isLocating(watch, inEmergency))) return null;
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
    moment: LookUpRequest,
    need: () => Promise<Need>,
  ): Promise<SourcedPlace | null> {
    const { scan, place } = await recognise(tx, watch.id, sighting);
    if (place) return { ...place, source: 'wifi' };
    if (!this.lookUps.locator || !canBeLocated(scan)) return null;
    const heard = { ...moment, scan };
    const earlier = carriesAlarm(watch) ? undefined : await earlierAnswer(tx.sql, heard);
    if (earlier) return earlier.place;
    await this.lookUpJobs.request(tx, heard, await need());
    return null;
  }
}
