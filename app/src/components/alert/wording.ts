import {
  isEmergency,
  NEEDS_CHARGING,
  type Alert,
  type AlertType,
  type EmergencyType,
  type Watch,
  type WatchEvent,
} from '@family-sos/contract';
import type { Solid } from '../../styles/tokens';
import type { IconName } from '../ui/Icon';

export const ALERT_KINDS: Record<WatchEvent['kind'], { icon: IconName; solid: Solid }> = {
  sos: { icon: 'alert-triangle', solid: 'red' },
  fall: { icon: 'activity', solid: 'red' },
  low_battery: { icon: 'battery', solid: 'amber' },
  offline: { icon: 'wifi-off', solid: 'slate' },
  fall_detection: { icon: 'sliders', solid: 'slate' },
  downtime: { icon: 'cloud-off', solid: 'amber' },
  missed_alarm: { icon: 'bell-off', solid: 'red' },
};

/** For an alert about the watch itself: its headline once over, what to do, and what follows a resolve. */
export const HEALTH_WORDS: Record<
  Exclude<AlertType, EmergencyType>,
  { past: string; title: string; advice: string; afterResolve: string }
> = {
  low_battery: {
    past: 'watch battery was low',
    title: NEEDS_CHARGING,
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

/** Red is kept for an emergency that still needs someone. */
export function solidOf(alert: Alert): Solid {
  if (alert.state === 'resolved') return 'slate';
  if (alert.state === 'claimed') return 'navy';
  return isEmergency(alert.type) ? 'red' : 'amber';
}
