import { randomUUID } from 'node:crypto';
import { DAY, SECOND, type AlertType, type Push, type PushPriority } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Channels } from '../channels/channels.js';
import { Clock } from '../clock/clock.js';
import { Database, type Tx } from '../database/database.js';
import type { Topic } from '../database/signals.js';
import type { JobKind, RunningJob } from '../jobs/job-kind.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Jobs } from '../jobs/jobs.js';
import { toPush } from './kept-pushes.js';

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

interface PushKey {
  id: string;
  sessionId: string;
}

const SEND_PUSH: Record<PushPriority, JobKind<PushKey>> = {
  high: { name: 'send-urgent-push', lane: 'urgent-push' },
  normal: { name: 'send-push', lane: 'push' },
};

const PUSH_LIFE_MS = 7 * DAY;
const SEND_LIMIT_MS = 10 * SECOND;
/** Keeps a signal within PostgreSQL's limit. */
const SESSIONS_PER_SIGNAL = 100;

/** Pushes to every phone of a family. Open apps get it at the commit, with no job in between. */
@Injectable()
export class Notifier {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly channels: Channels,
    private readonly clock: Clock,
    runner: JobRunner,
  ) {
    for (const kind of Object.values(SEND_PUSH)) runner.handle(kind, job => this.sendOutside(job));
  }

  async tell(tx: Tx, notice: Notice, { ownersOnly, only, except }: Audience = {}): Promise<void> {
    let query = tx.sql
      .selectFrom('memberships')
      .innerJoin('devices', 'devices.userId', 'memberships.userId')
      .select(['devices.sessionId', 'devices.userId'])
      .where('watchId', '=', notice.watchId);
    if (ownersOnly) query = query.where('role', '=', 'owner');
    if (only) query = query.where('devices.userId', '=', only);
    if (except) query = query.where('devices.userId', '!=', except);
    const phones = await query.execute();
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
    await tx.sql
      .insertInto('pushes')
      .values(phones.map(phone => ({ ...stored, ...phone })))
      .execute();

    const sessionIds = phones.map(phone => phone.sessionId);
    const push = toPush(stored);
    for (let from = 0; from < sessionIds.length; from += SESSIONS_PER_SIGNAL) {
      tx.signal(PUSHED, { push, sessionIds: sessionIds.slice(from, from + SESSIONS_PER_SIGNAL) });
    }
    if (this.channels.push) {
      const keys = sessionIds.map(sessionId => ({ id: stored.id, sessionId }));
      await this.jobs.scheduleEach(tx, SEND_PUSH[priority], keys);
    }
  }

  /** Tried until it succeeds, the push is withdrawn or too old, or the phone is gone. */
  private async sendOutside(job: RunningJob<PushKey>): Promise<void> {
    const { push: channel } = this.channels;
    const row = await this.database.sql
      .selectFrom('pushes')
      .innerJoin('devices', 'devices.sessionId', 'pushes.sessionId')
      .selectAll('pushes')
      .select(['pushToken', 'platform'])
      .where('pushes.id', '=', job.payload.id)
      .where('pushes.sessionId', '=', job.payload.sessionId)
      .where('expiresAt', '>', this.clock.now())
      .executeTakeFirst();
    if (!row || !channel) return;
    const push = { ...toPush(row), pushToken: row.pushToken, platform: row.platform };
    await job.callOut(SEND_LIMIT_MS, signal => channel.send(push, signal));
  }
}
