import type { StepNote, StepStatus } from '@family-sos/contract';
import type { Time } from './core.js';

export interface FamilyTables {
  /** What is known about a device's reach. */
  devices: {
    /** When the app last said that the phone hides its notifications. */
    blockedAt: Time | null;
    /** When the relay called the token dead, unless it has taken a push for it since. */
    tokenDeadAt: Time | null;
  };
  pushes: {
    /** When the relay first failed to take it, unless it has taken it since. */
    relayFailedAt: Time | null;
  };
  /** Texts to members whose phones did not confirm an emergency. */
  backupTexts: {
    id: string;
    alertId: string;
    userId: string;
    status: StepStatus;
    note: StepNote | null;
    at: Time;
  };
}
