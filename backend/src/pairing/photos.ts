import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { Refusal } from '../http/refusal.js';
import type { Caller } from '../watches/membership.js';
import { updateWatch, Watches } from '../watches/watches.js';

/** The wearer's photo. */
@Injectable()
export class Photos {
  constructor(
    private readonly database: Database,
    private readonly watches: Watches,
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
    return this.watches.change(caller, async (tx, watch) => {
      await tx.sql.deleteFrom('photos').where('watchId', '=', watchId).execute();
      if (jpeg) await tx.sql.insertInto('photos').values({ watchId, jpeg }).execute();
      await updateWatch(tx, watch, { photoId: jpeg && randomUUID() });
    });
  }
}
