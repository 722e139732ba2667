/** While it is ahead, time runs this much slower, which makes a 15-minute deadline 4.5 s late. */
const SLOWDOWN = 0.005;

/**
 * The system's time in epoch milliseconds, except that it never runs backwards. When the system's
 * clock is set back, this carries on from where it was, so every stored deadline keeps its meaning.
 */
export class RealTime {
  private last = 0;
  private lastReadAt = performance.now();

  now(): number {
    const readAt = performance.now();
    this.last = Math.max(Date.now(), this.last + (readAt - this.lastReadAt) * (1 - SLOWDOWN));
    this.lastReadAt = readAt;
    return Math.floor(this.last);
  }

  /** Moves on to a time that an earlier run, or another process, has already reached. */
  catchUpWith(time: number): void {
    if (time > this.now()) this.last = time;
  }

  /** How far the system's clock is behind. */
  get leadMs(): number {
    return this.now() - Date.now();
  }
}
