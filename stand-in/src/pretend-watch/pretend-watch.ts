import { Refusal, type Cancel, type Clock } from '@family-sos/backend';
import { MINUTE, SECOND, type Instant } from '@family-sos/contract';
import { configContent, obey } from './commands.js';
import { dateOnWatch } from './dates.js';
import { FALL_FORCES, factorySensor, notices, type FallForce } from './fall-sensor.js';
import { STATUS, positionBody, type HeardFrame } from './frames.js';
import { Line, type ServerAddress } from './line.js';
import type { WatchChange, WatchMemory } from './memory.js';

const REPORT_EVERY_MS = 5 * MINUTE;
const LIVE_REPORT_EVERY_MS = 10 * SECOND;
const LIVE_FOR_MS = 3 * MINUTE;
const RING_FOR_MS = MINUTE;
const REPEAT_ALARM_MS = 30 * SECOND;
const REDIAL_MS = 5 * SECOND;
const REDIAL_AFTER_ALARM_MS = 20 * SECOND;
const OWN_WARNING_PCT = 15;
const COMMANDS_KEPT = 500;
/** About 40 m to the north-east. */
const STRIDE = { lat: 0.00025, lng: 0.0004 };

interface WatchSurroundings {
  server: ServerAddress;
  clock: Clock;
  /** Keeps the watch's memory. It never rejects. */
  save(): Promise<void>;
}

export interface WatchView extends WatchMemory {
  socketOpen: boolean;
  ringing: boolean;
  /** The falls that its present setting would report. */
  notices: FallForce[];
  /** What it has heard from the server, replies aside, oldest first. */
  commands: { text: string; at: Instant }[];
}

/** A TCP client that behaves as an SOS watch does, on the stand-in's clock. */
export class PretendWatch {
  private line: Line | null = null;
  private readonly timers = new Map<'report' | 'alarm' | 'redial', Cancel>();
  private readonly commands: WatchView['commands'] = [];
  private work: Promise<unknown> = Promise.resolve();
  private liveUntil = 0;
  private ringsUntil = 0;

  constructor(
    readonly memory: WatchMemory,
    private readonly around: WatchSurroundings,
  ) {}

  view(): WatchView {
    return {
      ...this.memory,
      socketOpen: this.line?.isOpen ?? false,
      ringing: this.around.clock.now() < this.ringsUntil,
      notices: FALL_FORCES.filter(force => notices(this.memory, force)),
      commands: this.commands,
    };
  }

  /** Connects if it should be connected and is not, and says what it has to say. */
  resume(): void {
    if (this.memory.connection !== 'connected') return;
    if (!this.line) this.dial();
    this.sendAlarms();
    this.report();
  }

  async change({ scale, ...settings }: WatchChange): Promise<void> {
    const { memory } = this;
    const before = { ...memory };
    if (settings.connection === 'off') this.say('POWEROFF');
    Object.assign(memory, settings);
    if (memory.clock !== before.clock) memory.clockSetAt = this.around.clock.now();
    if (scale && scale !== memory.fall.scale) {
      memory.fall = factorySensor(scale);
      await this.hangUp();
    }
    if (memory.connection === 'off' || memory.connection === 'disconnected') await this.hangUp();
    await this.around.save();
    const reported = ['connection', 'batteryPct', 'fix', 'hears', 'lat', 'lng', 'clock'] as const;
    if (!this.line || reported.some(key => memory[key] !== before[key])) this.resume();
    const ranLow = before.batteryPct > OWN_WARNING_PCT && memory.batteryPct <= OWN_WARNING_PCT;
    if (ranLow && memory.warnsOfBattery) await this.raise(STATUS.lowBattery);
  }

  walk(): Promise<void> {
    const { lat, lng } = this.memory;
    return this.change({
      lat: Math.min(lat + STRIDE.lat, 90),
      lng: Math.min(lng + STRIDE.lng, 180),
    });
  }

  /** Goes back to the factory's fall setting and an empty phone book, and restarts. */
  async reset(): Promise<void> {
    this.memory.fall = factorySensor(this.memory.fall.scale);
    this.memory.hadFon = false;
    this.memory.phoneBook = {};
    await this.hangUp();
    await this.change({});
  }

  pressSos(): Promise<void> {
    this.requirePower();
    return this.raise(STATUS.sos);
  }

  /** Returns whether the watch noticed. */
  async fall(force: FallForce): Promise<boolean> {
    this.requirePower();
    const noticed = notices(this.memory, force);
    if (noticed) await this.raise(STATUS.fall);
    return noticed;
  }

