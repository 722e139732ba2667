import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { LANE_WIDTHS, type LaneName } from '../catalogue/lanes.js';
import type { Cancel, Clock } from '../clock/clock.js';
import type { Database } from '../database/database.js';
import type { Log } from '../log/log.js';
import type { LeasedJob } from './job-run.js';
import { POLL_MS } from './jobs.service.js';

interface LaneHost {
  database: Database;
  clock: Clock;
  log: Log;
  workerId: string;
  /** Settles when the job's run is over. It never rejects. */
  run(job: LeasedJob): Promise<void>;
}

/** Leases one lane's due jobs, oldest first, as far as it has room. */
export class Lane {
  private running = 0;
  private wanted = false;
  private stopped = false;
  /** Whether jobs may be waiting for room. */
  private backlog = false;
  private filling: Promise<void> | undefined;
  private cancelTimer: Cancel | undefined;

  constructor(
    private readonly name: LaneName,
    private readonly kindsThatGoFirst: string[],
    private readonly host: LaneHost,
  ) {}

  get isFilling(): boolean {
    return this.filling !== undefined;
  }

  /** Settles when the lane has started all that it can. */
  wake(): Promise<void> {
    this.wanted = true;
    return (this.filling ??= this.fillWhileWanted());
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.filling;
    this.cancelTimer?.();
  }

  private async fillWhileWanted(): Promise<void> {
    do {
      // Sockets go first, so that a long backlog cannot hold up an alarm.
      await nextTurn();
      this.wanted = false;
      if (this.stopped) break;
      await this.fill().catch((err: unknown) => {
        this.host.log.error({ err, lane: this.name }, 'Jobs could not be read');
      });
    } while (this.wanted);
    this.filling = undefined;
  }

  private async fill(): Promise<void> {
    const { database, clock } = this.host;
    const room = LANE_WIDTHS[this.name] - this.running;
    this.backlog = true;
    if (room === 0) return;
    const first = await database.sql
      .selectFrom('jobs')
      .select('dueAt')
      .where('workerId', 'is', null)
      .where('lane', '=', this.name)
      .orderBy('dueAt')
      .limit(1)
      .executeTakeFirst();
    const wait = (first?.dueAt ?? Infinity) - clock.now();
    if (wait > 0) {
      this.backlog = false;
      this.cancelTimer?.();
      if (wait <= POLL_MS) this.cancelTimer = clock.after(wait, () => this.wake());
      return;
    }
    const leased = await this.lease(room);
    for (const job of leased) this.start(job);
    if (leased.length > 0) this.wanted = true;
  }

  private lease(room: number): Promise<LeasedJob[]> {
    const { database, workerId } = this.host;
    const first = this.kindsThatGoFirst;
    return database.transaction(async tx => {
      const due = await tx
        .lockOrSkip(
          tx.sql
            .selectFrom('jobs')
            .selectAll()
            .where('workerId', 'is', null)
            .where('lane', '=', this.name)
            .where('dueAt', '<=', tx.now)
            .$if(first.length > 0, jobs => jobs.orderBy(eb => eb('kind', 'in', first), 'desc'))
            .orderBy('dueAt')
            .limit(room),
        )
        .execute();
      if (due.length === 0) return [];
      const lease = randomUUID();
      await tx.sql
        .updateTable('jobs')
        .set(eb => ({ workerId, lease: eb('id', '||', `/${lease}`), tries: eb('tries', '+', 1) }))
        .where(
          'id',
          'in',
          due.map(job => job.id),
        )
        .execute();
      return due.map(job => ({ ...job, lease: `${job.id}/${lease}`, tries: job.tries + 1 }));
    });
  }

  private start(job: LeasedJob): void {
    this.running++;
    void this.host.run(job).then(() => {
      this.running--;
      if (this.backlog) void this.wake();
    });
  }
}
