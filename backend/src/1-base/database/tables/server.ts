import type { Time } from './time.js';

export interface ServerTables {
  notes: { key: string; value: string };
  /** The long stretches in which no process could store an alarm. */
  downtimes: { id: string; startedAt: Time; endedAt: Time };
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
}
