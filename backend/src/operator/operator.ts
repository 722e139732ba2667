import type { Label } from '@family-sos/contract';
import { SystemClock } from '../clock/clock.js';
import { Database } from '../database/database.js';
import { requireExisting } from '../database/existing.js';
import { Refusal } from '../http/refusal.js';
import { Jobs } from '../jobs/jobs.js';
import { createLog } from '../log/log.js';
import { hashSecret, newCode } from '../sign-in/secrets.js';
import { Registry } from '../watches/registry.js';
import { updateWatch, type WatchRow } from '../watches/watches.js';

export type RegisteredWatch = Pick<WatchRow, 'imei' | 'planStatus' | 'pairedAt' | 'lastSeenAt'>;

/** What the operator's commands do to the database, whether or not a server is using it. */
export class Operator {
  readonly registry: Registry;

  constructor(private readonly database: Database) {
    this.registry = new Registry(database, new Jobs());
  }

  /** Opens a production database that exists already, for the length of `work`. */
  static async visit(
    databaseUrl: string,
    work: (operator: Operator) => Promise<void>,
  ): Promise<void> {
    await requireExisting(databaseUrl);
    const log = createLog('silent');
    const options = { databaseUrl, mode: 'production', clock: new SystemClock(), log } as const;
    const database = await Database.open(options, 'operator');
    await work(new Operator(database)).finally(() => database.close());
  }

  async isRegistered(imei: string): Promise<boolean> {
    return (await this.registry.identify(imei)) !== undefined;
  }

  async hasWatches(): Promise<boolean> {
    const some = await this.database.sql.selectFrom('watches').select('id').limit(1).execute();
    return some.length > 0;
  }

  list(): Promise<RegisteredWatch[]> {
    return this.database.sql
      .selectFrom('watches')
      .select(['imei', 'planStatus', 'pairedAt', 'lastSeenAt'])
      .orderBy('imei')
      .execute();
  }

  replacePairingCode(imei: string): Promise<Label> {
    return this.registry.change(imei, async (tx, watch) => {
      const pairingCode = newCode();
      await updateWatch(tx, watch, { pairingCodeHash: hashSecret(imei, pairingCode) });
      return { imei, pairingCode };
    });
  }

  remove(imei: string): Promise<void> {
    return this.registry.change(imei, async (tx, watch) => {
      if (watch.pairedAt !== null) {
        throw new Refusal(
          'already_paired',
          'That watch is paired. Its owner must unpair it first.',
        );
      }
      await tx.sql.deleteFrom('watches').where('id', '=', watch.id).execute();
    });
  }
}
