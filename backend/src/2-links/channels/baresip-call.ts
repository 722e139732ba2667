import { readBaresipLine, type BaresipEvent } from './baresip-events.js';
import type { BaresipProcess } from './baresip-process.js';
import { closingWordsOf, type Call, type CallOutcome } from './channels.js';

/** Busy, and the ways to say that there is no such number. Calling again at once would not help. */
const ABOUT_THE_NUMBER = ['486', '600', '404', '410', '484', '604'];
/** Once the phone has rung, these mean that it rang out or was declined. Before, it is the trunk. */
const NOT_PICKED_UP = ['408', '480', '487', '603'];

export interface Dialling {
  uri: string;
  needsSrtp: boolean;
}

/** Follows one call from the dial to the hang-up, as `VoiceChannel.call` describes. */
export function followCall(
  phone: BaresipProcess,
  call: Call,
  { uri, needsSrtp }: Dialling,
  signal: AbortSignal,
): Promise<CallOutcome> {
  return new Promise((resolve, reject) => {
    let stage: 'dialling' | 'ringing' | 'speaking' | 'over' = 'dialling';
    let mayBeSpokenTo = !needsSrtp;
    let answering: Promise<void> | undefined;

    const end = (failure?: unknown): void => {
      stage = 'over';
      clearTimeout(ringing);
      signal.removeEventListener('abort', cancel);
      phone.stop();
      if (answering) resolve(answering.then(() => 'answered'));
      else if (failure) reject(failure as Error);
      else resolve('no_answer');
    };
    const cancel = (): void => end(signal.reason);
    const ringing = setTimeout(
      () => end(stage === 'dialling' && new Error('The SIP trunk did not make the phone ring')),
      call.ringMs,
    );

    const closed = (status: string): void => {
      const rangOut = stage === 'ringing' && NOT_PICKED_UP.includes(status);
      const reached = stage === 'speaking' || rangOut || ABOUT_THE_NUMBER.includes(status);
      end(!reached && new Error(`The SIP trunk did not connect the call: ${status}`));
    };

    /** The speech is made while the phone rings, so that neither the dial nor the listener waits. */
    const rings = (): void => {
      if (stage !== 'dialling') return;
      stage = 'ringing';
      phone.record('message', call.speech);
    };

    const pickedUp = (): void => {
      if (!mayBeSpokenTo) return end(new Error('The SIP trunk did not agree to SRTP'));
      rings();
      stage = 'speaking';
      clearTimeout(ringing);
      // No sooner: audio already flows during early media, when nobody is listening.
      return phone.play('message');
    };

    const answer = async (): Promise<void> => {
      signal.removeEventListener('abort', cancel);
      phone.play('silence');
      const words = await closingWordsOf(call);
      if (stage === 'over') return;
      phone.record('closing', words ?? '');
      phone.play('closing');
    };

    const hear = (event: BaresipEvent | undefined): void => {
      if (event?.type === 'ready') phone.command('dial', uri);
      else if (event?.type === 'ringing') rings();
      else if (event?.type === 'encrypted') mayBeSpokenTo = true;
      else if (event?.type === 'picked_up') pickedUp();
      else if (event?.type === 'closed') closed(event.status);
      // Its events could not be told from this call's, and a transfer would be at our expense.
      else if (event?.type === 'second_call') closed('a second call got in the way');
      else if (event?.type === 'pressed_one' && stage === 'speaking' && call.onPressOne) {
        answering ??= answer();
      }
    };

    phone.on('line', line => hear(readBaresipLine(line))).on('end', end);
    if (signal.aborted) cancel();
    else signal.addEventListener('abort', cancel);
  });
}
