import { SECOND } from '@family-sos/contract';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../../1-base/http/refusal.js';
import type { Caller } from './membership.js';
import { isReachable } from './presence.service.js';
import { WatchCommands } from './watch-commands.service.js';
import { updateWatch, WatchRecords } from './watch-records.service.js';

const COOLDOWN_MS = 60 * SECOND;

/** The cooldown is the whole family's, and the watch's lock upholds it. */
@Injectable()
export class FindMyWatch {
  constructor(
    private readonly watches: WatchRecords,
    private readonly commands: WatchCommands,
  ) {}

  ring(caller: Caller): Promise<void> {
    return this.watches.changeAsMember(caller, async (tx, watch) => {
      if (!(await isReachable(tx.sql, watch, tx.now))) {
        throw new Refusal('watch_offline', 'Watch offline');
      }
      const waitMs = Math.min((watch.rungAt ?? 0) + COOLDOWN_MS - tx.now, COOLDOWN_MS);
      if (waitMs > 0) {
        const wait = `${Math.ceil(waitMs / SECOND)} s`;
        throw new Refusal('cooldown', `The watch was just asked to ring. Try again in ${wait}.`);
      }
      await updateWatch(tx, watch, { rungAt: tx.now });
      this.commands.sendNow(tx, watch.imei, 'ring');
    });
  }
}
