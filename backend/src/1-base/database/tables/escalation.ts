import type { StepKind, StepNote, StepStatus } from '@family-sos/contract';
import type { Time } from './time.js';

export interface EscalationTables {
  /** Each text, call and email about an emergency. A retry reuses its row. */
  alertSteps: {
    id: string;
    alertId: string;
    /** Counts up within the alert, in the order in which the steps were planned. */
    number: number;
    /** The alert's run through its contacts when the step was planned. */
    round: number;
    role: 'member' | 'contact';
    /** A user's id or a contact's. */
    recipientId: string;
    recipientName: string;
    /** A contact's number. A member's is read at each try. */
    phone: string | null;
    kind: StepKind | 'email';
    /** `position` is for whoever claimed by a call. `claimed` and `resolved` are news for contacts. */
    topic: 'alarm' | 'position' | 'claimed' | 'resolved';
    status: StepStatus;
    note: StepNote | null;
    at: Time;
    /** When a call was last placed. */
    startedAt: Time | null;
    /** How many tries have failed on our side. */
    failures: number;
    /** Set while a failed step waits for its next try. */
    retryAt: Time | null;
  };
}
