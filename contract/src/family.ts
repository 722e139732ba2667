import type { Instant } from './time.js';

export const ROLES = ['owner', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const INVITE_DAYS = 7;

/**
 * The strongest way in which an emergency reaches a member whose app is closed. A call, or a push
 * through a relay, wakes them. A text or an email may lie unread.
 */
export type ReachedBy = 'call' | 'relay' | 'text' | 'email' | 'nothing';

export const wouldWake = (way: ReachedBy): boolean => way === 'call' || way === 'relay';

export interface Member {
  watchId: string;
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: Instant;
  /** How many of this person's phones are registered for alerts and allowed to show them. */
  deviceCount: number;
  /** Whether a push can reach one of those phones while its app is closed. */
  wakeable: boolean;
  /** Whether the server can text them when no phone of theirs confirms an emergency. */
  textable: boolean;
  reachedBy: ReachedBy;
}

/** `PATCH watches/:id/members/:userId`, which answers with the member. */
export interface RoleChange {
  role: Role;
}

/** A line of `GET watches/:id/invites`, which lists those that still work. */
export interface UnusedInvite {
  id: string;
  watchId: string;
  createdBy: string;
  creatorName: string;
  createdAt: Instant;
  expiresAt: Instant;
}

/** `POST watches/:id/invites`. The code is shown only here. Redeeming it answers with the watch. */
export interface Invite extends UnusedInvite {
  code: string;
}
