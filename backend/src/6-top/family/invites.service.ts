import { randomUUID } from 'node:crypto';
import { DAY, INVITE_DAYS, type Invite, type UnusedInvite } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../1-base/clock/clock.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import type { Row } from '../../1-base/database/tables/index.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { nameOf, shownName } from '../../3-people/sign-in/accounts.service.js';
import { hashSecret, newCode } from '../../3-people/sign-in/secrets.js';
import { addMembership, roleOf, type Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords } from '../../3-people/watch-records/watch-records.service.js';

const unusable = (reason: string): Refusal => new Refusal('wrong_code', reason, 'code');
const unknownCode = (): Refusal =>
  unusable('That invite code is not valid. Check it, or ask for a new one.');

const INVITE_LIFE_MS = INVITE_DAYS * DAY;

function toUnusedInvite(
  { id, watchId, createdBy, expiresAt }: Omit<Row<'invites'>, 'codeHash' | 'usedBy'>,
  creatorName: string,
): UnusedInvite {
  const createdAt = instant(expiresAt - INVITE_LIFE_MS);
  return { id, watchId, createdBy, creatorName, createdAt, expiresAt: instant(expiresAt) };
}

/** Voids the unused invites of a watch, or those of one maker. */
export async function lapseInvites(
  tx: Tx,
  which: { watchId: string; createdBy?: string },
): Promise<void> {
  await tx.sql
    .deleteFrom('invites')
    .where(eb => eb.and(which))
    .where('usedBy', 'is', null)
    .execute();
}

@Injectable()
export class Invites {
  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
    private readonly notifier: Notifier,
    private readonly clock: Clock,
  ) {}

  create(caller: Caller): Promise<Invite> {
    return this.watches.changeAsMember(caller, async ({ sql, now }) => {
      const code = newCode();
      const invite = {
        id: randomUUID(),
        watchId: caller.watchId,
        createdBy: caller.userId,
        expiresAt: now + INVITE_LIFE_MS,
      };
      await sql
        .insertInto('invites')
        .values({ ...invite, codeHash: hashSecret(code) })
        .execute();
      return { ...toUnusedInvite(invite, await nameOf(sql, caller.userId)), code };
    });
  }

  /** Those that still work, oldest first. */
  async listUnused(watchId: string): Promise<UnusedInvite[]> {
    const rows = await this.database.sql
      .selectFrom('invites')
      .innerJoin('users', 'users.id', 'createdBy')
      .select(['invites.id', 'watchId', 'createdBy', 'expiresAt', 'displayName'])
      .where('watchId', '=', watchId)
      .where('usedBy', 'is', null)
      .where('expiresAt', '>', this.clock.now())
      .orderBy('expiresAt')
      .execute();
    return rows.map(row => toUnusedInvite(row, shownName(row.displayName)));
  }

  cancel(caller: Caller, id: string): Promise<void> {
    const { watchId } = caller;
    return this.watches.changeAsMember(caller, async ({ sql }) => {
      const invites = await sql
        .selectFrom('invites')
        .select(['id', 'usedBy'])
        .where('watchId', '=', watchId)
        .execute();
      const invite = invites.find(other => other.id === id);
      if (!invite) throw new Refusal('not_a_member', 'That invite is gone.');
      if (invite.usedBy) {
        const name = await nameOf(sql, invite.usedBy);
        throw new Refusal('list_changed', `${name} has already joined with this invite.`);
      }
      await sql
        .deleteFrom('invites')
        .where(eb => eb.and({ watchId, id }))
        .execute();
    });
  }

  /**
   * Returns the watch's id. Someone who is in the family already leaves an invite unused, and may
   * repeat the one that they joined with, since its answer may have been lost.
   */
  async redeem(userId: string, code: string): Promise<string> {
    const codeHash = hashSecret(code);
    const { watchId } = await this.database.sql
      .selectFrom('invites')
      .select('watchId')
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow(unknownCode);
    const joined = await this.watches.changeAsServer(watchId, async (tx, watch) => {
      const invite = await tx.sql
        .selectFrom('invites')
        .selectAll()
        .where('codeHash', '=', codeHash)
        .executeTakeFirstOrThrow(unknownCode);
      if (await roleOf(tx.sql, watchId, userId)) {
        if (!invite.usedBy || invite.usedBy === userId) return true;
        throw unusable(
          `That invite has been used, and you are already in ${watch.wearerName}'s family.`,
        );
      }
      if (invite.usedBy) throw unusable('That invite has been used. Ask for a new one.');
      if (invite.expiresAt <= tx.now) throw unusable('That invite has expired. Ask for a new one.');
      await tx.sql
        .updateTable('invites')
        .set({ usedBy: userId })
        .where('codeHash', '=', codeHash)
        .execute();
      await addMembership(tx, { watchId, userId }, 'member');
      const title = `${await nameOf(tx.sql, userId)} joined ${watch.wearerName}'s family`;
      const body = 'They now get the alerts and can see the location.';
      const subject = `member ${userId}`;
      await this.notifier.tell(
        tx,
        { watchId, subject, title, body, opens: 'watch' },
        { except: userId },
      );
      return true;
    });
    if (!joined) throw unknownCode();
    return watchId;
  }
}
