import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '@family-sos/contract';
import type { Clock } from '../clock/clock.js';
import type { Database, Tx } from '../database/database.js';
import type { Row } from '../database/tables/index.js';
import type { RunningJob } from './running-job.js';

const MAX_BACK_OFF_MS = 30 * SECOND;
const OUTCOME_KEPT_MS = HOUR;

export type LeasedJob = Row<'jobs'> & { lease: string };

/** One try at one job. Each write names the lease, so a run that lost it changes nothing. */
export class JobRun implements RunningJob<unknown> {
  /** Whether the handler is waiting on someone outside the process. */
  isOut = false;
  private finished = false;
  private readonly stopper = new AbortController();

  constructor(
    readonly row: LeasedJob,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  get payload(): unknown {
    return JSON.parse(this.row.payload);
  }

  get isAborted(): boolean {
    return this.stopper.signal.aborted;
  }

  abort(): void {
    this.stopper.abort(new Error('The job was stopped'));
  }

  async isHeld({ sql }: Tx): Promise<boolean> {
    const held = await sql
      .selectFrom('jobs')
      .select('id')
      .where('id', '=', this.row.id)
      .where('lease', '=', this.row.lease)
      .executeTakeFirst();
    return held !== undefined;
  }

  async finish({ sql }: Tx): Promise<boolean> {
    this.finished = true;
    const { numDeletedRows } = await sql
      .deleteFrom('jobs')
      .where('id', '=', this.row.id)
      .where('lease', '=', this.row.lease)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0n;
  }

  async complete(): Promise<void> {
    if (!this.finished) await this.database.transaction(tx => this.finish(tx));
  }

  async retryLater(): Promise<void> {
    const backOff = Math.min(SECOND * 2 ** (this.row.tries - 1), MAX_BACK_OFF_MS);
    await this.database.transaction(({ sql, now }) =>
      sql
        .updateTable('jobs')
        .set({ workerId: null, lease: null, dueAt: now + backOff })
        .where('id', '=', this.row.id)
        .where('lease', '=', this.row.lease)
        .execute(),
    );
  }

  async storeOutcome(store: () => Promise<unknown>): Promise<void> {
    await store().catch(async () => {
      await this.callOut(OUTCOME_KEPT_MS, async signal => {
        while (!(await this.canWrite())) await sleep(SECOND, undefined, { signal });
      });
      await store();
    });
  }

  async callOut<Result>(
    limitMs: number,
    call: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { signal: stopped } = this.stopper;
    stopped.throwIfAborted();
    // Not `AbortSignal.any`, whose signal Node keeps for as long as anything listens to it.
    const ending = new AbortController();
    const { signal } = ending;
    const stop = (): void => ending.abort(stopped.reason);
    stopped.addEventListener('abort', stop);
    const cancelLimit = this.clock.after(limitMs, () =>
      ending.abort(new Error('No answer in time')),
    );
    this.isOut = true;
    try {
      return await new Promise<Result>((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        call(signal).then(resolve, reject);
      });
    } finally {
      this.isOut = false;
      cancelLimit();
      stopped.removeEventListener('abort', stop);
    }
  }

  private canWrite(): Promise<boolean> {
    const { id, lease } = this.row;
    const rewrite = this.database.sql
      .updateTable('jobs')
      .set({ lease })
      .where(eb => eb.and({ id, lease }));
    return rewrite.execute().then(
      () => true,
      () => false,
    );
  }
}
