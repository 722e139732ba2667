import type { Instant } from './time.js';

export interface User {
  id: string;
  /** The email address that signs in. */
  authSubject: string;
  /** Empty until the person gives a name after their first sign-in. */
  displayName: string;
  phone: string | null;
  /** Whether they gave the code that was sent to `phone`. Only a verified number is called. */
  phoneVerified: boolean;
  createdAt: Instant;
}

export interface SignInCodeRequest {
  email: string;
}

export interface SignInRequest extends SignInCodeRequest {
  code: string;
}

export interface SignedIn {
  token: string;
  user: User;
}

/** A null or empty phone removes the number, and a new one is not verified. */
export interface ProfileChange {
  displayName?: string;
  phone?: string | null;
}

export const CODE_DELIVERIES = ['text', 'call'] as const;
export type CodeDelivery = (typeof CODE_DELIVERIES)[number];

/** The code goes to the number that is saved. */
export interface PhoneCodeRequest {
  /** A text, unless given. */
  by?: CodeDelivery;
}

export interface PhoneVerificationRequest {
  code: string;
}

/** One more takes the place of the one that was used longest ago. */
export const MAX_PHONES = 20;

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Starts a token that the app made up, because the system gave it none. It cannot wake a phone. */
export const LOCAL_TOKEN_PREFIX = 'local-';

export const isLocalToken = (pushToken: string): boolean =>
  pushToken.startsWith(LOCAL_TOKEN_PREFIX);

export interface DeviceRegistration {
  pushToken: string;
  platform: Platform;
  /** Whether the phone's settings hide the app's notifications. Left out, it stays as it was. */
  blocked?: boolean;
}

export interface Device extends DeviceRegistration {
  id: string;
  userId: string;
  lastActiveAt: Instant;
}

export interface DeviceStatus {
  registered: boolean;
  /** Whether a push can reach this phone while its app is closed. */
  wakeable: boolean;
}
