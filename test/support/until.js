import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 15_000;

/**
 * Asks `look` again and again until it returns something truthy, and returns that.
 * `what` names it in the failure, and may be a function.
 */
export async function until(look, what = String(look)) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (Date.now() > giveUpAt) {
      throw new Error(`Gave up waiting for ${typeof what === 'function' ? what() : what}`);
    }
    await pause(10);
  }
}
