import type {
  AlertType,
  PhoneTestStatus,
  Platform,
  Push,
  PushPriority,
} from '@family-sos/contract';
import type { WarningKind } from '../../catalogue/payloads.js';
import type { Time } from './time.js';

export interface PeopleTables {
  rateLimits: { key: string; used: number; resetAt: Time };
  oneTimeCodes: {
    id: string;
    subjectHash: string;
    askerHash: string;
    codeHash: string;
    tries: number;
    expiresAt: Time;
  };
  users: {
    id: string;
    authSubject: string;
    displayName: string;
    phone: string | null;
    /** When they gave the code that was sent to `phone`. Only then is it called. */
    phoneVerifiedAt: Time | null;
    createdAt: Time;
  };
  sessions: { id: string; userId: string; tokenHash: string; lastUsedAt: Time };
  devices: {
    id: string;
    sessionId: string;
    userId: string;
    pushToken: string;
    platform: Platform;
    /** When the app last said that the phone hides its notifications. */
    blockedAt: Time | null;
    /** When the relay called the token dead, unless it has taken a push for it since. */
    tokenDeadAt: Time | null;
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
    /** When an urgent push was first written to the phone's live socket, unless confirmed at once. */
    socketSentAt: Time | null;
    /** Null if the server had no relay to hand it to. */
    relayQueuedAt: Time | null;
    /** When the relay first failed to take it, unless it has taken it since. */
    relayFailedAt: Time | null;
  };
  /** The newest test of a member's own phone, or of a contact's. It goes when the number changes. */
  phoneTests: {
    /** The id in `userId` or in `contactId`, whichever is set. */
    id: string;
    userId: string | null;
    contactId: string | null;
    status: PhoneTestStatus;
    startedAt: Time;
    passedAt: Time | null;
  };
  /** When a member was last texted or emailed each kind of warning about a watch. */
  sentWarnings: { watchId: string; userId: string; kind: WarningKind; sentAt: Time };
}
