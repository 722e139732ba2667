import { DAY, describeSpan, HOUR, MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { hashSecret } from './secrets.js';

/** A limit for a network leaves room for a large family behind one router. */
const LIMITS = {
  'codes-for-email': { tries: 10, per: HOUR },
  'further-codes-for-email-from-network': { tries: 1, per: 2 * MINUTE },
  'codes-from-network': { tries: 200, per: HOUR },
  'guesses-at-codes': { tries: 50, per: HOUR },
  'guesses-at-codes-by-asker': { tries: 20, per: HOUR },
  'sign-ins-from-network': { tries: 200, per: HOUR },
  'pairings-by-user': { tries: 10, per: HOUR },
  'pairings-from-network': { tries: 100, per: HOUR },
  'redemptions-by-user': { tries: 10, per: HOUR },
  'redemptions-from-network': { tries: 100, per: HOUR },
  'invites-by-user': { tries: 50, per: HOUR },
  'phone-codes-by-user': { tries: 10, per: DAY },
  'phone-codes-to-number': { tries: 10, per: DAY },
  'tests-by-user': { tries: 20, per: DAY },
  'tests-to-number': { tries: 5, per: DAY },
};

/** Which limits a try counts against, and whose they are. */
export type Subjects = Partial<Record<keyof typeof LIMITS, string>>;

const entries = (subjects: Subjects): { key: string; tries: number; per: number }[] =>
  Object.entries(subjects).map(([name, subject]) => ({
    key: hashSecret(name, subject),
    ...LIMITS[name as keyof Subjects],
  }));

export const isOverLimit = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'too_many_tries';

/** Counted in the database, so that they hold across processes and restarts. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Counts a try against all the limits, or refuses it and counts nothing. */
  spend(subjects: Subjects): Promise<void> {
    return this.database.transaction(tx => this.spendIn(tx, subjects));
  }

  async spendIn({ sql, now }: Tx, subjects: Subjects): Promise<void> {
    for (const { key, tries, per } of entries(subjects)) {
      await sql
        .deleteFrom('rateLimits')
        .where('key', '=', key)
        .where('resetAt', '<=', now)
        .execute();
      const { used, resetAt } = await sql
        .insertInto('rateLimits')
        .values({ key, used: 1, resetAt: now + per })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet(eb => ({ used: eb('rateLimits.used', '+', 1) })),
        )
        .returning(['used', 'resetAt'])
        .executeTakeFirstOrThrow();
      if (used > tries) {
        const wait = describeSpan(Math.ceil((resetAt - now) / MINUTE) * MINUTE);
        throw new Refusal('too_many_tries', `Too many tries. Try again in ${wait}.`);
      }
    }
  }

  async refund(subjects: Subjects, sql: Sql = this.database.sql): Promise<void> {
    for (const { key } of entries(subjects)) {
      await sql
        .updateTable('rateLimits')
        .set(eb => ({ used: eb('used', '-', 1) }))
        .where('key', '=', key)
        .where('used', '>', 0)
        .execute();
    }
  }

  /** Counts the try before it is made, so that a burst cannot slip by, and refunds a success. */
  async limitFailures<Result>(subjects: Subjects, attempt: () => Promise<Result>): Promise<Result> {
    await this.spend(subjects);
    const result = await attempt();
    await this.refund(subjects);
    return result;
  }

  /** Counts a message before it is sent, and refunds it if its channel was `unavailable`. */
  async limitSending(subjects: Subjects, send: () => Promise<void>): Promise<void> {
    await this.spend(subjects);
    try {
      await send();
    } catch (error) {
      if (error instanceof Refusal && error.code === 'unavailable') await this.refund(subjects);
      throw error;
    }
  }

  @Interval(HOUR)
  async forgetOld(): Promise<void> {
    const now = this.clock.now();
    await this.database.sql.deleteFrom('rateLimits').where('resetAt', '<=', now).execute();
  }
}
