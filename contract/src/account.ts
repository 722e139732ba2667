import type { Instant } from './time.js';

export interface User {
  id: string;
  /** The email address that signs in. */
  authSubject: string;
  /** Empty until the person gives a name after their first sign-in. */
  displayName: string;
  phone: string | null;
  createdAt: Instant;
}

/** `POST sign-in/sessions` */
export interface SignedIn {
  token: string;
  user: User;
}

/** `PATCH me`. A null or empty phone removes the number. */
export interface ProfileChange {
  displayName?: string;
  phone?: string | null;
}

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** `PUT devices/current` */
export interface DeviceRegistration {
  pushToken: string;
  platform: Platform;
}

export interface Device extends DeviceRegistration {
  id: string;
  userId: string;
  lastActiveAt: Instant;
}
