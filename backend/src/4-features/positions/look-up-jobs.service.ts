import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { ROUTINE_LOOK_UP, URGENT_LOOK_UP } from '../../1-base/catalogue/job-kinds.js';
import type { LookUpRequest } from '../../1-base/catalogue/payloads.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { JobRunner } from '../../1-base/jobs/job-runner.service.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { LookUps } from '../../2-links/channels/look-ups.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';
import { giveAddress, keepAddress, knownAddress, vicinityOf } from './addresses.js';
import { answerOf, earlierAnswer, keepAnswer, type ScanAt } from './locator-answers.js';
import { isLocating, KEPT_MS, storePosition, type PositionRow } from './position-rows.js';

const ANSWER_LIMIT_MS = 5 * SECOND;
/** After a failure, only emergencies ask that server for this long. */
const REST_MS = 30 * SECOND;
/** The most routine look-ups that wait for one watch. A prime, so that any rhythm uses them all. */
const ROUTINE_KEYS = 31;

/** `alarm` is the alarm's own sighting, and `emergency` one that follows it. */
export type Need = 'alarm' | 'emergency' | 'routine';

/** One run of a look-up job. */
interface Errand {
  /** It was asked for in an emergency, so it is finished even on a lapsed plan. */
  isUrgent: boolean;
  job: RunningJob<LookUpRequest>;
}

type LocatedListener = (tx: Tx, position: PositionRow) => Promise<void>;

/** Asks the operator's servers for positions and addresses, after the watch has had its reply. */
@Injectable()
export class LookUpJobs {
  private readonly restsUntil = { locator: 0, geocoder: 0 };
  private readonly locatedListeners: LocatedListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
    private readonly jobs: Jobs,
    private readonly lookUps: LookUps,
    private readonly clock: Clock,
    runner: JobRunner,
  ) {
    runner.handle(URGENT_LOOK_UP, job => this.run({ job, isUrgent: true }));
    runner.handle(ROUTINE_LOOK_UP, job => this.run({ job, isUrgent: false }));
  }

  /** Tells of each position that a look-up stores, in the transaction that stores it. */
  onLocated(listener: LocatedListener): void {
    this.locatedListeners.push(listener);
  }

  /** A newer look-up takes the place of one that still waits, so a watch's queue cannot grow. */
  request(tx: Tx, wanted: LookUpRequest, need: Need): Promise<void> {
    const { watchId, recordedAt } = wanted;
    if (need === 'routine') {
      const turn = Math.floor(recordedAt / SECOND) % ROUTINE_KEYS;
      return this.jobs.schedule(tx, ROUTINE_LOOK_UP, wanted, { key: `${watchId}/${turn}` });
    }
    return this.jobs.schedule(tx, URGENT_LOOK_UP, wanted, { key: `${watchId}/${need}` });
  }

  /** Undefined when the server was not asked. */
  private async ask<Result>(
    { job, isUrgent }: Errand,
    server: keyof LookUps,
    call: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (!isUrgent && this.clock.now() < this.restsUntil[server]) return undefined;
    try {
      const result = await job.callOut(ANSWER_LIMIT_MS, call);
      this.restsUntil[server] = 0;
      return result;
    } catch (error) {
      if (!job.isAborted) this.restsUntil[server] = this.clock.now() + REST_MS;
      throw error;
    }
  }

  private async run(errand: Errand): Promise<void> {
    const { watchId, recordedAt, scan } = errand.job.payload;
    const { sql } = this.database;
    if (recordedAt <= this.clock.now() - KEPT_MS) return;
    const query = sql.selectFrom('watches').selectAll().where('id', '=', watchId);
    const watch = await query.executeTakeFirst();
    if (!watch || !(await isLocating(watch, () => errand.isUrgent))) return;
    const stored = await sql
      .selectFrom('positions')
      .selectAll()
      .where('watchId', '=', watchId)
      .where('recordedAt', '=', recordedAt)
      .executeTakeFirst();
    const position = stored ?? (scan && (await this.locate({ watchId, recordedAt, scan }, errand)));
    if (position?.address === null) await this.findAddress(position, errand);
  }

  private async locate(heard: ScanAt, errand: Errand): Promise<PositionRow | undefined> {
    const { locator } = this.lookUps;
    const { watchId, recordedAt, scan } = heard;
    if (!locator) return undefined;
    const earlier = await earlierAnswer(this.database.sql, heard);
    const found = earlier
      ? null
      : await this.ask(errand, 'locator', signal => locator.locate(scan, signal));
    if (found === undefined) return undefined;
    const answer = earlier ?? answerOf(scan, found);

    return this.whileLocating(errand, async tx => {
      if (!earlier) await keepAnswer(tx, heard, answer);
      if (!answer.place) return undefined;
      const position = await storePosition(tx, { watchId, recordedAt }, answer.place, 'keep');
      if (!position) return undefined;
      for (const listener of this.locatedListeners) await listener(tx, position);
      return position;
    });
  }

  private async findAddress(position: PositionRow, errand: Errand): Promise<void> {
    const { geocoder } = this.lookUps;
    const { watchId, lat, lng, accuracyM } = position;
    if (!geocoder) return;
    const vicinity = vicinityOf(position);
    const known = await knownAddress(this.database.sql, watchId, vicinity).executeTakeFirst();
    const address = known
      ? known.address
      : await this.ask(errand, 'geocoder', signal =>
          geocoder.addressOf({ lat, lng, accuracyM }, signal),
        );
    if (address === undefined) return;

    const addressed = { ...position, address: address ?? '' };
    await this.whileLocating(errand, async tx => {
      if (!known) await keepAddress(tx, addressed);
      await giveAddress(tx, addressed);
    });
  }

  /** The plan may have lapsed while the answer was on its way. */
  private whileLocating<Result>(
    { job, isUrgent }: Errand,
    work: (tx: Tx) => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.watches.changeAsServer(job.payload.watchId, async (tx, watch) =>
      (await isLocating(watch, () => isUrgent)) ? work(tx) : undefined,
    );
  }
}
