import type { EmergencyType, NamedNumber } from '@family-sos/contract';
import type { AccessPoint, Cell } from '../../1-base/catalogue/payloads.js';

export interface Fix {
  lat: number;
  lng: number;
  /** Null when the watch does not say. */
  accuracyM: number | null;
}

/** What the watch could tell of its whereabouts at one moment. */
export interface Sighting {
  /** By the watch's clock. Null when its date is impossible. */
  recordedAt: number | null;
  /** Stored while out of coverage and sent later. */
  buffered: boolean;
  /** Only a valid satellite fix: never a repeated old one, and never 0,0. */
  fix: Fix | null;
  accessPoints: AccessPoint[];
  cells: Cell[];
}

/** A fall sensitivity in the watch's own terms: step 1 of `scale` is the most sensitive. */
export interface FallStep {
  step: number;
  scale: number;
}

export type FallCommand = { kind: 'fall-switch'; on: boolean } | ({ kind: 'fall-step' } & FallStep);

/** The kind of command that was acknowledged, with as many of its values as the watch repeated. */
export type FallAck =
  { kind: 'fall-switch'; on?: boolean } | ({ kind: 'fall-step' } & Partial<FallStep>);

/** A change to one slot of the phone book, counted from 1, or a spacer, which only gets an answer. */
export type BookCommand =
  | ({ kind: 'book-write'; slot: number } & NamedNumber)
  | { kind: 'book-erase'; slot: number }
  | { kind: 'book-spacer' };

export interface BookAck {
  kind: BookCommand['kind'];
  /** Few watches name it. */
  slot?: number;
  refused: boolean;
}

/** A setting that is repeated until the watch acknowledges it. */
export type QueuedCommand = FallCommand | BookCommand;

/** One message from a watch, in terms of no particular protocol. Each is a sign of life. */
export interface WatchReport {
  batteryPct: number | null;
  sighting: Sighting | null;
  /** The emergencies that the message carries. An alarm of no known kind counts as an SOS. */
  emergencies: EmergencyType[];
  /** The message is an alarm in itself. Otherwise `emergencies` are flags, which may be sticky. */
  isAlarm: boolean;
  poweredOff: boolean;
  /** The watch describes itself, as it does on connecting and after a reset. */
  settings: { fall: FallStep | null } | null;
  fallAck: FallAck | null;
  bookAck: BookAck | null;
}
