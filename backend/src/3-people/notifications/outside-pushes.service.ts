import { isEmergency, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { SEND_PUSH, SEND_URGENT_PUSH } from '../../1-base/catalogue/job-kinds.js';
import type { PushKey } from '../../1-base/catalogue/payloads.js';
import { WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Row } from '../../1-base/database/tables/index.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs, planJob } from '../../1-base/jobs/jobs.service.js';
import { Log } from '../../1-base/log/log.js';
import { Channels, DeadToken } from '../../2-links/channels/channels.js';
import { Devices } from './devices.service.js';
import { toPush } from './kept-pushes.service.js';
const SEND_LIMIT_MS = 10 * SECOND;

const whileMember = (watchId: string, userId: string): string => `${watchId}/${userId}/pushes`;

/** Hands each phone's push to the push channel, if the server has one. */
@Injectable()
export class OutsidePushes {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly devices: Devices,
    private readonly channels: Channels,
    private readonly clock: Clock,
    private readonly log: Log,
    runner: JobRunner,
  ) {
    for (const kind of [SEND_URGENT_PUSH, SEND_PUSH]) runner.handle(kind, job => this.send(job));
  }

  /** A push takes the place of an older one on its subject that has not gone out yet. */
  async schedule(
    tx: Tx,
    push: Pick<Row<'pushes'>, 'id' | 'watchId' | 'alertId' | 'alertType' | 'subject'>,
    phones: Pick<Row<'pushes'>, 'sessionId' | 'userId'>[],
  ): Promise<void> {
    if (!this.channels.push) return;
    const { id, watchId, alertId, alertType, subject } = push;
    const kind = alertType && isEmergency(alertType) ? SEND_URGENT_PUSH : SEND_PUSH;
    const planned = phones.map(({ sessionId, userId }) =>
      planJob(
        kind,
        { id, sessionId },
        {
          key: `${sessionId}/${alertId ?? watchId}/${subject}`,
          scope: whileMember(watchId, userId),
        },
      ),
    );
    await this.jobs.scheduleAll(tx, planned);
  }

  /** Stops one person's pushes about a watch, even those that the channel is slow to take. */
  cancel(tx: Tx, watchId: string, userId: string): Promise<void> {
    return this.jobs.cancel(tx, whileMember(watchId, userId));
  }

  /** Tried again until it is taken, the push is withdrawn, or the phone or its token is gone. */
  private async send(job: RunningJob<PushKey>): Promise<void> {
    const { push: channel } = this.channels;
    const row = await this.database.sql
      .selectFrom('pushes')
      .innerJoin('devices', 'devices.sessionId', 'pushes.sessionId')
      .selectAll('pushes')
      .select(['pushToken', 'platform', 'tokenDeadAt'])
      .where('pushes.id', '=', job.payload.id)
      .where('pushes.sessionId', '=', job.payload.sessionId)
      .where('expiresAt', '>', this.clock.now())
      .executeTakeFirst();
    if (!row || !channel) return;
    const push = { ...toPush(row), pushToken: row.pushToken, platform: row.platform };
    try {
      await job.callOut(SEND_LIMIT_MS, signal => channel.send(push, signal));
    } catch (error) {
      if (job.isAborted) throw error;
      if (row.relayFailedAt === null) await this.markPush(row, { hasFailed: true });
      if (!(error instanceof DeadToken)) throw error;
      this.log.warn({ userId: row.userId }, 'The push relay cannot wake a phone');
      await this.devices.markToken(row.pushToken, { isDead: true });
      return;
    }
    if (row.relayFailedAt !== null) await this.markPush(row, { hasFailed: false });
    if (row.tokenDeadAt !== null) await this.devices.markToken(row.pushToken, { isDead: false });
  }

  /** For the alert's timeline. */
  private async markPush(
    { id, sessionId, watchId }: Row<'pushes'>,
    { hasFailed }: { hasFailed: boolean },
  ): Promise<void> {
    await this.database.transaction(async tx => {
      await tx.sql
        .updateTable('pushes')
        .set({ relayFailedAt: hasFailed ? tx.now : null })
        .where(eb => eb.and({ id, sessionId }))
        .execute();
      tx.signal(WATCH_CHANGED, watchId);
    });
  }
}
