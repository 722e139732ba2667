import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { CHANNEL_CHANGED, USER_CHANGED, WATCH_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database } from '../../1-base/database/database.js';
import { Log } from '../../1-base/log/log.js';
import { OpenApps, sendTo } from './open-apps.service.js';

/** Hints are gathered this long, so that a burst of changes costs one query and one refresh. */
const GATHER_MS = 5;
const WATCHES_PER_QUERY = 500;

/** Tells open apps what to read again. A hint carries no data, and goes only to members. */
@Injectable()
export class ChangeHints implements OnModuleDestroy {
  private readonly changed = new Set<string>();
  private gathering: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: Database,
    private readonly apps: OpenApps,
    private readonly log: Log,
  ) {
    database.signals.on(WATCH_CHANGED, 'ChangeHints', watchId => this.note(watchId));
    database.signals.on(CHANNEL_CHANGED, 'ChangeHints', () => this.refreshAll());
    database.signals.on(USER_CHANGED, 'ChangeHints', userId => this.noteFamiliesOf(userId));
  }

  onModuleDestroy(): void {
    clearTimeout(this.gathering);
  }

  refreshAll(): void {
    sendTo(this.apps.all, { type: 'changed', watchId: null });
  }

  private note(watchId: string): void {
    if (this.apps.all.size === 0) return;
    if (this.changed.size === 0) {
      this.gathering = setTimeout(() => {
        this.flush().catch((err: unknown) => this.log.warn({ err }, 'Hints were not sent'));
      }, GATHER_MS);
    }
    this.changed.add(watchId);
  }

  private async noteFamiliesOf(userId: string): Promise<void> {
    if (this.apps.all.size === 0) return;
    sendTo(this.apps.of(userId), { type: 'changed', watchId: null });
    const query = this.database.sql.selectFrom('memberships').select('watchId');
    for (const { watchId } of await query.where('userId', '=', userId).execute()) {
      this.note(watchId);
    }
  }

  private async flush(): Promise<void> {
    const watchIds = [...this.changed];
    this.changed.clear();
    while (watchIds.length > 0) {
      const members = await this.database.sql
        .selectFrom('memberships')
        .select(['watchId', 'userId'])
        .where('watchId', 'in', watchIds.splice(0, WATCHES_PER_QUERY))
        .execute();
      for (const { watchId, userId } of members) {
        sendTo(this.apps.of(userId), { type: 'changed', watchId });
      }
    }
  }
}
