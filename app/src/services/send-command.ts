import type { ErrorCode } from '@family-sos/contract';
import { failedWith, outcomeIsUnknown } from './server';

interface Command<T> {
  send(): Promise<T>;
  /** The refusals that it meets when an earlier try went through. */
  refusalsOfRepeat?: ErrorCode[];
  /** Asks the server whether it has been done. Gives what stands for its answer, or undefined. */
  findResult(): Promise<T | undefined>;
}

/**
 * Sends a command, and succeeds if it turns out to have been done although its answer was lost or
 * was a refusal of a repeat. Even a first try can be a repeat: browsers and Android send a request
 * again by themselves when a reused connection breaks.
 */
export async function sendCommand<T>(command: Command<T>): Promise<T> {
  try {
    return await command.send();
  } catch (error) {
    // Someone who has waited for a timeout is told at once, and not after a second one.
    const lost = outcomeIsUnknown(error) && !failedWith(error, 'timed_out');
    const repeated = command.refusalsOfRepeat?.some(code => failedWith(error, code));
    if (!lost && !repeated) throw error;
    const result = await command.findResult().catch(() => undefined);
    if (result === undefined) throw error;
    return result;
  }
}

/** Sends a deletion. The server answers a repeat as it does anything that is not yours. */
export async function sendRemoval(
  send: () => Promise<void>,
  isGone: () => Promise<boolean>,
): Promise<void> {
  await sendCommand<unknown>({
    send,
    refusalsOfRepeat: ['not_a_member'],
    findResult: async () => (await isGone()) || undefined,
  });
}

/** Why a command failed, led by `notDone` only when the server has said that it was not done. */
export function describeFailure(error: Error, notDone: string): string {
  return outcomeIsUnknown(error) ? error.message : `${notDone} ${error.message}`;
}
