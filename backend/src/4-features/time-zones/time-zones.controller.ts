import type { TimeZoneChoice } from '@family-sos/contract';
import { Controller, Query } from '@nestjs/common';
import { IANAZone } from 'luxon';
import { Clock } from '../../1-base/clock/clock.js';
import { Route } from '../../1-base/http/route.decorator.js';
import { searchCities } from './cities.js';
import { TimeZoneSearchDto } from './dto/time-zone-search.dto.js';

const MAX_CHOICES = 8;

@Controller()
export class TimeZonesController {
  constructor(private readonly clock: Clock) {}

  @Route('GET time-zones')
  search(@Query() { search }: TimeZoneSearchDto): TimeZoneChoice[] {
    return searchCities(search)
      .slice(0, MAX_CHOICES)
      .map(({ name, region, timeZone }) => ({
        timeZone,
        city: name,
        region,
        utcOffsetMinutes: IANAZone.create(timeZone).offset(this.clock.now()),
      }));
  }
}
