import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../clock/clock.js';
import type { Log } from '../log/log.js';
import { CommandPrefix } from './command-prefix.js';
import { decode } from './decoder.js';
import { Framer, writeFrame, type Address, type Frame } from './framer.js';
import type { InstantCommand, QueuedCommand, WatchReport } from './report.js';
import type { WatchHandler, WatchSession } from './session.js';
import { commandContent, toReport } from './translation.js';
import type { UnstoredAlarms } from './unstored-alarms.js';

// These two measure the network, so they run on real time and not on the product's clock.
const PAUSE_MS = 500;
const IDENTIFY_MS = 60_000;

const MAX_UNSENT_BYTES = 64 * 1024;
const ENCRYPTED_OPENING = '\xFFAQSH';
const COMMAND_INDEX = '0001';

/** One socket: it becomes a watch's session with its first frame, and handles frames in order. */
export class Connection implements WatchSession {
  readonly id = randomUUID();
  imei = '';
  messagesReceived = 0;
  messageInHand = 0;
  /** Resolves when the socket has closed and all that it brought has been handled. */
  readonly finished: Promise<void>;

  private readonly framer = new Framer();
  private readonly prefixes = new CommandPrefix();
  private identifyTimer?: NodeJS.Timeout;
  private pauseTimer?: NodeJS.Timeout;
  private address: Address | null = null;
  private opening = '';
  private waiting: Frame[] = [];
  private working: Promise<void> | null = null;
  private inputEnded = false;
  private refused = false;

  constructor(
    private readonly socket: Socket,
    private readonly handler: WatchHandler,
    private readonly unstored: UnstoredAlarms,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly onIdentified: (connection: Connection) => void,
  ) {
    this.identifyTimer = setTimeout(() => this.close(), IDENTIFY_MS);
    socket.on('data', (chunk: Buffer) => this.receive(chunk.toString('latin1')));
    socket.on('end', () => this.endInput());
    // Resets are routine on mobile networks, and 'close' follows.
    socket.on('error', () => {});
    this.finished = new Promise(resolve => socket.on('close', () => resolve(this.finish())));
  }

  get isOpen(): boolean {
    return !this.inputEnded && !this.socket.destroyed;
  }

  get commandPrefix(): string | null {
    return this.prefixes.answered;
  }

  set commandPrefix(prefix: string | null) {
    this.prefixes.answered = prefix;
  }

  send(command: InstantCommand | QueuedCommand): boolean {
    if (!this.address || !this.isOpen) return false;
    const index = this.address.index && COMMAND_INDEX;
    const content = commandContent(command);
    const prefix = this.prefixes.choose(this.address.prefix, content, this.clock.now());
    this.write({ ...this.address, prefix, index }, content);
    return true;
  }

  close(): void {
    // Whatever a pause has held back is still handled.
    while (this.socket.isPaused() && this.socket.read() !== null);
    this.socket.destroy();
  }

  private write(address: Address, content: string): void {
    if (this.socket.writableLength > MAX_UNSENT_BYTES) this.socket.destroy();
    if (this.socket.writable) this.socket.write(writeFrame(address, content), 'latin1');
  }

  private refuse(reason: string, wireId = this.address?.id): void {
    const from = this.socket.remoteAddress;
    this.log.warn({ from, wireId }, `Closed a watch connection: ${reason}`);
    this.socket.destroy();
  }

  private receive(chunk: string): void {
    if (this.opening.length < ENCRYPTED_OPENING.length) {
      this.opening = (this.opening + chunk).slice(0, ENCRYPTED_OPENING.length);
      if (this.opening === ENCRYPTED_OPENING) {
        return this.refuse('encrypted firmware, ask the supplier for the plain protocol');
      }
    }
    if (this.working) this.socket.pause();
    this.accept(this.framer.push(chunk));
    if (this.framer.overflowed) this.refuse('more than 64 KiB without a whole frame');
  }

  private endInput(): void {
    if (this.inputEnded) return;
    this.inputEnded = true;
    this.accept(this.framer.end());
  }

  private accept(frames: Frame[]): void {
    clearTimeout(this.pauseTimer);
    this.messagesReceived += frames.length;
    this.waiting = this.waiting.concat(frames);
    if (this.working) return;
    if (frames.length > 0) this.working = this.work();
    else this.rest();
  }

  private async work(): Promise<void> {
    while (this.waiting.length > 0) {
      const frames = this.waiting;
      this.waiting = [];
      for (const frame of frames) {
        await this.handle(frame);
        // One frame a turn, so that a flood cannot keep other watches waiting.
        if (this.messageInHand < this.messagesReceived) await nextTurn();
      }
    }
    this.working = null;
    this.rest();
  }

  private rest(): void {
    if (this.inputEnded) return this.socket.destroySoon();
    this.socket.resume();
    if (this.framer.holdsFrame) {
      this.pauseTimer = setTimeout(() => this.endFrameAtPause(), PAUSE_MS);
    }
  }

  private endFrameAtPause(): void {
    const frames = this.framer.pause();
    if (frames.length > 0) this.accept(frames);
  }

  private async handle(frame: Frame): Promise<void> {
    this.messageInHand += 1;
    let report: WatchReport | undefined;
    try {
      const message = decode(frame.content, frame.prefix);
      report = toReport(message);
      if (!this.address && !this.refused) await this.identify(frame);
      if (frame.id !== this.address?.id) return;
      this.prefixes.heard(message.word);
      await this.handler.report(this, report);
      this.unstored.stored(frame.id, report);
      if (message.reply) this.write(frame, message.reply);
    } catch (err) {
      if (report) this.unstored.failed(frame.id, report);
      this.log.error({ err, wireId: frame.id }, 'A message from a watch was left unanswered');
    }
  }

  private async identify({ prefix, id, index }: Frame): Promise<void> {
    const imei = await this.handler.lookUp(id);
    if (imei === undefined) {
      this.refused = true;
      return this.refuse('no watch is registered with its id', id);
    }
    clearTimeout(this.identifyTimer);
    this.identifyTimer = undefined;
    this.imei = imei;
    this.address = { prefix, id, index };
    if (this.isOpen) this.onIdentified(this);
  }

  private async finish(): Promise<void> {
    clearTimeout(this.identifyTimer);
    this.endInput();
    await this.working;
    if (!this.address) return;
    await this.handler.disconnected(this).catch((err: unknown) => {
      this.log.error({ err, imei: this.imei }, 'A disconnection was not recorded');
    });
  }
}
