/** How many jobs each lane runs at once. A slow channel can fill only its own lane. */
export const LANE_WIDTHS = {
  deadlines: 10,
  'urgent-push': 200,
  sms: 50,
  /** Calls wait for a line of the trunk, so the lane must not be what limits them. */
  voice: 1000,
  mail: 20,
  'routine-messages': 8,
  push: 20,
  'look-up': 4,
  routine: 4,
} as const;

export type LaneName = keyof typeof LANE_WIDTHS;

export const EMERGENCY_LANES: LaneName[] = ['deadlines', 'urgent-push', 'sms', 'voice', 'mail'];
