import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { ALONE, type Sql, type Urgency, type Work } from './engine.js';

/** A group takes no more work after this long, so that an alarm never waits long for its turn. */
const GROUP_MS = { alarm: 20, routine: 5 };
/** A flood of alarms must not shut out claims and everything else. */
const ALARM_GROUPS_IN_A_ROW = 4;

const SAVE = CompiledQuery.raw('savepoint turn');
const UNDO = CompiledQuery.raw('rollback to turn');
const KEEP = CompiledQuery.raw('release turn');

interface Turn {
  work: Work<unknown>;
  resolve(outcome: unknown): void;
  reject(error: unknown): void;
}

/**
 * Lets SQLite transactions that are waiting share one sync of the disk, as PostgreSQL does by
 * itself. Each still succeeds or fails alone, and none settles before the shared commit.
 */
export class CommitGroups {
  private readonly waiting: Record<keyof typeof GROUP_MS, Turn[]> = { alarm: [], routine: [] };
  private isWorking = false;

  /** `tidyUp` follows a routine commit, once those who waited for it have had their answers. */
  constructor(
    private readonly sql: Sql,
    private readonly tidyUp: () => void,
  ) {}

  run<Result>(work: Work<Result>, urgency: Urgency): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting[urgency === 'routine' ? 'routine' : 'alarm'].push({ work, resolve, reject });
      if (!this.isWorking) void this.workThrough();
    });
  }

  private async workThrough(): Promise<void> {
    const { alarm, routine } = this.waiting;
    this.isWorking = true;
    // Routine work lets every socket be read first, since one may hold an alarm.
    if (alarm.length === 0) await nextTurn();
    let inARow = 0;
    while (alarm.length + routine.length > 0) {
      const isRoutineDue = routine.length > 0 && inARow >= ALARM_GROUPS_IN_A_ROW;
      const urgency = alarm.length === 0 || isRoutineDue ? 'routine' : 'alarm';
      inARow = urgency === 'alarm' ? inARow + 1 : 0;
      await this.commitFrom(this.waiting[urgency], GROUP_MS[urgency]);
      await nextTurn();
      if (urgency === 'routine' && alarm.length === 0) this.tidyUp();
    }
    this.isWorking = false;
  }

  private async commitFrom(queue: Turn[], limitMs: number): Promise<void> {
    const [first] = queue;
    const taken = queue.splice(0, 1);
    try {
      const outcomes = await this.sql.transaction().execute(async transaction => {
        if (first && queue.length === 0)
          return [Promise.resolve(await first.work(transaction, ALONE))];
        const deadline = performance.now() + limitMs;
        const settled: Promise<unknown>[] = [];
        for (const { work } of taken) {
          await transaction.executeQuery(SAVE);
          const outcome = work(transaction, ALONE);
          await outcome.catch(() => transaction.executeQuery(UNDO));
          await transaction.executeQuery(KEEP);
          settled.push(outcome);
          if (performance.now() < deadline) taken.push(...queue.splice(0, 1));
        }
        return settled;
      });
      taken.forEach((turn, index) => turn.resolve(outcomes[index]));
    } catch (error) {
      for (const turn of taken) turn.reject(error);
    }
  }
}
