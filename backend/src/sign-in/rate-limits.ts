import { describeSpan, HOUR, MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import ipaddr from 'ipaddr.js';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Refusal } from '../http/refusal.js';
import { hashSecret } from './secrets.js';

/** Tries an hour. An address leaves room for a large family behind one router. */
const HOURLY = {
  'codes-for-email': 10,
  'codes-from-address': 200,
  'sign-ins-from-address': 200,
  'pairings-by-user': 10,
  'pairings-from-address': 100,
  'redemptions-by-user': 10,
  'redemptions-from-address': 100,
  'invites-by-user': 50,
};

/** Which limits a try counts against, and whose they are. */
type Subjects = Partial<Record<keyof typeof HOURLY, string>>;

/** An IPv6 subscriber has a whole /64 to pick addresses from. */
function subscriberAt(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

const entries = (subjects: Subjects): { key: string; limit: number }[] =>
  Object.entries(subjects).map(([name, subject]) => ({
    key: hashSecret(name, name.endsWith('-from-address') ? subscriberAt(subject) : subject),
    limit: HOURLY[name as keyof Subjects],
  }));

/** Counted in the database, so that they hold across processes and restarts. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async spend(subjects: Subjects): Promise<void> {
    await this.database.transaction(async ({ sql, now }) => {
      for (const { key, limit } of entries(subjects)) {
        await sql
          .deleteFrom('rateLimits')
          .where('key', '=', key)
          .where('resetAt', '<=', now)
          .execute();
        const { used, resetAt } = await sql
          .insertInto('rateLimits')
          .values({ key, used: 1, resetAt: now + HOUR })
          .onConflict(conflict =>
            conflict.column('key').doUpdateSet(eb => ({ used: eb('rateLimits.used', '+', 1) })),
          )
          .returning(['used', 'resetAt'])
          .executeTakeFirstOrThrow();
        if (used > limit) {
          const wait = describeSpan(Math.ceil((resetAt - now) / MINUTE) * MINUTE);
          throw new Refusal('too_many_tries', `Too many tries. Try again in ${wait}.`);
        }
      }
    });
  }

  /** Counts the try before it is made, so that a burst cannot slip by, and refunds a success. */
  async limitFailures<Result>(subjects: Subjects, attempt: () => Promise<Result>): Promise<Result> {
    await this.spend(subjects);
    const result = await attempt();
    for (const { key } of entries(subjects)) {
      await this.database.sql
        .updateTable('rateLimits')
        .set(eb => ({ used: eb('used', '-', 1) }))
        .where('key', '=', key)
        .execute();
    }
    return result;
  }

  @Interval(HOUR)
  async forgetOld(): Promise<void> {
    const now = this.clock.now();
    await this.database.sql.deleteFrom('rateLimits').where('resetAt', '<=', now).execute();
  }
}
