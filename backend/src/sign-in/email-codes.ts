import { HOUR, MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { AddressRefused, Channels } from '../channels/channels.js';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Refusal } from '../http/refusal.js';
import { Log } from '../log/log.js';
import { hashSecret, newDigits } from './secrets.js';

const LIFE_MINUTES = 10;
const MAX_TRIES = 5;

@Injectable()
export class EmailCodes {
  constructor(
    private readonly database: Database,
    private readonly channels: Channels,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  /** Sent within the request, not as a job: the code is never stored, and a failure is shown. */
  async send(email: string): Promise<void> {
    const { mail } = this.channels;
    if (!mail) throw new Refusal('unavailable', 'Email is turned off on this server.');
    const code = newDigits();
    const expiresAt = this.clock.now() + LIFE_MINUTES * MINUTE;
    const fresh = { codeHash: hashSecret(email, code), tries: 0, expiresAt };
    await this.database.sql
      .insertInto('signInCodes')
      .values({ email, ...fresh })
      .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
      .execute();
    try {
      await mail.send({
        to: email,
        subject: 'Your Family SOS sign-in code',
        text:
          `Your Family SOS code is ${code}.\n\n` +
          `It works once, for ${LIFE_MINUTES} minutes. If you did not ask for it, ignore this email.`,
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

  /** Uses the code up, or refuses. A wrong code costs a try. */
  async redeem(email: string, code: string): Promise<void> {
    const problem = await this.database.transaction(async ({ sql, now }) => {
      const stored = await sql
        .updateTable('signInCodes')
        .set(eb => ({ tries: eb('tries', '+', 1) }))
        .where('email', '=', email)
        .where('expiresAt', '>', now)
        .where('tries', '<', MAX_TRIES)
        .returning('codeHash')
        .executeTakeFirst();
      if (!stored) return 'That code no longer works. Ask for a new one.';
      if (stored.codeHash !== hashSecret(email, code)) {
        return 'That code is not right. Use the one in the newest email.';
      }
      await sql.deleteFrom('signInCodes').where('email', '=', email).execute();
      return undefined;
    });
    if (problem) throw new Refusal('wrong_code', problem, 'code');
  }

  @Interval(HOUR)
  async forgetOld(): Promise<void> {
    const now = this.clock.now();
    await this.database.sql.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  }
}
