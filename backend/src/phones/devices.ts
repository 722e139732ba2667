import { randomUUID } from 'node:crypto';
import type { Device, DeviceRegistration } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { instant } from '../database/instant.js';
import { USER_CHANGED } from '../sign-in/accounts.js';
import type { Session } from '../sign-in/sessions.js';

@Injectable()
export class Devices {
  constructor(private readonly database: Database) {}

  /** A session has one device, and a push token belongs to the session that last registered it. */
  register(session: Session, { pushToken, platform }: DeviceRegistration): Promise<Device> {
    const { sessionId, userId } = session;
    return this.database.transaction(async tx => {
      await tx
        .lock(tx.sql.selectFrom('sessions').select('id').where('id', '=', sessionId))
        .execute();
      const replaced = await tx.sql
        .deleteFrom('devices')
        .where(eb => eb.or([eb('sessionId', '=', sessionId), eb('pushToken', '=', pushToken)]))
        .returningAll()
        .execute();
      const id = replaced.find(device => device.sessionId === sessionId)?.id ?? randomUUID();
      await tx.sql
        .insertInto('devices')
        .values({ id, sessionId, userId, pushToken, platform })
        .onConflict(conflict =>
          conflict.column('pushToken').doUpdateSet({ id, sessionId, userId, platform }),
        )
        .execute();
      for (const changed of new Set([userId, ...replaced.map(device => device.userId)])) {
        tx.signal(USER_CHANGED, changed);
      }
      return { id, userId, pushToken, platform, lastActiveAt: instant(tx.now) };
    });
  }

  async remove({ sessionId, userId }: Session): Promise<void> {
    await this.database.transaction(async tx => {
      await tx.sql.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
      tx.signal(USER_CHANGED, userId);
    });
  }
}
