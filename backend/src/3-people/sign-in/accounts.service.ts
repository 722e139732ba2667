import { randomUUID } from 'node:crypto';
import type { ProfileChange, User } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { USER_CHANGED } from '../../1-base/catalogue/topics.js';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { forgetTest } from '../phone-test-results/phone-test-rows.js';

const toUser = (row: Row<'users'>): User => ({
  id: row.id,
  authSubject: row.authSubject,
  displayName: row.displayName,
  phone: row.phone,
  phoneVerified: row.phoneVerifiedAt !== null,
  createdAt: instant(row.createdAt),
});

/** How a person is named to their family, also before they give a name or after they delete it. */
export const shownName = (displayName: string | null): string => displayName || 'A family member';

export async function nameOf(sql: Sql, userId: string): Promise<string> {
  const user = await sql
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirst();
  return shownName(user?.displayName ?? null);
}

export async function deleteUser({ sql }: Tx, userId: string): Promise<void> {
  await sql.deleteFrom('users').where('id', '=', userId).execute();
}

@Injectable()
export class Accounts {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async findOrCreate(email: string): Promise<User> {
    const row = await this.database.sql
      .insertInto('users')
      .values({
        id: randomUUID(),
        authSubject: email,
        displayName: '',
        createdAt: this.clock.now(),
      })
      .onConflict(conflict => conflict.column('authSubject').doUpdateSet({ authSubject: email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return toUser(row);
  }

  async read(userId: string): Promise<User> {
    const query = this.database.sql.selectFrom('users').selectAll().where('id', '=', userId);
    return toUser(await query.executeTakeFirstOrThrow());
  }

  /** Does nothing if they have saved another number since the code was checked. */
  async markPhoneVerified(userId: string, phone: string): Promise<User> {
    await this.database.transaction(async tx => {
      await tx.sql
        .updateTable('users')
        .set({ phoneVerifiedAt: tx.now })
        .where(eb => eb.and({ id: userId, phone }))
        .execute();
      tx.signal(USER_CHANGED, userId);
    });
    return this.read(userId);
  }

  async change(userId: string, { displayName, phone }: ProfileChange): Promise<User> {
    if (displayName !== undefined || phone !== undefined) {
      await this.database.transaction(async tx => {
        const user = tx.sql.updateTable('users').where('id', '=', userId);
        if (displayName !== undefined) await user.set({ displayName }).execute();
        if (phone !== undefined) {
          // What was proved of one number says nothing about another.
          const { numUpdatedRows } = await user
            .set({ phone: phone || null, phoneVerifiedAt: null })
            .where('phone', 'is distinct from', phone || null)
            .executeTakeFirstOrThrow();
          if (numUpdatedRows > 0) await forgetTest(tx.sql, userId);
        }
        tx.signal(USER_CHANGED, userId);
      });
    }
    return this.read(userId);
  }
}
