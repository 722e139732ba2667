import type {
  AlertState,
  AlertType,
  FallLevel,
  FallOutcome,
  TimelineKind,
  TimelineLine,
  WatchEvent,
} from '@family-sos/contract';
import type { Time } from './time.js';

export interface AlertTables {
  watchEvents: { id: string; watchId: string; at: Time; kind: WatchEvent['kind']; text: string };
  alerts: {
    id: string;
    watchId: string;
    type: AlertType;
    state: AlertState;
    /** Its category: unique for a watch, and null once resolved. SOS and fall share one. */
    slot: 'emergency' | 'low_battery' | 'offline' | null;
    startedAt: Time;
    raisedAt: Time;
    lastAlarmAt: Time;
    lastAlarmPushAt: Time;
    /** The latest alarm of each kind: when the watch raised it, and when it reached the server. */
    sosRaisedAt: Time | null;
    sosHeardAt: Time | null;
    fallRaisedAt: Time | null;
    fallHeardAt: Time | null;
    escalatesAt: Time | null;
    /** When this escalation's calls ended. Null while they run. */
    callsEndedAt: Time | null;
    /** Counts each run through the contacts. */
    round: number;
    claimedBy: string | null;
    claimedAt: Time | null;
    resolvedBy: string | null;
    resolvedAt: Time | null;
    positionId: string | null;
    fallLevel: FallLevel | null;
    fallOutcome: FallOutcome | null;
    /** Who was testing when its fall came. Null again once an alarm from outside the test joins. */
    fallTesterId: string | null;
  };
  timelineLines: {
    alertId: string;
    /** Counts up within the alert. */
    number: number;
    at: Time;
    kind: TimelineKind;
    tone: TimelineLine['tone'];
    text: string;
    detail: string | null;
  };
}
