import type { ChannelStatus, PhoneTest, PhoneTestStatus, ReachedBy } from '@family-sos/contract';
import type { NumberStep } from '../../services/queries/reach';
import type { Tone } from '../../styles/tokens';
import { ageOf, describeAge } from '../../utils/time';

export const NOT_WOKEN = 'An emergency would not wake you';

/** What happens to the reader in an emergency. */
export const OWN_REACH: Record<ReachedBy, string> = {
  call: 'You are called, even with the app closed. A silenced phone needs the two steps below.',
  relay: 'The app sounds in an emergency, even when it is closed, but you are not called.',
  text: 'While the app is closed, you get only a text.',
  email: 'While the app is closed, you get only an email.',
  nothing: 'Alerts reach you only while this app is open.',
};

export const NUMBER_STEPS: Record<NumberStep, string> = {
  add: 'Add your number',
  verify: 'Verify your number',
};

/** What this server does with a member's number. */
export function describeNumberUse({ sms, voice }: ChannelStatus): string {
  const texts = sms
    ? 'With a number saved, you are texted in an emergency.'
    : 'This server cannot send texts.';
  return `${texts} ${voice ? 'A verified number is called.' : 'Calls are turned off.'}`;
}

const UNPASSED: Record<Exclude<PhoneTestStatus, 'passed' | 'running'>, string> = {
  no_answer: 'Nobody pressed 1 in the test',
  failed: 'The server could not finish the test',
  stopped: 'An emergency stopped the test',
  not_called: 'Tested without a call',
};

/** The newest test of a number, and when one last passed. */
export function describeTest(test: PhoneTest | null, now: number): { text: string; tone: Tone } {
  if (!test) return { text: 'Not tested yet', tone: 'neutral' };
  const { status, startedAt, passedAt } = test;
  if (status === 'running') return { text: 'Testing…', tone: 'info' };
  const ago = (instant: string) => describeAge(ageOf(instant, now));
  if (status === 'passed') return { text: `Passed ${ago(passedAt ?? startedAt)}`, tone: 'good' };
  const before = passedAt ? ` Last passed ${ago(passedAt)}.` : '';
  return { text: `${UNPASSED[status]} ${ago(startedAt)}.${before}`, tone: 'waiting' };
}
