import type { User } from '@family-sos/contract';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { CurrentSession } from '../sign-in/session.guard.js';
import type { Session } from '../sign-in/sessions.service.js';
import { PhoneCodeDto, PhoneVerificationDto } from './dto/phone-verification.dto.js';
import { PhoneVerification } from './phone-verification.service.js';

@Controller('me/phone')
@Allow('signed-in')
export class PhoneVerificationController {
  constructor(private readonly verification: PhoneVerification) {}

  @Post('codes')
  @HttpCode(204)
  sendCode(@CurrentSession() { userId }: Session, @Body() { by }: PhoneCodeDto): Promise<void> {
    return this.verification.sendCode(userId, by ?? 'text');
  }

  @Post('verification')
  @HttpCode(200)
  verify(
    @CurrentSession() { userId }: Session,
    @Body() { code }: PhoneVerificationDto,
  ): Promise<User> {
    return this.verification.verify(userId, code);
  }
}
