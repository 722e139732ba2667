import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import type { RunningJob } from '../../1-base/jobs/running-job.js';
import { Log } from '../../1-base/log/log.js';
import { Channels, type Call, type VoiceChannel } from '../channels/channels.js';
import type { CallPurpose } from './line-sharing.js';
import { failed, type Outcome } from './outcome.js';
import { PhoneLines, type Line } from './phone-lines.service.js';

const RING_MS = 30 * SECOND;
/** Ringing, the spoken message and the wait for a key, with room to spare. */
const CALL_LIMIT_MS = 2 * MINUTE;
const QUEUE_LIMIT_MS = HOUR;
/** How long somebody who has pressed 1 is left in silence while the answer cannot be stored. */
const STORING_PATIENCE_MS = 5 * SECOND;
const TRIES_AFTER_ABORT = 3;

const NOT_STORED_YET = 'Thank you. Your answer is not recorded yet. We will keep trying.';
const ANSWERED: Outcome = { status: 'answered', note: null };

export interface OutgoingCall {
  to: string;
  purpose: CallPurpose;
  /** The ids that the log line of a failure carries. */
  about: Record<string, string>;
  /** Runs once a line is free, and gives the words to speak. With none, no call is placed. */
  prepare(): Promise<string | undefined>;
  /**
   * Stores that 1 was pressed, and gives the words to speak before hanging up. It is run again
   * until it succeeds, so it must be safe to repeat. A call that asks for no key has none.
   */
  onPressOne?: () => Promise<string>;
}

/** The one way to place a call. */
@Injectable()
export class CallPlacer {
  constructor(
    private readonly channels: Channels,
    private readonly lines: PhoneLines,
    private readonly log: Log,
  ) {}

  /**
   * One try, from a job of the `voice` lane and outside any transaction. It first waits for a line,
   * and for the number's other calls to end. A call that fails is an outcome, not a rejection, and
   * there is no outcome if `prepare` gave no words.
   */
  async place(job: RunningJob<unknown>, outgoing: OutgoingCall): Promise<Outcome | undefined> {
    const { voice } = this.channels;
    if (!voice) return (await outgoing.prepare()) === undefined ? undefined : failed('channel_off');
    const line = await this.lines.request(outgoing.to, outgoing.purpose);
    try {
      if (!line.isGranted) await job.callOut(QUEUE_LIMIT_MS, () => line.granted);
      const speech = await outgoing.prepare();
      if (speech === undefined) return undefined;
      return await this.converse(job, voice, line, outgoing, speech);
    } finally {
      await line.release();
    }
  }

  private async converse(
    job: RunningJob<unknown>,
    voice: VoiceChannel,
    line: Line,
    outgoing: OutgoingCall,
    speech: string,
  ): Promise<Outcome> {
    const hangUp = new AbortController();
    let storing: Promise<string> | undefined;
    let ended: Promise<unknown> | undefined;
    const call: Call = { id: randomUUID(), to: outgoing.to, speech, ringMs: RING_MS };
    const { onPressOne, about } = outgoing;
    if (onPressOne) {
      call.onPressOne = () => {
        storing ??= this.storeAnswer(job, onPressOne, about);
        return Promise.race([storing, sleep(STORING_PATIENCE_MS, NOT_STORED_YET, { ref: false })]);
      };
    }
    line.takenBack.addEventListener('abort', () => hangUp.abort(line.takenBack.reason));
    try {
      line.takenBack.throwIfAborted();
      const status = await job.callOut(CALL_LIMIT_MS, stop => {
        stop.addEventListener('abort', () => hangUp.abort(stop.reason));
        const placed = voice.call(call, hangUp.signal);
        ended = placed.catch(() => {});
        return placed;
      });
      return storing ? ANSWERED : { status, note: null };
    } catch (err) {
      if (storing) return ANSWERED;
      if (job.isAborted || line.takenBack.aborted) return failed('cut_short');
      this.log.warn({ err, ...about }, 'A call could not be placed');
      return failed('channel_error');
    } finally {
      // A cancel does not cut off the reply to a 1, so the line is in use until that has been said.
      if (storing) await Promise.all([storing, ended]);
    }
  }

  /** Once the job has been stopped, only a few more tries are made, so that a shutdown can end. */
  private async storeAnswer(
    job: RunningJob<unknown>,
    store: () => Promise<string>,
    about: OutgoingCall['about'],
  ): Promise<string> {
    for (let triesLeft = TRIES_AFTER_ABORT; triesLeft > 0; triesLeft -= Number(job.isAborted)) {
      try {
        return await store();
      } catch (err) {
        this.log.error({ err, ...about }, 'An answer to a call is not stored yet');
        await sleep(SECOND);
      }
    }
    return NOT_STORED_YET;
  }
}
