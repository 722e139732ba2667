import { SECOND, type ChannelKind } from '@family-sos/contract';
import type { Database } from '../../1-base/database/database.js';
import { describeFailure, type Log } from '../../1-base/log/log.js';
import { isNews, readChannelStates, storeFinding, type Finding } from './channel-states.js';
import { PROBE_LIMIT_MS, type Channels } from './channels.js';

/** Under a crowd, attempts cost a look at the stored state, or a probe, at most this often. */
const PACE_MS = 2 * SECOND;

/** Turns one channel's attempts and probes into its stored state. No sender ever waits for it. */
export class ChannelMonitor {
  /** Whom this process has failed to reach since its last success. One dead number proves nothing. */
  private readonly unreached = new Set<string>();
  private workedAt = -Infinity;
  private probedAt = -Infinity;
  private lastFailure: unknown;
  private review: NodeJS.Timeout | undefined;
  private turn = Promise.resolve();
  private readonly stopper = new AbortController();
  private probeLimit: AbortController | undefined;

  constructor(
    private readonly channel: ChannelKind,
    private readonly adapters: Channels,
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  worked(): void {
    this.unreached.clear();
    if (performance.now() - this.workedAt < PACE_MS) return;
    this.workedAt = performance.now();
    void this.inTurn(() => this.store({ state: 'working', foundBy: 'attempts', reason: null }));
  }

  /** With no `recipient` the attempt was cut short, which may or may not be the channel's fault. */
  failed(error: unknown, recipient?: string): void {
    if (recipient !== undefined) {
      if (this.unreached.size < 2) this.unreached.add(recipient);
      this.lastFailure = error;
    }
    const waitMs = Math.max(0, this.probedAt + PACE_MS - performance.now());
    this.review ??= setTimeout(() => void this.probe(), waitMs).unref();
  }

  /** For an attempt that shows by itself that nobody can be reached. */
  isDown(reason: string): void {
    void this.inTurn(() => this.store({ state: 'failing', foundBy: 'attempts', reason }));
  }

  probe(): Promise<void> {
    return this.inTurn(async () => {
      try {
        await this.store(await this.examine());
      } finally {
        clearTimeout(this.review);
        this.review = undefined;
        this.probedAt = performance.now();
      }
    });
  }

  stop(): void {
    this.stopper.abort();
    this.probeLimit?.abort();
  }

  private async examine(): Promise<Finding> {
    const adapter = this.adapters[this.channel];
    if (!adapter) return { state: 'off', foundBy: 'probe', reason: null };
    const limit = (this.probeLimit = new AbortController());
    const timer = setTimeout(() => limit.abort(new Error('No answer in time')), PROBE_LIMIT_MS);
    try {
      await adapter.probe?.(limit.signal);
    } catch (error) {
      this.unreached.clear();
      return { state: 'failing', foundBy: 'probe', reason: describeFailure(error) };
    } finally {
      clearTimeout(timer);
    }
    if (this.unreached.size < 2) return { state: 'working', foundBy: 'probe', reason: null };
    this.unreached.clear();
    return { state: 'failing', foundBy: 'attempts', reason: describeFailure(this.lastFailure) };
  }

  private async store(found: Finding): Promise<void> {
    if (this.stopper.signal.aborted) return;
    const { channel, database, log } = this;
    if (found.state === 'failing') this.workedAt = -Infinity;
    const stored = (await readChannelStates(database.sql)).find(row => row.channel === channel);
    if (!isNews(stored, found)) return;
    if (!(await database.transaction(tx => storeFinding(tx, channel, found)))) return;
    if (found.state === 'failing')
      log.warn({ channel, reason: found.reason }, 'A channel is failing');
    else log.info({ channel, state: found.state }, 'A channel is no longer failing');
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const { signal } = this.stopper;
    this.turn = this.turn
      .then(() => (signal.aborted ? undefined : work()))
      .catch((err: unknown) => {
        if (signal.aborted) return;
        this.log.warn({ err, channel: this.channel }, "A channel's state was not stored");
      });
    return this.turn;
  }
}
