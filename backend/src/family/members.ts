import type { Member } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { instant } from '../database/instant.js';
import { shownName } from '../sign-in/accounts.js';

@Injectable()
export class Members {
  constructor(private readonly database: Database) {}

  async list(watchId: string): Promise<Member[]> {
    const rows = await this.database.sql
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('memberships')
      .select(eb => [
        'displayName',
        eb
          .selectFrom('devices')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('devices.userId', '=', 'users.id')
          .as('deviceCount'),
      ])
      .where('watchId', '=', watchId)
      .orderBy('joinedAt')
      .execute();
    return rows.map(row => ({
      ...row,
      displayName: shownName(row.displayName),
      joinedAt: instant(row.joinedAt),
      deviceCount: row.deviceCount ?? 0,
    }));
  }
}
