import { setImmediate as nextTurn } from 'node:timers/promises';

/** Few enough that the database's own queue stays short, and enough to share its commits. */
const AT_ONCE = 32;
/** Connections in this many turns of the event loop in a row mean that more are waiting. */
const CROWD_TURNS = 8;
/** A crowd that never ends must not stop routine messages altogether. */
const LONGEST_HOLD_MS = 2000;

/**
 * Where heartbeats and other routine messages wait. Node accepts one connection in each turn of its
 * event loop, so while a crowd is connecting the turns must stay short: any of them may be an alarm.
 */
export class RoutineQueue {
  private readonly waiting = new Set<() => void>();
  private running = 0;
  private hasArrival = false;
  private turnsWithArrivals = 0;

  noteArrival(): void {
    this.hasArrival = true;
    if (this.turnsWithArrivals === 0) void this.followCrowd();
  }

  /** Calls `start` when there is room, and returns a way to call it at once. Follow it by `finish`. */
  join(start: () => void): () => void {
    const admit = (): void => {
      if (!this.waiting.delete(admit)) return;
      this.running++;
      start();
    };
    this.waiting.add(admit);
    if (!this.isCrowded) this.admitWaiting();
    return admit;
  }

  finish(): void {
    this.running--;
    if (!this.isCrowded) this.admitWaiting();
  }

  private get isCrowded(): boolean {
    return this.turnsWithArrivals >= CROWD_TURNS;
  }

  private admitWaiting(): void {
    for (const admit of this.waiting) {
      if (this.running >= AT_ONCE) return;
      admit();
    }
  }

  private async followCrowd(): Promise<void> {
    let heldSince = performance.now();
    while (this.hasArrival) {
      this.hasArrival = false;
      this.turnsWithArrivals++;
      await nextTurn();
      // The first of these comes before the next connection can have been accepted.
      if (!this.hasArrival) await nextTurn();
      if (performance.now() - heldSince < LONGEST_HOLD_MS) continue;
      heldSince = performance.now();
      this.admitWaiting();
    }
    this.turnsWithArrivals = 0;
    this.admitWaiting();
  }
}
