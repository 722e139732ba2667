import { Module } from '@nestjs/common';
import { PhonesModule } from '../phones/phones.module.js';
import { SignInModule } from '../sign-in/sign-in.module.js';
import { TelephonyModule } from '../telephony/telephony.module.js';
import { WatchesModule } from '../watches/watches.module.js';
import { ContactTests } from './contact-tests.service.js';
import { OwnPhoneTests } from './own-phone-test.service.js';
import { PhoneTestsController } from './phone-tests.controller.js';
import { TestCalls } from './test-calls.service.js';

@Module({
  imports: [PhonesModule, SignInModule, TelephonyModule, WatchesModule],
  controllers: [PhoneTestsController],
  providers: [ContactTests, OwnPhoneTests, TestCalls],
})
export class PhoneTestsModule {}
