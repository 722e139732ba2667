import type { ContactTest, OwnPhoneTest, PhoneTest } from '@family-sos/contract';
import { Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import { Allow } from '../../1-base/http/access.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/membership.guard.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { ContactTests } from './contact-tests.service.js';
import { OwnPhoneTests } from './own-phone-test.service.js';

@Controller()
export class PhoneTestsController {
  constructor(
    private readonly ownTests: OwnPhoneTests,
    private readonly contactTests: ContactTests,
  ) {}

  @Get('me/test-alert')
  @Allow('signed-in')
  async readOwnTest(@CurrentSession() { userId }: Session): Promise<OwnPhoneTest> {
    return { test: await this.ownTests.read(userId) };
  }

  @Post('me/test-alert')
  @Allow('signed-in')
  @HttpCode(202)
  testOwnPhone(@CurrentSession() { userId }: Session): Promise<PhoneTest> {
    return this.ownTests.start(userId);
  }

  @Get('watches/:watchId/contact-tests')
  @Allow('member')
  listContactTests(@CurrentCaller() { watchId }: Caller): Promise<ContactTest[]> {
    return this.contactTests.list(watchId);
  }

  @Post('watches/:watchId/contacts/:contactId/test')
  @Allow('member')
  @HttpCode(202)
  testContact(
    @CurrentCaller() caller: Caller,
    @Param('contactId') contactId: string,
  ): Promise<ContactTest> {
    return this.contactTests.start(caller, contactId);
  }
}
