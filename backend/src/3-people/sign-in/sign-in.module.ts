import { Module } from '@nestjs/common';
import { Accounts } from './accounts.service.js';
import { EmailCodes } from './email-codes.service.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { RateLimits } from './rate-limits.service.js';
import { SessionUse } from './session-use.service.js';
import { Sessions } from './sessions.service.js';
import { SignInController } from './sign-in.controller.js';

@Module({
  controllers: [SignInController],
  providers: [SessionUse, Accounts, EmailCodes, OneTimeCodes, RateLimits, Sessions],
  exports: [Accounts, OneTimeCodes, RateLimits, Sessions],
})
export class SignInModule {}
