import type { Member } from '@family-sos/contract';
import type { Channels } from '../channels/channels.js';
import type { Sql } from '../database/engine.js';
import { instant } from '../database/instant.js';
import { isWakeable, numberToText, reachedBy, showsAlerts } from '../phones/reach.js';
import { shownName } from '../sign-in/accounts.js';

/** In the order in which they joined, with how alerts reach each. Their numbers stay private. */
export async function listMembers(
  sql: Sql,
  channels: Channels,
  watchId: string,
): Promise<Member[]> {
  const family = sql.selectFrom('memberships').where('watchId', '=', watchId);
  const members = await family
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'role', 'joinedAt', 'displayName', 'phone', 'phoneVerifiedAt'])
    .orderBy('joinedAt')
    .execute();
  const devices = await family
    .innerJoin('devices', 'devices.userId', 'memberships.userId')
    .selectAll('devices')
    .execute();
  return members.map(({ userId, role, joinedAt, displayName, ...number }) => {
    const own = devices.filter(device => device.userId === userId && showsAlerts(device));
    return {
      watchId,
      userId,
      displayName: shownName(displayName),
      role,
      joinedAt: instant(joinedAt),
      deviceCount: own.length,
      wakeable: own.some(device => isWakeable(channels, device)),
      textable: numberToText(channels, number) !== null,
      reachedBy: reachedBy(channels, number, own),
    };
  });
}
