import { CODE_LIFE_MINUTES, MINUTE, type CodeDelivery, type User } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { SPEAK_CODE } from '../../1-base/catalogue/job-kinds.js';
import type { OwnNumber } from '../../1-base/catalogue/payloads.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { CallPlacer } from '../../2-links/telephony/call-placer.service.js';
import { TextSender } from '../../2-links/telephony/text-sender.service.js';
import { Accounts } from '../sign-in/accounts.service.js';
import { OneTimeCodes, type CodeRequest } from '../sign-in/one-time-codes.service.js';
import { RateLimits } from '../sign-in/rate-limits.service.js';
import { requireAnyFamily } from '../watch-records/any-family.js';

/** Later than this, whoever asked has stopped waiting for the call. */
const CALL_WITHIN_MS = 3 * MINUTE;

/** A code proves one number for one person, so it is useless once they have saved another. */
const codeFor = ({ userId, phone }: OwnNumber): CodeRequest => ({
  subject: `phone ${userId} ${phone}`,
  asker: userId,
});

const textWith = (code: string): string =>
  `${code} is your Family SOS code. It confirms this number for emergency calls, and works for ` +
  `${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this text.`;

function speechWith(code: string): string {
  const digits = [...code].join(', ');
  return `This is Family SOS. Your code is ${digits}. Again, your code is ${digits}.`;
}

const unavailable = (problem: string): Refusal => new Refusal('unavailable', problem);

/** Proves that a member's number is theirs, before the server will call it in an emergency. */
@Injectable()
export class PhoneVerification {
  constructor(
    private readonly database: Database,
    private readonly accounts: Accounts,
    private readonly codes: OneTimeCodes,
    private readonly limits: RateLimits,
    private readonly channels: Channels,
    private readonly texts: TextSender,
    private readonly calls: CallPlacer,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    runner: JobRunner,
  ) {
    runner.handle(SPEAK_CODE, job => this.speakCode(job));
  }

  async sendCode(userId: string, by: CodeDelivery): Promise<void> {
    const number = await this.savedNumber(userId);
    await this.limits.limitSending(
      { 'phone-codes-by-user': userId, 'phone-codes-to-number': number.phone },
      () => (by === 'text' ? this.textCode(number) : this.scheduleCall(number)),
    );
  }

  async verify(userId: string, code: string): Promise<User> {
    const number = await this.savedNumber(userId);
    await this.codes.redeem(codeFor(number), code);
    return this.accounts.markPhoneVerified(userId, number.phone);
  }

  private async savedNumber(userId: string): Promise<OwnNumber> {
    await requireAnyFamily(this.database.sql, userId);
    const { phone } = await this.accounts.read(userId);
    if (!phone) throw new Refusal('invalid_input', 'Save your phone number first.', 'phone');
    return { userId, phone };
  }

  /** Sent within the request, so that a failure is shown to the person who is waiting. */
  private textCode(number: OwnNumber): Promise<void> {
    const { userId, phone } = number;
    return this.codes.send(codeFor(number), async code => {
      const text = { to: phone, text: textWith(code), about: { userId } };
      const { status, note } = await this.texts.sendNow(text);
      if (note === 'channel_off') throw unavailable('Texts are turned off on this server.');
      if (status === 'failed') throw unavailable('The text could not be sent. Try again soon.');
    });
  }

  private async scheduleCall(number: OwnNumber): Promise<void> {
    if (!this.channels.voice) throw unavailable('Calls are turned off on this server.');
    await this.database.transaction(tx =>
      this.jobs.schedule(tx, SPEAK_CODE, { ...number, askedAt: tx.now }, { key: number.userId }),
    );
  }

  private async speakCode(job: RunningJob<OwnNumber & { askedAt: number }>): Promise<void> {
    const { userId, phone, askedAt } = job.payload;
    const isWanted = async (): Promise<boolean> =>
      this.clock.now() - askedAt < CALL_WITHIN_MS &&
      (await this.accounts.read(userId)).phone === phone;
    if (!(await isWanted())) return;
    await this.codes.send(codeFor({ userId, phone }), async code => {
      const outcome = await this.calls.place(job, {
        to: phone,
        purpose: 'routine',
        about: { userId },
        prepare: async () => ((await isWanted()) ? speechWith(code) : undefined),
      });
      if (!outcome || outcome.status === 'failed') throw new Error('The code was not spoken');
    });
  }
}
