import {
  CODE_DELIVERIES,
  readSignInCode,
  type CodeDelivery,
  type PhoneCodeRequest,
  type PhoneVerificationRequest,
} from '@family-sos/contract';
import { Omittable, OneOf, Typed } from '../../../1-base/http/input.js';

export class PhoneCodeDto implements PhoneCodeRequest {
  @Omittable()
  @OneOf(CODE_DELIVERIES)
  by?: CodeDelivery;
}

export class PhoneVerificationDto implements PhoneVerificationRequest {
  @Typed(readSignInCode)
  code!: string;
}
