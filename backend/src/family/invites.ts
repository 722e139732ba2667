import { DAY, INVITE_DAYS, type Invite } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database, type Tx } from '../database/database.js';
import { instant } from '../database/instant.js';
import { Refusal } from '../http/refusal.js';
import { Notifier } from '../phones/notifier.js';
import { nameOf } from '../sign-in/accounts.js';
import { hashSecret, newCode } from '../sign-in/secrets.js';
import { roleOf, type Caller } from '../watches/membership.js';
import { Watches } from '../watches/watches.js';

const unusable = (reason: string): Refusal => new Refusal('wrong_code', reason, 'code');
const unknownCode = (): Refusal =>
  unusable('That invite code is not valid. Check it, or ask for a new one.');

export async function lapseInvites(tx: Tx, watchId: string, createdBy: string): Promise<void> {
  await tx.sql
    .deleteFrom('invites')
    .where(eb => eb.and({ watchId, createdBy }))
    .execute();
}

@Injectable()
export class Invites {
  constructor(
    private readonly database: Database,
    private readonly watches: Watches,
    private readonly notifier: Notifier,
  ) {}

  create(caller: Caller): Promise<Invite> {
    return this.watches.change(caller, async ({ sql, now }) => {
      const code = newCode();
      const invite = {
        watchId: caller.watchId,
        createdBy: caller.userId,
        expiresAt: now + INVITE_DAYS * DAY,
      };
      await sql
        .insertInto('invites')
        .values({ ...invite, codeHash: hashSecret(code) })
        .execute();
      return { ...invite, code, expiresAt: instant(invite.expiresAt) };
    });
  }

  /** Returns the watch's id. Someone who is in the family already leaves the invite unused. */
  async redeem(userId: string, code: string): Promise<string> {
    const codeHash = hashSecret(code);
    const { watchId } = await this.database.sql
      .selectFrom('invites')
      .select('watchId')
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow(unknownCode);
    const joined = await this.watches.changeById(watchId, async (tx, watch) => {
      const invite = await tx.sql
        .selectFrom('invites')
        .selectAll()
        .where('codeHash', '=', codeHash)
        .executeTakeFirstOrThrow(unknownCode);
      if (await roleOf(tx.sql, watchId, userId)) return true;
      if (invite.usedBy) throw unusable('That invite has been used. Ask for a new one.');
      if (invite.expiresAt <= tx.now) throw unusable('That invite has expired. Ask for a new one.');
      await tx.sql
        .updateTable('invites')
        .set({ usedBy: userId })
        .where('codeHash', '=', codeHash)
        .execute();
      await tx.sql
        .insertInto('memberships')
        .values({ watchId, userId, role: 'member', joinedAt: tx.now })
        .execute();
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
