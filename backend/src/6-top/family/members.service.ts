import type { Member, Role } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { USER_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import { WorkingChannels } from '../../2-links/channels/working-channels.service.js';
import { Notifier } from '../../3-people/notifications/notifier.service.js';
import { deleteMembership, setRole, type Caller } from '../../3-people/watch-records/membership.js';
import { WatchRecords, type WatchRow } from '../../3-people/watch-records/watch-records.service.js';
import { AlertActions } from '../../5-alerting/alerts/alert-actions.service.js';
import { lapseInvites } from './invites.service.js';
import { listMembers } from './member-views.js';

function findIn(family: Member[], userId: string): Member {
  const member = family.find(other => other.userId === userId);
  if (!member) throw new Refusal('not_a_member', 'That person is not in this family.');
  return member;
}

/** A family always keeps an owner, and an invite lasts only while its maker is one. */
async function giveUpOwnership(tx: Tx, family: Member[], member: Member): Promise<void> {
  if (member.role !== 'owner') return;
  if (!family.some(other => other !== member && other.role === 'owner')) {
    throw new Refusal(
      'last_owner',
      family.length > 1
        ? 'You are the only owner. Make someone else an owner first.'
        : 'You are the only one in this family. Invite someone to take over, or unpair the watch.',
    );
  }
  await lapseInvites(tx, { watchId: member.watchId, createdBy: member.userId });
}

/** Who is in a family, and as what. The watch's lock makes each change atomic. */
@Injectable()
export class Members {
  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
    private readonly alertActions: AlertActions,
    private readonly notifier: Notifier,
    private readonly channels: WorkingChannels,
  ) {}

  list(watchId: string): Promise<Member[]> {
    return listMembers(this.database.sql, this.channels, watchId);
  }

  changeRole(caller: Caller, userId: string, role: Role): Promise<Member> {
    const { watchId } = caller;
    return this.watches.changeAsMember(caller, async tx => {
      const family = await listMembers(tx.sql, this.channels, watchId);
      const member = findIn(family, userId);
      if (role !== 'owner') await giveUpOwnership(tx, family, member);
      await setRole(tx, { watchId, userId }, role);
      return { ...member, role };
    });
  }

  /** Anyone may leave. Only an owner may remove someone else. */
  remove(caller: Caller, userId: string): Promise<void> {
    const needs = userId === caller.userId ? 'member' : 'owner';
    return this.watches.changeAsMember({ ...caller, needs }, (tx, watch) =>
      this.takeOut(tx, watch, { userId, byId: caller.userId }),
    );
  }

  /** Ends a membership of a locked watch. `byId` is who ends it. */
  async takeOut(
    tx: Tx,
    watch: WatchRow,
    { userId, byId }: { userId: string; byId: string },
  ): Promise<void> {
    const watchId = watch.id;
    const isLeaving = userId === byId;
    const family = await listMembers(tx.sql, this.channels, watchId);
    const member = findIn(family, userId);
    await giveUpOwnership(tx, family, member);
    await deleteMembership(tx, { watchId, userId });
    // They may hold a spare code, from any owner.
    if (!isLeaving) await lapseInvites(tx, { watchId });
    await this.notifier.dropMember(tx, watchId, userId);
    // The watch's own hint no longer reaches them.
    tx.signal(USER_CHANGED, userId);

    const went = `${member.displayName} ${isLeaving ? 'left' : 'was removed from'}`;
    await this.notifier.tell(
      tx,
      {
        watchId,
        subject: `member ${userId}`,
        title: `${went} ${watch.wearerName}'s family`,
        body: 'They no longer get the alerts or see the location.',
        opens: 'watch',
      },
      { except: byId },
    );
    await this.alertActions.dropMember(tx, watch, userId, `${went} the family`);
  }
}
