import { SECOND, type Platform, type Push } from '@family-sos/contract';

export const PROBE_LIMIT_MS = 10 * SECOND;

interface Probed {
  /** Rejects if the channel seems to be down. It is cheap, and sends nothing to anybody. */
  probe?(signal: AbortSignal): Promise<void>;
}

export interface Email {
  to: string;
  subject: string;
  text: string;
}

/** The mail server works, and will not take mail for this address. */
export class AddressRefused extends Error {}

export interface MailChannel extends Probed {
  send(email: Email): Promise<void>;
}

export interface AddressedPush extends Push {
  pushToken: string;
  platform: Platform;
}

/** How a push channel rejects when the phone's system no longer knows the token. */
export class DeadToken extends Error {}

/** A way to a phone whose app is closed. An open app gets each push over its live socket too. */
export interface PushChannel extends Probed {
  send(push: AddressedPush, signal: AbortSignal): Promise<void>;
}

export interface Text {
  /** Names the text in its delivery receipts. Secret, safe in a URL, and the same on each try. */
  id: string;
  to: string;
  text: string;
}

export const CARRIER_LINK_DOWN = "Kannel's link to the carrier is down";

export interface SmsChannel extends Probed {
  /** `queued`: the gateway holds the text, and has not passed it on. */
  send(text: Text, signal: AbortSignal): Promise<'sent' | 'queued'>;
}

export interface Call {
  id: string;
  to: string;
  speech: string;
  ringMs: number;
  /**
   * Runs once, as soon as 1 is pressed, and returns the words to say before hanging up. A call that
   * asks for no key has none.
   */
  onPressOne?: () => Promise<string>;
}

export type CallOutcome = 'answered' | 'no_answer';

const NOT_RECORDED = 'Sorry, your answer could not be recorded yet.';

/** What to say to someone who has pressed 1. It never rejects. */
export const closingWordsOf = async ({ onPressOne }: Call): Promise<string | undefined> =>
  onPressOne?.().catch(() => NOT_RECORDED);

export interface VoiceChannel extends Probed {
  /** The number that its calls come from, if it is known. */
  readonly callerNumber?: string;
  /**
   * Settles when the call is over. Only the digit 1 is `answered`, even if `onPressOne` failed. It
   * rejects when the call failed on our side. `signal` hangs up, unless 1 has been pressed: the
   * closing words are always said, since the claim that they report is what aborts the signal.
   */
  call(call: Call, signal: AbortSignal): Promise<CallOutcome>;
}

/** The ways out of the server. Null is a channel that is turned off. A failure is a rejection. */
export abstract class Channels {
  abstract readonly mail: MailChannel | null;
  abstract readonly push: PushChannel | null;
  abstract readonly sms: SmsChannel | null;
  abstract readonly voice: VoiceChannel | null;
}
