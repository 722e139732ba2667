import { readName, type ProfileChange } from '@family-sos/contract';
import { Omittable, Typed } from '../../../1-base/http/input.js';
import { readPhoneNumber } from '../../../1-base/http/phone-number.js';

export class ProfileDto implements ProfileChange {
  @Omittable()
  @Typed(readName)
  displayName?: string;

  @Omittable()
  @Typed(typed => (typed.trim() ? readPhoneNumber(typed) : { value: '' }))
  phone?: string;
}
