import { randomUUID } from 'node:crypto';
import { DAY, type AlertType, type Push, type PushPriority, type Role } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { sql as raw } from 'kysely';
import type { WarningKind } from '../../1-base/catalogue/payloads.js';
import { PUSHED } from '../../1-base/catalogue/topics.js';
import type { Tx } from '../../1-base/database/database.js';
import { PreparedQuery } from '../../1-base/database/prepared-query.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { Channels } from '../../2-links/channels/channels.js';
import { KeptPushes, toPush } from './kept-pushes.service.js';
import { OutsidePushes } from './outside-pushes.service.js';
import { followUpOf } from './warning-follow-up.js';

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
  /** It says that the wearer is unprotected, so whoever does not confirm it is texted or emailed. */
  warning?: WarningKind | undefined;
  /** How long it is kept for a closed app. A week, unless given. */
  lifeMs?: number;
}

/** The whole family, unless narrowed. */
export interface Audience {
  role?: Role;
  only?: string;
  except?: string;
  /** The phone that someone acted on. Their other phones still need the news. */
  exceptSession?: string | undefined;
}

const PUSH_LIFE_MS = 7 * DAY;
/** Keeps a signal within PostgreSQL's limit. */
const SESSIONS_PER_SIGNAL = 100;

const FOR_EVERY_PHONE = [
  'id',
  'watchId',
  'subject',
  'title',
  'body',
  'opens',
  'priority',
  'alertId',
  'alertType',
  'createdAt',
  'expiresAt',
  'relayQueuedAt',
] as const;

/** What the audience leaves out is null here, and lets every phone through. */
const STORE_FOR_EACH_PHONE = PreparedQuery.of<
  Pick<Row<'pushes'>, (typeof FOR_EVERY_PHONE)[number]> & Audience,
  Pick<Row<'pushes'>, 'sessionId' | 'userId'>
>(({ sql, value }) => {
  const phones = sql
    .selectFrom('memberships')
    .innerJoin('devices', 'devices.userId', 'memberships.userId')
    .select(['sessionId', 'devices.userId'])
    .select(FOR_EVERY_PHONE.map(column => value(column).as(column)))
    .where('memberships.watchId', '=', value('watchId'))
    .where('role', '=', raw<Role>`coalesce(${value('role')}, role)`)
    .where('devices.userId', '=', raw<string>`coalesce(${value('only')}, devices."userId")`)
    .where('devices.userId', '!=', raw<string>`coalesce(${value('except')}, '')`)
    .where('sessionId', '!=', raw<string>`coalesce(${value('exceptSession')}, '')`);
  return sql
    .insertInto('pushes')
    .columns(['sessionId', 'userId', ...FOR_EVERY_PHONE])
    .expression(phones)
    .returning(['sessionId', 'userId']);
});

/** Pushes to every phone of a family. Open apps get it at the commit, with no job in between. */
@Injectable()
export class Notifier {
  constructor(
    private readonly kept: KeptPushes,
    private readonly outside: OutsidePushes,
    private readonly channels: Channels,
    private readonly jobs: Jobs,
  ) {}

  async tell(tx: Tx, notice: Notice, audience: Audience = {}): Promise<void> {
    const { watchId, subject, title, body, opens, priority = 'normal', alert } = notice;
    const stored = {
      id: randomUUID(),
      watchId,
      subject,
      title,
      body,
      opens,
      priority,
      alertId: alert?.id ?? null,
      alertType: alert?.type ?? null,
      createdAt: tx.now,
      expiresAt: tx.now + (notice.lifeMs ?? PUSH_LIFE_MS),
      relayQueuedAt: this.channels.push ? tx.now : null,
    };
    const phones = await tx.run(STORE_FOR_EACH_PHONE, { ...audience, ...stored });

    const sessionIds = phones.map(phone => phone.sessionId);
    const push = toPush(stored);
    for (let from = 0; from < sessionIds.length; from += SESSIONS_PER_SIGNAL) {
      tx.signal(PUSHED, { push, sessionIds: sessionIds.slice(from, from + SESSIONS_PER_SIGNAL) });
    }
    await this.outside.schedule(tx, stored, phones);
    if (notice.warning) {
      await this.jobs.scheduleAll(tx, [followUpOf(notice.warning, stored, audience)]);
    }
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
