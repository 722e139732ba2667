import {
  readImei,
  readName,
  readPairingCode,
  type InputRule,
  type PairingRequest,
} from '@family-sos/contract';
import { IANAZone } from 'luxon';
import { Typed } from '../../http/input.js';
import { readPhoneNumber } from '../../http/phone-number.js';

const readTimeZone: InputRule = typed => {
  const timeZone = typed.trim().replaceAll(' ', '_');
  return timeZone && IANAZone.isValidZone(timeZone)
    ? { value: new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone }
    : { problem: 'Enter a time zone, like Europe/London.' };
};

export class WearerDto {
  @Typed(readName)
  wearerName!: string;

  @Typed(readPhoneNumber)
  phoneNumber!: string;

  @Typed(readTimeZone)
  timeZone!: string;
}

export class PairingDto extends WearerDto implements PairingRequest {
  @Typed(readImei)
  imei!: string;

  @Typed(readPairingCode)
  pairingCode!: string;
}
