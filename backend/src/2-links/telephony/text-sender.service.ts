import { randomUUID } from 'node:crypto';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { Log } from '../../1-base/log/log.js';
import { Channels } from '../channels/channels.js';
import { HANDED_OVER } from '../channels/text-progress.js';
import { TextReceipts } from '../channels/text-receipts.service.js';
import { failed, type Outcome } from './outcome.js';

const SEND_LIMIT_MS = 10 * SECOND;

export interface OutgoingText {
  to: string;
  text: string;
  /** From `followReceipts`. With none, the text's delivery receipts are ignored. */
  id?: string;
  /** The ids that the log line of a failure carries. */
  about: Record<string, string>;
}

/** The one way to send a text. */
@Injectable()
export class TextSender {
  private readonly unfollowedId: (key: string) => string;

  constructor(
    private readonly channels: Channels,
    private readonly receipts: TextReceipts,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.unfollowedId = receipts.follow('unfollowed', async () => {});
  }

  /** Hears the delivery receipts of one kind of text. Returns what makes a text's id from a key. */
  followReceipts(
    kind: string,
    onReceipt: (key: string, outcome: Outcome) => Promise<unknown>,
  ): (key: string) => string {
    return this.receipts.follow(kind, onReceipt);
  }

  /** One try, from a job and outside any transaction. A failure is an outcome, not a rejection. */
  async send(
    job: Pick<RunningJob<unknown>, 'callOut' | 'isAborted'>,
    outgoing: OutgoingText,
  ): Promise<Outcome> {
    const { sms } = this.channels;
    if (!sms) return failed('channel_off');
    const { to, text, id = this.unfollowedId(randomUUID()), about } = outgoing;
    try {
      const answer = await job.callOut(SEND_LIMIT_MS, signal => sms.send({ id, to, text }, signal));
      return HANDED_OVER[answer];
    } catch (err) {
      if (job.isAborted) return failed('cut_short');
      this.log.warn({ err, ...about }, 'A text could not be sent');
      return failed('channel_error');
    }
  }

  /** The same within a request, for a text that is useless unless it goes while its asker waits. */
  sendNow(outgoing: OutgoingText): Promise<Outcome> {
    const callOut: RunningJob<unknown>['callOut'] = (limitMs, call) => {
      const limit = new AbortController();
      const cancelLimit = this.clock.after(limitMs, () =>
        limit.abort(new Error('No answer in time')),
      );
      return call(limit.signal).finally(cancelLimit);
    };
    return this.send({ callOut, isAborted: false }, outgoing);
  }
}