  /** Waits until the server has dealt with all that was sent. Returns whether there was any. */
  async catchUp(): Promise<boolean> {
    await this.work;
    if (this.memory.connection !== 'connected' || !this.line) return false;
    return this.line.flush();
  }

  async stop(): Promise<void> {
    this.release()?.cut();
    await this.work;
  }

  private requirePower(): void {
    if (this.memory.connection !== 'off') return;
    throw new Refusal('watch_offline', 'The watch is switched off. Switch it on first.');
  }

  private dial(): void {
    const line: Line = new Line(this.around.server, this.memory, {
      heard: frame => {
        if (line !== this.line || this.memory.connection !== 'connected') return;
        this.work = this.work.then(() => this.hear(frame, line));
      },
      closed: () => {
        if (line !== this.line) return;
        this.release();
        this.schedule('redial', REDIAL_MS, () => this.resume());
      },
    });
    this.line = line;
    this.say(configContent(this.memory));
  }

  private async hangUp(): Promise<void> {
    await this.release()?.hangUp();
  }

  private release(): Line | null {
    for (const cancel of this.timers.values()) cancel();
    const { line } = this;
    this.line = null;
    this.liveUntil = 0;
    return line;
  }

  private say(content: string): void {
    if (this.memory.connection === 'connected') this.line?.send(content);
  }

  private sighting(word: 'UD' | 'AL', status: number): string {
    const { memory } = this;
    const body = positionBody(dateOnWatch(memory, this.around.clock.now()), memory, status);
    return `${word}${memory.plainWords ? '' : '_LTE'},${body}`;
  }

  private async raise(status: number): Promise<void> {
    this.memory.unansweredAlarms.push(this.sighting('AL', status));
    await this.around.save();
    if (this.memory.unansweredAlarms.length === 1) this.sendAlarms();
  }

  /** One at a time, since the reply does not say which alarm it answers. */
  private sendAlarms(): void {
    const [oldest] = this.memory.unansweredAlarms;
    if (!oldest || !this.line || this.memory.connection !== 'connected') return;
    this.say(oldest);
    this.schedule('alarm', REPEAT_ALARM_MS, () => this.sendAlarms());
  }

  private report(): void {
    if (!this.line || this.memory.connection !== 'connected') return;
    const isLive = this.around.clock.now() < this.liveUntil;
    if (isLive || this.memory.positions === 'regularly') this.say(this.sighting('UD', STATUS.none));
    this.line.heartbeat();
    const everyMs = isLive ? LIVE_REPORT_EVERY_MS : REPORT_EVERY_MS;
    this.schedule('report', everyMs, () => this.report());
  }

  private async alarmAnswered(): Promise<void> {
    this.timers.get('alarm')?.();
    this.memory.unansweredAlarms.shift();
    if (this.memory.hangsUpAfterAlarm) {
      await this.hangUp();
      this.schedule('redial', REDIAL_AFTER_ALARM_MS, () => this.resume());
    }
    this.sendAlarms();
    await this.around.save();
  }

  private async hear({ prefix, content }: HeardFrame, line: Line): Promise<void> {
    if (content === 'CONFIG,1') return;
    if (content === 'AL') return this.alarmAnswered();
    const now = this.around.clock.now();
    this.commands.push({ text: content, at: new Date(now).toISOString() });
    if (this.commands.length > COMMANDS_KEPT) this.commands.shift();
    const { acks, commandPrefix } = this.memory;
    if (acks === 'ignore' || (commandPrefix !== 'both' && commandPrefix !== prefix)) return;

    const ack = obey(this.memory, content);
    if (ack === null) return;
    // What it acknowledges it must still hold after a crash.
    await this.around.save();
    this.acknowledge(ack, line);
    if (content === 'FIND') this.ringsUntil = now + RING_FOR_MS;
    if (content === 'CR' && line === this.line) {
      this.liveUntil = now + LIVE_FOR_MS;
      this.report();
    }
  }

  private acknowledge(ack: string, line: Line): void {
    const { acks, ackDelayMs } = this.memory;
    const send = () => {
      if (line === this.line) this.say(ack);
    };
    if (acks === 'delay') this.around.clock.after(ackDelayMs, send);
    if (acks === 'prompt' || acks === 'repeat') send();
    if (acks === 'repeat') send();
  }

  private schedule(name: 'report' | 'alarm' | 'redial', ms: number, task: () => void): void {
    this.timers.get(name)?.();
    this.timers.set(name, this.around.clock.after(ms, task));
  }
}
