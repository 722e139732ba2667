import { Injectable } from '@nestjs/common';
import { Database, type Tx } from '../../1-base/database/database.js';
import type { Topic } from '../../1-base/database/signals.js';
import type { InstantCommand } from '../../2-links/watch-link/report.js';
import { WatchLink } from '../../2-links/watch-link/watch-link.service.js';

const INSTANT_COMMAND: Topic<{ imei: string; command: InstantCommand }> = {
  name: 'instant-command',
};

/** Reaches a watch through whichever process holds its socket. Nothing is kept for later. */
@Injectable()
export class WatchCommands {
  constructor(database: Database, link: WatchLink) {
    database.signals.on(INSTANT_COMMAND, ({ imei, command }) => link.send(imei, command));
  }

  sendNow(tx: Tx, imei: string, command: InstantCommand): void {
    tx.signal(INSTANT_COMMAND, { imei, command });
  }
}
