import { SECOND, type Instant } from './time.js';

/** "Test my phone" waits this long, so that the phone can be locked and silenced first. */
export const OWN_TEST_DELAY_MS = 15 * SECOND;

/**
 * `passed`: the call was answered with 1. `failed`: the server could not place it. `stopped`: a real
 * emergency came first. `not_called`: only the push or the text went, since no call was possible.
 */
export type PhoneTestStatus =
  'running' | 'passed' | 'no_answer' | 'failed' | 'stopped' | 'not_called';

/** The newest test of a number. */
export interface PhoneTest {
  status: PhoneTestStatus;
  startedAt: Instant;
  /** When this or an earlier test of the same number last passed. */
  passedAt: Instant | null;
}

export interface OwnPhoneTest {
  test: PhoneTest | null;
}

export interface ContactTest extends PhoneTest {
  contactId: string;
}
