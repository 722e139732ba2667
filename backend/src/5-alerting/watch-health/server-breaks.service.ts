import { MINUTE } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { HEARTBEAT_MS, Worker } from '../../1-base/jobs/worker.service.js';

/** Real time, like the workers' heartbeats. A watch rides out a shorter break by repeating itself. */
const BREAK_MS = MINUTE;

/**
 * Knows when a watch's silence may last have been the server's fault: this process started,
 * another one ended, the database could not be written to, or the system's clock leapt ahead.
 */
@Injectable()
export class ServerBreaks {
  private endedAt: number;
  private readonly startedAt: number;
  private lastSoundAt: number;
  private workerIds: string[] = [];

  constructor(
    private readonly database: Database,
    private readonly worker: Worker,
    private readonly clock: Clock,
  ) {
    this.endedAt = clock.now();
    this.startedAt = this.lastSoundAt = clock.real.now();
  }

  async lastEndedAt(sql: Sql): Promise<number> {
    // Those that were dead before this process started belong to the downtime that it ended.
    const workers = await sql
      .selectFrom('workers')
      .select('id')
      .where('seenAt', '>=', this.startedAt)
      .execute();
    const ids = workers.map(({ id }) => id);
    const lostOne = this.workerIds.some(id => !ids.includes(id));
    const now = this.clock.real.now();
    if (lostOne || now - this.lastSoundAt > BREAK_MS) this.endedAt = this.clock.now();
    this.workerIds = ids;
    if (this.worker.isBeating) this.lastSoundAt = now;
    return this.endedAt;
  }

  @Interval(HEARTBEAT_MS)
  async keepTrack(): Promise<void> {
    await this.lastEndedAt(this.database.sql);
  }
}
