import { DAY, FALL_LEVELS, type FallLevel, type FallSensitivity } from '@family-sos/contract';
import type { Sql } from '../database/engine.js';

const TALLY_MS = 30 * DAY;
const SUGGESTION_MS = 7 * DAY;
const FALSE_ALARMS_TO_SUGGEST = 3;
/** Never off. */
const ONE_LOWER: Partial<Record<FallLevel, 'low' | 'medium'>> = { high: 'medium', medium: 'low' };

/** How the levels have done lately, and whether a lower one than `requested` is worth a try. */
export async function tallyFalls(
  sql: Sql,
  watchId: string,
  requested: FallLevel,
  now: number,
): Promise<Pick<FallSensitivity, 'last30Days' | 'suggestion'>> {
  const falls = await sql
    .selectFrom('alerts')
    .select(['fallLevel', 'fallOutcome', 'startedAt'])
    .where('watchId', '=', watchId)
    .where('startedAt', '>', now - TALLY_MS)
    // A fall that an SOS joined has become an SOS, but keeps its level.
    .where(eb => eb.or([eb('type', '=', 'fall'), eb('fallLevel', 'is not', null)]))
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
    ({ fallLevel, fallOutcome, startedAt }) =>
      fallLevel === requested && fallOutcome === 'false_alarm' && startedAt > now - SUGGESTION_MS,
  ).length;
  return {
    last30Days,
    suggestion: level && falseAlarms >= FALSE_ALARMS_TO_SUGGEST ? { level, falseAlarms } : null,
  };
}
