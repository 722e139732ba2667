import { DAY, FALL_LEVELS, type FallLevel, type FallSensitivity } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';

const TALLY_MS = 30 * DAY;
const SUGGESTION_MS = 7 * DAY;
const FALSE_ALARMS_TO_SUGGEST = 3;
/** Never off. */
const ONE_LOWER: Partial<Record<FallLevel, 'low' | 'medium'>> = { high: 'medium', medium: 'low' };

/** Whether `level` might have missed a fall that was noticed on another, or on an unknown one. */
const mightMiss = (level: FallLevel, noticedOn: FallLevel | null): boolean =>
  noticedOn === null || FALL_LEVELS.indexOf(noticedOn) > FALL_LEVELS.indexOf(level);

/** How the levels have done lately, and whether a lower one than `requested` is worth a try. */
export async function tallyFalls(
  sql: Sql,
  watchId: string,
  requested: FallLevel,
  now: number,
): Promise<Pick<FallSensitivity, 'last30Days' | 'suggestion'>> {
  const falls = await sql
    .selectFrom('alerts')
    .select(['fallLevel', 'fallOutcome', 'fallHeardAt'])
    .where('watchId', '=', watchId)
    .where('fallHeardAt', '>', now - TALLY_MS)
    // A test is no part of the figures.
    .where('fallOutcome', 'is distinct from', 'test')
    .$narrowType<{ fallHeardAt: number }>()
    .execute();

  const last30Days = [...FALL_LEVELS.toReversed(), null]
    .map(level => {
      const outcomes = falls.filter(fall => fall.fallLevel === level).map(fall => fall.fallOutcome);
      return {
        level,
        alerts: outcomes.length,
        real: outcomes.filter(outcome => outcome === 'real').length,
        falseAlarms: outcomes.filter(outcome => outcome === 'false_alarm').length,
      };
    })
    .filter(tally => tally.alerts > 0);

  const level = ONE_LOWER[requested];
  const falseAlarms = falls.filter(
    ({ fallLevel, fallOutcome, fallHeardAt }) =>
      fallLevel === requested && fallOutcome === 'false_alarm' && fallHeardAt > now - SUGGESTION_MS,
  ).length;
  const isWorthATry =
    level &&
    falseAlarms >= FALSE_ALARMS_TO_SUGGEST &&
    !last30Days.some(tally => tally.real > 0 && mightMiss(level, tally.level));
  return { last30Days, suggestion: isWorthATry ? { level, falseAlarms } : null };
}
