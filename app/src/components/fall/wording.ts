import {
  describeFallLevel,
  describeHeldFallLevel,
  describeSpan,
  FALL_LEVEL_NAMES,
  SECOND,
  type FallChange,
  type FallLevel,
  type FallPendingReason,
  type FallSensitivity,
  type Watch,
} from '@family-sos/contract';
import { ageOf } from '../../utils/time';
import type { ChipProps } from '../ui/Chip';
import type { NoticeProps } from '../ui/Notice';

export const LEVEL_EXPLANATIONS: Record<FallLevel, string> = {
  high: 'Catches softer falls. More false alarms.',
  medium: 'A balance for most people.',
  low: 'Hard falls only. Fewest false alarms.',
  off: 'No fall alerts. SOS still works.',
};

export function describeLevel(watch: Watch): string {
  const { fallSensitivity: requested, fallStatus: status, fallDetection: detection } = watch;
  return describeFallLevel({ requested, status, detection });
}

export function fallChip(watch: Watch): ChipProps {
  const text = `Falls: ${describeLevel(watch)}`;
  if (watch.fallStatus === 'pending') return { icon: 'clock', tone: 'waiting', text };
  if (watch.fallSensitivity === 'off') return { icon: 'slash', tone: 'waiting', text };
  return { icon: 'activity', tone: 'neutral', text };
}

const REASONS: Record<FallPendingReason, string> = {
  watch_offline: 'The watch is offline. It will get the change when it reconnects.',
  awaiting_reply: 'Sent to the watch. Waiting for its reply.',
  no_reply:
    'The watch did not reply after three tries. The change is sent again every 15 minutes, and whenever it reconnects.',
};

export function describeStatus(
  sensitivity: FallSensitivity,
  watch: Watch,
): NoticeProps & { body: string } {
  const { requested, status, pendingReason } = sensitivity;
  const level = FALL_LEVEL_NAMES[requested];
  if (status === 'pending') {
    return {
      tone: 'waiting',
      icon: pendingReason === 'no_reply' ? 'alert-circle' : 'clock',
      title: `${level} is pending`,
      body: `${REASONS[pendingReason ?? 'awaiting_reply']} ${describeHeldFallLevel(sensitivity)}`,
    };
  }
  if (requested === 'off') {
    return {
      tone: 'waiting',
      icon: 'slash',
      title: 'Fall detection is off',
      body: `The watch confirmed it. Nobody is alerted if ${watch.wearerName} falls.`,
    };
  }
  const obstacle =
    (watch.planStatus === 'lapsed' && 'The plan has lapsed, so fall alerts are paused.') ||
    (!watch.online && 'The watch is offline now, so it cannot report a fall.');
  return {
    tone: obstacle ? 'waiting' : 'good',
    icon: obstacle ? 'alert-circle' : 'check-circle',
    title: `${level} is confirmed`,
    body: obstacle || 'The watch replied that it uses this level.',
  };
}

export function describeChange({ cause, level, byName }: FallChange): string {
  const name = FALL_LEVEL_NAMES[level];
  return {
    choice: `${byName ?? 'An owner'} chose ${name}`,
    pairing: `${name} was requested at pairing`,
    watch_differed: `${name} was sent again: the watch had another level`,
    check_unanswered: `${name} was sent again: a routine check got no reply`,
  }[cause];
}

export function describeOutcome({ at, confirmedAt, supersededAt }: FallChange): string {
  const after = (end: string) => describeSpan(Math.max(SECOND, ageOf(at, Date.parse(end))));
  if (confirmedAt) return `confirmed in ${after(confirmedAt)}`;
  return supersededAt ? `replaced after ${after(supersededAt)}, never confirmed` : 'pending';
}
