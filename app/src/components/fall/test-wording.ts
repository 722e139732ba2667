import {
  FALL_LEVEL_NAMES,
  FALL_TEST_MS,
  MINUTE,
  SECOND,
  type FallTest,
  type Watch,
} from '@family-sos/contract';
import { ageOf } from '../../utils/time';

export const WHAT_A_TEST_DOES = `You have ${FALL_TEST_MS / MINUTE} minutes. The fall opens a real alert on every family phone, which says that you are testing. Tap "That was the test" within a minute, or the family is called.`;

export const howToDrop = (wearerName: string): string[] => [
  `Take the watch off ${wearerName} and strap it around a cushion.`,
  'Drop it from chest height onto a bed or a thick rug.',
  `Leave it lying still until the alert comes, then put it back on ${wearerName}.`,
];

export function whyNoTest(watch: Watch): string | null {
  if (watch.planStatus === 'lapsed') return 'A test needs an active plan.';
  if (watch.fallSensitivity === 'off' || watch.fallDetection === 'off') {
    return 'A test needs fall detection to be on.';
  }
  return watch.online ? null : 'A test needs the watch to be online.';
}

/** Only the server can say that no fall arrived, so a countdown that has run out says no such thing. */
export function describeTimeLeft({ endsAt }: FallTest, now: number): string {
  const seconds = Math.ceil(-ageOf(endsAt, now) / SECOND);
  if (seconds <= 0) return 'The time is up. Waiting for the result';
  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return `Waiting for a test fall, ${clock} left`;
}

export function describeResult({ level, result, startedAt }: FallTest) {
  const day = new Date(startedAt).toLocaleDateString('en-GB', { day: 'numeric', month: 'long' });
  const name = level && FALL_LEVEL_NAMES[level];
  const unconfirmed = 'Its level was not confirmed at the time.';
  if (result === 'noticed') {
    const title = `${name ?? 'The watch'} noticed a test fall on ${day}`;
    return { icon: 'check', solid: 'green', title, detail: name ? null : unconfirmed } as const;
  }
  const advice = [
    'Check that the watch is online, drop it from higher and leave it still.',
    level === 'high' ? null : 'Or choose a higher level.',
    'If it keeps missing, ask the supplier, and rely on the SOS button.',
  ];
  return {
    icon: 'alert-circle',
    solid: 'amber',
    title: `No test fall arrived on ${day}${name ? `, on ${name}` : ''}`,
    detail: [name ? null : unconfirmed, ...advice].filter(Boolean).join(' '),
  } as const;
}
