import { randomUUID } from 'node:crypto';
import { DAY, type AlertType, type Push, type PushPriority, type Role } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { Tx } from '../database/database.js';
import { insertInto, type Query } from '../database/query.js';
import type { Topic } from '../database/signals.js';
import { KeptPushes, toPush } from './kept-pushes.js';
import { OutsidePushes } from './outside-pushes.js';

export interface Notice {
  watchId: string;
  /** A newer push on the same subject replaces one that a closed app has not had yet. */
  subject: string;
  title: string;
  body: string;
  opens: Push['opens'];
  /** Normal, unless given. */
  priority?: PushPriority;
  alert?: { id: string; type: AlertType };
}

/** The whole family, unless narrowed. */
export interface Audience {
  ownersOnly?: boolean;
  only?: string;
  except?: string;
}

export const PUSHED: Topic<{ push: Push; sessionIds: string[] }> = { name: 'pushed' };

const PUSH_LIFE_MS = 7 * DAY;
/** Keeps a signal within PostgreSQL's limit. */
const SESSIONS_PER_SIGNAL = 100;

const PHONES_OF: Query<string, { sessionId: string; userId: string; role: Role }> = (
  { sql },
  watchId,
) =>
  sql
    .selectFrom('memberships')
    .innerJoin('devices', 'devices.userId', 'memberships.userId')
    .select(['devices.sessionId', 'devices.userId', 'role'])
    .where('watchId', '=', watchId);

const INSERT_PUSHES = insertInto('pushes');

/** Pushes to every phone of a family. Open apps get it at the commit, with no job in between. */
@Injectable()
export class Notifier {
  constructor(
    private readonly kept: KeptPushes,
    private readonly outside: OutsidePushes,
  ) {}

  async tell(tx: Tx, notice: Notice, { ownersOnly, only, except }: Audience = {}): Promise<void> {
    const phones = (await tx.run(PHONES_OF, notice.watchId))
      .filter(({ role }) => role === 'owner' || !ownersOnly)
      .filter(({ userId }) => userId === (only ?? userId) && userId !== except);
    if (phones.length === 0) return;

    const { alert, priority = 'normal', ...text } = notice;
    const stored = {
      ...text,
      id: randomUUID(),
      priority,
      alertId: alert?.id ?? null,
      alertType: alert?.type ?? null,
      createdAt: tx.now,
      expiresAt: tx.now + PUSH_LIFE_MS,
    };
    await tx.run(
      INSERT_PUSHES,
      phones.map(({ sessionId, userId }) => ({ ...stored, sessionId, userId })),
    );

    const sessionIds = phones.map(phone => phone.sessionId);
    const push = toPush(stored);
    for (let from = 0; from < sessionIds.length; from += SESSIONS_PER_SIGNAL) {
      tx.signal(PUSHED, { push, sessionIds: sessionIds.slice(from, from + SESSIONS_PER_SIGNAL) });
    }
    await this.outside.schedule(tx, stored, phones);
  }

  /** For someone who is out of the family: no push about this watch goes to them any more. */
  async dropMember(tx: Tx, watchId: string, userId: string): Promise<void> {
    // By session, for which there is an index, and not through all of the watch's pushes.
    const sessions = tx.sql.selectFrom('sessions').select('id').where('userId', '=', userId);
    for (const { id } of await sessions.execute()) {
      await this.kept.withdraw(tx, watchId, { sessionId: id });
    }
    await this.outside.cancel(tx, watchId, userId);
  }
}
