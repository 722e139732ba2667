import type { User } from '@family-sos/contract';
import { Body, Controller } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.service.js';
import { PhoneCodeDto, PhoneVerificationDto } from './dto/phone-verification.dto.js';
import { PhoneVerification } from './phone-verification.service.js';

@Controller()
export class PhoneVerificationController {
  constructor(private readonly verification: PhoneVerification) {}

  @Route('POST me/phone/codes')
  sendCode(@CurrentSession() { userId }: Session, @Body() { by }: PhoneCodeDto): Promise<void> {
    return this.verification.sendCode(userId, by ?? 'text');
  }

  @Route('POST me/phone/verification')
  verify(
    @CurrentSession() { userId }: Session,
    @Body() { code }: PhoneVerificationDto,
  ): Promise<User> {
    return this.verification.verify(userId, code);
  }
}
