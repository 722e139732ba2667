// An entry of its own, so that an operator's command does not wait for the HTTP stack to load.
export { copySqlite, isPostgres } from '../../1-base/database/existing.js';
export { Operator, type RegisteredWatch } from './operator.js';
export type { ChannelStateRow } from '../../2-links/channels/channel-states.js';
export type { WatchTrouble } from './attention.js';
