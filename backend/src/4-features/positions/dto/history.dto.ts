import type { DayOfPositions, InputRule } from '@family-sos/contract';
import { DateTime } from 'luxon';
import { Omittable, Typed } from '../../../1-base/http/input.js';
import { readInstant } from '../../../1-base/http/instant.js';

const readDay: InputRule = value =>
  DateTime.fromFormat(value, 'yyyy-MM-dd', { zone: 'utc' }).isValid
    ? { value }
    : { problem: 'Give the day as a real date in the form YYYY-MM-DD.' };

export class HistoryDto implements DayOfPositions {
  @Typed(readDay)
  day!: string;

  @Omittable()
  @Typed(readInstant)
  changedSince?: string;
}
