import { Injectable } from '@nestjs/common';
import type { InstantCommand } from '../../1-base/catalogue/payloads.js';
import { INSTANT_COMMAND } from '../../1-base/catalogue/topics.js';
import { Database, type Tx } from '../../1-base/database/database.js';
import { WatchLink } from '../../2-links/watch-link/watch-link.service.js';

/** Reaches a watch through whichever process holds its socket. Nothing is kept for later. */
@Injectable()
export class WatchCommands {
  constructor(database: Database, link: WatchLink) {
    database.signals.on(INSTANT_COMMAND, 'WatchCommands', ({ imei, command }) =>
      link.send(imei, command),
    );
  }

  sendNow(tx: Tx, imei: string, command: InstantCommand): void {
    tx.signal(INSTANT_COMMAND, { imei, command });
  }
}
