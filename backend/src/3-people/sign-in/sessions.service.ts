import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Expression } from 'kysely';
import { SESSION_ENDED, USER_CHANGED } from '../../1-base/catalogue/topics.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { hashSecret, newToken } from './secrets.js';
import { SessionUse } from './session-use.service.js';

export interface Session {
  sessionId: string;
  userId: string;
}

export const signedOut = (): Refusal =>
  new Refusal('signed_out', 'You are signed out. Sign in again.');

const IDLE_LIFE_MS = 90 * DAY;

const BY_TOKEN = PreparedQuery.of<{ tokenHash: string }, Row<'sessions'>>(({ sql, value }) =>
  sql.selectFrom('sessions').selectAll().where('tokenHash', '=', value('tokenHash')),
);

/** Refuses if the session has ended meanwhile. */
export async function markSessionUsed({ sql, now }: Tx, sessionId: string): Promise<void> {
  await sql
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirstOrThrow(signedOut);
}

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly use: SessionUse,
  ) {}

  /** Returns the token, which is stored only as a hash. */
  async begin(userId: string): Promise<string> {
    const token = newToken();
    const lastUsedAt = this.clock.now();
    await this.database.sql
      .insertInto('sessions')
      .values({ id: randomUUID(), userId, tokenHash: hashSecret(token), lastUsedAt })
      .execute();
    return token;
  }

  async find(token: string): Promise<Session | undefined> {
    const [found] = await this.database.read(BY_TOKEN, { tokenHash: hashSecret(token) });
    if (!found) return undefined;
    if (this.clock.now() - found.lastUsedAt > MINUTE) this.use.note(found.id);
    return { sessionId: found.id, userId: found.userId };
  }

  end({ sessionId, userId }: Session): Promise<void> {
    return this.database.transaction(tx => this.endAll(tx, userId, { only: sessionId }));
  }

  endOthers({ sessionId, userId }: Session): Promise<void> {
    return this.database.transaction(tx => this.endAll(tx, userId, { except: sessionId }));
  }

  /** Their phones' registrations go with them, and their open apps are cut off. */
  async endAll(
    tx: Tx,
    userId: string,
    { only, except }: { only?: string; except?: string } = {},
  ): Promise<void> {
    let sessions = tx.sql.deleteFrom('sessions').where('userId', '=', userId);
    if (only) sessions = sessions.where('id', '=', only);
    if (except) sessions = sessions.where('id', '!=', except);
    const ended = await sessions.returning('id').execute();
    for (const { id } of ended) tx.signal(SESSION_ENDED, id);
    tx.signal(USER_CHANGED, userId);
  }

  /** Ends the sessions that have long been unused, but for those whose ids `except` selects. */
  async endIdle({ except }: { except: Expression<string> }): Promise<void> {
    await this.database.sql
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', this.clock.now() - IDLE_LIFE_MS)
      .where('id', 'not in', except)
      .execute();
  }
}
