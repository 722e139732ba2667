import type { ContactTest, OwnPhoneTest, PhoneTest } from '@family-sos/contract';
import { Controller, Param } from '@nestjs/common';
import { Route } from '../../1-base/http/route.decorator.js';
import { CurrentSession } from '../../3-people/sign-in/session.guard.js';
import type { Session } from '../../3-people/sign-in/sessions.service.js';
import { CurrentCaller } from '../../3-people/watch-records/caller.decorator.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { ContactTests } from './contact-tests.service.js';
import { OwnPhoneTests } from './own-phone-test.service.js';

@Controller()
export class PhoneTestsController {
  constructor(
    private readonly ownTests: OwnPhoneTests,
    private readonly contactTests: ContactTests,
  ) {}

  @Route('GET me/test-alert')
  async readOwnTest(@CurrentSession() { userId }: Session): Promise<OwnPhoneTest> {
    return { test: await this.ownTests.read(userId) };
  }

  @Route('POST me/test-alert')
  testOwnPhone(@CurrentSession() { userId }: Session): Promise<PhoneTest> {
    return this.ownTests.start(userId);
  }

  @Route('GET watches/:watchId/contact-tests')
  listContactTests(@CurrentCaller() { watchId }: Caller): Promise<ContactTest[]> {
    return this.contactTests.list(watchId);
  }

  @Route('POST watches/:watchId/contacts/:contactId/test')
  testContact(
    @CurrentCaller() caller: Caller,
    @Param('contactId') contactId: string,
  ): Promise<ContactTest> {
    return this.contactTests.start(caller, contactId);
  }
}
