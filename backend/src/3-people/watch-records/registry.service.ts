import { randomUUID } from 'node:crypto';
import { readImei, type PlanStatus } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { PLAN_CHANGED } from '../../1-base/catalogue/job-kinds.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { hashSecret, newCode, newDigits } from '../sign-in/secrets.js';
import { lockWatch, updateWatch, type WatchRow } from './watch-records.service.js';

function cleanImei(typed: string): string {
  const reading = readImei(typed);
  if (reading.problem !== undefined) throw new Refusal('invalid_input', reading.problem, 'imei');
  return reading.value;
}

/** The operator's list of the watches that may connect and be paired. */
@Injectable()
export class Registry {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
  ) {}

  /** With no IMEI it makes one up, for a pretend watch. */
  async register(typed = `99${newDigits(13)}`): Promise<{ imei: string; pairingCode: string }> {
    const imei = cleanImei(typed);
    const pairingCode = newCode();
    const added = await this.database.sql
      .insertInto('watches')
      .values({
        id: randomUUID(),
        imei,
        shortId: imei.slice(4, 14),
        pairingCodeHash: hashSecret(imei, pairingCode),
        planStatus: 'active',
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) {
      const message = 'That IMEI, or one with the same digits 5 to 14, is already registered.';
      throw new Refusal('duplicate', message, 'imei');
    }
    return { imei, pairingCode };
  }

  /** The IMEI of the watch that calls itself `wireId`: its IMEI or its short id. */
  async identify(wireId: string): Promise<string | undefined> {
    const watch = await this.database.sql
      .selectFrom('watches')
      .select('imei')
      .where(eb => eb.or([eb('imei', '=', wireId), eb('shortId', '=', wireId)]))
      .executeTakeFirst();
    return watch?.imei;
  }

  /** For the operator's list of watches that need attention. */
  async noteRefusal(wireId: string, refusedFrom: string): Promise<void> {
    const imei = await this.identify(wireId);
    if (imei === undefined) return;
    await this.changeAsOperator(imei, (tx, watch) =>
      updateWatch(tx, watch, { refusedAt: tx.now, refusedFrom }),
    );
  }

  async setPlan(typedImei: string, planStatus: PlanStatus): Promise<void> {
    const imei = cleanImei(typedImei);
    await this.changeAsOperator(imei, async (tx, watch) => {
      if (watch.planStatus === planStatus) return;
      await updateWatch(tx, watch, { planStatus });
      await this.jobs.schedule(tx, PLAN_CHANGED, { watchId: watch.id, planStatus }, { key: imei });
    });
  }

  /** An operator's change to one locked watch. */
  changeAsOperator<Result>(
    imei: string,
    work: (tx: Tx, watch: WatchRow) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async tx => {
      const watch = await lockWatch(tx, 'imei', imei);
      if (!watch) throw new Refusal('not_found', 'No watch with that IMEI is registered.');
      return work(tx, watch);
    });
  }
}
