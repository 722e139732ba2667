import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, if one is running. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
