import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { InstantCommand } from '../../1-base/catalogue/payloads.js';
import type { Clock } from '../../1-base/clock/clock.js';
import type { Log } from '../../1-base/log/log.js';
import { CommandPrefix } from './command-prefix.js';
import { decode, type Message } from './decoder.js';
import { Framer, writeFrame, type Address, type Frame } from './framer.js';
import type { QueuedCommand, WatchReport } from './report.js';
import type { RoutineQueue } from './routine-queue.js';
import type { WatchHandler, WatchSession } from './session.js';
import { commandContent, toReport } from './translation.js';
import type { UnstoredAlarms } from './unstored-alarms.service.js';

// These two measure the network, so they run on real time and not on the product's clock.
const PAUSE_MS = 500;
const IDENTIFY_MS = 60_000;

const MAX_UNSENT_BYTES = 64 * 1024;
/** Reading goes on behind waiting frames, even hours of buffered ones, since an alarm may follow. */
const MAX_WAITING_BYTES = 64 * 1024;
const ENCRYPTED_OPENING = '\xFFAQSH';
const COMMAND_INDEX = '0001';

interface Received {
  frame: Frame;
  message: Message;
  report: WatchReport;
}

/** What all connections share. */
export interface ConnectionHost {
  handler: WatchHandler;
  unstored: UnstoredAlarms;
  routine: RoutineQueue;
  clock: Clock;
  log: Log;
  onIdentified(connection: Connection): void;
}

const isEmergency = ({ report }: Received): boolean => report.emergencies.length > 0;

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
  private readonly waiting: Received[] = [];
  private bytesSinceRest = 0;
  private leaveQueueNow?: () => void;
  private working: Promise<void> | null = null;
  private inputEnded = false;
  private refused = false;

  constructor(
    private readonly socket: Socket,
    private readonly host: ConnectionHost,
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
    const prefix = this.prefixes.choose(this.address.prefix, content, this.host.clock.now());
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
    this.host.log.warn({ from, wireId }, `Closed a watch connection: ${reason}`);
    this.socket.destroy();
  }

  private receive(chunk: string): void {
    if (this.opening.length < ENCRYPTED_OPENING.length) {
      this.opening = (this.opening + chunk).slice(0, ENCRYPTED_OPENING.length);
      if (this.opening === ENCRYPTED_OPENING) {
        return this.refuse('encrypted firmware, ask the supplier for the plain protocol');
      }
    }
    this.bytesSinceRest += chunk.length;
    if (this.bytesSinceRest >= MAX_WAITING_BYTES) this.socket.pause();
    this.accept(this.framer.push(chunk));
    if (this.framer.overflowed) this.refuse('more than 64 KiB without a whole frame');
  }

  private endInput(): void {
    if (this.inputEnded) return;
    this.inputEnded = true;
    this.accept(this.framer.end());
  }

  private accept(frames: Frame[]): void {
    const received = frames.flatMap(frame => this.read(frame));
    this.messagesReceived += received.length;
    this.waiting.push(...received);
    if (received.some(isEmergency)) this.leaveQueueNow?.();
    if (this.waiting.length > 0) this.working ??= this.work();
    if (this.working) this.expectPause();
    else this.rest();
  }

  private read(frame: Frame): Received | [] {
    try {
      const message = decode(frame.content, frame.prefix);
      return { frame, message, report: toReport(message) };
    } catch (err) {
      this.host.log.error({ err, wireId: frame.id }, 'A message from a watch could not be read');
      return [];
    }
  }

  private async work(): Promise<void> {
    for (let next = this.waiting.shift(); next; next = this.waiting.shift()) {
      if (isEmergency(next) || this.waiting.some(isEmergency)) await this.handle(next);
      else await this.handleInTurn(next);
      // One frame a turn, so that a flood cannot keep other watches waiting.
      if (this.waiting.length > 0) await nextTurn();
    }
    this.working = null;
    this.rest();
  }

  private async handleInTurn(received: Received): Promise<void> {
    const { routine } = this.host;
    await new Promise<void>(start => (this.leaveQueueNow = routine.join(start)));
    await this.handle(received);
    routine.finish();
  }

  private rest(): void {
    if (this.inputEnded) return this.socket.destroySoon();
    this.bytesSinceRest = 0;
    this.socket.resume();
    this.expectPause();
  }

  private expectPause(): void {
    clearTimeout(this.pauseTimer);
    if (!this.framer.holdsFrame || this.inputEnded || this.socket.isPaused()) return;
    this.pauseTimer = setTimeout(() => this.endFrameAtPause(), PAUSE_MS);
  }

  private endFrameAtPause(): void {
    const frames = this.framer.pause();
    if (frames.length > 0) this.accept(frames);
  }

  private async handle({ frame, message, report }: Received): Promise<void> {
    this.messageInHand += 1;
    try {
      if (!this.address && !this.refused) await this.identify(frame);
      if (frame.id !== this.address?.id) return;
      this.prefixes.heard(message.word);
      await this.host.handler.report(this, report);
      this.host.unstored.stored(frame.id, report);
      if (message.reply) this.write(frame, message.reply);
    } catch (err) {
      this.host.unstored.failed(frame.id, report);
      this.host.log.error({ err, wireId: frame.id }, 'A message from a watch was left unanswered');
    }
  }

  private async identify({ prefix, id, index }: Frame): Promise<void> {
    const imei = await this.host.handler.lookUp(id);
    if (imei === undefined) {
      this.refused = true;
      return this.refuse('no watch is registered with its id', id);
    }
    clearTimeout(this.identifyTimer);
    this.identifyTimer = undefined;
    this.imei = imei;
    this.address = { prefix, id, index };
    if (this.isOpen) this.host.onIdentified(this);
  }

  private async finish(): Promise<void> {
    clearTimeout(this.identifyTimer);
    this.endInput();
    await this.working;
    if (!this.address) return;
    await this.host.handler.disconnected(this).catch((err: unknown) => {
      this.host.log.error({ err, imei: this.imei }, 'A disconnection was not recorded');
    });
  }
}
