import type { FallSensor, Scale } from './fall-sensor.js';

/** `silent` keeps the socket open, and neither hears nor speaks. */
export const CONNECTIONS = ['connected', 'silent', 'disconnected', 'off'] as const;
/** `drop` obeys a command and sends no ack. `ignore` loses the command itself. */
export const ACK_MODES = ['prompt', 'delay', 'repeat', 'drop', 'ignore'] as const;
/** `LSSET`, `LSSET,4` or `LSSET,4+6`. */
export const ACK_SHAPES = ['word', 'value', 'echo'] as const;
/** Besides satellites. `wifi` is routers and a mast, `cell` the mast alone. */
export const HEARS = ['wifi', 'cell', 'nothing'] as const;

export interface WatchSettings {
  connection: (typeof CONNECTIONS)[number];
  acks: (typeof ACK_MODES)[number];
  ackShape: (typeof ACK_SHAPES)[number];
  ackDelayMs: number;
  /** False for firmware that obeys `LSSET` and never acknowledges it. */
  acksLsset: boolean;
  /** True for firmware that reports no fall until it has had `FON,1`. Others do not know the word. */
  needsFon: boolean;
  batteryPct: number;
  /** Whether it has a satellite fix. */
  fix: boolean;
  hears: (typeof HEARS)[number];
  lat: number;
  lng: number;
  /** It refuses a phone book entry in a higher slot. */
  bookSlots: number;
}

export interface WatchChange extends Partial<WatchSettings> {
  scale?: Scale;
}

/** All that a pretend watch still knows after a restart. */
export interface WatchMemory extends WatchSettings {
  imei: string;
  fall: FallSensor;
  /** Whether it has had `FON,1` since its last reset. */
  hadFon?: boolean;
  phoneBook: Record<string, { name: string; phone: string }>;
  /** The contents of the alarm frames that the server has not answered, oldest first. */
  unansweredAlarms: string[];
}

export const USUAL_SETTINGS: WatchSettings = {
  connection: 'connected',
  acks: 'prompt',
  ackShape: 'value',
  ackDelayMs: 10_000,
  acksLsset: true,
  needsFon: false,
  batteryPct: 84,
  fix: true,
  hears: 'wifi',
  lat: 51.14648,
  lng: 0.87376,
  bookSlots: 30,
};
