import type { Member } from '@family-sos/contract';
import type { Sql } from '../../1-base/database/engine.js';
import { instant } from '../../1-base/database/instant.js';
import type { Channels } from '../../2-links/channels/channels.js';
import {
  isWakeable,
  numberToText,
  reachedBy,
  showsAlerts,
} from '../../3-people/notifications/reach.js';
import { shownName } from '../../3-people/sign-in/accounts.service.js';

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
