import { randomUUID } from 'node:crypto';
import {
  MAX_PHONES,
  type Device,
  type DeviceRegistration,
  type DeviceStatus,
} from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { USER_CHANGED } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { instant } from '../../1-base/database/instant.js';
import { WorkingChannels } from '../../2-links/channels/working-channels.service.js';
import { markSessionUsed, type Session } from '../sign-in/sessions.service.js';
import { isWakeable } from './reach.js';

/** Every alert stores a push for each phone, so one person's phones must not be without number. */
async function dropSurplusPhones({ sql }: Tx, { userId, sessionId }: Session): Promise<void> {
  const others = await sql
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('devices.id')
    .where('devices.userId', '=', userId)
    .where('sessionId', '!=', sessionId)
    .orderBy('lastUsedAt', 'desc')
    .execute();
  for (const { id } of others.slice(MAX_PHONES - 1)) {
    await sql.deleteFrom('devices').where('id', '=', id).execute();
  }
}

@Injectable()
export class Devices {
  constructor(
    private readonly database: Database,
    private readonly channels: WorkingChannels,
  ) {}

  /** A session has one device, and a push token belongs to the session that last registered it. */
  register(
    session: Session,
    { pushToken, platform, blocked }: DeviceRegistration,
  ): Promise<Device> {
    const { sessionId, userId } = session;
    return this.database.transaction(async tx => {
      await tx.lock(tx.sql.selectFrom('users').select('id').where('id', '=', userId)).execute();
      await markSessionUsed(tx, sessionId);
      const replaced = await tx.sql
        .deleteFrom('devices')
        .where(eb => eb.or([eb('sessionId', '=', sessionId), eb('pushToken', '=', pushToken)]))
        .returningAll()
        .execute();
      const before = replaced.find(device => device.sessionId === sessionId);
      const id = before?.id ?? randomUUID();
      const isBlocked = blocked ?? Boolean(before?.blockedAt);
      const device = {
        ...{ id, sessionId, userId, pushToken, platform },
        blockedAt: isBlocked ? tx.now : null,
        // The app registers at every launch, which proves nothing about a token.
        tokenDeadAt: replaced.find(old => old.pushToken === pushToken)?.tokenDeadAt ?? null,
      };
      await tx.sql
        .insertInto('devices')
        .values(device)
        .onConflict(conflict => conflict.column('pushToken').doUpdateSet(device))
        .execute();
      await dropSurplusPhones(tx, session);
      for (const changed of new Set([userId, ...replaced.map(old => old.userId)])) {
        tx.signal(USER_CHANGED, changed);
      }
      return { id, userId, pushToken, platform, blocked: isBlocked, lastActiveAt: instant(tx.now) };
    });
  }

  async status({ sessionId }: Session): Promise<DeviceStatus> {
    const device = await this.database.sql
      .selectFrom('devices')
      .selectAll()
      .where('sessionId', '=', sessionId)
      .executeTakeFirst();
    return { registered: !!device, wakeable: !!device && isWakeable(this.channels, device) };
  }

  /** A dead token's device stays: its open app is still reached, and a relay can be wrong. */
  async markToken(pushToken: string, { isDead }: { isDead: boolean }): Promise<void> {
    await this.database.transaction(async tx => {
      const device = await tx.sql
        .updateTable('devices')
        .set({ tokenDeadAt: isDead ? tx.now : null })
        .where('pushToken', '=', pushToken)
        .returning('userId')
        .executeTakeFirst();
      if (device) tx.signal(USER_CHANGED, device.userId);
    });
  }

  async remove({ sessionId, userId }: Session): Promise<void> {
    await this.database.transaction(async tx => {
      await tx.sql.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
      tx.signal(USER_CHANGED, userId);
    });
  }
}
