import {
  LOW_BATTERY_PCT,
  readHomeAddress,
  readImei,
  readName,
  readPairingCode,
  type PairingRequest,
  type WatchChange,
} from '@family-sos/contract';
import { PartialType } from '@nestjs/swagger';
import { Omittable, Typed, WholeNumber } from '../../http/input.js';
import { readPhoneNumber } from '../../http/phone-number.js';
import { readTimeZone } from '../../http/time-zone.js';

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

export class PairingDto extends WearerDto implements PairingRequest {
  @Typed(readImei)
  imei!: string;

  @Typed(readPairingCode)
  pairingCode!: string;
}

export class WatchChangeDto
  extends PartialType(WearerDto, { skipNullProperties: false })
  implements WatchChange
{
  @Omittable()
  @WholeNumber(LOW_BATTERY_PCT)
  lowBatteryPct?: number;
}
