import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database } from '../../1-base/database/database.js';
import { Refusal } from '../../1-base/http/refusal.js';
import type { Caller } from '../../3-people/watch-records/membership.js';
import { updateWatch, WatchRecords } from '../../3-people/watch-records/watch-records.service.js';

/** The wearer's photo. */
@Injectable()
export class Photos {
  constructor(
    private readonly database: Database,
    private readonly watches: WatchRecords,
  ) {}

  async read(watchId: string): Promise<Buffer> {
    const { jpeg } = await this.database.sql
      .selectFrom('photos')
      .select('jpeg')
      .where('watchId', '=', watchId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found', 'This wearer has no photo.'));
    return jpeg;
  }

  /** Null removes it. */
  replace(caller: Caller, jpeg: Buffer | null): Promise<void> {
    const { watchId } = caller;
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      await tx.sql.deleteFrom('photos').where('watchId', '=', watchId).execute();
      if (jpeg) await tx.sql.insertInto('photos').values({ watchId, jpeg }).execute();
      await updateWatch(tx, watch, { photoId: jpeg && randomUUID() });
    });
  }
}
