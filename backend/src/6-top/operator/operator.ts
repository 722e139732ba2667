import { SECOND, type ChannelKind, type Label } from '@family-sos/contract';
import { SystemClock, type Clock } from '../../1-base/clock/clock.js';
import { Database } from '../../1-base/database/database.js';
import { requireExisting } from '../../1-base/database/existing.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Jobs } from '../../1-base/jobs/jobs.service.js';
import { createLog } from '../../1-base/log/log.js';
import {
  failingChannels,
  readChannelStates,
  storeFinding,
  type ChannelStateRow,
} from '../../2-links/channels/channel-states.js';
import { hashSecret, newCode } from '../../3-people/sign-in/secrets.js';
import { Registry } from '../../3-people/watch-records/registry.service.js';
import { updateWatch, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { deleteWatch } from '../../3-people/watch-records/watch-removal.js';
import { findTroubledWatches, type TroubledWatch } from './attention.js';

/** Several of a server's heartbeats. */
const SERVING_WITHIN_MS = 10 * SECOND;

export interface ServerStatus {
  isServing: boolean;
  channels: ChannelStateRow[];
  watches: TroubledWatch[];
}

export type RegisteredWatch = Pick<WatchRow, 'imei' | 'planStatus' | 'pairedAt' | 'lastSeenAt'>;

/** What the operator's commands do to the database, whether or not a server is using it. */
export class Operator {
  readonly registry: Registry;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock = new SystemClock(),
  ) {
    this.registry = new Registry(database, new Jobs());
  }

  /** Opens a production database that exists already, for the length of `work`. */
  static async withDatabase(
    databaseUrl: string,
    work: (operator: Operator) => Promise<void>,
  ): Promise<void> {
    await requireExisting(databaseUrl);
    const log = createLog('silent');
    const options = { databaseUrl, mode: 'production', clock: new SystemClock(), log } as const;
    const database = await Database.open(options, 'operator');
    await work(new Operator(database, options.clock)).finally(() => database.close());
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

  async status(): Promise<ServerStatus> {
    const { sql } = this.database;
    const now = this.clock.now();
    const serving = sql
      .selectFrom('workers')
      .select('id')
      .where('seenAt', '>', now - SERVING_WITHIN_MS);
    const channels = await readChannelStates(sql);
    const working = channels.filter(({ state }) => state === 'working').map(row => row.channel);
    return {
      isServing: (await serving.executeTakeFirst()) !== undefined,
      channels,
      watches: await findTroubledWatches(sql, working, now),
    };
  }

  /** A test that got out is a real attempt, and so ends a failure. */
  async notePassedTest(channel: ChannelKind): Promise<void> {
    if (!(await failingChannels(this.database.sql)).includes(channel)) return;
    const found = { state: 'working', foundBy: 'attempts', reason: null } as const;
    await this.database.transaction(tx => storeFinding(tx, channel, found));
  }

  replacePairingCode(imei: string): Promise<Label> {
    return this.registry.changeAsOperator(imei, async (tx, watch) => {
      const pairingCode = newCode();
      await updateWatch(tx, watch, { pairingCodeHash: hashSecret(imei, pairingCode) });
      return { imei, pairingCode };
    });
  }

  remove(imei: string): Promise<void> {
    return this.registry.changeAsOperator(imei, async (tx, watch) => {
      if (watch.pairedAt !== null) {
        throw new Refusal(
          'already_paired',
          'That watch is paired. Its owner must unpair it first.',
        );
      }
      await deleteWatch(tx, watch);
    });
  }
}
