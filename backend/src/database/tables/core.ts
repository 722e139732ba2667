import type {
  AlertState,
  AlertType,
  FallLevel,
  FallOutcome,
  FallStatus,
  PlanStatus,
  Platform,
  PositionSource,
  Push,
  PushPriority,
  Role,
  StepKind,
  StepNote,
  StepStatus,
  TimelineKind,
  TimelineLine,
  WatchEvent,
} from '@family-sos/contract';
import type { Generated } from 'kysely';

/** Epoch milliseconds. */
export type Time = number;

export interface CoreTables {
  notes: { key: string; value: string };
  workers: { id: string; seenAt: Time };
  jobs: {
    id: string;
    kind: string;
    lane: string;
    scope: string | null;
    payload: string;
    dueAt: Time;
    tries: number;
    workerId: string | null;
    lease: string | null;
  };
  rateLimits: { key: string; used: number; resetAt: Time };
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: Time };
  users: {
    id: string;
    authSubject: string;
    displayName: string;
    phone: string | null;
    createdAt: Time;
  };
  sessions: { id: string; userId: string; tokenHash: string; lastUsedAt: Time };
  devices: { id: string; sessionId: string; userId: string; pushToken: string; platform: Platform };
  /** A row for each registered watch. The wearer's columns hold defaults until it is paired. */
  watches: {
    id: string;
    imei: string;
    shortId: string;
    pairingCodeHash: string;
    planStatus: PlanStatus;
    pairedAt: Time | null;
    wearerName: Generated<string>;
    phoneNumber: Generated<string>;
    timeZone: Generated<string>;
    lowBatteryPct: Generated<number>;
    batteryPct: number | null;
    lastSeenAt: Time | null;
    poweredOffAt: Time | null;
    /** The last message or the pairing. Null once that silence has a job of its own. */
    awaitedSince: Time | null;
    /** These two outlast a resolve, so that one silence or one discharge alerts once. */
    offlineAlertedAt: Time | null;
    lowBatteryAlertedAt: Time | null;
    rungAt: Time | null;
    /** The open connection, and the process that holds it. */
    connectionId: string | null;
    connectionWorkerId: string | null;
    /** The emergency flags of the last sighting, comma-separated, and when it was made. */
    flags: Generated<string>;
    flagsAt: Time | null;
    fallRequested: Generated<FallLevel>;
    fallConfirmed: FallLevel | null;
    fallStatus: Generated<FallStatus>;
  };
  memberships: { watchId: string; userId: string; role: Role; joinedAt: Time };
  invites: {
    codeHash: string;
    watchId: string;
    createdBy: string;
    expiresAt: Time;
    usedBy: string | null;
  };
  contacts: { id: string; watchId: string; name: string; phone: string; order: number };
  positions: {
    id: string;
    watchId: string;
    recordedAt: Time;
    lat: number;
    lng: number;
    accuracyM: number;
    source: PositionSource;
    address: string | null;
  };
  watchEvents: { id: string; watchId: string; at: Time; kind: WatchEvent['kind']; text: string };
  alerts: {
    id: string;
    watchId: string;
    type: AlertType;
    state: AlertState;
    /** Unique for a watch, and null once resolved. SOS and fall share the emergency slot. */
    slot: 'emergency' | 'low_battery' | 'offline' | null;
    startedAt: Time;
    raisedAt: Time;
    lastAlarmAt: Time;
    lastAlarmPushAt: Time;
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
  escalationSteps: {
    id: string;
    alertId: string;
    /** Counts up within the alert, in the order in which the steps are taken. */
    number: number;
    round: number;
    contactId: string;
    contactName: string;
    contactPhone: string;
    kind: StepKind;
    status: StepStatus;
    note: StepNote | null;
    at: Time;
    startedAt: Time | null;
  };
  /** A row for each phone that a push is meant for. */
  pushes: {
    id: string;
    sessionId: string;
    userId: string;
    watchId: string;
    alertId: string | null;
    alertType: AlertType | null;
    /** Pushes with one subject go stale together. */
    subject: string;
    priority: PushPriority;
    title: string;
    body: string;
    opens: Push['opens'];
    createdAt: Time;
    expiresAt: Time;
    confirmedAt: Time | null;
  };
}
