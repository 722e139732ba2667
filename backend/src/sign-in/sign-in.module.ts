import { Module } from '@nestjs/common';
import { Accounts } from './accounts.js';
import { EmailCodes } from './email-codes.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { RateLimits } from './rate-limits.js';
import { Sessions } from './sessions.js';
import { SignInController } from './sign-in.controller.js';

@Module({
  controllers: [SignInController],
  providers: [Accounts, EmailCodes, OneTimeCodes, RateLimits, Sessions],
  exports: [Accounts, OneTimeCodes, RateLimits, Sessions],
})
export class SignInModule {}
