/**
 * Turns the dates that a watch writes into our time, as pure functions.
 *
 * One report cannot tell a slow clock from an old fix. Two live reports can: the dates of a wrong
 * clock advance in step with ours, and those of a stuck fix stand still.
 */
import { DAY, HISTORY_DAYS, MINUTE, SECOND } from '@family-sos/contract';
import type { Sighting, WatchReport } from '../../2-links/watch-link/report.js';
import type { WatchRow } from './watch-records.service.js';

/** A date this close to the time it should be is no sign of a wrong clock. */
const SLACK_MS = MINUTE;
/** Dates are whole seconds, so reports that are closer together cannot show a clock's pace. */
const LEAST_SPAN_MS = 8 * SECOND;
const OLDEST_MS = HISTORY_DAYS * DAY;

/** What a watch's live reports have shown of its clock. An offset is our time less its date. */
interface WatchClock {
  /** The steady offset, or 0 for a clock that is right or not yet known to be wrong. */
  offsetMs: number;
  /** The date of the last live report. */
  last: {
    date: number;
    /** What it was taken to mean. */
    time: number;
    /** The connection that it came on. Null once it has been seen to stand still. */
    sessionId: string | null;
  } | null;
  /** The live report that the next ones are compared with. */
  trial: { offsetMs: number; arrivedAt: number; wasAlarm: boolean } | null;
}

const UNKNOWN_CLOCK: WatchClock = { offsetMs: 0, last: null, trial: null };

/** A sighting with the time that it was made at by our clock. */
export interface DatedSighting extends Sighting {
  recordedAt: number;
}

export interface Dating {
  /** Null for one that cannot be dated, is too old to keep, or belongs to an earlier wearer. */
  sighting: DatedSighting | null;
  /** When the watch first had the report to send. This is its arrival, unless it was held up. */
  sentAt: number;
  /** What is known of the clock after this report, to be stored. */
  clock: WatchRow['clock'];
  /** Set by the one report that shows a clock, believed until now, to be this far behind. */
  foundSlowByMs: number | null;
}

const isClose = (one: number, other: number): boolean => Math.abs(one - other) <= SLACK_MS;

/** The first of these times that a sighting can have been made at. */
function firstPossible(times: number[], now: number, slackMs: number): number | null {
  const time = times.find(it => it > now - OLDEST_MS && it <= now + slackMs);
  return time === undefined ? null : Math.min(time, now);
}

function learn(clock: WatchClock, offsetMs: number, wasAlarm: boolean, now: number): WatchClock {
  const { trial } = clock;
  const newTrial = { offsetMs, arrivedAt: now, wasAlarm };
  if (isClose(offsetMs, 0)) return { ...clock, offsetMs: 0, trial: null };
  if (!trial || !isClose(offsetMs, trial.offsetMs)) return { ...clock, trial: newTrial };

  const spanMs = now - trial.arrivedAt;
  const driftMs = Math.abs(offsetMs - trial.offsetMs);
  if (driftMs > Math.max(spanMs, LEAST_SPAN_MS) / 2) return { ...clock, trial: newTrial };
  if (spanMs < LEAST_SPAN_MS) return clock;
  // An offset that is only a little out stays, so that a report sent twice gets the same time.
  const steadyMs = isClose(offsetMs, clock.offsetMs) ? clock.offsetMs : offsetMs;
  return { ...clock, offsetMs: steadyMs, trial: newTrial };
}

function dateBuffered({ offsetMs, trial }: WatchClock, date: number, now: number): number | null {
  if (offsetMs !== 0) return firstPossible([date + offsetMs, date], now, LEAST_SPAN_MS);
  // A date that cannot be right may be explained by an offset that has been seen only once.
  return firstPossible([date, date + (trial?.offsetMs ?? 0)], now, 0);
}

function dateLive({ offsetMs }: WatchClock, date: number, isAlarm: boolean, now: number): number {
  if (offsetMs !== 0 && isClose(date + offsetMs, now)) return now;
  // Only an alarm is held on the watch, and comes later without being marked as buffered.
  if (!isAlarm && firstPossible([date], now, 0) === null) return now;
  return firstPossible([date + offsetMs, date], now, 0) ?? now;
}

interface Arrived {
  sighting: Sighting;
  isAlarm: boolean;
  sessionId: string;
  now: number;
}

/** The time of a sighting, whether it also dates the report, and what it has shown of the clock. */
function readDate(known: WatchClock, { sighting, isAlarm, sessionId, now }: Arrived) {
  const { recordedAt: date, buffered } = sighting;
  const { last, trial } = known;
  if (date === null) return { time: buffered ? null : now, datesReport: true, clock: known };
  if (buffered) return { time: dateBuffered(known, date, now), datesReport: true, clock: known };
  if (date === last?.date) {
    // The same date on a later connection may be an alarm that was raised as the link went down.
    const wasHeld = isAlarm && last.sessionId !== null && last.sessionId !== sessionId;
    const isStuck = !isAlarm && !isClose(last.time, now);
    const clock = isStuck ? { ...known, last: { ...last, sessionId: null } } : known;
    return { time: firstPossible([last.time], now, 0), datesReport: wasHeld, clock };
  }
  const clock = learn(known, now - date, isAlarm, now);
  const time = dateLive(clock, date, isAlarm, now);
  // A report that is no further behind than the position before it has not been held up.
  const isAsUsual = trial?.wasAlarm === false && isClose(now - date, trial.offsetMs);
  return { time, datesReport: !isAsUsual, clock: { ...clock, last: { date, time, sessionId } } };
}

export function dateReport(
  watch: WatchRow,
  sessionId: string,
  report: WatchReport,
  now: number,
): Dating {
  const { sighting, isAlarm } = report;
  if (!sighting) return { sighting, sentAt: now, clock: watch.clock, foundSlowByMs: null };
  const known = watch.clock === null ? UNKNOWN_CLOCK : (JSON.parse(watch.clock) as WatchClock);
  const { time, datesReport, clock } = readDate(known, { sighting, isAlarm, sessionId, now });

  const wornSince = watch.unpairedAt === null ? 0 : (watch.pairedAt ?? now);
  const isKept = time !== null && time >= wornSince - (wornSince % SECOND);
  return {
    sighting: isKept ? { ...sighting, recordedAt: time } : null,
    sentAt: isKept && datesReport ? time : now,
    clock: JSON.stringify(clock),
    foundSlowByMs: known.offsetMs === 0 && clock.offsetMs > 0 ? clock.offsetMs : null,
  };
}

/** The true time of a report that was dated before its clock was found to be slow. */
export function redate(datedAt: number, arrivedAt: number, slowByMs: number): number {
  const time = datedAt + slowByMs;
  if (isClose(time, arrivedAt)) return arrivedAt;
  // One that would come after its own arrival was not dated by the slow clock.
  return time < arrivedAt ? time : datedAt;
}
