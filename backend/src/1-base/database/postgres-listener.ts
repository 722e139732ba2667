import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import pg from 'pg';
import type { Log } from '../log/log.js';
import type { Receiver } from './engine.js';
import { giveUpOn, socketOf } from './postgres-limits.js';

export const SIGNAL_CHANNEL = 'family_sos';
const CHECK_MS = SECOND;
const SILENCE_MS = 3 * SECOND;

/** Keeps a LISTEN connection open. It asks each second, since a dead one can look merely quiet. */
export class PostgresListener {
  private readonly stopping = new AbortController();
  private watching: Promise<void> | undefined;

  constructor(
    private readonly connection: pg.ClientConfig,
    private readonly receiver: Receiver,
    private readonly log: Log,
  ) {}

  async start(): Promise<void> {
    this.watching = this.watch(await this.connect());
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.watching;
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...this.connection, application_name: 'family-sos listener' });
    client.on('error', () => {});
    client.on('notification', ({ payload }) => payload && this.receiver.message(payload));
    try {
      await client.connect();
      socketOf(client).setTimeout(SILENCE_MS, () => giveUpOn(client));
      await client.query(`listen ${SIGNAL_CHANNEL}`);
      return client;
    } catch (error) {
      socketOf(client).destroy();
      throw error;
    }
  }

  private async watch(first: pg.Client): Promise<void> {
    const { signal } = this.stopping;
    let client: pg.Client | undefined = first;
    while (await sleep(CHECK_MS, true, { signal }).catch(() => false)) {
      if (client && (await this.answers(client))) continue;
      client = await this.connect().catch((err: unknown) => {
        this.log.warn({ err }, 'The connection that hears other processes is down');
        return undefined;
      });
      if (client && !signal.aborted) this.receiver.resumed();
    }
    await client?.end();
  }

  private async answers(client: pg.Client): Promise<boolean> {
    try {
      await client.query('select 1');
      return true;
    } catch (err) {
      this.log.warn({ err }, 'The connection that hears other processes was lost');
      socketOf(client).destroy();
      return false;
    }
  }
}
