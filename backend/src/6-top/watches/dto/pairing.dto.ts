import {
  LOW_BATTERY_PCT,
  readHomeAddress,
  readImei,
  readName,
  readPairingCode,
  type Label,
  type PairingRequest,
  type WatchChange,
} from '@family-sos/contract';
import { IntersectionType, PartialType } from '@nestjs/swagger';
import { Omittable, Typed, WholeNumber } from '../../../1-base/http/input.js';
import { readPhoneNumber } from '../../../1-base/http/phone-number.js';
import { readTimeZone } from '../../../4-features/time-zones/read-time-zone.js';

class WearerDto {
  @Typed(readName)
  wearerName!: string;

  @Typed(readPhoneNumber)
  phoneNumber!: string;

  @Typed(readTimeZone)
  timeZone!: string;

  @Omittable()
  @Typed(readHomeAddress)
  homeAddress?: string;
}

export class LabelDto implements Label {
  @Typed(readImei)
  imei!: string;

  @Typed(readPairingCode)
  pairingCode!: string;
}

export class PairingDto extends IntersectionType(LabelDto, WearerDto) implements PairingRequest {}

export class WatchChangeDto
  extends PartialType(WearerDto, { skipNullProperties: false })
  implements WatchChange
{
  @Omittable()
  @WholeNumber(LOW_BATTERY_PCT)
  lowBatteryPct?: number;
}
