import type { Instant } from './time.js';

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const INVITE_DAYS = 7;

export interface Member {
  watchId: string;
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: Instant;
  /** How many phones are registered for this person's alerts. */
  deviceCount: number;
}

/** `POST watches/:id/invites`. The code is shown only here. Redeeming it answers with the watch. */
export interface Invite {
  code: string;
  watchId: string;
  createdBy: string;
  expiresAt: Instant;
}
