import { CODE_LIFE_MINUTES } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../../1-base/http/refusal.js';
import { Log } from '../../1-base/log/log.js';
import { AddressRefused, Channels } from '../../2-links/channels/channels.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { isOverLimit, RateLimits, type Subjects } from './rate-limits.service.js';

@Injectable()
export class EmailCodes {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly limits: RateLimits,
    private readonly channels: Channels,
    private readonly log: Log,
  ) {}

  /**
   * Anybody can use up an address's codes for the hour. So each network may then still ask at a
   * slow pace, and a stranger cannot keep the address's owner out.
   */
  async send(email: string, network: string): Promise<void> {
    const sendWithin = (limit: Subjects) =>
      this.limits.limitSending({ ...limit, 'codes-from-network': network }, () =>
        this.codes.send({ subject: email, asker: network }, code => this.mail(email, code)),
      );
    try {
      await sendWithin({ 'codes-for-email': email });
    } catch (error) {
      if (!isOverLimit(error)) throw error;
      await sendWithin({ 'further-codes-for-email-from-network': `${email} ${network}` });
    }
  }

  redeem(email: string, code: string, network: string): Promise<void> {
    return this.limits.limitFailures({ 'sign-ins-from-network': network }, () =>
      this.codes.redeem({ subject: email, asker: network }, code),
    );
  }

  /** Sent within the request, not as a job: the code is never stored, and a failure is shown. */
  private async mail(email: string, code: string): Promise<void> {
    const { mail } = this.channels;
    if (!mail) throw new Refusal('unavailable', 'Email is turned off on this server.');
    try {
      await mail.send({
        to: email,
        subject: 'Your Family SOS sign-in code',
        text:
          `Your Family SOS code is ${code}.\n\n` +
          `It works once, for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      });
    } catch (err) {
      this.log.error({ err }, 'A sign-in email was not sent');
      if (err instanceof AddressRefused) {
        const problem = 'The mail server refused that address. Check it for typing mistakes.';
        throw new Refusal('invalid_input', problem, 'email');
      }
      throw new Refusal('unavailable', 'The email could not be sent. Try again in a moment.');
    }
  }
}
