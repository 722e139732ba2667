import { randomUUID } from 'node:crypto';
import {
  closingWordsOf,
  Refusal,
  type AddressedPush,
  type Call,
  type Channels,
  type Email,
} from '@family-sos/backend';
import type { Instant } from '@family-sos/contract';
import type { SkippingClock } from '../clock/skipping-clock.js';
import type { Faults } from './faults.js';

/** From the range that Ofcom keeps for fiction. */
const CALLER_NUMBER = '+442079460999';

export const CALL_ACTIONS = ['press_1', 'voicemail', 'busy'] as const;
export type CallAction = (typeof CALL_ACTIONS)[number];
export type CallState = 'ringing' | 'answered' | 'no_answer' | 'failed' | 'cancelled';

export interface PlacedCall {
  id: string;
  to: string;
  speech: string;
  /** What was said after 1 was pressed. */
  closingWords?: string;
  state: CallState;
  at: Instant;
}

/** Each list has the oldest first. */
export interface Sent {
  emails: (Email & { at: Instant })[];
  pushes: (AddressedPush & { at: Instant })[];
  texts: { to: string; text: string; at: Instant }[];
  calls: PlacedCall[];
}

/** Channels that keep what they are given, where real ones would send it. */
export class Outbox {
  readonly sent: Sent = { emails: [], pushes: [], texts: [], calls: [] };
  private readonly ringing = new Map<string, (state: CallState) => Promise<void>>();

  readonly channels: Channels = {
    mail: {
      probe: () => this.faults.probe('mail'),
      send: async email => {
        await this.faults.pass('mail');
        this.sent.emails.push({ ...email, at: this.now() });
      },
    },
    push: {
      probe: () => this.faults.probe('push'),
      send: async (push, signal) => {
        await this.faults.pass('push', signal);
        this.sent.pushes.push({ ...push, at: this.now() });
      },
    },
    sms: {
      probe: () => this.faults.probe('sms'),
      send: async ({ to, text }, signal) => {
        await this.faults.pass('sms', signal);
        this.sent.texts.push({ to, text, at: this.now() });
        return 'sent';
      },
    },
    voice: {
      callerNumber: CALLER_NUMBER,
      probe: () => this.faults.probe('voice'),
      call: (call, signal) => this.ring(call, signal),
    },
  };

  constructor(
    private readonly clock: SkippingClock,
    private readonly faults: Faults,
  ) {}

  /** Does what the person who is being called does. */
  async answer(id: string, action: CallAction): Promise<PlacedCall> {
    const call = this.sent.calls.find(placed => placed.id === id);
    if (!call) throw new Refusal('not_found', 'No call has that id.');
    const end = this.ringing.get(id);
    if (!end) throw new Refusal('list_changed', `That call is over: its state is ${call.state}.`);
    await end(action === 'press_1' ? 'answered' : 'no_answer');
    return call;
  }

  private async ring(call: Call, signal: AbortSignal): Promise<'answered' | 'no_answer'> {
    try {
      await this.faults.pass('voice', signal);
      signal.throwIfAborted();
    } catch (error) {
      this.listCall(call, signal.aborted ? 'cancelled' : 'failed');
      throw error;
    }
    const placed = this.listCall(call, 'ringing');
    return new Promise(resolve => {
      const end = async (state: CallState) => {
        placed.state = state;
        this.ringing.delete(placed.id);
        stopRinging();
        signal.removeEventListener('abort', hangUp);
        if (state === 'answered') placed.closingWords = await closingWordsOf(call);
        resolve(state === 'answered' ? 'answered' : 'no_answer');
      };
      const hangUp = () => void end('cancelled');
      const stopRinging = this.clock.after(call.ringMs, () => void end('no_answer'));
      signal.addEventListener('abort', hangUp);
      this.ringing.set(placed.id, end);
    });
  }

  /** Each try has an id of its own, since the backend's id is the same when it calls again. */
  private listCall({ to, speech }: Call, state: CallState): PlacedCall {
    const placed = { id: randomUUID(), to, speech, state, at: this.now() };
    this.sent.calls.push(placed);
    return placed;
  }

  private now(): Instant {
    return new Date(this.clock.now()).toISOString();
  }
}
