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
import { Omittable, Typed, WholeNumber } from '../../../1-base/http/input.js';
import { readPhoneNumber } from '../../../1-base/http/phone-number.js';
import { readTimeZone } from '../../../4-features/time-zones/read-time-zone.js';

export class LabelDto implements Label {
  @Typed(readImei)
  imei!: string;

  @Typed(readPairingCode)
  pairingCode!: string;
}

/** It does not extend `LabelDto`, since inherited fields are checked last and the label comes first. */
export class PairingDto implements PairingRequest {
  @Typed(readImei)
  imei!: string;

  @Typed(readPairingCode)
  pairingCode!: string;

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

export class WatchChangeDto implements WatchChange {
  @Omittable()
  @WholeNumber(LOW_BATTERY_PCT)
  lowBatteryPct?: number;

  @Omittable()
  @Typed(readName)
  wearerName?: string;

  @Omittable()
  @Typed(readPhoneNumber)
  phoneNumber?: string;

  @Omittable()
  @Typed(readTimeZone)
  timeZone?: string;

  @Omittable()
  @Typed(readHomeAddress)
  homeAddress?: string;
}
