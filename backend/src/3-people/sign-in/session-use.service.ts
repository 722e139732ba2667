import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database, type Tx } from '../../1-base/database/database.js';

const SESSIONS_PER_WRITE = 1000;

async function storeUse({ sql, now, lockOrSkip }: Tx, ids: string[]): Promise<void> {
  const free = lockOrSkip(sql.selectFrom('sessions').select('id').where('id', 'in', ids));
  await sql.updateTable('sessions').set({ lastUsedAt: now }).where('id', 'in', free).execute();
}

/**
 * Stores when sessions were last used, in one write a second at most, so that a crowd of phones
 * does not cost a commit each. Only housekeeping reads it, so a write that fails is dropped.
 */
@Injectable()
export class SessionUse {
  private readonly unstored = new Set<string>();
  private isStoring = false;

  constructor(private readonly database: Database) {}

  note(sessionId: string): void {
    this.unstored.add(sessionId);
    if (!this.isStoring) void this.storeAll();
  }

  private async storeAll(): Promise<void> {
    this.isStoring = true;
    while (this.unstored.size > 0) {
      const ids = [...this.unstored].slice(0, SESSIONS_PER_WRITE);
      for (const id of ids) this.unstored.delete(id);
      await this.database.transaction(tx => storeUse(tx, ids)).catch(() => {});
      await sleep(SECOND, undefined, { ref: false });
    }
    this.isStoring = false;
  }
}
