import { SECOND } from '@family-sos/contract';

const PATIENCE_MS = 10 * SECOND;

/** Waits for `work`, but gives up after some real time, so that a stuck server hangs no control. */
export async function withinPatience(work: Promise<unknown>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  try {
    await Promise.race([work, new Promise(resolve => (timer = setTimeout(resolve, PATIENCE_MS)))]);
  } finally {
    clearTimeout(timer);
  }
}
