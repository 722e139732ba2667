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

export interface RoleChange {
  role: Role;
}

export interface UnusedInvite {
  id: string;
  watchId: string;
  createdBy: string;
  creatorName: string;
  createdAt: Instant;
  expiresAt: Instant;
}

/** The code is shown only when the invite is made. */
export interface Invite extends UnusedInvite {
  code: string;
}

export interface InviteRedemption {
  code: string;
}
