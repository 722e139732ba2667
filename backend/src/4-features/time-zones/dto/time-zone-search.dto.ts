import type { TimeZoneSearch } from '@family-sos/contract';
import { Typed } from '../../../1-base/http/input.js';

export class TimeZoneSearchDto implements TimeZoneSearch {
  @Typed(value => (value.trim() ? { value } : { problem: 'Enter a city or a country.' }))
  search!: string;
}
