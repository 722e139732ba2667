import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Log } from '../../1-base/log/log.js';
import type { WatchReport } from './report.js';
import type { WatchHandler, WatchSession } from './session.js';

/** Measures the database's absence, so it runs on real time. */
const RETRY_MS = SECOND;
/** While the database is down no id can be checked, so strangers' frames take room too. */
const MAX_KEPT = 10_000;
/** Leaves most of the database's connections to what is arriving now. */
const AT_ONCE = 5;

interface Kept {
  wireId: string;
  report: WatchReport;
}

const keyOf = ({ wireId, report }: Kept): string =>
  [wireId, report.isAlarm, ...report.emergencies].join();

/** The connection that brought the alarm may be long gone. */
const closedSession = (imei: string): WatchSession => ({
  id: randomUUID(),
  imei,
  isOpen: false,
  messagesReceived: 1,
  messageInHand: 1,
  commandPrefix: null,
  send: () => false,
});

/**
 * Alarms that could not be stored, kept in memory and tried again until they are. A watch never
 * repeats an alarm that is only a flag in a position, and may stop repeating any other.
 */
@Injectable()
export class UnstoredAlarms {
  private readonly kept = new LRUCache<string, Kept>({ max: MAX_KEPT });
  private timer: NodeJS.Timeout | undefined;
  private retrying: Promise<unknown> | undefined;

  constructor(private readonly log: Log) {}

  get isEmpty(): boolean {
    return this.kept.size === 0;
  }

  start(handler: WatchHandler): void {
    this.timer = setInterval(() => {
      this.retrying ??= this.retryAll(handler).finally(() => (this.retrying = undefined));
    }, RETRY_MS).unref();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.retrying;
  }

  /** Of several alike it keeps the first, which says when the alarm was raised. */
  failed(wireId: string, report: WatchReport): void {
    const alarm = { wireId, report };
    if (report.emergencies.length === 0 || this.kept.has(keyOf(alarm))) return;
    this.kept.set(keyOf(alarm), alarm);
  }

  /** The watch's own repeat got through, so ours would only be a duplicate. */
  stored(wireId: string, report: WatchReport): void {
    if (!this.isEmpty) this.kept.delete(keyOf({ wireId, report }));
  }

  private async retryAll(handler: WatchHandler): Promise<void> {
    const keys = [...this.kept.keys()];
    const errors: unknown[] = [];
    const work = async (): Promise<void> => {
      for (let key = keys.pop(); key && this.timer; key = keys.pop()) {
        await this.retry(handler, key).catch((error: unknown) => errors.push(error));
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    if (errors.length === 0) return;
    this.log.error({ err: errors[0], alarms: errors.length }, 'Alarms are waiting to be stored');
  }

  private async retry(handler: WatchHandler, key: string): Promise<void> {
    const alarm = this.kept.peek(key);
    const imei = alarm && (await handler.lookUp(alarm.wireId));
    if (!alarm || imei === undefined) return void this.kept.delete(key);
    const session = closedSession(imei);
    try {
      await handler.report(session, alarm.report);
      this.kept.delete(key);
    } finally {
      await handler.disconnected(session);
    }
  }
}
