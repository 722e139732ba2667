import { connect, type Socket } from 'node:net';
import { withinPatience } from '../clock/patience.js';
import { decodeFrames, encodeFrame, heartbeatContent, wireId, type HeardFrame } from './frames.js';
import type { WatchMemory } from './memory.js';

export interface ServerAddress {
  host: string;
  port: number;
}

interface LineEvents {
  heard(frame: HeardFrame): void;
  closed(): void;
}

/** One TCP connection of a pretend watch. */
export class Line {
  /** Whether something was sent after the last heartbeat. */
  private hasNews = false;
  private lastReply: Promise<void> | null = null;
  private readonly socket: Socket;
  private readonly closed: Promise<void>;
  private readonly awaitingReply: (() => void)[] = [];
  private held = '';

  constructor(
    address: ServerAddress,
    private readonly memory: WatchMemory,
    private readonly events: LineEvents,
  ) {
    this.socket = connect({ ...address, noDelay: true }).setEncoding('latin1');
    this.socket.on('data', (data: string) => this.read(data));
    // Every error is followed by `close`.
    this.socket.on('error', () => undefined);
    this.closed = new Promise(resolve => {
      this.socket.on('close', () => {
        for (const stopWaiting of this.awaitingReply.splice(0)) stopWaiting();
        events.closed();
        resolve();
      });
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === 'open';
  }

  send(content: string): void {
    if (!this.socket.writable) return;
    const { imei, batterySecond } = this.memory;
    this.socket.write(encodeFrame(batterySecond ? 'SG' : '3G', wireId(imei), content), 'latin1');
    this.hasNews = true;
  }

  heartbeat(): void {
    this.send(heartbeatContent(this.memory));
    this.hasNews = false;
    if (this.socket.writable) this.lastReply = new Promise(done => this.awaitingReply.push(done));
  }

  /**
   * Waits until the server has dealt with all that was sent, and returns whether there was any.
   * The server takes frames in order, so the reply to a heartbeat vouches for all before it.
   */
  async flush(): Promise<boolean> {
    if (this.hasNews) this.heartbeat();
    const reply = this.lastReply;
    if (!reply) return false;
    await withinPatience(reply);
    if (this.lastReply === reply) this.lastReply = null;
    return true;
  }

  /** Resolves when the server has closed its side too. */
  async hangUp(): Promise<void> {
    this.socket.end();
    await withinPatience(this.closed);
    this.cut();
  }

  cut(): void {
    this.socket.destroy();
  }

  private read(data: string): void {
    const { frames, rest } = decodeFrames(wireId(this.memory.imei), this.held + data);
    this.held = rest;
    for (const frame of frames) {
      if (frame.content === 'LK') this.awaitingReply.shift()?.();
      else this.events.heard(frame);
    }
  }
}
