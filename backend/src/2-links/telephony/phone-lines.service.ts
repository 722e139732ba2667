import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Inject, Injectable } from '@nestjs/common';
import { LINES_CHANGED } from '../../1-base/catalogue/topics.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { StoredValues } from '../../1-base/database/stored-values.js';
import { Worker } from '../../1-base/jobs/worker.service.js';
import { Log } from '../../1-base/log/log.js';
import { shareLines, type CallPurpose, type LineRequest } from './line-sharing.js';

/** How many calls the trunk carries at once, for all processes together. */
export const CALL_LINES = Symbol('CALL_LINES');

/** Twenty families of three, each with a call to a contact besides. */
export const USUAL_CALL_LINES = 80;

/** A net under lost signals, failed transactions and processes that died with lines in hand. */
const RECHECK_MS = SECOND;

/** A call's place in the queue, and then its line. */
export interface Line {
  /** Whether the call may begin now. */
  readonly isGranted: boolean;
  readonly granted: Promise<void>;
  /** Aborts when an emergency needs this line or this number. */
  readonly takenBack: AbortSignal;
  release(): Promise<void>;
}

interface OwnRequest {
  row: LineRequest;
  grant(): void;
  takeBack(): void;
}

/**
 * Shares the trunk's lines, and keeps each number to one call. Every process keeps its requests in
 * one table, and a dead process's rows go with its heartbeat.
 */
@Injectable()
export class PhoneLines {
  private readonly own = new Map<string, OwnRequest>();
  private lastUpdate = Promise.resolve();
  private nextUpdate: Promise<void> | undefined;
  private recheck: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly worker: Worker,
    private readonly clock: Clock,
    private readonly log: Log,
    @Inject(CALL_LINES) private readonly lines: number,
  ) {
    database.signals.on(
      LINES_CHANGED,
      'PhoneLines',
      workerId => workerId === worker.id && this.update(),
    );
  }

  onModuleDestroy(): void {
    this.isClosed = true;
    clearTimeout(this.recheck);
  }

  /** Joins the queue. The caller must release what it gets, granted or not. */
  async request(phone: string, purpose: CallPurpose): Promise<Line> {
    const [id, workerId, askedAt] = [randomUUID(), this.worker.id, this.clock.now()];
    const row: LineRequest = { id, workerId, phone, purpose, askedAt, state: 'waiting' };
    const takenBack = new AbortController();
    const granted = new Promise<void>(grant => {
      const takeBack = (): void => takenBack.abort(new Error('An emergency needs the line'));
      this.own.set(id, { row, grant, takeBack });
    });
    await this.update();
    return {
      get isGranted() {
        return row.state !== 'waiting';
      },
      granted,
      takenBack: takenBack.signal,
      release: () => {
        this.own.delete(id);
        return this.update();
      },
    };
  }

  /** One update runs at a time, and all that is asked for meanwhile shares the next. */
  private update(): Promise<void> {
    this.nextUpdate ??= this.lastUpdate.then(() => {
      this.nextUpdate = undefined;
      return this.updateNow();
    });
    return (this.lastUpdate = this.nextUpdate);
  }

  private async updateNow(): Promise<void> {
    clearTimeout(this.recheck);
    let hasFailed = false;
    try {
      for (const { id, state } of await this.database.transaction(tx => this.share(tx))) {
        const request = this.own.get(id);
        if (!request) continue;
        request.row.state = state;
        if (state !== 'waiting') request.grant();
        if (state === 'ending') request.takeBack();
      }
    } catch (err) {
      hasFailed = true;
      this.log.error({ err }, 'The phone lines could not be shared out');
    }
    if (!this.isClosed && (hasFailed || this.own.size > 0)) {
      this.recheck = setTimeout(() => void this.update(), RECHECK_MS).unref();
    }
  }

  private async share(tx: Tx): Promise<LineRequest[]> {
    // Writing the value locks it, so processes take turns.
    if (this.database.shared) await new StoredValues(tx.sql).settle('phone-lines-lock', '');
    const requests = await this.storeOwnRequests(tx);
    const { begin, hangUp } = shareLines(requests, this.lines);
    await this.mark(tx, begin, 'calling');
    await this.mark(tx, hangUp, 'ending');
    for (const workerId of new Set([...begin, ...hangUp].map(request => request.workerId))) {
      if (workerId !== this.worker.id) tx.signal(LINES_CHANGED, workerId);
    }
    return requests;
  }

  /** Makes this process's rows match what it wants now, and returns every process's. */
  private async storeOwnRequests({ sql }: Tx): Promise<LineRequest[]> {
    const stored = await sql.selectFrom('lineRequests').selectAll().execute();
    const storedIds = new Set(stored.map(({ id }) => id));
    const added = [...this.own.values()]
      .filter(({ row }) => !storedIds.has(row.id))
      .map(({ row }) => ({ ...row }));
    const released = new Set(
      stored.filter(row => row.workerId === this.worker.id && !this.own.has(row.id)).map(r => r.id),
    );
    if (released.size > 0) {
      await sql
        .deleteFrom('lineRequests')
        .where('id', 'in', [...released])
        .execute();
    }
    if (added.length > 0) await sql.insertInto('lineRequests').values(added).execute();
    return [...stored.filter(({ id }) => !released.has(id)), ...added];
  }

  private async mark(tx: Tx, requests: LineRequest[], state: LineRequest['state']): Promise<void> {
    if (requests.length === 0) return;
    const ids = requests.map(({ id }) => id);
    await tx.sql.updateTable('lineRequests').set({ state }).where('id', 'in', ids).execute();
    for (const request of requests) request.state = state;
  }
}
