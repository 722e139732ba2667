import type { FallSensor, Scale } from './fall-sensor.js';

/** `silent` keeps the socket open, and neither hears nor speaks. */
export const CONNECTIONS = ['connected', 'silent', 'disconnected', 'off'] as const;
/** `drop` obeys a command and sends no ack. `ignore` loses the command itself. */
export const ACK_MODES = ['prompt', 'delay', 'repeat', 'drop', 'ignore'] as const;
/** `LSSET`, `LSSET,4` or `LSSET,4+6`. */
export const ACK_SHAPES = ['word', 'value', 'echo'] as const;
/** Besides satellites. `wifi` is routers and a mast, `cell` the mast alone. */
export const HEARS = ['wifi', 'cell', 'nothing'] as const;

/** `reset` has started again from the first day of 2020, and `stuck` stands still. */
export const CLOCKS = ['right', '90_s_fast', '2_h_fast', '5_h_slow', 'reset', 'stuck'] as const;
/** `when_asked` sends nothing but heartbeats, except after `CR`. */
export const POSITION_MODES = ['regularly', 'when_asked'] as const;
/** The prefixes that it takes commands with. */
export const COMMAND_PREFIXES = ['both', '3G', 'SG'] as const;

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
  /** False for firmware that ignores `DPHBX`, and erases only by a blank `PHBX`. */
  knowsDphbx: boolean;
  clock: (typeof CLOCKS)[number];
  positions: (typeof POSITION_MODES)[number];
  commandPrefix: (typeof COMMAND_PREFIXES)[number];
  /** It speaks with the prefix `SG`, and puts the battery second in a heartbeat. */
  batterySecond: boolean;
  /** Its positions and alarms are a plain `UD` and `AL`, which do not name the kind of network. */
  plainWords: boolean;
  /** It sends an alarm of its own, with the status `00000009`, as its battery falls to 15%. */
  warnsOfBattery: boolean;
  /** It hangs up once an alarm is answered, and calls again 20 s later. */
  hangsUpAfterAlarm: boolean;
}

export interface WatchChange extends Partial<WatchSettings> {
  scale?: Scale;
}

/** All that a pretend watch still knows after a restart. */
export interface WatchMemory extends WatchSettings {
  imei: string;
  /** When `clock` was last changed. */
  clockSetAt?: number;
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
  knowsDphbx: true,
  clock: 'right',
  positions: 'regularly',
  commandPrefix: 'both',
  batterySecond: false,
  plainWords: false,
  warnsOfBattery: false,
  hangsUpAfterAlarm: false,
};
