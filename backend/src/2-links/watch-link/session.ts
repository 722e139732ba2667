import type { InstantCommand } from '../../1-base/catalogue/payloads.js';
import type { QueuedCommand, WatchReport } from './report.js';

/** One connection of a registered watch. */
export interface WatchSession {
  /** Unique across processes and restarts. */
  readonly id: string;
  readonly imei: string;
  readonly isOpen: boolean;
  /** How many messages have arrived, those that wait for their turn included. */
  readonly messagesReceived: number;
  /** The number of the message that is being handled, counted like `messagesReceived`. */
  readonly messageInHand: number;
  /** How the watch has been found to take commands. The handler keeps it for the next connection. */
  commandPrefix: string | null;
  /** False when the connection is no longer open. */
  send(command: InstantCommand | QueuedCommand): boolean;
}

/** What the link is handed. The calls for one session come in order, one at a time. */
export interface WatchHandler {
  /** The IMEI of the registered watch that uses this id, which may be the IMEI or a part of it. */
  lookUp(wireId: string): Promise<string | undefined>;
  /** The watch is answered once this resolves. After a rejection it is not, and so it repeats. */
  report(session: WatchSession, report: WatchReport): Promise<void>;
  /** A connection that gave this id was turned away for its source address. */
  refused?(wireId: string, from: string): Promise<void>;
  /** Follows the last report. */
  disconnected(session: WatchSession): Promise<void>;
}
