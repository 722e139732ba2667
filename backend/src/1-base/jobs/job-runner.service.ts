import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { requireOneHandlerEach } from '../catalogue/handler-check.js';
import { JOB_KINDS, type JobKind } from '../catalogue/job-kinds.js';
import { EMERGENCY_LANES, LANE_WIDTHS, type LaneName } from '../catalogue/lanes.js';
import { JOBS_DUE, LEASE_ENDED } from '../catalogue/topics.js';
import { Clock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { Log } from '../log/log.js';
import type { JobHandler } from './running-job.js';
import { JobRun, type LeasedJob } from './job-run.js';
import { POLL_MS } from './jobs.service.js';
import { Lane } from './lane.js';
import { HEARTBEAT_MS, Worker } from './worker.service.js';

const LEASE_CHECK_MS = 250;
const SHUTDOWN_GRACE_MS = 3 * SECOND;
const OVERDUE_MS = 30 * SECOND;

/** Runs each job at least once, in whichever process gets to it first. */
@Injectable()
export class JobRunner {
  private readonly handlers: { kind: JobKind<unknown>; handler: JobHandler<unknown> }[] = [];
  private readonly lanes = new Map<LaneName, Lane>();
  /** By lease. */
  private readonly runs = new Map<string, { run: JobRun; over: Promise<void> }>();
  private readonly stopping = new AbortController();
  private loops: Promise<void>[] = [];
  /** Leases that the last check found stored under this worker with no run. */
  private strays = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly worker: Worker,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    database.signals.on(JOBS_DUE, 'JobRunner', lane => this.lanes.get(lane)?.wake());
    database.signals.on(LEASE_ENDED, 'JobRunner', lease => this.runs.get(lease)?.run.abort());
  }

  handle<Payload>(kind: JobKind<Payload>, handler: JobHandler<Payload>): void {
    this.handlers.push({ kind, handler: handler as JobHandler<unknown> });
  }

  /** Throws unless each kind in the catalogue has exactly one handler. */
  checkHandlers(): void {
    requireOneHandlerEach(
      'jobs',
      JOB_KINDS.map(({ name }) => name),
      this.handlers.map(({ kind }) => kind.name),
    );
  }

  async start(): Promise<void> {
    const { database, clock, log } = this;
    await this.worker.beat();
    const host = { database, clock, log, workerId: this.worker.id, run: this.run.bind(this) };
    for (const name of Object.keys(LANE_WIDTHS) as LaneName[]) {
      const first = JOB_KINDS.filter(kind => kind.lane === name && kind.options.goesFirst);
      this.lanes.set(
        name,
        new Lane(
          name,
          first.map(kind => kind.name),
          host,
        ),
      );
    }
    this.loops = [
      this.every(POLL_MS, () => this.wakeAll()),
      this.every(LEASE_CHECK_MS, () => this.abortLostCalls()),
      this.every(HEARTBEAT_MS, async () => {
        await this.worker.beat();
        await this.freeStrays();
      }),
    ];
    void this.wakeAll();
  }

  /** Lets running jobs finish for a moment, then aborts the rest and hands them back. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all([...this.loops, ...[...this.lanes.values()].map(lane => lane.stop())]);
    const running = [...this.runs.values()];
    const grace = setTimeout(() => running.forEach(({ run }) => run.abort()), SHUTDOWN_GRACE_MS);
    // A call would outlast the grace anyway.
    for (const { run } of running) if (run.row.lane === 'voice') run.abort();
    await Promise.all(running.map(({ over }) => over));
    clearTimeout(grace);
    await this.worker.retire().catch((err: unknown) => {
      this.log.warn({ err }, 'Jobs could not be handed back');
    });
  }

  /** When the next waiting job is due, leaving out those that are due and wait for room. */
  async nextDueAt(): Promise<number | null> {
    const { dueAt } = await this.database.sql
      .selectFrom('jobs')
      .select(eb => eb.fn.min<number | null>('dueAt').as('dueAt'))
      .where('workerId', 'is', null)
      .where('dueAt', '>', this.clock.now())
      .executeTakeFirstOrThrow();
    return dueAt;
  }

  /** Settles when every signal is handled, and every due job has finished or is waiting on an outsider. */
  async settle(): Promise<void> {
    const soon = await this.database.sql
      .selectFrom('jobs')
      .select('lane')
      .distinct()
      .where('workerId', 'is', null)
      .where('dueAt', '<=', this.clock.now() + POLL_MS)
      .execute();
    await Promise.all(soon.map(async ({ lane }) => this.lanes.get(lane as LaneName)?.wake()));
    do await nextTurn();
    while (
      this.database.signals.isBusy ||
      [...this.lanes.values()].some(lane => lane.isFilling) ||
      [...this.runs.values()].some(({ run }) => !run.isOut)
    );
  }

  /** False when emergency work is overdue, or this process cannot write to the database. */
  async isKeepingUp(): Promise<boolean> {
    const overdue = await this.database.sql
      .selectFrom('jobs')
      .select('id')
      .where('workerId', 'is', null)
      .where('lane', 'in', EMERGENCY_LANES)
      .where('dueAt', '<', this.clock.now() - OVERDUE_MS)
      .limit(1)
      .executeTakeFirst();
    return !overdue && this.worker.canWrite;
  }

  private async wakeAll(): Promise<void> {
    await Promise.all([...this.lanes.values()].map(lane => lane.wake()));
  }

  private run(job: LeasedJob): Promise<void> {
    const run = new JobRun(job, this.database, this.clock);
    const over = this.attempt(run)
      .catch((err: unknown) => this.log.error({ err, job: job.kind }, 'A job was not recorded'))
      .finally(() => this.runs.delete(job.lease));
    this.runs.set(job.lease, { run, over });
    return over;
  }

  private async attempt(run: JobRun): Promise<void> {
    const { kind: job, tries } = run.row;
    const { kind, handler } = this.handlers.find(it => it.kind.name === job) ?? {};
    try {
      if (!handler) throw new Error('No handler for this kind of job');
      await handler(run);
    } catch (err) {
      if (run.isAborted) return run.retryLater();
      this.log.warn({ err, job, tries }, 'A job failed');
      if (tries < (kind?.options.maxTries ?? Infinity)) return run.retryLater();
    }
    return run.complete();
  }

  /**
   * A net under the cancel signal, which another process may have sent unheard. A job with no scope
   * cannot be cancelled: when a newer one has taken its key, its answer is still wanted.
   */
  private async abortLostCalls(): Promise<void> {
    const waiting = [...this.runs.values()].filter(({ run }) => run.isOut && run.row.scope);
    if (waiting.length === 0 || !this.database.shared) return;
    const held = await this.storedLeases();
    for (const { run } of waiting) if (!held.includes(run.row.lease)) run.abort();
  }

  /** Frees jobs whose lease or outcome was cut off by a database fault. */
  private async freeStrays(): Promise<void> {
    const idle = (await this.storedLeases()).filter(lease => !this.runs.has(lease));
    const lost = idle.filter(lease => this.strays.has(lease));
    this.strays = new Set(idle);
    if (lost.length === 0) return;
    await this.database.sql
      .updateTable('jobs')
      .set({ workerId: null, lease: null })
      .where('workerId', '=', this.worker.id)
      .where('lease', 'in', lost)
      .execute();
  }

  private async storedLeases(): Promise<string[]> {
    const jobs = await this.database.sql
      .selectFrom('jobs')
      .select('lease')
      .where('workerId', '=', this.worker.id)
      .execute();
    return jobs.flatMap(job => job.lease ?? []);
  }

  private async every(ms: number, task: () => Promise<void>): Promise<void> {
    const { signal } = this.stopping;
    while (await sleep(ms, true, { signal }).catch(() => false)) {
      await task().catch((err: unknown) =>
        this.log.error({ err }, 'The database is not answering'),
      );
    }
  }
}
