import 'reflect-metadata';

export * from './2-links/channels/index.js';
export { Clock, SystemClock, type Cancel } from './1-base/clock/clock.js';
export type { StoredValues } from './1-base/database/stored-values.js';
export { readPhoneNumber } from './1-base/http/phone-number.js';
export { Refusal } from './1-base/http/refusal.js';
export { createLog, type Log } from './1-base/log/log.js';
export { startBackend, type Backend, type BackendOptions } from './6-top/server/backend.js';
