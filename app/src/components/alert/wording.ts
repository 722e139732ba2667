import {
  isEmergency,
  type Alert,
  type AlertType,
  type EmergencyType,
  type Watch,
  type WatchEvent,
} from '@family-sos/contract';
import type { Solid } from '../../styles/tokens';
import type { IconName } from '../ui/Icon';

export const ALERT_KINDS: Record<
  WatchEvent['kind'],
  { name: string; icon: IconName; solid: Solid }
> = {
  sos: { name: 'SOS', icon: 'alert-triangle', solid: 'red' },
  fall: { name: 'Fall', icon: 'activity', solid: 'red' },
  low_battery: { name: 'Battery low', icon: 'battery', solid: 'amber' },
  offline: { name: 'Watch offline', icon: 'wifi-off', solid: 'slate' },
  fall_detection: { name: 'Fall detection', icon: 'sliders', solid: 'slate' },
  missed_alarm: { name: 'Missed alarm', icon: 'bell-off', solid: 'red' },
};

/** For an alert about the watch itself: its headline once over, what to do, and what follows a resolve. */
export const HEALTH_WORDS: Record<
  Exclude<AlertType, EmergencyType>,
  { past: string; title: string; advice: string; afterResolve: string }
> = {
  low_battery: {
    past: 'watch battery was low',
    title: 'The watch needs charging',
    advice:
      'A flat watch cannot send an SOS or detect a fall. This alert clears once it has charged.',
    afterResolve: 'There is no new battery alert until the watch has been charged.',
  },
  offline: {
    past: 'watch was offline',
    title: 'SOS and fall alerts cannot get through',
    advice:
      'The watch may be switched off, flat or out of coverage. This alert clears when it connects.',
    afterResolve: 'There is no new offline alert until the watch has been online again.',
  },
};

export function emergencyOf(watch: Watch): Alert | undefined {
  return watch.openAlerts.find(alert => isEmergency(alert.type));
}

/** Who is dealing with an alert, or null for a battery or offline alert that nobody has taken up. */
export function describeResponse(alert: Alert, myId: string | undefined): string | null {
  if (alert.state === 'resolved') {
    if (!alert.resolvedBy) return 'Cleared by itself';
    return `Resolved by ${alert.resolvedBy === myId ? 'you' : (alert.resolverName ?? 'a relative')}`;
  }
  if (alert.state === 'claimed') {
    return alert.claimedBy === myId
      ? 'You are on it'
      : `${alert.claimerName ?? 'A relative'} is on it`;
  }
  if (!isEmergency(alert.type)) return null;
  return alert.state === 'open' ? 'Nobody has responded' : 'No family member has responded';
}

/** Red is kept for an emergency that still needs someone. */
export function solidOf(alert: Alert): Solid {
  if (alert.state === 'resolved') return 'slate';
  if (alert.state === 'claimed') return 'navy';
  return isEmergency(alert.type) ? 'red' : 'amber';
}
