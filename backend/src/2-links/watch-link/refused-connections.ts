import type { Socket } from 'node:net';
import { MINUTE, SECOND } from '@family-sos/contract';
import type { Log } from '../../1-base/log/log.js';
import { Framer } from './framer.js';
import type { WatchHandler } from './session.js';

const MOST_AT_ONCE = 32;
const MOST_A_MINUTE = 120;
const LISTEN_MS = 2 * SECOND;
const HEADER_BYTES = 64;

/**
 * A connection from outside the allowed addresses gets no answer, and nothing that it says is
 * believed. Its first bytes are read only to tell the operator which watch is being turned away.
 * Under a flood, all but a few are closed unread.
 */
export class RefusedConnections {
  private readonly open = new Set<Socket>();
  private readonly noted = new Set<string>();
  private notedSince = performance.now();

  constructor(private readonly log: Log) {}

  turnAway(socket: Socket, handler: WatchHandler): void {
    if (performance.now() - this.notedSince > MINUTE) {
      this.noted.clear();
      this.notedSince = performance.now();
    }
    if (this.open.size >= MOST_AT_ONCE || this.isFull) return void socket.destroy();
    const from = socket.remoteAddress ?? '';
    const close = () => socket.destroy();
    this.open.add(socket);
    socket.setTimeout(LISTEN_MS, close).on('error', close).on('end', close);
    socket.on('close', () => this.open.delete(socket));
    socket.once('data', data => {
      close();
      const framer = new Framer();
      const [frame] = [...framer.push(data.toString('latin1', 0, HEADER_BYTES)), ...framer.end()];
      if (!frame || this.isFull || this.noted.has(frame.id)) return;
      this.noted.add(frame.id);
      handler
        .refused?.(frame.id, from)
        .catch((err: unknown) => this.log.warn({ err }, 'A refused watch was not noted'));
    });
  }

  close(): void {
    for (const socket of this.open) socket.destroy();
  }

  private get isFull(): boolean {
    return this.noted.size >= MOST_A_MINUTE;
  }
}
