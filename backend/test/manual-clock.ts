export class ManualClock {
  time = Date.UTC(2026, 2, 14);
  timers = new Set();

  now() {
    return this.time;
  }

  after(ms, task) {
    const timer = { dueAt: this.time + ms, task };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  async advance(ms) {
    const until = this.time + ms;
    for (;;) {
      const [next] = [...this.timers].sort((a, b) => a.dueAt - b.dueAt);
      if (!next || next.dueAt > until) break;
      this.timers.delete(next);
      this.time = next.dueAt;
      await next.task();
    }
    this.time = until;
  }
}
