import { Module } from '@nestjs/common';
import { TelephonyModule } from '../../2-links/telephony/telephony.module.js';
import { NotificationsModule } from '../../3-people/notifications/notifications.module.js';
import { SignInModule } from '../../3-people/sign-in/sign-in.module.js';
import { WatchRecordsModule } from '../../3-people/watch-records/watch-records.module.js';
import { ContactTests } from './contact-tests.service.js';
import { OwnPhoneTests } from './own-phone-test.service.js';
import { PhoneTestsController } from './phone-tests.controller.js';
import { TestCalls } from './test-calls.service.js';

@Module({
  imports: [NotificationsModule, SignInModule, TelephonyModule, WatchRecordsModule],
  controllers: [PhoneTestsController],
  providers: [ContactTests, OwnPhoneTests, TestCalls],
})
export class PhoneTestsModule {}
