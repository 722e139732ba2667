import type { ContactTest } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { SEND_TEST_TEXT } from '../../1-base/catalogue/job-kinds.js';
import type { TestText } from '../../1-base/catalogue/payloads.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { TextSender } from '../../2-links/telephony/text-sender.service.js';
import { beginTest, readTest, scopeOf } from '../../3-people/phone-test-results/phone-test-rows.js';
import { nameOf } from '../../3-people/sign-in/accounts.service.js';
import { RateLimits } from '../../3-people/sign-in/rate-limits.service.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { adderOf, listContacts } from '../../4-features/contacts/contacts.service.js';
import { findListed } from '../../4-features/number-lists/checks.js';
import { requireNoEmergency } from './no-emergency.js';
import { TestCalls } from './test-calls.service.js';

/** They never say that nobody needs help: the same number may be another family's contact. */
function wordsOf(adder: string, wearer: string, willCall: boolean) {
  const why = `${adder} added you as an emergency contact for ${wearer}`;
  const next = willCall ? ' A test call follows: please answer it and press 1.' : '';
  return {
    text: `Test from Family SOS, not an emergency. ${why}.${next}`,
    speech: `This is a test of Family SOS. Press 1 if you can hear it. This call is not an emergency. ${why}.`,
  };
}

/** Tests an emergency contact's phone with a text and then a call, as an escalation would use it. */
@Injectable()
export class ContactTests {
  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
    private readonly limits: RateLimits,
    private readonly channels: Channels,
    private readonly texts: TextSender,
    private readonly testCalls: TestCalls,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    runner: JobRunner,
  ) {
    runner.handle(SEND_TEST_TEXT, job => this.sendText(job));
  }

  /** Leaves out the contacts whose number has not been tested. */
  async list(watchId: string): Promise<ContactTest[]> {
    const { sql } = this.database;
    const tests: ContactTest[] = [];
    for (const contact of await listContacts(sql, watchId)) {
      const test = await readTest(sql, contact.id, this.clock.now());
      if (test) tests.push({ contactId: contact.id, ...test });
    }
    return tests;
  }

  start(caller: Caller, contactId: string): Promise<ContactTest> {
    const { watchId, userId: askerId } = caller;
    const { sms, voice } = this.channels;
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      const contact = findListed(await listContacts(tx.sql, watchId), contactId);
      if (!sms && !voice) {
        throw new Refusal('unavailable', 'Texts and calls are turned off on this server.');
      }
      await requireNoEmergency(tx, [watchId]);
      const { phone } = contact;
      await this.limits.spendIn(tx, { 'tests-by-user': askerId, 'tests-to-number': phone });
      const adderId = await adderOf(tx.sql, contactId);
      const adder = adderId ? await nameOf(tx.sql, adderId) : 'The family';
      const words = wordsOf(adder, watch.wearerName, voice !== null);
      const test = { testeeId: contactId, startedAt: tx.now, watchId, askerId, phone, ...words };
      const scope = scopeOf(contactId);
      await this.jobs.cancel(tx, scope);
      await this.jobs.schedule(tx, SEND_TEST_TEXT, test, { scope });
      return { contactId, ...(await beginTest(tx, 'contactId', contactId)) };
    });
  }

  private async sendText(job: RunningJob<TestText>): Promise<void> {
    const { text, ...call } = job.payload;
    if (!(await this.testCalls.mayGoOn(call))) return;
    const about = { watchId: call.watchId, testeeId: call.testeeId };
    const { status, note } = await this.texts.send(job, { to: call.phone, text, about });
    await job.storeOutcome(() =>
      this.database.transaction(async tx => {
        if (!(await job.finish(tx))) return;
        const hasFailed = status === 'failed' && note !== 'channel_off';
        if (hasFailed) await this.testCalls.end(tx, call, 'failed');
        else if (this.channels.voice) await this.testCalls.schedule(tx, call);
        else await this.testCalls.end(tx, call, 'not_called');
      }),
    );
  }
}
