import type { FallDetection, FallLevel, FallStatus, PlanStatus, Role } from '@family-sos/contract';
import type { Generated } from 'kysely';
import type { Time } from './time.js';

export interface WatchTables {
  /** A row for each registered watch. The wearer's columns hold defaults until it is paired. */
  watches: {
    id: string;
    imei: string;
    shortId: string;
    pairingCodeHash: string;
    planStatus: PlanStatus;
    pairedAt: Time | null;
    /** When the last family gave it up. It may still hold that wearer's reports. */
    unpairedAt: Time | null;
    wearerName: Generated<string>;
    phoneNumber: Generated<string>;
    timeZone: Generated<string>;
    homeAddress: string | null;
    /** New for each photo, and null without one. */
    photoId: string | null;
    lowBatteryPct: Generated<number>;
    batteryPct: number | null;
    lastSeenAt: Time | null;
    poweredOffAt: Time | null;
    /** The last message or the pairing. Null once that silence has a job of its own. */
    awaitedSince: Time | null;
    /** These two outlast a resolve, so that one silence or one discharge alerts once. */
    offlineAlertedAt: Time | null;
    lowBatteryAlertedAt: Time | null;
    /** For the operator: when it was last turned away for its source address, and that address. */
    refusedAt: Time | null;
    refusedFrom: string | null;
    /** For the operator: the last SOS or fall that had no family to go to. */
    unpairedAlarmAt: Time | null;
    rungAt: Time | null;
    /** The open connection, and the process that holds it. */
    connectionId: string | null;
    connectionWorkerId: string | null;
    /** The emergency flags of the last sighting, comma-separated, and when it was made. */
    flags: Generated<string>;
    flagsAt: Time | null;
    /** What its reports have shown of its clock, as JSON. */
    clock: string | null;
    /** The prefix of the last command that it answered. */
    commandPrefix: string | null;
    /** When it was last asked for a position, outside an emergency. */
    positionAskedAt: Time | null;
    /** The time of its newest position, when that was last looked for. */
    positionSeenAt: Time | null;
    /** Since when it has kept switching off and on. Null once it has stayed on. */
    powerCyclingSince: Time | null;
    fallRequested: Generated<FallLevel>;
    fallConfirmed: FallLevel | null;
    fallStatus: Generated<FallStatus>;
    fallDetection: Generated<FallDetection>;
    /** Until when a fall counts as a test. */
    fallTestEndsAt: Time | null;
  };
  photos: { watchId: string; jpeg: Buffer };
  memberships: { watchId: string; userId: string; role: Role; joinedAt: Time };
  invites: {
    id: string;
    codeHash: string;
    watchId: string;
    createdBy: string;
    expiresAt: Time;
    usedBy: string | null;
  };
  contacts: {
    id: string;
    watchId: string;
    name: string;
    phone: string;
    order: number;
    /** Null once that account is deleted, and for contacts from before this was stored. */
    addedBy: string | null;
  };
}
