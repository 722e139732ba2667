/**
 * Every kind of job, under the folder that handles it. Each has exactly one handler, or the server
 * does not start. Names are stored with the jobs: to rename or drop one, migrate its rows.
 */
import type { PlanStatus } from '@family-sos/contract';
import type { LaneName } from './lanes.js';
import type {
  AlertRef,
  HealthReview,
  LookUpRequest,
  OwnNumber,
  OwnTest,
  OwnWarning,
  PushedWarning,
  PushKey,
  StepRef,
  TestCall,
  TestText,
  WatchRef,
} from './payloads.js';

interface Options {
  /** When the lane is short of room, due jobs of such a kind pass the others. */
  goesFirst?: boolean;
  /** A job that throws is tried again with back-off: this many times in all, or for ever. */
  maxTries?: number;
}

const listed: JobKind<unknown>[] = [];

/** Only its type is exported, so no other file can make a kind. */
class JobKind<Payload> {
  /** Never set. It carries the type, and keeps a look-alike object from passing as a kind. */
  declare protected readonly payload: Payload;

  constructor(
    readonly name: string,
    readonly lane: LaneName,
    readonly options: Options = {},
  ) {
    listed.push(this);
  }
}

export type { JobKind };
export const JOB_KINDS: readonly JobKind<unknown>[] = listed;

// notifications

/** About an hour of tries. The app still gets the push when it is next opened. */
const PUSH_TRIES = { maxTries: 120 };
/** Hands one phone's push to the relay. All news of an emergency goes here, even if it is quiet. */
export const SEND_URGENT_PUSH = new JobKind<PushKey>('send-urgent-push', 'urgent-push', PUSH_TRIES);
/** The same, for all other news. */
export const SEND_PUSH = new JobKind<PushKey>('send-push', 'push', PUSH_TRIES);

// phone-verification

/** Calls a number with its code. The code is made then, so that it is stored only as a hash. */
export const SPEAK_CODE = new JobKind<OwnNumber & { askedAt: number }>(
  'speak-phone-code',
  'voice',
  { maxTries: 4 },
);

// positions

/** Finds an emergency's place. Its tries last some minutes, well past the texts to the contacts. */
export const URGENT_LOOK_UP = new JobKind<LookUpRequest>('urgent-look-up', 'look-up', {
  goesFirst: true,
  maxTries: 15,
});
/** Finds a routine report's place. The watch's next report makes up for one that fails. */
export const ROUTINE_LOOK_UP = new JobKind<LookUpRequest>('look-up', 'look-up', { maxTries: 1 });
/** Deletes the positions of the unpaired watch with this id, a batch at a time. */
export const ERASE_POSITIONS = new JobKind<string>('erase-positions', 'routine');

// fall-sensitivity

/** Tells the owners that the watch has still not confirmed their choice. */
export const FALL_LONG_PENDING = new JobKind<WatchRef>('fall-long-pending', 'routine');
/** It only makes open apps read again: the time alone decides whether a test is over. */
export const FALL_TEST_ENDS = new JobKind<WatchRef>('fall-test-ends', 'routine');

// alerts

/** Pushes a further alarm that came too soon after the last push. */
export const HELD_PUSH = new JobKind<AlertRef & { olderAlarm?: string | undefined }>(
  'held-alarm-push',
  'deadlines',
);
/** Reminds whoever is responding that the alert is unresolved. */
export const REMIND_CLAIMER = new JobKind<AlertRef & { claimerId: string; isFirst: boolean }>(
  'remind-claimer',
  'deadlines',
);
/** Asks the watch for its position during an emergency. */
export const LOCATE = new JobKind<AlertRef>('locate', 'routine');

// escalation

/** Begins waking the family, with those who have confirmed no push made from `since` on. */
export const CHECK_RECEIPTS = new JobKind<AlertRef & { since: number }>(
  'check-receipts',
  'deadlines',
);
/** Wakes the rest of the family, since nobody has responded. */
export const WAKE_EVERYONE = new JobKind<AlertRef & { since: number }>(
  'wake-everyone',
  'deadlines',
);
/** Turns to the emergency contacts. */
export const ESCALATE = new JobKind<AlertRef>('escalate', 'deadlines');
/** Begins another round of texts and calls. */
export const ESCALATE_AGAIN = new JobKind<AlertRef>('escalate-again', 'deadlines');
/** Pushes an unclaimed alert again. */
export const REMIND_FAMILY = new JobKind<AlertRef>('remind-family', 'deadlines');
/** Has a contact who was added during an escalation texted and called. */
export const CONTACT_ADDED = new JobKind<WatchRef & { contactId: string }>(
  'contact-added',
  'deadlines',
);
export const SEND_TEXT = new JobKind<StepRef>('send-text', 'sms');
export const SEND_EMAIL = new JobKind<StepRef>('email-member', 'mail');
export const CALL_MEMBER = new JobKind<StepRef>('call-member', 'voice');
/** Calls the contact whose turn it is. */
export const CALL_NEXT = new JobKind<AlertRef>('call-next-contact', 'voice', { goesFirst: true });

// watch-health

/** Acts on a report's battery reading, and on a return from silence. */
export const REVIEW_HEALTH = new JobKind<HealthReview>('review-health', 'routine');
/** One job for all watches, which finds those that have fallen quiet. */
export const FIND_QUIET_WATCHES = new JobKind<null>('roll-call', 'routine');
/** Follows one quiet watch until it speaks or is declared offline. */
export const CHECK_SILENCE = new JobKind<WatchRef & { heldMs: number }>('check-silence', 'routine');
/** Sees whether a watch that came back has stayed. */
export const CHECK_STEADY = new JobKind<WatchRef>('check-steady', 'routine');
/** Tells the family. It is a job because the operator's command has no phones attached. */
export const PLAN_CHANGED = new JobKind<WatchRef & { planStatus: PlanStatus }>(
  'plan-changed',
  'routine',
);

// warnings

/** Finds the members whom a warning's push has not reached. */
export const FOLLOW_UP_WARNING = new JobKind<PushedWarning>('follow-up-warning', 'routine');
/** Texts or emails one of them, with about an hour of tries. */
export const SEND_WARNING = new JobKind<OwnWarning>('send-warning', 'routine-messages', {
  maxTries: 120,
});
/** Warns again of a watch that is still offline. */
export const REPEAT_OFFLINE = new JobKind<WatchRef & { alertedAt: number }>(
  'repeat-offline-warning',
  'routine',
);

// phone-tests

export const RING_OWN_PHONE = new JobKind<OwnTest>('ring-own-phone', 'routine');
export const SEND_TEST_TEXT = new JobKind<TestText>('send-test-text', 'routine-messages', {
  maxTries: 3,
});
export const PLACE_TEST_CALL = new JobKind<TestCall>('place-test-call', 'voice', { maxTries: 3 });
