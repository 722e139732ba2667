import { Module } from '@nestjs/common';
import { TelephonyModule } from '../../2-links/telephony/telephony.module.js';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { PhoneVerificationController } from './phone-verification.controller.js';
import { PhoneVerification } from './phone-verification.service.js';

@Module({
  imports: [SignInModule, TelephonyModule],
  controllers: [PhoneVerificationController],
  providers: [PhoneVerification],
})
export class PhoneVerificationModule {}
