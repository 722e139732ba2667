import { readName, type NamedNumber } from '@family-sos/contract';
import { Typed } from '../../http/input.js';
import { readPhoneNumber } from '../../http/phone-number.js';

export class ContactDto implements NamedNumber {
  @Typed(readName)
  name!: string;

  @Typed(readPhoneNumber)
  phone!: string;
}
