import { SECOND } from '@family-sos/contract';
import pg from 'pg';
import type { Log } from '../log/log.js';
import type { Receiver } from './engine.js';

export const SIGNAL_CHANNEL = 'family_sos';
const CHECK_MS = SECOND;

/** Keeps a LISTEN connection open. It asks each second, since a dead one can look merely quiet. */
export class PostgresListener {
  private client: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;
  private checking: Promise<void> | undefined;

  constructor(
    private readonly connection: pg.ClientConfig,
    private readonly receiver: Receiver,
    private readonly log: Log,
  ) {}

  async start(): Promise<void> {
    await this.connect();
    this.timer = setInterval(() => {
      this.checking ??= this.check().finally(() => (this.checking = undefined));
    }, CHECK_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.checking;
    await this.client?.end();
  }

  private async connect(): Promise<void> {
    this.client = new pg.Client({ ...this.connection, query_timeout: 5 * SECOND });
    this.client.on('error', () => {});
    this.client.on('notification', ({ payload }) => payload && this.receiver.message(payload));
    await this.client.connect();
    await this.client.query(`listen ${SIGNAL_CHANNEL}`);
  }

  private async check(): Promise<void> {
    try {
      if (this.client) {
        await this.client.query('select 1');
      } else {
        await this.connect();
        this.receiver.resumed();
      }
    } catch (err) {
      this.log.warn({ err }, 'The connection that hears other processes is down');
      void this.client?.end();
      this.client = undefined;
    }
  }
}
