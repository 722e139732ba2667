import type { Topic } from '../../1-base/catalogue/topics.js';
import type { Database, Tx } from '../../1-base/database/database.js';
import type { WatchSession } from '../../2-links/watch-link/session.js';
import type { SyncRunner, Revise, Revision } from '../../2-links/watch-link/sync-runner.js';
import { lockWatch, type WatchRow } from './watch-records.service.js';

/** Wakes a feature's sync runner for this watch, in whichever process holds its connection. */
export function wakeSyncRunner(tx: Tx, due: Topic<string>, { connectionId }: WatchRow): void {
  if (connectionId !== null) tx.signal(due, connectionId);
}

/** One feature's sync runners, for the connections that this process holds. */
export abstract class SyncRunners<Stored, Kind extends SyncRunner<Stored, unknown>> {
  private readonly bySessionId = new Map<string, Kind>();

  protected constructor(
    protected readonly database: Database,
    due: Topic<string>,
    private readonly create: (session: WatchSession, revise: Revise<Stored>) => Kind,
  ) {
    database.signals.on(due, 'SyncRunners', sessionId => this.wake(sessionId));
    database.signals.onResume(async () => {
      for (const { connectionId } of await this.listWaiting()) await this.wake(connectionId);
    });
  }

  of(session: WatchSession): Kind {
    const syncRunner =
      this.bySessionId.get(session.id) ??
      this.create(session, revision =>
        this.database.transaction(async tx => {
          const watch = await lockWatch(tx, 'imei', session.imei);
          if (watch) await this.revise(tx, watch, revision);
        }),
      );
    this.bySessionId.set(session.id, syncRunner);
    return syncRunner;
  }

  async dismiss(session: WatchSession): Promise<void> {
    const syncRunner = this.bySessionId.get(session.id);
    this.bySessionId.delete(session.id);
    await syncRunner?.stop();
  }

  /** Applies a revision to what is stored for a locked watch. */
  protected abstract revise(tx: Tx, watch: WatchRow, revision: Revision<Stored>): Promise<void>;

  /** The watches with something due, whose signal this process may have missed. */
  protected abstract listWaiting(): Promise<Pick<WatchRow, 'connectionId'>[]>;

  private async wake(sessionId: string | null): Promise<void> {
    if (sessionId !== null) await this.bySessionId.get(sessionId)?.wake();
  }
}
