import 'reflect-metadata';

export * from './channels/index.js';
export { Clock, SystemClock, type Cancel } from './clock/clock.js';
export type { Notes } from './database/notes.js';
export { readPhoneNumber } from './http/phone-number.js';
export { Refusal } from './http/refusal.js';
export { createLog, type Log } from './log/log.js';
export { startBackend, type Backend, type BackendOptions } from './server/backend.js';
