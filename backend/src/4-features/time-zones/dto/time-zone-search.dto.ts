import { Typed } from '../../../1-base/http/input.js';

export class TimeZoneSearchDto {
  @Typed(value => (value.trim() ? { value } : { problem: 'Enter a city or a country.' }))
  search!: string;
}
