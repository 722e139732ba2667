import { randomUUID } from 'node:crypto';
import { CODE_LIFE_MINUTES, HOUR, MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { RateLimits } from './rate-limits.service.js';
import { hashSecret, newDigits } from './secrets.js';

const MAX_TRIES = 5;

/** Whose code it is. Both parts are stored only as hashes. */
export interface CodeRequest {
  /** What the code proves that a person has, such as an email address. */
  subject: string;
  /** Who asks: a user, or the network of someone who is not signed in. */
  asker: string;
}

const keysOf = ({ subject, asker }: CodeRequest) => ({
  subjectHash: hashSecret(subject),
  askerHash: hashSecret(subject, asker),
});

/** Six-digit codes that are sent to a person and typed back. */
@Injectable()
export class OneTimeCodes {
  constructor(
    private readonly database: Database,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
  ) {}

  /**
   * The code works from before `deliver` is called. It replaces the same asker's earlier code only
   * once it has been delivered, and never replaces one that somebody else asked for.
   */
  async send(request: CodeRequest, deliver: (code: string) => Promise<void>): Promise<void> {
    const { sql } = this.database;
    const keys = keysOf(request);
    const id = randomUUID();
    const code = newDigits();
    const expiresAt = this.clock.now() + CODE_LIFE_MINUTES * MINUTE;
    await sql
      .insertInto('oneTimeCodes')
      .values({ id, ...keys, codeHash: hashSecret(request.subject, code), tries: 0, expiresAt })
      .execute();
    try {
      await deliver(code);
    } catch (error) {
      await sql.deleteFrom('oneTimeCodes').where('id', '=', id).execute();
      throw error;
    }
    await sql
      .deleteFrom('oneTimeCodes')
      .where('subjectHash', '=', keys.subjectHash)
      .where('askerHash', '=', keys.askerHash)
      .where('expiresAt', '<', expiresAt)
      .execute();
  }

  /** Uses the code up, or refuses. A wrong code costs a try. */
  async redeem(request: CodeRequest, code: string): Promise<void> {
    const { subjectHash, askerHash } = keysOf(request);
    const guesses = { 'guesses-at-codes': subjectHash, 'guesses-at-codes-by-asker': askerHash };
    const problem = await this.database.transaction(async tx => {
      const hashes = await this.takeTry(tx, request);
      if (hashes.length === 0) return 'That code no longer works. Ask for a new one.';
      for (const codeHash of hashes) {
        await this.limits.spendIn(tx, guesses);
        if (codeHash !== hashSecret(request.subject, code)) continue;
        await this.limits.refund(guesses, tx.sql);
        await tx.sql.deleteFrom('oneTimeCodes').where('subjectHash', '=', subjectHash).execute();
        return undefined;
      }
      return 'That code is not right. Use the newest one that you were sent.';
    });
    if (problem) throw new Refusal('wrong_code', problem, 'code');
  }

  /**
   * A try is held against the asker's own code and against the newest, since a phone may change
   * networks and a person may open somebody else's later message. Returns their hashes.
   */
  private async takeTry({ sql, now, lock }: Tx, request: CodeRequest): Promise<string[]> {
    const { subjectHash, askerHash } = keysOf(request);
    const newestFirst = await lock(
      sql
        .selectFrom('oneTimeCodes')
        .selectAll()
        .where('subjectHash', '=', subjectHash)
        .where('expiresAt', '>', now)
        .orderBy('expiresAt', 'desc')
        .orderBy('id'),
    ).execute();
    const tried = newestFirst
      .filter((row, index) => index === 0 || row.askerHash === askerHash)
      .filter(row => row.tries < MAX_TRIES);
    for (const { id, tries } of tried) {
      await sql
        .updateTable('oneTimeCodes')
        .set({ tries: tries + 1 })
        .where('id', '=', id)
        .execute();
    }
    return tried.map(row => row.codeHash);
  }

  @Interval(HOUR)
  async forgetOld(): Promise<void> {
    const now = this.clock.now();
    await this.database.sql.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
  }
}
