import type { AlertType } from './alerts.js';
import { SECOND, type Instant } from './time.js';

export type PushPriority = 'high' | 'normal';

export interface Push {
  /** A push can arrive more than once. Show each id once. */
  id: string;
  /** High is an emergency that needs someone: the urgent channel and the alarm sound. */
  priority: PushPriority;
  title: string;
  body: string;
  watchId: string;
  alertId: string | null;
  alertType: AlertType | null;
  /** What a tap opens. */
  opens: 'alert' | 'watch' | 'fall-sensitivity' | 'watch-list';
  createdAt: Instant;
}

/** What the app sends on the `/api/live` WebSocket. `hello` comes first. */
export type LiveRequest =
  | { type: 'hello'; token: string }
  /** The push was handed to the phone, so the gateway need not keep it. */
  | { type: 'received'; pushId: string };

export type LiveMessage =
  /** Follows `hello`. The pushes kept for this phone come next. Read everything again. */
  | { type: 'ready' }
  /** Read this watch's data and the watch list again, or everything if the id is null. */
  | { type: 'changed'; watchId: string | null }
  | { type: 'push'; push: Push }
  | { type: 'beat' };

/** The server sends `beat` this often, so a longer silence means that the socket is dead. */
export const LIVE_BEAT_MS = 15 * SECOND;

/** The close code when the token is wrong or its session has ended. */
export const LIVE_SIGNED_OUT = 4401;
