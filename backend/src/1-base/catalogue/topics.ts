/**
 * Every signal between processes, with the services that listen to it. A signal may have several
 * listeners, but each of those named here listens exactly once, or the server does not start.
 * Keep payloads small: PostgreSQL takes 8,000 bytes.
 */
import type { ChannelKind, Push } from '@family-sos/contract';
import type { LaneName } from './lanes.js';
import type { InstantCommand } from './payloads.js';

const listed: Topic<unknown>[] = [];

/** Only its type is exported, so no other file can make a topic. */
class Topic<Payload> {
  /** Never set. It carries the type, and keeps a look-alike object from passing as a topic. */
  declare protected readonly payload: Payload;

  constructor(
    readonly name: string,
    /** The names of their classes. */
    readonly listeners: readonly string[],
  ) {
    listed.push(this);
  }
}

export type { Topic };
export const TOPICS: readonly Topic<unknown>[] = listed;

/** This lane has a job that is due before its next look. */
export const JOBS_DUE = new Topic<LaneName>('jobs-due', ['JobRunner']);
/** The running job with this lease was cancelled. */
export const LEASE_ENDED = new Topic<string>('lease-ended', ['JobRunner']);

/** A channel has begun to fail, or works again. */
export const CHANNEL_CHANGED = new Topic<{ channel: ChannelKind; isFailing: boolean }>(
  'channel-changed',
  ['ChannelHealth', 'ChangeHints'],
);
/** Another process has changed the requests for phone lines of the worker with this id. */
export const LINES_CHANGED = new Topic<string>('lines-changed', ['PhoneLines']);

/** A push was stored for these phones, which get it now if their app is open. */
export const PUSHED = new Topic<{ push: Push; sessionIds: string[] }>('pushed', ['LiveGateway']);
/** The phone with this session id was signed out. */
export const SESSION_ENDED = new Topic<string>('session-ended', ['LiveGateway']);
/** Makes the family's open apps read the watch with this id again. */
export const WATCH_CHANGED = new Topic<string>('watch-changed', ['ChangeHints']);
/** Something that their families see has changed about the user with this id. */
export const USER_CHANGED = new Topic<string>('user-changed', ['ChangeHints']);

/** Whichever process holds this watch's connection sends it the command. */
export const INSTANT_COMMAND = new Topic<{ imei: string; command: InstantCommand }>(
  'instant-command',
  ['WatchCommands'],
);
/** A newer connection has taken over, perhaps in another process than the one with this session. */
export const SESSION_REPLACED = new Topic<{ imei: string; sessionId: string }>('session-replaced', [
  'ReportRouter',
]);
/** The watch on the connection with this id has a fall setting waiting. */
export const FALL_SETTING_DUE = new Topic<string>('fall-setting-due', ['SyncRunners']);
/** The watch on the connection with this id has a change to its phone book waiting. */
export const PHONE_BOOK_DUE = new Topic<string>('phone-book-due', ['SyncRunners']);
